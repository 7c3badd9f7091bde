import { Keyboard, Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

export interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TapWatcher {
  onTap: (at: Point) => void;
  /** The app sees no tap on the system's keyboard, only that the keyboard has left this area. */
  onKeyboardGone: (area: Area) => void;
  /** A touch that begins at such a point presses nothing. */
  isGuarded: (at: Point) => boolean;
}

/** Props for a view in which tapping one spot again is meant, such as the letter keys. */
export const TAPS_REPEAT: ViewProps = { onTouchEnd: (event) => event.stopPropagation() };

/** Props for a view that keeps every touch that begins on it, even if the view goes before the finger lifts. */
export const SWALLOWS_TAPS: ViewProps = { onStartShouldSetResponder: () => true };

function watchKeyboard(onGone: TapWatcher['onKeyboardGone']): void {
  let area: Area | undefined;
  Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
    const { screenX, screenY, width, height } = endCoordinates;
    area = { left: screenX, top: screenY, width, height };
  });
  // Android gives no warning.
  Keyboard.addListener(Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide', () => {
    if (area) onGone(area);
    area = undefined;
  });
}

const pointOf = ({ nativeEvent }: GestureResponderEvent): Point => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** Gives the props for the app's root view, which a dialog's touches also pass through. */
export function watchTaps({ onTap, onKeyboardGone, isGuarded }: TapWatcher): ViewProps {
  watchKeyboard(onKeyboardGone);
  return {
    // A slow phone aims the second touch before it has drawn anything for the first.
    onStartShouldSetResponderCapture: (event) => isGuarded(pointOf(event)),
    onTouchEnd: (event) => onTap(pointOf(event)),
  };
}

import type { ViewProps } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

type TapListener = (at: Point) => void;

/** Props for a view in which tapping one spot again is meant, such as the letter keys. */
export const TAPS_REPEAT: ViewProps = { onTouchEnd: (event) => event.stopPropagation() };

/** Gives the props with which the app's root view reports where each tap ended. */
export function watchTaps(listener: TapListener): ViewProps {
  return {
    onTouchEnd: ({ nativeEvent }) => listener({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
  };
}

import { useState, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Tile, type TileState } from './Tile';

interface DraggableTileProps {
  label: string;
  /** The word, its bin and whether it is in hand, for a screen reader. */
  description: string;
  /** What the voice calls it. */
  said?: string;
  state: TileState;
  locked: boolean;
  onTap: () => void;
  onLift: () => void;
  /** Where the finger left the screen, from the top left of the app. */
  onDrop: (x: number, y: number) => void;
}

/** Follows the finger on the UI thread, and goes back unless its parent moves it. */
export function DraggableTile({
  label,
  description,
  said,
  state,
  locked,
  onTap,
  onLift,
  onDrop,
}: DraggableTileProps): ReactElement {
  const offset = useSharedValue({ x: 0, y: 0 });
  const [dragged, setDragged] = useState(false);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));

  function lift(): void {
    setDragged(true);
    onLift();
  }

  // A mouse ends its drag with a click, which must not count as a tap.
  const release = (): void => void setTimeout(() => setDragged(false));

  const pan = Gesture.Pan()
    .enabled(!locked)
    .minDistance(8)
    .onStart(() => scheduleOnRN(lift))
    .onUpdate(({ translationX, translationY }) => offset.set({ x: translationX, y: translationY }))
    .onEnd(
      ({ absoluteX, absoluteY }, completed) =>
        completed && scheduleOnRN(onDrop, absoluteX, absoluteY),
    )
    .onFinalize(() => {
      offset.set({ x: 0, y: 0 });
      scheduleOnRN(release);
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[{ maxWidth: '100%', zIndex: dragged ? 1 : 0 }, following]}>
        <Tile
          testID="card"
          label={label}
          aria-label={description}
          said={said}
          state={state}
          onPress={() => !dragged && onTap()}
        />
      </Animated.View>
    </GestureDetector>
  );
}

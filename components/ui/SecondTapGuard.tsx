import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { TAPS_REPEAT, watchTaps, type Point } from '@/lib/taps';

/** Two taps up to 600 ms apart are one double tap, and the second needs time to lift. */
const GUARD_MS = 700;
/** How far from the first a child's second tap lands. */
const REACH = 28;

const useLastTap = create<Point | null>(() => null);

let timer: ReturnType<typeof setTimeout> | undefined;

function guardSpot(at: Point): void {
  useLastTap.setState(at, true);
  clearTimeout(timer);
  timer = setTimeout(() => useLastTap.setState(null, true), GUARD_MS);
}

/** Props for the app's root view, which make every tap in it guard its spot. */
export const GUARDS_TAPS = watchTaps(guardSpot);

/**
 * Covers the spot of the last tap for a moment, so that a second tap never acts on whatever the first one brought there.
 * It lies over every screen, and again over a dialog, which is a window of its own.
 */
export function SecondTapGuard(): ReactElement | null {
  const at = useLastTap();
  if (!at) return null;
  return (
    <View
      {...TAPS_REPEAT}
      testID="second-tap-guard"
      onStartShouldSetResponder={() => true}
      style={{
        position: 'absolute',
        left: at.x - REACH,
        top: at.y - REACH,
        width: 2 * REACH,
        height: 2 * REACH,
        zIndex: 10_000,
      }}
    />
  );
}

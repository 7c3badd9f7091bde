import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { TAPS_REPEAT, watchTaps, type Area, type Point } from '@/lib/taps';

/** Two taps up to 600 ms apart are one double tap, and a little is added for a late timer or touch. */
const GUARD_MS = 700;
/** How far from the first a child's second tap lands. */
const REACH = 28;

/** Around the last tap, and where the system's keyboard has just been. */
type Guards = Partial<Record<'tap' | 'keyboard', Area>>;

const useGuards = create<Guards>(() => ({}));

function guard(cause: keyof Guards, area: Area): void {
  useGuards.setState({ [cause]: area });
  setTimeout(() => {
    if (useGuards.getState()[cause] === area) useGuards.setState({ [cause]: undefined });
  }, GUARD_MS);
}

const around = ({ x, y }: Point): Area => ({
  left: x - REACH,
  top: y - REACH,
  width: 2 * REACH,
  height: 2 * REACH,
});

const holds = ({ left, top, width, height }: Area, { x, y }: Point): boolean =>
  x >= left && x <= left + width && y >= top && y <= top + height;

/** Props for the app's root view, which make every tap in it guard its spot. */
export const GUARDS_TAPS = watchTaps({
  onTap: (at) => guard('tap', around(at)),
  onKeyboardGone: (area) => guard('keyboard', area),
  isGuarded: (at) => Object.values(useGuards.getState()).some((area) => area && holds(area, at)),
});

/**
 * Covers the spot of the last tap for a moment, so that a second tap never acts on whatever the first one brought there.
 * It lies over every screen, and again over a dialog, which is a window of its own.
 */
export function SecondTapGuard(): (ReactElement | undefined)[] {
  return Object.entries(useGuards()).map(
    ([cause, area]) =>
      area && (
        <View
          key={cause}
          {...TAPS_REPEAT}
          testID="second-tap-guard"
          collapsable={false}
          style={{ position: 'absolute', zIndex: 10_000, ...area }}
        />
      ),
  );
}

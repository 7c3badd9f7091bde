import type { ViewProps } from 'react-native';
import type { Point, TapWatcher } from './taps';

/** A browser takes a touch that moved further than this for a swipe, and sends no click. */
const BROWSER_SLOP = 8;
const LONGEST_SLIDE = 48;
const CONTROL = '[role=button], [role=radio], [role=link], [role=tab]';
/** A browser's own bars are lower than this. */
const LOWEST_KEYBOARD = 150;

export const TAPS_REPEAT = { dataSet: { tapsRepeat: '' } } as ViewProps;
export const SWALLOWS_TAPS = { dataSet: { swallowsTaps: '' } } as ViewProps;

/** The browser's own click takes the focus from a field, and knows a tap from a pinch or the end of a scroll. */
const needsBrowsersClick = ({ cancelable, touches }: TouchEvent): boolean =>
  !cancelable || touches.length > 0 || !!document.activeElement?.matches('input, textarea');

/** A control keeps its middle as it sinks under the finger, and not its corners. */
function middleOf(control: Element): Point {
  const { left, top, width, height } = control.getBoundingClientRect();
  return { x: left + width / 2, y: top + height / 2 };
}

const distance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);

/**
 * Presses a control as the finger lifts, as a phone does, even if it slid a little. A browser would
 * first play the touch again as mouse events, and move the focus.
 */
function pressOnRelease(): void {
  let start: { at: Point; control: Element; middle: Point } | undefined;

  document.addEventListener(
    'touchstart',
    ({ target, touches: [touch] }) => {
      const control = (target as Element).closest(CONTROL);
      const at = { x: touch.clientX, y: touch.clientY };
      start = control ? { at, control, middle: middleOf(control) } : undefined;
    },
    { capture: true, passive: true },
  );

  document.addEventListener(
    'touchend',
    (event) => {
      if (!start) return;
      const { at, control, middle } = start;
      start = undefined;
      const { clientX, clientY } = event.changedTouches[0];
      const slide = distance(at, { x: clientX, y: clientY });
      if (slide > LONGEST_SLIDE || (slide <= BROWSER_SLOP && needsBrowsersClick(event))) return;

      // A control that has moved was scrolled or dragged.
      const hasMoved = distance(middle, middleOf(control)) > BROWSER_SLOP / 2;
      if (hasMoved || !control.contains(document.elementFromPoint(clientX, clientY))) return;

      if (event.cancelable) event.preventDefault();
      // A tab is an anchor, which loads its address anew unless its click can be cancelled.
      control.dispatchEvent(
        new MouseEvent('click', { bubbles: true, cancelable: true, clientX, clientY, detail: 1 }),
      );
    },
    { capture: true },
  );
}

/** All that a page sees of the keyboard's leaving is that its visible part grows downwards. */
function watchKeyboard(onGone: TapWatcher['onKeyboardGone']): void {
  const viewport = window.visualViewport!;
  let before = { width: viewport.width, height: viewport.height };
  viewport.addEventListener('resize', () => {
    const { width, height } = viewport;
    const uncovered = height - before.height;
    if (width === before.width && uncovered >= LOWEST_KEYBOARD)
      onGone({ left: 0, top: before.height, width, height: uncovered });
    before = { width, height };
  });
}

/** A browser presses by a click on whatever is there when the finger lifts, wherever the touch began. */
export function watchTaps({ onTap, onKeyboardGone, isGuarded }: TapWatcher): ViewProps {
  let began = { guarded: false, swallowed: false };
  pressOnRelease();
  watchKeyboard(onKeyboardGone);

  document.addEventListener(
    'pointerdown',
    ({ target, clientX, clientY }) => {
      began = {
        guarded: isGuarded({ x: clientX, y: clientY }),
        swallowed: !!(target as Element).closest('[data-swallows-taps]'),
      };
    },
    { capture: true },
  );

  document.addEventListener(
    'click',
    (event) => {
      const byKeyboard = event.detail === 0;
      if (byKeyboard) return;
      if (began.guarded || began.swallowed) {
        event.stopPropagation();
        event.preventDefault();
      }
      if (began.guarded || (event.target as Element).closest('[data-taps-repeat]')) return;
      onTap({ x: event.clientX, y: event.clientY });
    },
    { capture: true },
  );
  return {};
}

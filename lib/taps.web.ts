import type { ViewProps } from 'react-native';
import type { Point } from './taps';

/** A browser takes a touch that moved further than this for a swipe, and sends no click. */
const BROWSER_SLOP = 8;
const LONGEST_SLIDE = 48;
const CONTROL = '[role=button], [role=radio], [role=link]';

export const TAPS_REPEAT = { dataSet: { tapsRepeat: '' } } as ViewProps;

/** Makes a finger that slides inside a control press it, as it does on a phone. */
function forgiveSlides(): void {
  let start: { at: Point; control: Element; box: DOMRect } | undefined;

  document.addEventListener(
    'touchstart',
    ({ target, touches: [touch] }) => {
      const control = (target as Element).closest(CONTROL);
      const at = { x: touch.clientX, y: touch.clientY };
      start = control ? { at, control, box: control.getBoundingClientRect() } : undefined;
    },
    { capture: true, passive: true },
  );

  document.addEventListener(
    'touchend',
    (event) => {
      if (!start) return;
      const { at, control, box } = start;
      const { clientX, clientY } = event.changedTouches[0];
      const slide = Math.hypot(clientX - at.x, clientY - at.y);
      if (slide <= BROWSER_SLOP || slide > LONGEST_SLIDE) return;

      // A control that has moved was scrolled or dragged.
      const { top, left } = control.getBoundingClientRect();
      const hasMoved = Math.hypot(top - box.top, left - box.left) > BROWSER_SLOP / 2;
      if (hasMoved || !control.contains(document.elementFromPoint(clientX, clientY))) return;

      if (event.cancelable) event.preventDefault();
      control.dispatchEvent(
        new MouseEvent('click', { bubbles: true, clientX, clientY, detail: 1 }),
      );
    },
    { capture: true },
  );
}

/** A browser presses on the click that follows a touch, so that is the tap to report. */
export function watchTaps(listener: (at: Point) => void): ViewProps {
  forgiveSlides();
  document.addEventListener(
    'click',
    ({ target, detail, clientX, clientY }) => {
      const byKeyboard = detail === 0;
      if (byKeyboard || (target as Element).closest('[data-taps-repeat]')) return;
      listener({ x: clientX, y: clientY });
    },
    { capture: true },
  );
  return {};
}

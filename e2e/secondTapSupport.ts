import { expect, test as base } from '@playwright/test';
import { seededRandom } from '@/domain/common/random';
import { drawn, passTime, pauseClock } from './clock';

/** From the first tap to the second touch, in milliseconds. */
const GAPS = [80, 300, 450, 600];
/** How far the second tap lands from the first, each way. */
const JITTER = 6;
/** How long a child's finger stays down. */
const HOLD_MS = 140;
/** Keeps a tap off a control's rounded corners. */
const MARGIN = 12;
/** The middle of a bin may lie under a card. */
const CLEAR_OF_CONTENT = { x: 20, y: 10 };
const CONTROLS = '[role=button], [role=radio], [role=link], [role=tab], a, input';

/** Starts a list of the controls that receive a click, whether or not the app then does anything. */
function recordPresses(controls) {
  window.stopRecording?.();
  window.pressed = [];
  const record = ({ target }) => {
    const control = target.closest(controls);
    if (control) window.pressed.push(control.ariaLabel ?? control.textContent);
  };
  document.body.addEventListener('click', record, true);
  window.stopRecording = () => document.body.removeEventListener('click', record, true);
}

const presses = (page) => page.evaluate(() => window.pressed);

function overlap(a, b) {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return { x, y, width, height };
}

/** Scrolls `control` as near as it goes to the height of `box`. */
const scrollLevelWith = (control, box) =>
  control.evaluate(
    (element, middle) => {
      const { top, height } = element.getBoundingClientRect();
      let scroller = element;
      while (scroller && !/auto|scroll/.test(getComputedStyle(scroller).overflowY))
        scroller = scroller.parentElement;
      if (scroller) scroller.scrollTop += top + height / 2 - middle;
    },
    box.y + box.height / 2,
  );

/** A finger that touches the screen at coordinates. Its taps are `gap` apart on the page's clock, whatever the machine's speed. */
async function fingerOn(page, gap) {
  const browser = await page.context().newCDPSession(page);
  const random = seededRandom(base.info().titlePath.join());
  const around = (middle, reach) => middle + (2 * random() - 1) * Math.max(reach, 0);
  const pointIn = ({ x, y, width, height }) => ({
    x: around(x + width / 2, width / 2 - 2 * MARGIN),
    y: around(y + height / 2, height / 2 - MARGIN),
  });
  const near = ({ x, y }, { height }) => ({
    x: around(x, JITTER),
    y: around(y, Math.min(JITTER, height / 2 - 1)),
  });

  /** Touches `at` after the gap, lifts after `holdMs`, and lets the clock run again. */
  async function tapAfterGap(at, holdMs = HOLD_MS) {
    await passTime(page, gap);
    if (holdMs) {
      await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
      await page.clock.runFor(holdMs);
      await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    } else await page.touchscreen.tap(at.x, at.y);
    await drawn(page);
    await page.clock.resume();
  }

  /** Gives the controls that were pressed. */
  async function tapTwice(control, { over, holdMs }) {
    await control.tap({ trial: true, position: CLEAR_OF_CONTENT });
    await control.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    if (over) await scrollLevelWith(control, over);
    await pauseClock(page);
    const box = await control.boundingBox();
    const aim = over ? overlap(box, over) : box;
    expect(Math.min(aim.width, aim.height), 'room to aim at').toBeGreaterThan(4);

    const first = pointIn(aim);
    await page.evaluate(recordPresses, CONTROLS);
    await page.touchscreen.tap(first.x, first.y);
    await expect.poll(() => presses(page), 'the first tap presses').toHaveLength(1);
    await tapAfterGap(near(first, aim), holdMs);
    return presses(page);
  }

  return {
    /** Only the first tap may press. `over` is the box of a control that the first will bring, to aim at as well. */
    async doubleTap(control, { over } = {}) {
      expect(await tapTwice(control, { over }), `two taps on ${control}`).toHaveLength(1);
    },

    /** Both taps must press. The finger lifts at once, since a busy machine would make a long press of it. */
    async repeatTap(control) {
      expect(await tapTwice(control, { holdMs: 0 }), `two taps on ${control}`).toHaveLength(2);
    },

    /** With the clock paused, taps a control that has just come by itself. Nothing may be pressed. */
    async lateTap(control) {
      const at = pointIn(await control.boundingBox());
      await page.evaluate(recordPresses, CONTROLS);
      await tapAfterGap(at);
      expect(await presses(page), `a late tap on ${control}`).toEqual([]);
    },
  };
}

export const test = base.extend({
  gap: [GAPS[0], { option: true }],
  finger: async ({ page, gap }, provide) => provide(await fingerOn(page, gap)),
});

export function atEachGap(declareTests) {
  for (const gap of GAPS)
    test.describe(`two taps ${gap} ms apart`, () => {
      test.use({ gap });
      declareTests();
    });
}

/** Waits until the browser has drawn. Unlike timers and animation frames, an observer ignores the page's clock. */
export const drawn = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const observer = new ResizeObserver(() => resolve(observer.disconnect()));
        observer.observe(document.body);
      }),
  );

/** Stops the page's clock a second from now. */
export async function pauseClock(page) {
  const pause = async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  // On a busy machine that second may be over. The call then fails, but it has stopped the clock.
  await pause().catch(pause);
  await drawn(page);
}

const STEP_MS = 100;

/** Moves a paused clock on, and lets the page measure and draw itself on the way. */
export async function passTime(page, ms) {
  for (let left = ms; left > 0; left -= STEP_MS) {
    await drawn(page);
    await page.clock.runFor(Math.min(left, STEP_MS));
  }
}

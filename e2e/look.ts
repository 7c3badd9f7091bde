import { expect, test } from '@playwright/test';
import { expectAccessible, expectLargeTargets, expectNothingClipped } from './layout';

/** Its words are on screen only if the picture changes without them. */
async function isDrawn(content) {
  const page = content.page();
  const clip = await content.boundingBox();
  const withWords = await page.screenshot({ clip });
  const without = await page.screenshot({ clip, style: '* { color: transparent !important }' });
  return !withWords.equals(without);
}

/** Finds `content`, words that only this screen has, then checks the screen and keeps its picture among the test's results. */
export async function look(screen, content) {
  const page = content.page();
  await expect(content, screen).toBeInViewport();
  await page.evaluate(() => document.fonts.ready);
  // Whatever slides or fades in has arrived.
  await page.clock.runFor(500);
  await expect.poll(() => isDrawn(content), `${screen} is drawn`).toBe(true);

  await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
  await expectNothingClipped(page);
  await expectLargeTargets(page);
  await expectAccessible(page);
}

/** A look further down the screen. */
export async function lookAt(screen, content) {
  await content.scrollIntoViewIfNeeded();
  await look(screen, content);
}

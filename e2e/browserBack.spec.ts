import { expect, test } from '@playwright/test';
import { answerAndGoOn, button, byId, launch, playRound } from './support';

test('the browser’s back button asks before it ends a round', async ({ page }) => {
  await launch(page);
  await byId(page, 'mode-quiz').tap();
  await answerAndGoOn(page, true);

  for (let turn = 0; turn < 2; turn++) {
    await page.evaluate(() => history.back());
    await button(page, 'Je continue').tap();
    await expect(byId(page, 'gauge')).toHaveText('2 / 10');
    await expect(page).toHaveURL(/play\/quiz/);
  }

  await page.evaluate(() => history.back());
  await button(page, 'J’arrête').tap();
  await expect(byId(page, 'home')).toBeVisible();
  await expect(page).toHaveURL(/home/);
});

test('the browser’s back button leads from a correction to Results', async ({ page }) => {
  await launch(page);
  await byId(page, 'mode-sort').tap();
  await playRound(page, (index) => index > 0);
  await byId(page, 'correct').tap();
  await expect(byId(page, 'correcting')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(byId(page, 'results')).toBeVisible();
});

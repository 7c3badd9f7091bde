import { expect, test } from '@playwright/test';
import { button, byId, enterCode, launch, openParent, questionOn, text } from './support';

const NOTION = 'ce2.homophones.a-a';

test('each screen has its address, which survives a reload and the browser’s buttons', async ({
  page,
}) => {
  await launch(page, { path: '/' });
  await byId(page, 'profile').tap();
  await expect(page).toHaveURL('/home');
  await byId(page, 'mode-road').tap();
  await expect(page).toHaveURL('/road');
  await byId(page, 'stage-1').tap();
  await expect(page).toHaveURL('/play/road?stage=1');
  await expect(byId(page, 'round')).toBeVisible();
  await page.goBack();
  await expect(byId(page, 'stage-1')).toBeVisible();
  await page.reload();
  await button(page, 'Retour').tap();
  await expect(page).toHaveURL('/home');
  await page.getByRole('tab', { name: 'Leçons' }).tap();
  await expect(page).toHaveURL('/lessons');
  await page.goBack();
  await expect(page).toHaveURL('/home');
  await page.getByRole('tab', { name: 'Profils' }).tap();
  await expect(page).toHaveURL('/');
  await page.goto('/profiles');
  await expect(page).toHaveURL('/');
});

test('a screen opened by a link goes back to its own list', async ({ page }) => {
  await launch(page, { path: `/lesson/${NOTION}` });
  await button(page, 'J’ai compris').tap();
  await expect(page).toHaveURL('/lessons');
  await openParent(page, `/parent/lesson/${NOTION}`);
  await button(page, 'J’ai compris').tap();
  await expect(byId(page, 'parent-home')).toBeVisible();
  await expect(page).toHaveURL('/parent');
  await page.goto('/parent/child/nobody');
  await enterCode(page);
  await expect(byId(page, 'parent-home')).toBeVisible();
});

test('practice takes its notion from the address, and leads nowhere without one', async ({
  page,
}) => {
  await launch(page, { path: `/play/practice?notion=${NOTION}` });
  await byId(page, 'start').tap();
  expect((await questionOn(page)).notionId).toBe(NOTION);
  for (const path of ['/play/practice', '/play/chess', '/parent/nowhere']) {
    await page.goto(path);
    await expect(text(page, 'Cette page n’existe pas')).toBeVisible();
  }
});

import { expect, test } from '@playwright/test';
import {
  answerAndGoOn,
  button,
  byId,
  child,
  CODE,
  enterCode,
  launch,
  launchFresh,
  stored,
  text,
} from './support';

test('acceptance 1: a fresh install asks for the code, shows no ad, creates the first child and opens Home', async ({
  page,
}) => {
  await launchFresh(page);
  await expect(text(page, 'Choisissez un code parent')).toBeVisible();
  await enterCode(page, '1111');
  await enterCode(page, '2222');
  await expect(text(page, 'Les deux codes sont différents')).toBeVisible();
  await page.keyboard.type(CODE);
  await expect(text(page, 'Saisissez le code à nouveau')).toBeVisible();
  await page.keyboard.type(CODE);
  const key = await byId(page, 'recovery-key').textContent();
  expect(key).toMatch(/^\w{4}-\w{4}-\w{4}$/);
  await button(page, 'J’ai noté la clé').tap();

  await page.getByLabel('Prénom ou surnom').fill('   ');
  await button(page, 'C’est parti').tap();
  await expect(text(page, 'Saisissez un prénom ou un surnom.')).toBeVisible();
  await page.getByLabel('Prénom ou surnom').fill('a'.repeat(21));
  await expect(text(page, '20 caractères au plus.')).toBeVisible();
  await page.getByLabel('Prénom ou surnom').fill(' Zoé <b>%{name}$& ');
  await page.getByRole('radio', { name: 'CE1' }).tap();
  await page.getByRole('radio', { name: 'Reine des Mots' }).tap();
  await button(page, 'C’est parti').tap();

  await expect(text(page, 'Bonjour, Zoé <b>%{name}$& !')).toBeVisible();
  await expect(byId(page, /^mode-/)).toHaveCount(8);
  await expect(byId(page, 'ad')).toHaveCount(0);
  await byId(page, 'mode-quiz').tap();
  expect((await answerAndGoOn(page, true)).grade).toBe('CE1');

  const device = await stored(page, 'royaume.device');
  expect(Date.parse(device.trialEndsAt) - Date.parse(device.installDate)).toBe(7 * 86_400_000);
  expect(Object.values(device)).not.toContain(CODE);
  expect(JSON.stringify(device)).not.toContain(key.slice(0, 9));
});

test('the picker opens the Home of the child who is tapped', async ({ page }) => {
  await launch(page, {
    children: [child(), child({ n: 2, nickname: 'Noé', coins: 12 })],
    path: '/',
  });
  await button(page, /Noé/).tap();
  await expect(text(page, 'Bonjour, Noé !')).toBeVisible();
  await expect(byId(page, 'coins')).toHaveAccessibleName('12 pièces');
  await page.getByRole('tab', { name: 'Profils' }).tap();
  await button(page, /Léa/).tap();
  await expect(byId(page, 'coins')).toHaveAccessibleName('0 pièce');
});

test('before the first launch, every link leads to it', async ({ page }) => {
  for (const path of ['/home', '/play/quiz', '/parent/plans']) {
    await page.goto(path);
    await expect(text(page, 'Choisissez un code parent')).toBeVisible();
  }
});

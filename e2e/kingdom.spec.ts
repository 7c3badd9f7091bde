import { expect, test } from '@playwright/test';
import { button, byId, child, launch, playRound, storedChild, text } from './support';

test('acceptance 12: one star on the boss of stage 5 leaves stage 6 locked', async ({ page }) => {
  await launch(page, { children: [child({ roadStars: [1, 1, 1, 1] })], age: 30 });
  await byId(page, 'mode-road').tap();
  await expect(byId(page, 'stage-5')).toContainText('Bavouille');
  await byId(page, 'stage-5').tap();
  await byId(page, 'start').tap();
  await playRound(page, (index) => index % 2 === 0);
  await expect(text(page, 'Il faut 2 étoiles')).toBeVisible();
  await expect(byId(page, 'next-stage')).toHaveCount(0);
  await byId(page, 'leave').tap();
  await button(page, 'Fermer').tap();
  await expect(byId(page, 'stage-5').getByRole('img')).toHaveAccessibleName('1 étoile sur 3');
  await expect(byId(page, 'stage-6')).toBeDisabled();
  for (const stage of ['6', '0', '4.5', 'x', '']) {
    await page.goto(`/play/road?stage=${stage}`);
    await expect(byId(page, 'refusal')).toContainText('encore fermée');
  }
});

test('the road opens on the current stage, leads on to the next, and ends with a celebration and the crown', async ({
  page,
}) => {
  await launch(page, {
    children: [child({ roadStars: Array(98).fill(2), xp: 4950 })],
    path: '/road',
  });
  await expect(byId(page, 'stage-99')).toBeInViewport();
  await byId(page, 'stage-99').tap();
  await playRound(page);
  await byId(page, 'next-stage').tap();
  await expect(text(page, 'Charabia le dragon')).toBeVisible();
  await byId(page, 'start').tap();
  await playRound(page);
  await expect(text(page, 'Tu as parcouru toute la route')).toBeVisible();
  await expect(text(page, 'Reine des Mots')).toBeVisible();
  expect((await storedChild(page)).roadStars.slice(97)).toEqual([2, 3, 3]);
});

test('the shop takes its price once, never goes below zero, and owned items are equipped', async ({
  page,
}) => {
  await launch(page, { children: [child({ coins: 90 })], path: '/avatar' });
  await byId(page, 'item-ebony').tap();
  await page.getByRole('radio', { name: 'Chapeaux' }).tap();
  await byId(page, 'item-cap').tap();
  await button(page, 'Acheter pour 40 pièces').dblclick();
  await expect(byId(page, 'coins')).toHaveAccessibleName('50 pièces');
  await byId(page, 'item-beret').tap();
  await expect(text(page, 'Il te manque 10 pièces')).toBeVisible();
  await expect(button(page, /Acheter/)).toHaveCount(0);
  await button(page, 'Retour').tap();
  await byId(page, 'item-noHat').tap();
  await byId(page, 'item-cap').tap();
  await expect
    .poll(() => storedChild(page))
    .toMatchObject({ coins: 50, avatarItems: ['cap'], equipped: { hat: 'cap', skin: 'ebony' } });
});

import { expect, test } from '@playwright/test';
import { button, byId, enterCode, launch, openParent, setVisible, stored, text } from './support';

const NOW = '2027-03-10T10:00:00+01:00';
const storedPlan = async (page) => (await stored(page, 'royaume.device')).entitlement.plan;

async function openPlans(page, options) {
  await launch(page, { now: NOW, ...options });
  await openParent(page, '/parent/plans');
}

for (const [terms, status] of [
  [{ age: 2 }, 'Essai gratuitEncore 5 jours, jusqu’au 15 mars à 10 h 00'],
  [{ age: 6.75 }, 'Dernier jour, jusqu’à 16 h 00'],
  [{ age: 30 }, 'Version gratuiteCes 7 derniers jours : aucune publicité, limite jamais atteinte'],
  [{ age: 30, entitlement: { plan: 'family' } }, 'Formule famille à vie'],
  [
    { age: 30, pendingPurchase: { plan: 'yearly', askedAt: '2027-03-10T07:00:00.000Z' } },
    'Achat en attente',
  ],
]) {
  test(`the parent area opens on « ${status} », which leads to the plans`, async ({ page }) => {
    await launch(page, { now: NOW, ...terms });
    await openParent(page);
    await expect(byId(page, 'plan-status')).toContainText(status);
    await expect(byId(page, 'plan-status')).toBeInViewport({ ratio: 1 });
    await byId(page, 'plan-status').tap();
    await expect(byId(page, 'current-plan')).toBeVisible();
  });
}

test('a purchase names its price and period, waits for « Acheter », and keeps the trial’s days', async ({
  page,
}) => {
  await openPlans(page, { age: 2 });
  await expect(text(page, 'aucun paiement n’est prélevé')).toBeVisible();
  await byId(page, 'plan-monthly').tap();
  await expect(byId(page, 'buy')).toHaveCount(0);
  await enterCode(page);
  await expect(page.getByRole('dialog')).toContainText(/3,99\s€ par mois.*15 mars 2027.*Acheter/);
  await button(page, 'Annuler').tap();
  await expect(text(page, 'Opération annulée')).toBeVisible();
  expect(await storedPlan(page)).toBe('none');
  for (const plan of ['monthly', 'yearly', 'family'])
    await byId(page, `plan-${plan}`).tap({ trial: true });

  await byId(page, 'plan-monthly').tap();
  await enterCode(page);
  await byId(page, 'buy').tap();
  await expect(byId(page, 'current-plan')).toContainText('Jusqu’au 15 avril 2027');
});

test('a purchase whose code was given is dropped when the gate closes', async ({ page }) => {
  await openPlans(page, { age: 30 });
  await byId(page, 'plan-family').tap();
  await enterCode(page);
  await expect(byId(page, 'buy')).toBeVisible();
  await setVisible(page, false);
  await setVisible(page, true);
  await enterCode(page);
  await expect(text(page, 'Opération annulée')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await storedPlan(page)).toBe('none');
});

test('restore asks for the code, and a plan missing from the device comes back unasked', async ({
  page,
}) => {
  await openPlans(page, { age: 30 });
  await button(page, 'Restaurer mes achats').tap();
  await enterCode(page);
  await expect(text(page, 'Aucun achat en cours de validité')).toBeVisible();
  await byId(page, 'plan-family').tap();
  await enterCode(page);
  await byId(page, 'buy').tap();
  await expect.poll(() => storedPlan(page)).toBe('family');

  await launch(page, { age: 30 });
  await openParent(page, '/parent/plans');
  await expect(byId(page, 'current-plan')).toContainText('famille à vie');
  await button(page, 'Restaurer mes achats').tap();
  await enterCode(page);
  await expect(text(page, 'Votre formule est restaurée')).toBeVisible();
});

test('with no store connected, the privacy screen promises no restore', async ({ page }) => {
  await launch(page);
  await openParent(page, '/parent/privacy');
  await expect(text(page, 'votre formule serait effacée aussi')).toBeVisible();
  await expect(text(page, 'peuvent être restaurés')).toHaveCount(0);
});

import { expect, test } from '@playwright/test';
import {
  answer,
  banks,
  button,
  byId,
  child,
  enterCode,
  launch,
  openParent,
  openQuestion,
  parisDate,
  challengeAt,
  RECOVERY_KEY,
  setVisible,
  storedChild,
  text,
} from './support';

const family = [
  child(),
  child({ n: 2, nickname: 'Noé', grade: 'CP', coins: 7 }),
  child({ n: 3, nickname: 'Inès' }),
];

test('acceptance 6: a notion missed three times is badged in Lessons and listed in the parent area', async ({
  page,
}) => {
  const { id, title } = banks.CE2.notionById.get('ce2.homophones.a-a');
  const [first, ...others] = banks.CE2.questions
    .filter((question) => question.notionId === id && question.type === 'mcq')
    .slice(0, 3);
  await openQuestion(page, first);
  await answer(page, false);
  for (const [i, question] of others.entries()) {
    await expect.poll(async () => (await storedChild(page)).learner.answered).toBe(i + 1);
    await launch(page, {
      children: [
        { ...(await storedChild(page)), unfinished: [challengeAt(question, parisDate())] },
      ],
      path: '/lessons',
    });
    await expect(byId(page, `notion-${id}`)).not.toContainText('À revoir');
    await page.getByRole('tab', { name: 'Accueil' }).tap();
    await byId(page, 'mode-daily').tap();
    await answer(page, false);
  }
  await expect(byId(page, 'continue')).toBeVisible();
  await page.goto('/lessons');
  await expect(byId(page, `notion-${id}`)).toContainText('À revoir');
  await expect(text(page, 'À revoir')).toHaveCount(1);

  await openParent(page);
  await expect(byId(page, 'advice')).toContainText(title);
  await expect(byId(page, 'subject-homophones')).toContainText('17 %');
  await expect(byId(page, 'subject-grammar')).toContainText('Pas encore travaillé');
  await expect(byId(page, 'weak-notion')).toContainText(title);
  await byId(page, 'weak-notion').tap();
  await button(page, 'J’ai compris').tap();
  await expect(byId(page, 'parent-home')).toBeVisible();
});

test('acceptance 8: a fourth child is refused with a message', async ({ page }) => {
  await launch(page, { children: family });
  await openParent(page);
  await button(page, 'Ajouter un enfant').tap();
  await expect(text(page, 'Il y a déjà 3 profils')).toBeVisible();
  await openParent(page, '/parent/child/new');
  await page.getByLabel('Prénom ou surnom').fill('Quatre');
  await page.getByRole('radio', { name: 'CP' }).tap();
  await page.getByRole('radio', { name: 'Roi des Mots' }).tap();
  await button(page, 'Enregistrer').tap();
  await expect(text(page, 'Il y a déjà 3 profils')).toBeVisible();
  await expect(byId(page, 'edit-child')).toHaveCount(3);
});

test('acceptance 9: three wrong codes lock the gate for 60 seconds, across restarts', async ({
  page,
}) => {
  await launch(page, { now: '2027-03-10T10:00:00+01:00', path: '/parent' });
  await enterCode(page, '0000');
  await expect(text(page, 'Encore 2 essais')).toBeVisible();
  await page.reload();
  await enterCode(page, '0000');
  await expect(text(page, 'Encore 1 essai.')).toBeVisible();
  await page.clock.setFixedTime('2027-03-10T10:05:00+01:00');
  await enterCode(page, '0000');
  await expect(text(page, 'Réessayez dans 60 secondes')).toBeVisible();
  await page.clock.setFixedTime('2027-03-10T10:05:59+01:00');
  await page.reload();
  await expect(text(page, 'Réessayez dans 1 seconde.')).toBeVisible();
  await expect(page.getByLabel('Code parent')).toHaveCount(0);
  await button(page, 'Code oublié').tap();
  await expect(button(page, 'Continuer')).toBeDisabled();
  await button(page, 'Retour').tap();
  await page.clock.setFixedTime('2027-03-10T10:06:00+01:00');
  await enterCode(page);
  await expect(byId(page, 'parent-home')).toBeVisible();
});

test('the gate holds against links, reload, back, forward and backgrounding', async ({ page }) => {
  await launch(page, { path: '/' });
  const expectClosed = async () => {
    await expect(byId(page, 'gate')).toBeVisible();
    await expect(text(page, /Léa|€|Enregistrer/)).toHaveCount(0);
  };
  await button(page, 'Parents').tap();
  await enterCode(page);
  await expect(byId(page, 'parent-home')).toBeVisible();
  await page.goBack();
  await expect(byId(page, 'profile')).toBeVisible();
  await page.goForward();
  await expectClosed();
  await enterCode(page);
  await byId(page, 'edit-child').tap();
  await page.getByLabel('Prénom ou surnom').fill('Léonie');
  await setVisible(page, false);
  await setVisible(page, true);
  await expectClosed();
  await enterCode(page);
  await expect(page.getByLabel('Prénom ou surnom')).toHaveValue('Léonie');
  await page.reload();
  await expectClosed();
  for (const path of [
    'plans',
    'ads',
    'classes',
    'code',
    'key',
    'privacy',
    'child/new',
    `child/${child().id}`,
    'lesson/ce2.homophones.a-a',
  ]) {
    await page.goto(`/parent/${path}`);
    await expectClosed();
  }
});

test('the recovery key, typed loosely, resets the code; a renewed key replaces it', async ({
  page,
}) => {
  async function recover(key) {
    await page.goto('/parent');
    await button(page, 'Code oublié').tap();
    await page.getByLabel('Clé de secours').fill(key);
    await button(page, 'Continuer').tap();
  }
  await launch(page, { children: [child({ coins: 40 })] });
  await recover(` ${RECOVERY_KEY.toLowerCase().replaceAll('-', ' ')} `);
  await enterCode(page, '1357');
  await enterCode(page, '1357');
  await button(page, 'Renouveler la clé').tap();
  const renewed = await byId(page, 'recovery-key').textContent();
  await button(page, 'J’ai noté la clé').tap();
  await button(page, 'Changer le code').tap();
  await enterCode(page, '9753');
  await enterCode(page, '9753');
  await expect(byId(page, 'parent-home')).toBeVisible();

  await recover(RECOVERY_KEY);
  await expect(text(page, 'Clé incorrecte')).toBeVisible();
  await recover(renewed);
  await expect(text(page, 'Choisissez un code parent')).toBeVisible();
  await setVisible(page, false);
  await setVisible(page, true);
  await expect(byId(page, 'gate')).toBeVisible();
  await enterCode(page, '9753');
  await expect(byId(page, 'parent-home')).toBeVisible();
  expect((await storedChild(page)).coins).toBe(40);
});

test('deleting a child asks for the code, and removes all of their records and none of the others’', async ({
  page,
}) => {
  const history = JSON.stringify({ version: 1, seen: { abcde: 20_000 }, days: {} });
  await launch(page, {
    children: family,
    storage: Object.fromEntries(family.map(({ id }) => [`royaume.history.${id}`, history])),
  });
  await openParent(page);
  await byId(page, 'edit-child').first().tap();
  await button(page, 'Supprimer ce profil').tap();
  await enterCode(page, '0000');
  await expect(text(page, 'Code incorrect')).toBeVisible();
  await enterCode(page);
  await expect(byId(page, 'edit-child')).toHaveCount(2);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(family[0].id);
  expect(await storedChild(page, family[1])).toEqual(family[1]);
  expect(await page.evaluate(() => localStorage.length)).toBe(6);
});

test('a child is edited, a subject that the grade lacks is greyed, and the language switches', async ({
  page,
}) => {
  await launch(page, { children: [child({ coins: 9, learner: { level: 5 } })] });
  await openParent(page);
  await expect(text(page, 'Léa n’a pas encore joué')).toBeVisible();
  await byId(page, 'edit-child').tap();
  await page.getByLabel('Prénom ou surnom').fill('N’Golo-李明');
  await page.getByRole('radio', { name: 'CP' }).tap();
  await page.getByRole('switch', { name: 'Lecture facilitée' }).tap();
  await button(page, 'Retour').tap();
  await button(page, 'Continuer la saisie').tap();
  await button(page, 'Enregistrer').tap();
  await expect(byId(page, 'subject-homophones')).toContainText('À partir du CE2');
  await expect
    .poll(() => storedChild(page))
    .toMatchObject({
      nickname: 'N’Golo-李明',
      grade: 'CP',
      coins: 9,
      easyReading: true,
      learner: { level: 1 },
    });
  await page.getByRole('radio', { name: 'English' }).tap();
  await expect(text(page, 'Parent area')).toBeVisible();
});

import { expect, test } from '@playwright/test';
import { NOW, pupil, TODAY } from './progress';
import {
  banks,
  button,
  byId,
  challengeAt,
  child,
  childId,
  launch,
  openParent,
  parisDate,
  playRound,
  text,
} from './support';

// In an unusual situation, a screen still says only what is so.

const radio = (page, name) => page.getByRole('radio', { name });
const [question] = banks.CE2.questions;
const REMOVED = 'gone0';

test('a child added in August who enters CP is not offered CE1 a week later', async ({ page }) => {
  await launch(page, { now: '2027-08-25T10:00:00+02:00', children: [], path: '/' });
  await openParent(page, '/parent/child/new');
  await page.getByLabel('Prénom ou surnom').fill('Noé');
  await radio(page, 'CP').tap();
  await radio(page, 'Roi des Mots').tap();
  await page.getByText('Mon enfant entre au CP à la rentrée').tap();
  await expect(
    page.getByRole('switch', { name: 'Mon enfant entre au CP à la rentrée' }),
  ).toBeChecked();
  await expect(text(page, 'Le niveau suivant vous sera proposé')).toHaveCount(0);
  await button(page, 'Enregistrer').tap();
  await expect(byId(page, 'advice')).toBeVisible();

  await page.clock.setSystemTime('2027-09-01T08:00:00+02:00');
  await openParent(page);
  await expect(byId(page, 'advice')).toBeVisible();
  await expect(byId(page, 'next-grade')).toHaveCount(0);
  await byId(page, 'edit-child').tap();
  await expect(byId(page, 'period')).toContainText('Programme de septembre et octobre');
});

test('going back to a grade says that its scores come back', async ({ page }) => {
  const movedUp = { ...pupil({ [question.notionId]: 'WWW' }), grade: 'CM1' };
  await launch(page, { now: NOW, children: [movedUp] });
  await openParent(page, `/parent/child/${childId(1)}`);
  await radio(page, 'CE2').tap();
  await expect(text(page, 'En CE2, votre enfant retrouve la maîtrise')).toBeVisible();
});

test('at the limit, the report offers no practice that would be refused', async ({ page }) => {
  const days = { [TODAY]: { counted: 10, rounds: 10, ms: 0 } };
  const children = [pupil({ [question.notionId]: 'WWW' }, { days })];
  await launch(page, { now: NOW, age: 20, children });
  await openParent(page);
  await expect(text(page, 'l’entraînement sera possible demain')).toHaveCount(2);
  await expect(button(page, /Lancer un entraînement/)).toHaveCount(0);
});

test('a reset clock does not promise years of trial', async ({ page }) => {
  await launch(page);
  await page.clock.setSystemTime('2001-01-01T08:00:00+01:00');
  await openParent(page);
  await expect(byId(page, 'plan-status')).toContainText(
    'Jusqu’au 13 janvier 2027. Vérifiez la date de l’appareil',
  );
});

test('a challenge that names removed questions is finished, and claims no correction', async ({
  page,
}) => {
  const round = challengeAt(question, parisDate(), 7);
  round.attempts[0] = { ...round.attempts[0], questionId: REMOVED, correct: false };
  round.current.questionId = 'gone1';
  await launch(page, { children: [child({ unfinished: [round] })] });
  await byId(page, 'mode-daily').tap();
  expect(await playRound(page)).toHaveLength(1);
  await expect(text(page, 'Série de 1 jour')).toBeVisible();
  await expect(text(page, 'Tu as tout corrigé')).toHaveCount(0);
});

test('the address of a duel that names a removed question says that it is not open', async ({
  page,
}) => {
  const duel = { id: 'd', questionIds: [REMOVED] };
  const round = { mode: 'duel', date: parisDate(), countsTowardLimit: false, attempts: [], duel };
  await launch(page, { path: '/play/duel?duel=d', children: [child({ unfinished: [round] })] });
  await expect(byId(page, 'refusal')).toContainText('Ce duel n’est pas ouvert.');
});

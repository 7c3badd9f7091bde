import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { plainText } from '@/domain/questions/markup';
import { notionsOfPeriod, NOW, pupil, throughPeriodOne } from './progress';
import {
  banks,
  button,
  byId,
  childId,
  enterCode,
  launch,
  launchFresh,
  openParent,
  playRound,
  storedChild,
  text,
} from './support';

const FORM = `/parent/child/${childId(1)}`;
const radio = (page, name) => page.getByRole('radio', { name });
const laterRows = (page) => byId(page, /^notion-/).filter({ hasText: 'Plus tard' });
const countUpTo = (period, grade = 'CE2') =>
  banks[grade].notions.filter((notion) => notion.period <= period).length;

async function reachFirstForm(page, now) {
  await launchFresh(page, { now });
  await enterCode(page);
  await expect(text(page, 'Saisissez le code à nouveau')).toBeVisible();
  await enterCode(page);
  await button(page, 'J’ai noté la clé').tap();
  await page.getByLabel('Prénom ou surnom').fill('Léa');
  await radio(page, 'CM1').tap();
  await radio(page, 'Reine des Mots').tap();
}

test('set-up takes the period from the date, and the first round is gentle and keeps to it', async ({
  page,
}) => {
  await reachFirstForm(page, NOW);
  await expect(byId(page, 'period')).toContainText('Programme de septembre et octobre');
  await expect(byId(page, 'period')).toContainText(`${countUpTo(1, 'CM1')} notions sur`);
  await button(page, 'C’est parti').tap();
  await byId(page, 'mode-daily').tap();
  const asked = await playRound(page);
  const types = asked.map(({ type }) => type);
  expect(asked.map(({ period }) => period)).toEqual(Array(8).fill(1));
  expect(types.slice(0, 3)).toEqual(['mcq', 'mcq', 'mcq']);
  expect(types).not.toContain('type');
});

test('in summer the form asks for the grade just finished, and opens all of it', async ({
  page,
}) => {
  await reachFirstForm(page, '2027-07-20T10:00:00+02:00');
  await expect(text(page, 'Niveau que votre enfant vient de terminer')).toBeVisible();
  await expect(byId(page, 'period')).toContainText(`les ${countUpTo(5, 'CM1')} notions de l’année`);
});

test('the parent sets the period ahead, sees what it opens, and Lessons follows', async ({
  page,
}) => {
  await launch(page, { now: NOW, children: [pupil()] });
  await openParent(page, FORM);
  await button(page, 'Voir ou changer la période').tap();
  await expect(radio(page, 'Septembre et octobre')).toBeChecked();
  await radio(page, 'Janvier et février').tap();
  await expect(byId(page, 'period')).toContainText(`${countUpTo(3)} notions sur`);
  await expect(byId(page, 'period')).toContainText(plainText(notionsOfPeriod(3)[0].title));
  await button(page, 'Enregistrer').tap();
  await expect.poll(async () => (await storedChild(page)).learner.schooling.chosen?.period).toBe(3);
  await page.goto('/lessons');
  await expect(laterRows(page)).toHaveCount(countUpTo(5) - countUpTo(3));
});

test('a change of grade says what starts again', async ({ page }) => {
  await launch(page, { now: NOW, children: [pupil()] });
  await openParent(page, FORM);
  await radio(page, 'CM1').tap();
  await expect(
    text(page, /En CM1, la maîtrise, les points faibles.*repartent du début/),
  ).toBeVisible();
});

for (const [answer, grade, open] of [
  ['Passer en CM1', 'CM1', countUpTo(1, 'CM1')],
  ['Rester en CE2', 'CE2', countUpTo(5)],
]) {
  test(`in September the next grade is offered once: « ${answer} »`, async ({ page }) => {
    await launch(page, { now: '2027-08-31T20:00:00+02:00', children: [pupil({}, { coins: 40 })] });
    await openParent(page);
    await expect(byId(page, 'advice')).toBeVisible();
    await expect(byId(page, 'next-grade')).toHaveCount(0);

    await page.clock.setSystemTime('2027-09-01T00:10:00+02:00');
    await openParent(page);
    await button(page, answer).tap();
    await expect(byId(page, 'next-grade')).toHaveCount(0);
    await openParent(page);
    await expect(byId(page, 'advice')).toBeVisible();
    await expect(byId(page, 'next-grade')).toHaveCount(0);
    expect(await storedChild(page)).toMatchObject({ grade, coins: 40 });

    await page.goto('/lessons');
    await expect(byId(page, /^notion-/)).toHaveCount(countUpTo(5, grade));
    await expect(laterRows(page)).toHaveCount(countUpTo(5, grade) - open);
  });
}

test('« Pas encore vu en classe » keeps a weak notion listed, and out of rounds until the next period', async ({
  page,
}) => {
  const { id, title } = banks.CE2.notionById.get('ce2.homophones.a-a');
  await launch(page, { now: NOW, children: [pupil({ ...throughPeriodOne('R'), [id]: 'WWW' })] });
  await openParent(page);
  await button(page, 'Pas encore vu en classe').tap();
  await expect(button(page, 'Remettre dans les jeux')).toBeVisible();
  await expect(byId(page, 'weak-notion')).toContainText(plainText(title));
  await expect(byId(page, 'advice')).not.toContainText(plainText(title));

  await page.goto('/home');
  await byId(page, 'mode-daily').tap();
  expect((await playRound(page)).map(({ notionId }) => notionId)).not.toContain(id);
  await page.goto('/lessons');
  await expect(byId(page, `notion-${id}`)).toContainText(/À revoir.*Pas encore vu en classe/);
  await page.clock.setSystemTime('2026-11-01T09:00:00+01:00');
  await expect(byId(page, `notion-${id}`)).not.toContainText('Pas encore vu en classe');
});

test('a child saved by the first release keeps every score and gets the date’s period', async ({
  page,
}) => {
  const saves = JSON.parse(readFileSync('testing/saves/format-1.json', 'utf8'));
  const before = saves[`royaume.child.${childId(1)}`];
  const storage = Object.fromEntries(
    Object.entries(saves).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await launch(page, { now: '2026-03-02T17:00:00+01:00', storage });
  await openParent(page, FORM);
  await expect(byId(page, 'period')).toContainText('Programme de mars et avril');
  await page.getByLabel('Prénom ou surnom').fill('Léa B');
  await button(page, 'Enregistrer').tap();
  await expect.poll(async () => (await storedChild(page)).nickname).toBe('Léa B');
  expect((await storedChild(page)).learner.mastery).toEqual(before.learner.mastery);

  await button(page, /^Voir les \d+ notions/).tap();
  await byId(page, 'notion-ce2.spelling.mots-invariables').tap();
  await expect(
    byId(page, 'answers-given').filter({ hasText: /^22 réponses données avant la mise à jour/ }),
  ).toBeVisible();
  await expect(text(page, /bonnes? réponses? sur/)).toHaveCount(0);
});

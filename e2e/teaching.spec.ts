import { expect, test } from '@playwright/test';
import { plainText } from '@/domain/questions/markup';
import { pauseClock } from './clock';
import {
  answer,
  answerAndGoOn,
  banks,
  button,
  byId,
  child,
  launch,
  openQuestion,
  playRound,
  questionOn,
  stored,
  storedChild,
  text,
} from './support';

const NOW = '2027-03-10T10:00:00+01:00';
const TODAY = '2027-03-10';
const A_OR_A = 'ce2.homophones.a-a';
const bike = banks.CE2.questionById.get('0x88p');
const playedToday = (counted) => ({ days: { [TODAY]: { counted, rounds: counted, ms: 0 } } });

async function closeAd(page) {
  await expect(byId(page, 'ad')).toBeVisible();
  await page.clock.runFor(5000);
  await button(page, 'Fermer').tap();
  await expect(byId(page, 'ad')).toHaveCount(0);
}

async function expectNoAd(page) {
  await page.waitForTimeout(1200);
  await expect(byId(page, 'ad')).toHaveCount(0);
}

test('the card leads with the corrected sentence, and sets what the reason cites in one colour in both', async ({
  page,
}) => {
  await openQuestion(page, bike);
  await answer(page, false);
  await expect(byId(page, 'solution')).toHaveText('Léa a un vélo.');
  await expect(byId(page, 'given')).toHaveText('à');
  await expect(byId(page, 'explanation')).not.toContainText('«');
  const cited = await byId(page, 'explanation')
    .getByText('Léa avait')
    .evaluate((span) => getComputedStyle(span).color);
  await expect(byId(page, 'solution').getByText('Léa', { exact: true })).toHaveCSS('color', cited);
  await expect(byId(page, 'explanation')).not.toHaveCSS('color', cited);
});

test('mistakes are corrected inside Results, at the limit too, with no reward, count or ad of their own', async ({
  page,
}) => {
  await launch(page, { now: NOW, age: 30, children: [child(playedToday(9))] });
  await byId(page, 'mode-quiz').tap();
  const asked = await playRound(page, (index) => index > 1);
  await expect(byId(page, 'again')).toHaveCount(0);
  await expect.poll(async () => (await storedChild(page)).days[TODAY].counted).toBe(10);
  await page.waitForTimeout(300);
  const saved = await storedChild(page);

  await button(page, 'Je corrige mes erreurs').tap();
  await answer(page, false);
  await expect(byId(page, 'explanation-card')).toBeVisible();
  await byId(page, 'continue').tap();
  await expect(byId(page, 'explanation-card')).toHaveCount(0);
  expect((await answerAndGoOn(page, true)).id).toBe(asked[0].id);

  await button(page, 'Revenir aux résultats').tap();
  await expect(text(page, 'Corrigée')).toHaveCount(1);
  await byId(page, 'correct').tap();
  expect((await answerAndGoOn(page, true)).id).toBe(asked[1].id);

  await expect(text(page, 'Tu as tout corrigé')).toBeVisible();
  await expect(byId(page, 'score')).toHaveText('8sur 10');
  await expectNoAd(page);
  expect(await storedChild(page)).toEqual(saved);
  await byId(page, 'leave').tap();
  await closeAd(page);
  await expectNoAd(page);
});

test('the list of mistakes keeps each question’s hint', async ({ page }) => {
  const question = banks.CE2.questions.find(({ hint, type }) => hint && type === 'mcq');
  await openQuestion(page, question, { done: 7 });
  await playRound(page, () => false);
  await expect(byId(page, 'mistake')).toContainText(`(${question.hint})`);
});

test('a lesson starts 8 questions of its notion, which count toward the limit and end in one ad', async ({
  page,
}) => {
  await launch(page, { now: NOW, age: 30, children: [child(playedToday(8))], path: '/lessons' });
  await byId(page, `notion-${A_OR_A}`).tap();
  await button(page, 'M’entraîner').tap();
  const asked = await playRound(page, (index) => index < 4);
  expect(asked.map(({ notionId }) => notionId)).toEqual(Array(8).fill(A_OR_A));

  // Reading the lesson is not leaving Results, but practising from it is.
  await byId(page, 'toReview').tap();
  await expectNoAd(page);
  await byId(page, 'lesson').getByRole('button', { name: 'M’entraîner' }).tap();
  await closeAd(page);
  await byId(page, 'start').tap();
  await playRound(page, () => false);

  await expect(byId(page, 'practise')).toBeDisabled();
  await byId(page, 'leave').tap();
  await closeAd(page);
  expect((await storedChild(page)).days[TODAY].counted).toBe(10);
  await page.goto(`/play/practice?notion=${A_OR_A}`);
  await expect(byId(page, 'refusal')).toBeVisible();
});

test('practising from a card’s lesson asks before it ends the round', async ({ page }) => {
  await openQuestion(page, bike);
  await answer(page, false);
  for (const choice of ['Je continue', 'J’arrête']) {
    await expect(page).toHaveURL(/play\/daily/);
    await byId(page, 'lesson-link').tap();
    await button(page, 'M’entraîner').tap();
    await button(page, choice).tap();
  }
  await expect(page).toHaveURL(/play\/practice/);
  await expect(byId(page, 'gauge')).toHaveText('1 / 8');
  expect((await questionOn(page)).notionId).toBe(A_OR_A);
});

test('an address that names no lesson of the grade says so', async ({ page }) => {
  await launch(page, { path: '/play/practice?notion=cm2.grammar.cod-coi' });
  await expect(byId(page, 'refusal')).toContainText('Cette leçon n’est pas dans ta classe');
});

test('a notion that opened after the child began comes with its worked example, once', async ({
  page,
}) => {
  const notion = banks.CE2.notions.find(({ period }) => period === 3);
  const september = child({ createdAt: '2026-09-05T10:00:00.000Z' });
  await launch(page, {
    now: NOW,
    children: [september],
    path: `/play/practice?notion=${notion.id}`,
  });
  await byId(page, 'start').tap();
  await expect(byId(page, 'new-notion')).toContainText(plainText(notion.worked.example));
  await byId(page, 'my-turn').tap();
  await answerAndGoOn(page, true);
  await expect(byId(page, 'gauge')).toHaveText('2 / 8');
  await expect(byId(page, 'new-notion')).toHaveCount(0);
});

test('praise varies, a run and a level gained are shown, and the avatar reacts', async ({
  page,
}) => {
  await launch(page);
  await byId(page, 'mode-quiz').tap();
  const praises = [];
  for (let turn = 0; turn < 4; turn++) {
    const seen = byId(page, 'flash-right')
      .waitFor()
      .then(() =>
        Promise.all([
          byId(page, 'flash-right').textContent(),
          byId(page, 'avatar-delighted').count(),
        ]),
      );
    await answerAndGoOn(page, true);
    praises.push(await seen);
  }
  expect(new Set(praises.map(([words]) => words)).size).toBe(4);
  expect(praises[3]).toEqual([expect.stringMatching(/4 de suite · Niveau 3/), 1]);
});

test('a right answer chimes, until a mute that is remembered', async ({ page }) => {
  await page.addInitScript(() => {
    window.chimes = 0;
    HTMLMediaElement.prototype.play = async () => void window.chimes++;
  });
  await launch(page);
  await byId(page, 'mode-quiz').tap();
  await answerAndGoOn(page, true);
  await answerAndGoOn(page, false);
  await button(page, 'Couper les petits sons').tap();
  await answerAndGoOn(page, true);
  expect(await page.evaluate(() => window.chimes)).toBe(1);
  expect((await stored(page, 'royaume.device')).muted).toBe(true);
});

test('timed mode keeps a personal best, and a tap as it ends does not leave Results', async ({
  page,
}) => {
  await launch(page, { now: NOW, children: [child({ timedBest: 1 })], path: '/play/timed' });
  await expect(byId(page, 'best')).toContainText('1 bonne réponse');
  await byId(page, 'start').tap();
  await answerAndGoOn(page, true);
  await answerAndGoOn(page, true);
  await pauseClock(page);
  await page.clock.fastForward(60_000);

  const { x, y } = await byId(page, 'leave').boundingBox();
  await page.clock.runFor(500);
  await page.touchscreen.tap(x + 40, y + 20);
  await page.clock.resume();
  await expect(byId(page, 'new-best')).toContainText('2 bonnes réponses');
  await byId(page, 'again').tap();
  await expect(byId(page, 'best')).toContainText('2 bonnes réponses');
});

test('Results names the boss that was beaten', async ({ page }) => {
  await launch(page, {
    children: [child({ roadStars: [1, 1, 1, 1] })],
    path: '/play/road?stage=5',
  });
  await byId(page, 'start').tap();
  await playRound(page);
  await expect(byId(page, 'boss-beaten')).toContainText('Bavouille l’escargot');
  await byId(page, 'next-stage').tap();
  await expect(page).toHaveURL(/stage=6/);
  await expect(text(page, 'Étape 6')).toBeVisible();
});

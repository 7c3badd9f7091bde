import { expect, test } from '@playwright/test';
import { POSTERS } from '@/constants/posters';
import { pauseClock } from './clock';
import {
  answerAndGoOn,
  banks,
  button,
  byId,
  child,
  enterCode,
  launch,
  openParent,
  openQuestion,
  playRound,
  questionOn,
  setVisible,
  stored,
  storedChild,
  text,
} from './support';

const NOW = '2027-03-10T10:00:00+01:00';
const played = (counted, rest = {}) =>
  child({ days: { '2027-03-10': { counted, rounds: counted, ms: 60_000 } }, ...rest });
const FREE = { now: NOW, age: 30 };

/** The shortest whole round: one answer against the clock. */
async function finishTimedRound(page) {
  await byId(page, 'start').tap();
  await answerAndGoOn(page, true);
  // The clock waits while a worked example is up.
  await questionOn(page);
  await page.clock.fastForward(60_000);
  await expect(byId(page, 'results')).toBeVisible();
}

async function reachResults(page, options) {
  await launch(page, options);
  await byId(page, 'mode-timed').tap();
  await finishTimedRound(page);
}

async function expectNoAd(page) {
  await page.clock.runFor(1500);
  await expect(byId(page, 'ad')).toHaveCount(0);
}

async function sitThroughAd(page) {
  await expect(byId(page, 'ad')).toBeInViewport({ ratio: 1 });
  await expect(byId(page, 'ad')).toContainText('Publicité');
  await expect(byId(page, 'round')).toHaveCount(0);
  const poster = await byId(page, 'ad').textContent();
  await button(page, 'Fermer').tap();
  await expect(byId(page, 'ad')).toHaveCount(0);
  return poster.replace(/\d|Fermer/g, '');
}

test('acceptance 2: after 10 rounds the modes are disabled and the daily challenge still plays', async ({
  page,
}) => {
  await launch(page, { ...FREE, children: [played(10)] });
  for (const mode of ['road', 'timed', 'puzzle', 'sort', 'hunt', 'quiz', 'duel'])
    await expect(byId(page, `mode-${mode}`)).toBeDisabled();
  await expect(text(page, 'Les jeux reviennent demain')).toBeVisible();
  await expect(byId(page, 'home')).not.toContainText(/€|achet|abonn|parent/i);
  await byId(page, 'mode-daily').tap();
  await answerAndGoOn(page, true);
  for (const path of ['/play/quiz', '/play/road?stage=1']) {
    await page.goto(path);
    await expect(byId(page, 'refusal')).toContainText('demain');
  }
  await page.goto('/road');
  await byId(page, 'stage-1').tap();
  await expect(byId(page, 'refusal')).toContainText('demain');
});

const EXITS = {
  Home: (page) => byId(page, 'leave').dblclick(),
  'Play again': (page) => byId(page, 'again').dblclick(),
  'system back': (page) => page.goBack(),
};

for (const [name, leave] of Object.entries(EXITS)) {
  test(`acceptance 3: leaving Results by ${name} shows one ad, and the next round starts without one`, async ({
    page,
  }) => {
    await launch(page, FREE);
    await expectNoAd(page);
    await byId(page, 'mode-hunt').tap();
    await playRound(page, (index) => index > 0);
    await byId(page, 'correct').tap();
    await answerAndGoOn(page, true);
    await byId(page, 'lesson-link').tap();
    await button(page, 'J’ai compris').tap();
    await expectNoAd(page);
    await leave(page);
    await sitThroughAd(page);
    expect((await stored(page, 'royaume.device')).lastAdAt).toContain('2027-03-10');
    await byId(page, name === 'Play again' ? 'start' : 'mode-hunt').tap();
    await expect(byId(page, 'gauge')).toHaveText('1 / 10');
    await expectNoAd(page);
  });
}

test('acceptance 4: on day 3 of the trial, 12 rounds meet no limit and no ad', async ({ page }) => {
  await launch(page, { now: NOW, age: 2 });
  await expect(text(page, /Encore \d+ partie/)).toHaveCount(0);
  await byId(page, 'mode-timed').tap();
  for (let round = 0; round < 12; round++) {
    await finishTimedRound(page);
    await byId(page, 'again').tap();
    await expectNoAd(page);
  }
  await expect(byId(page, 'start')).toBeVisible();
  expect((await storedChild(page)).days['2027-03-10'].rounds).toBe(12);
  expect((await stored(page, 'royaume.device')).lastAdAt).toBeUndefined();
});

test('the ad counts three seconds before it can be closed, and differs from the last one after a restart', async ({
  page,
}) => {
  await reachResults(page, FREE);
  await byId(page, 'leave').tap();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.keyboard.press('Escape');
  const first = await sitThroughAd(page);
  await page.goto('/play/timed');
  await finishTimedRound(page);
  await byId(page, 'leave').tap();
  expect(await sitThroughAd(page)).not.toBe(first);
});

test('the tenth round offers no Play again, and midnight lifts the limit while the app is open', async ({
  page,
}) => {
  await reachResults(page, { ...FREE, children: [played(9)] });
  await expect(byId(page, 'results')).toContainText('Les jeux reviennent demain');
  await expect(byId(page, 'again')).toHaveCount(0);
  await byId(page, 'leave').tap();
  await sitThroughAd(page);
  await expect(byId(page, 'mode-quiz')).toBeDisabled();
  await page.clock.fastForward('14:00:00');
  await expect(text(page, 'Encore 10 parties')).toBeVisible();
  await expect(byId(page, 'mode-quiz')).toBeEnabled();
});

test('a trial that ends mid-round lets the round finish, and its ad follows', async ({ page }) => {
  await openQuestion(page, banks.CE2.questions[0], { now: NOW, age: 6.99, done: 7 });
  await page.clock.fastForward('01:00:00');
  await playRound(page);
  await byId(page, 'leave').tap();
  await sitThroughAd(page);
  await expect(text(page, 'Encore 10 parties')).toBeVisible();
});

test('offline there is no ad, and none is owed later', async ({ page, context }) => {
  await reachResults(page, FREE);
  await context.setOffline(true);
  await byId(page, 'leave').tap();
  await expectNoAd(page);
  await context.setOffline(false);
  await byId(page, 'mode-quiz').tap();
  await expectNoAd(page);
  expect((await stored(page, 'royaume.device')).lastAdAt).toBeUndefined();
});

test('an ad is gone when the child comes back to the app', async ({ page }) => {
  await reachResults(page, FREE);
  await byId(page, 'leave').tap();
  await expect(byId(page, 'ad')).toBeVisible();
  await setVisible(page, false);
  await setVisible(page, true);
  await expectNoAd(page);
});

test('a round left unfinished after an answer does not count', async ({ page }) => {
  await launch(page, { ...FREE, children: [played(9)] });
  await byId(page, 'mode-quiz').tap();
  await answerAndGoOn(page, true);
  await page.goto('/home');
  await expect(text(page, 'Encore 1 partie')).toBeVisible();
});

test('the ad’s label and button follow the interface’s language', async ({ page }) => {
  await reachResults(page, { ...FREE, language: 'en' });
  await byId(page, 'leave').tap();
  await expect(byId(page, 'ad')).toContainText('Advertisement');
  await expect(byId(page, 'ad')).not.toContainText('Publicité');
  await button(page, 'Close').tap();
  await expect(byId(page, 'ad')).toHaveCount(0);
});

test('« Fermer » takes no tap that was on its way when it appeared', async ({ page }) => {
  await reachResults(page, FREE);
  await byId(page, 'leave').tap();
  const { x, y, width, height } = await page.getByRole('timer').boundingBox();
  await pauseClock(page);
  while (!(await button(page, 'Fermer').isVisible())) await page.clock.runFor(100);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(1000);
  await expect(byId(page, 'ad')).toBeVisible();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(byId(page, 'ad')).toHaveCount(0);
});

test('the parent sees the week’s ads and limits, and a reported poster is dropped', async ({
  page,
}) => {
  await reachResults(page, { ...FREE, children: [played(9), child({ n: 2, nickname: 'Noé' })] });
  await byId(page, 'leave').tap();
  await expect(byId(page, 'ad')).toContainText(POSTERS[0].headline);
  await sitThroughAd(page);

  await openParent(page);
  await expect(byId(page, 'plan-status')).toContainText('1 publicité, limite atteinte 1 fois');
  await button(page, 'Publicités affichées').tap();
  await expect(byId(page, 'shown-ad')).toContainText([POSTERS[0].headline]);
  await button(page, /^Signaler/).tap();
  await byId(page, 'send-report').tap();
  await expect(byId(page, 'shown-ad')).toContainText('Signalée');

  // The reported poster's turn comes round again.
  await reachResults(page, { age: 30, storage: { 'royaume.lastAd': POSTERS.at(-1).id } });
  await byId(page, 'leave').tap();
  await expect(byId(page, 'ad')).toContainText(POSTERS[1].headline);
});

test('a purchase lifts the limit and the ads at once', async ({ page }) => {
  await launch(page, { ...FREE, children: [played(10)] });
  await openParent(page, '/parent/plans');
  await byId(page, 'plan-monthly').tap();
  await enterCode(page);
  await byId(page, 'buy').tap();
  await expect(byId(page, 'current-plan')).toContainText('Jusqu’au 10 avril 2027');

  await byId(page, 'plans').getByRole('button', { name: 'Retour' }).tap();
  await byId(page, 'parent-home').getByRole('button', { name: 'Retour' }).tap();
  await byId(page, 'profile').tap();
  await byId(page, 'mode-timed').tap();
  await finishTimedRound(page);
  await byId(page, 'leave').tap();
  await expectNoAd(page);
});

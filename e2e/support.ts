import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { mistakesOf } from '@/content/checks/mistakes';
import { seededRandom } from '@/domain/common/random';
import { openBank } from '@/domain/questions/bank';
import { rightAnswerOf } from '@/domain/questions/marking';
import { GRADES } from '@/types/content';
import { child, CODE, device, storageOf } from './saves';

export * from './saves';

const SEED = 20270106;
/** When a test is set, unless it says otherwise: a school day of period 3. */
export const USUAL_NOW = '2027-01-06T10:00:00+01:00';

export const banks = Object.fromEntries(
  GRADES.map((grade) => [
    grade,
    openBank(JSON.parse(readFileSync(`content/bundled/${grade.toLowerCase()}.json`, 'utf8'))),
  ]),
);

/** Makes the page's date and draws the same on every run. Its clock starts at `now`, and then runs. */
async function pinDown(page, now) {
  await page.clock.install({ time: new Date(now) });
  await page.addInitScript(`Math.random = (${seededRandom})(${SEED})`);
}

/** Opens the app on a device that has never run it. */
export async function launchFresh(page, { path = '/', now = USUAL_NOW } = {}) {
  await pinDown(page, now);
  await page.goto(path);
}

/** Opens the app on a device that is already set up. `storage` adds raw entries; any other option goes to `device()`. */
export async function launch(
  page,
  { children = [child()], path = '/home', now = USUAL_NOW, storage = {}, ...settings } = {},
) {
  await pinDown(page, now);
  await page.goto('/metadata.json');
  const entries = { ...storageOf(device({ now, ...settings }), children), ...storage };
  await page.evaluate(
    (all) => Object.entries(all).forEach(([key, value]) => localStorage.setItem(key, value)),
    entries,
  );
  await page.goto(path);
}

export const stored = (page, key) =>
  page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);
export const storedChild = (page, { id } = child()) => stored(page, `royaume.child.${id}`);

/** Covered screens stay in the page, so only what is visible counts. */
export const byId = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name });

export const enterCode = (page, code = CODE) =>
  page
    .getByLabel(/^(Code parent|Parent code)$/)
    .filter({ visible: true })
    .fill(code);

/** Opens a parent screen by its address, through the gate. */
export async function openParent(page, path = '/parent') {
  await page.goto(path);
  await enterCode(page);
  await expect(byId(page, 'gate')).toHaveCount(0);
}

export const setVisible = (page, visible) =>
  page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    visible ? 'visible' : 'hidden',
  );

/** The question on screen, past the worked example of a notion that has just opened. */
export async function questionOn(page) {
  await byId(page, /^(question-.*|new-notion)$/).waitFor();
  if (await byId(page, 'new-notion').isVisible()) await byId(page, 'my-turn').tap();
  const id = (await byId(page, /^question-/).getAttribute('data-testid')).slice('question-'.length);
  return Object.values(banks)
    .map((bank) => bank.questionById.get(id))
    .find(Boolean);
}

export const labelled = (page, testId, label) =>
  byId(page, testId)
    .filter({
      hasText: new RegExp(
        `^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s')}$`,
      ),
    })
    .first();

const KEY_NAMES = { ' ': 'espace', '’': 'apostrophe', '-': 'trait d’union' };

export async function typeOnKeys(page, word) {
  const key = (name) => byId(page, 'keys').getByRole('button', { name, exact: true }).tap();
  for (const letter of word) {
    const needsCapitalKey =
      letter !== letter.toLowerCase() && (await button(page, 'Majuscule').isVisible());
    if (needsCapitalKey) await key('Majuscule');
    await key(KEY_NAMES[letter] ?? letter);
  }
}

/** On a cramped screen the next tile may slide under the last tap, whose spot is guarded for a moment. */
async function placeTiles(page, tiles) {
  for (const tile of tiles) {
    const placed = await byId(page, 'placed').count();
    await expect(async () => {
      if ((await byId(page, 'placed').count()) === placed) await labelled(page, 'tile', tile).tap();
      await expect(byId(page, 'placed')).toHaveCount(placed + 1, { timeout: 1500 });
    }).toPass({ timeout: 20_000 });
  }
}

/** Gives an answer by touch, without submitting one that needs it. */
export async function enter(page, question, given) {
  if (question.type === 'mcq') await labelled(page, 'choice', given).tap();
  if (question.type === 'findError') await labelled(page, 'word', given).tap();
  if (question.type === 'type') await byId(page, 'typed').fill(given);
  if (question.type === 'order') await placeTiles(page, given);
  if (question.type !== 'sort') return;
  for (const [i, word] of question.choices.entries()) {
    await labelled(page, 'card', word).tap();
    await byId(page, `bin-${given[i]}`).tap({ position: { x: 20, y: 20 } });
  }
}

/** Answers the question on screen, and gives it back. */
export async function answer(page, right) {
  const question = await questionOn(page);
  await enter(page, question, right ? rightAnswerOf(question) : mistakesOf(question)[0]);
  if (!['mcq', 'findError'].includes(question.type)) await byId(page, 'submit').tap();
  return question;
}

/** Reads the explanation card to its end. */
export async function readCard(page) {
  await byId(page, /^(continue|read-on)$/).tap({ trial: true });
  while (await byId(page, 'read-on').isVisible()) {
    await byId(page, 'read-on').tap();
    await page.waitForTimeout(300);
  }
}

/** Answers, and goes on to whatever follows. */
export async function answerAndGoOn(page, right) {
  const question = await answer(page, right);
  if (!right) await readCard(page).then(() => byId(page, 'continue').tap());
  await expect(page.getByTestId(`question-${question.id}`)).toHaveCount(0);
  return question;
}

/** Plays the round on screen to Results. `isRight` takes the question's index. */
export async function playRound(page, isRight = (_index) => true) {
  const asked = [];
  await expect(byId(page, 'round')).toBeVisible();
  while (!(await byId(page, 'results').isVisible()))
    asked.push(await answerAndGoOn(page, isRight(asked.length)));
  return asked;
}

/** A daily challenge saved with `question` on screen, after `done` right answers. */
export function challengeAt(question, date, done = 0) {
  const earlier = banks[question.grade].questions
    .filter(({ id }) => id !== question.id)
    .slice(0, done);
  const attempts = earlier.map((past) => ({
    questionId: past.id,
    notionId: past.notionId,
    correct: true,
    given: rightAnswerOf(past),
    scoreBefore: 0.5,
  }));
  return {
    mode: 'daily',
    date,
    countsTowardLimit: false,
    attempts,
    current: { questionId: question.id, inWeakCycle: false },
  };
}

export const parisDate = (when = USUAL_NOW) =>
  new Date(when).toLocaleDateString('sv', { timeZone: 'Europe/Paris' });

/** Opens a round on one chosen question. */
export async function openQuestion(page, question, { done = 0, profile = {}, ...options } = {}) {
  await launch(page, {
    children: [
      child({
        grade: question.grade,
        unfinished: [challengeAt(question, parisDate(options.now), done)],
        ...profile,
      }),
    ],
    ...options,
  });
  await byId(page, 'mode-daily').tap();
  expect((await questionOn(page)).id).toBe(question.id);
}

import { expect, test } from '@playwright/test';
import { mistakesOf } from '@/content/checks/mistakes';
import { rightAnswerOf, mark } from '@/domain/questions/marking';
import { QUESTION_TYPES } from '@/types/content';
import { doubleText, expectAccessible, expectLargeTargets, expectNothingClipped } from './layout';
import {
  answer,
  banks,
  button,
  byId,
  enter,
  labelled,
  launch,
  openQuestion,
  playRound,
  readCard,
  typeOnKeys,
} from './support';

const everything = Object.values(banks).flatMap((bank) => bank.questions);
const shown = (question) =>
  [
    question.prompt,
    question.text,
    question.hint ?? '',
    ...(question.choices ?? question.answer),
  ].join(' ');
const most = (questions, size) =>
  questions.reduce((best, question) => (size(question) > size(best) ? question : best));

/** Of one type: the longest question, the one with the longest word, and the one with the longest card. */
function longest(type) {
  const questions = everything.filter((question) => question.type === type);
  const sizes = [
    (question) => shown(question).length,
    (question) =>
      Math.max(
        ...shown(question)
          .split(' ')
          .map((word) => word.length),
      ),
    (question) =>
      mark(question, mistakesOf(question)[0]).explanation.length + question.solution.length,
  ];
  return [...new Set(sizes.map((size) => most(questions, size)))];
}

async function centre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragByTouch(page, from, to) {
  const touch = await page.context().newCDPSession(page);
  await from.tap({ trial: true });
  const [start, end] = [await centre(from), await centre(to)];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= 8; step++) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [
        {
          x: start.x + ((end.x - start.x) * step) / 8,
          y: start.y + ((end.y - start.y) * step) / 8,
        },
      ],
    });
  }
  // A finger that lifts at full speed is a fling, and the browser spends the next tap on stopping it.
  await page.waitForTimeout(150);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function playLongest(page, type, options, prepare = async () => {}) {
  for (const [i, question] of longest(type).entries()) {
    const right = i === 1;
    const given = right ? rightAnswerOf(question) : mistakesOf(question)[0];
    await openQuestion(page, question, options);
    await prepare();
    await expectNothingClipped(page);
    await expectLargeTargets(page);
    if (type === 'type' && !question.letterTiles) await typeOnKeys(page, given);
    else await enter(page, question, given);
    if (!['mcq', 'findError'].includes(type)) {
      await prepare();
      await expectNothingClipped(page);
      await page.screenshot({ path: test.info().outputPath(`filled-${i}.png`) });
      await byId(page, 'submit').tap();
    }
    if (!right) {
      await expect(byId(page, 'solution').first()).toBeVisible();
      await prepare();
      await page.waitForTimeout(600);
      await readCard(page);
      await expect(byId(page, 'continue')).toBeInViewport({ ratio: 1 });
      await expect(byId(page, 'lesson-link')).toBeInViewport();
      await expectNothingClipped(page);
      await page.screenshot({ path: test.info().outputPath(`card-${i}.png`) });
      await byId(page, 'continue').tap();
    }
    await expect(byId(page, 'gauge')).toHaveText('2 / 8');
  }
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });
    for (const type of QUESTION_TYPES)
      test(`the longest ${type} questions fit and play by touch`, ({ page }) =>
        playLongest(page, type));
  });
}

test.describe('with easy reading and 200% text', () => {
  test.use({ viewport: { width: 360, height: 640 } });
  for (const type of QUESTION_TYPES) {
    test(`the longest ${type} questions stay playable`, ({ page }) =>
      playLongest(page, type, { profile: { easyReading: true } }, () =>
        doubleText(page, '[data-testid=board], [data-testid=explanation-card]'),
      ));
  }
});

test('easy reading widens letters, words and lines together', async ({ page }) => {
  await openQuestion(
    page,
    banks.CE1.questions.find(({ type, text }) => type === 'mcq' && text.length > 30),
    { profile: { easyReading: true } },
  );
  await expect(byId(page, 'sentence')).toHaveCSS('letter-spacing', '2.4px');
  await expect(byId(page, 'sentence')).toHaveCSS('word-spacing', '6px');
  await expect(byId(page, 'sentence')).toHaveCSS('line-height', '41px');
});

test('words are dragged into bins, and from one bin to another', async ({ page }) => {
  const question = banks.CE1.questions.find(({ type }) => type === 'sort');
  await openQuestion(page, question);
  await dragByTouch(
    page,
    labelled(page, 'card', question.choices[0]),
    byId(page, `bin-${mistakesOf(question)[0][0]}`),
  );
  for (const [i, word] of question.choices.entries())
    await dragByTouch(page, labelled(page, 'card', word), byId(page, `bin-${question.answer[i]}`));
  await expect(byId(page, 'card')).toHaveCount(question.choices.length);
  await byId(page, 'submit').tap();
  await expect(byId(page, 'flash-right')).toBeVisible();
});

test('a tile is taken back any number of times without doubling', async ({ page }) => {
  const question = banks.CE2.questions.find(({ type }) => type === 'order');
  await openQuestion(page, question);
  for (let turn = 0; turn < 5; turn++) {
    await byId(page, 'tile').first().dblclick();
    await expect(byId(page, 'placed')).toHaveCount(1);
    await byId(page, 'placed').tap();
  }
  await expect(byId(page, 'tile')).toHaveText(question.choices);
  await expect(byId(page, 'submit')).toBeDisabled();
});

test('the letter keys and a hardware keyboard, dead keys included, write in the same field', async ({
  page,
}) => {
  const question = everything.find(
    ({ type, answer: spellings, letterTiles }) =>
      type === 'type' && spellings[0] === 'êtes' && !letterTiles,
  );
  await openQuestion(page, question);
  await typeOnKeys(page, '  ');
  await expect(byId(page, 'submit')).toBeDisabled();
  await typeOnKeys(page, 'Éœ’-ï');
  await expect(byId(page, 'typed')).toHaveValue('  Éœ’-ï');
  for (let i = 0; i < 7; i++) await button(page, 'Effacer').tap();
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', { text: '^', selectionStart: 1, selectionEnd: 1 });
  await keyboard.send('Input.insertText', { text: 'ê' });
  await typeOnKeys(page, 't');
  await page.keyboard.type('es');
  await expect(byId(page, 'typed')).toHaveValue('êtes');
  await page.keyboard.press('Enter');
  await expect(byId(page, 'flash-right')).toBeVisible();
});

test('the verdict is announced, and Results has no confetti with reduced motion', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openQuestion(page, banks.CE2.questions[0], { done: 6 });
  await answer(page, false);
  await expect(page.getByRole('alert')).toContainText('Pas tout à fait');
  await byId(page, 'continue').tap();
  await playRound(page);
  await expect(byId(page, 'mistake')).toBeVisible();
  await expect(byId(page, 'confetti')).toHaveCount(0);
  await expectAccessible(page);
});

test('typed letters appear in the blank, and always go at the end', async ({ page }) => {
  await openQuestion(
    page,
    banks.CM1.questions.find(({ type, text }) => type === 'type' && / ___ /.test(text)),
  );
  await page.keyboard.type('efa');
  await page.keyboard.press('ArrowLeft');
  await page.waitForTimeout(200);
  await page.keyboard.type('i');
  await typeOnKeys(page, 'tt');
  await expect(byId(page, 'sentence')).toContainText(' efaitt ');
});

test('a puzzle is given with its spare tile left out', async ({ page }) => {
  const question = banks.CM2.questions.find(({ spare }) => spare);
  await openQuestion(page, question);
  await expect(byId(page, 'prompt')).toContainText('en trop');
  await answer(page, true);
  await expect(byId(page, 'flash-right')).toBeVisible();
});

/** Rests a finger on the control until it has sunk, slides it, and lifts it. */
async function slideOn(control, { dx = 0, dy = 0 }) {
  await control.tap({ trial: true });
  const { x, y } = await centre(control);
  const touch = await control.page().context().newCDPSession(control.page());
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await expect(control).toHaveCSS('opacity', '0.8');
  for (const share of [0.5, 1])
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + dx * share, y: y + dy * share }],
    });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a finger that slides 20 points inside a choice still answers, once', async ({ page }) => {
  await openQuestion(page, banks.CE2.questionById.get('0x88p'));
  await slideOn(labelled(page, 'choice', 'à'), { dy: 20 });
  await expect(byId(page, 'explanation-card')).toBeVisible();
});

test('a finger that slides along a button as wide as the screen still presses it', async ({
  page,
}) => {
  await launch(page);
  await slideOn(byId(page, 'mode-road'), { dx: 20 });
  await expect(page).toHaveURL(/road/);
});

test('a tab opens its screen without loading the page again', async ({ page }) => {
  await launch(page);
  await expect(byId(page, 'home')).toBeVisible();
  const loadId = () => page.evaluate(() => (window.loadId ??= crypto.randomUUID()));
  const before = await loadId();

  await page.getByRole('tab', { name: 'Leçons' }).tap();

  await expect(page.getByRole('tab', { name: 'Leçons', selected: true })).toBeVisible();
  expect(await loadId()).toBe(before);
});

test('a beginner types on a few large letters, in a typeface made for learning', async ({
  page,
}) => {
  const question = banks.CP.questions.find(({ letterTiles }) => letterTiles);
  await openQuestion(page, question);
  expect(await byId(page, 'keys').getByRole('button').count()).toBeLessThanOrEqual(12);
  await expect(byId(page, 'prompt')).toHaveCSS('font-family', /Andika/);
  await typeOnKeys(page, question.answer[0]);
  await byId(page, 'submit').tap();
  await expect(byId(page, 'flash-right')).toBeVisible();
});

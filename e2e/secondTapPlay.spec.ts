import { expect } from '@playwright/test';
import { mistakesOf } from '@/content/checks/mistakes';
import { rightAnswerOf } from '@/domain/questions/marking';
import { drawn, pauseClock } from './clock';
import { atEachGap, test } from './secondTapSupport';
import {
  answerAndGoOn,
  banks,
  button,
  byId,
  child,
  enter,
  labelled,
  launch,
  openQuestion,
  questionOn,
  readCard,
  storedChild,
} from './support';

const firstOf = (type, grade = 'CE2', fits = (_question) => true) =>
  banks[grade].questions.find((question) => question.type === type && fits(question));
const expectAnswered = (page, count) =>
  expect.poll(async () => (await storedChild(page)).learner.answered).toBe(count);

/** Plays a timed round up to its last second. */
async function answerAgainstTheClock(page, answers, options = {}) {
  await launch(page, options);
  await byId(page, 'mode-timed').tap();
  await byId(page, 'start').tap();
  for (const right of answers) await answerAndGoOn(page, right);
}

async function reachResults(page, answers, options = {}) {
  await answerAgainstTheClock(page, answers, options);
  await page.clock.fastForward(60_000);
  await expect(byId(page, 'results')).toBeVisible();
}

atEachGap(() => {
  test('a wrong choice does not skip its card, nor « Continuer » answer', async ({
    page,
    finger,
  }) => {
    // On a small phone, the lowest choice lies where « Continuer » rises.
    await page.setViewportSize({ width: 360, height: 568 });
    const question = firstOf('mcq', 'CE2', ({ choices, answer }) => choices.at(-1) !== answer);
    const wrongChoice = labelled(page, 'choice', question.choices.at(-1));
    await openQuestion(page, question);
    const choiceBox = await wrongChoice.boundingBox();
    await wrongChoice.tap();
    await readCard(page);
    await expect(byId(page, 'explanation-card')).toBeInViewport({ ratio: 0.99 });
    const next = await byId(page, 'continue').boundingBox();

    await openQuestion(page, question);
    await finger.doubleTap(wrongChoice, { over: next });
    await expect(byId(page, 'explanation-card')).toBeVisible();
    await finger.doubleTap(byId(page, 'lesson-link'));
    await finger.doubleTap(button(page, 'J’ai compris'));
    await expect(byId(page, 'explanation-card')).toBeVisible();
    await finger.doubleTap(byId(page, 'continue'), { over: choiceBox });
    await expect(byId(page, 'gauge')).toHaveText('2 / 8');
    await expectAnswered(page, 1);
  });

  test('against the clock, no choice and no card answers the next question', async ({
    page,
    finger,
  }) => {
    await launch(page);
    await finger.doubleTap(byId(page, 'mode-timed'));
    await finger.doubleTap(byId(page, 'start'));
    await finger.doubleTap(labelled(page, 'choice', rightAnswerOf(await questionOn(page))));
    await expect(byId(page, /^flash-/)).toHaveCount(0);
    await expectAnswered(page, 1);

    await finger.doubleTap(labelled(page, 'choice', mistakesOf(await questionOn(page))[0]));
    await readCard(page);
    await finger.doubleTap(byId(page, 'continue'));
    await expect(byId(page, /^flash-/)).toHaveCount(0);
    await expectAnswered(page, 2);
  });

  test('an error hunt takes one word', async ({ page, finger }) => {
    const question = firstOf('findError');
    await openQuestion(page, question);
    await finger.doubleTap(labelled(page, 'word', mistakesOf(question)[0]));
    await expect(byId(page, 'explanation-card')).toBeVisible();
    await expectAnswered(page, 1);
  });

  test('a puzzle moves one tile, and keeps its card', async ({ page, finger }) => {
    const question = firstOf('order');
    const [first, second, ...others] = mistakesOf(question)[0];
    await openQuestion(page, question);
    await enter(page, question, [first]);
    await finger.doubleTap(labelled(page, 'tile', second));
    await expect(byId(page, 'placed')).toHaveCount(2);
    await finger.doubleTap(byId(page, 'placed').last());
    await expect(byId(page, 'placed')).toHaveCount(1);
    await enter(page, question, [second, ...others]);
    await finger.doubleTap(byId(page, 'submit'));
    await expect(byId(page, 'explanation-card')).toBeVisible();
  });

  test('a sort moves one card, and its last bin does not submit', async ({ page, finger }) => {
    const question = firstOf('sort');
    await openQuestion(page, question);
    for (const word of question.choices) {
      await finger.doubleTap(labelled(page, 'card', word));
      await expect(labelled(page, 'card', word)).toHaveAccessibleName(/choisi/);
      const bin = byId(page, 'bin-adjectif');
      await finger.doubleTap(bin, { over: { ...(await bin.boundingBox()), width: 70 } });
    }
    await expectAnswered(page, 0);
    await finger.doubleTap(byId(page, 'submit'));
    await expect(byId(page, 'explanation-card')).toBeVisible();
  });

  for (const [keys, question] of Object.entries({
    key: firstOf('type'),
    tile: firstOf('type', 'CP', ({ letterTiles }) => letterTiles),
  })) {
    test(`a letter ${keys} types twice, and « OK » keeps the card`, async ({ page, finger }) => {
      const letter = question.letterTiles?.[0] ?? 's';
      const key = byId(page, 'keys').getByRole('button', { name: letter, exact: true });
      await openQuestion(page, question);
      await finger.repeatTap(key);
      await finger.repeatTap(key);
      await expect(byId(page, 'typed')).toHaveValue(letter.repeat(4));
      await finger.repeatTap(button(page, 'Effacer'));
      await expect(byId(page, 'typed')).toHaveValue(letter.repeat(2));
      await finger.doubleTap(byId(page, 'submit'));
      await expect(byId(page, 'explanation-card')).toBeVisible();
    });
  }

  test('the mute stays set, and the quit dialog answers nothing', async ({ page, finger }) => {
    await openQuestion(page, firstOf('mcq'), { done: 1 });
    await finger.doubleTap(button(page, 'Couper les petits sons'));
    await expect(button(page, 'Remettre les petits sons')).toBeVisible();
    await finger.doubleTap(button(page, 'Quitter la partie'));
    await finger.doubleTap(button(page, 'Je continue'));
    await expect(byId(page, 'gauge')).toHaveText('2 / 8');
    await button(page, 'Quitter la partie').tap();
    await finger.doubleTap(button(page, 'J’arrête'));
    await expect(byId(page, 'home')).toBeVisible();
    await expectAnswered(page, 0);
  });

  test('a new notion’s example is not skipped, and answers nothing', async ({ page, finger }) => {
    const notion = banks.CE2.notions.find(({ period }) => period === 3);
    await launch(page, {
      children: [child({ createdAt: '2026-09-05T10:00:00.000Z' })],
      path: `/play/practice?notion=${notion.id}`,
    });
    await finger.doubleTap(byId(page, 'start'));
    await finger.doubleTap(byId(page, 'my-turn'));
    await expect(byId(page, 'gauge')).toHaveText('1 / 8');
    await expectAnswered(page, 0);
  });

  test('a tap just after the clock runs out does not leave Results', async ({ page, finger }) => {
    await answerAgainstTheClock(page, [true]);
    await pauseClock(page);
    await page.clock.fastForward(60_000);
    await drawn(page);
    await finger.lateTap(byId(page, 'leave'));
    await expect(byId(page, 'results')).toBeVisible();
  });

  test('corrections answer nothing, and « Rejouer » starts no clock', async ({ page, finger }) => {
    await reachResults(page, [false]);
    await finger.doubleTap(byId(page, 'correct'));
    await expect(byId(page, 'correcting')).toBeVisible();
    await finger.doubleTap(labelled(page, 'choice', rightAnswerOf(await questionOn(page))));
    await finger.doubleTap(byId(page, 'again'));
    await expect(byId(page, 'start-card')).toBeVisible();
    await finger.doubleTap(button(page, 'Retour'));
    await expect(byId(page, 'home')).toBeVisible();
  });

  test('the ad’s « Fermer » starts no clock', async ({ page, finger }) => {
    await reachResults(page, [true], { age: 30 });
    await finger.doubleTap(byId(page, 'again'));
    await expect(byId(page, 'ad')).toBeVisible();
    await finger.doubleTap(button(page, 'Fermer'));
    await expect(byId(page, 'start-card')).toBeVisible();
  });

  test('leaving Results ends on Home', async ({ page, finger }) => {
    await reachResults(page, [true]);
    await finger.doubleTap(byId(page, 'leave'));
    await expect(byId(page, 'home')).toBeVisible();
  });
});

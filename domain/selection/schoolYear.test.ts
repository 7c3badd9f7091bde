import * as fc from 'fast-check';
import { aChild, answerTo, at } from '@/testing/fixtures';
import { schoolBank } from '@/testing/schoolBank';
import { MODES } from '@/types/play';
import { dateOfDay, dayNumber } from '../common/calendar';
import { seededRandom } from '../common/random';
import { emptyHistory } from '../learner/history';
import { isWeak } from '../learner/learner';
import { isOpen, questionsOpenOn, withPutAside } from '../learner/openNotions';
import { answerQuestion, askNext, openRound } from '../round/round';

const SEPTEMBER = '2026-09-07';
const later = (days) => dateOfDay(dayNumber(SEPTEMBER) + days);

/** Plays one round, and gives the child after it with the questions asked. */
function round(
  bank,
  child,
  request,
  { date = SEPTEMBER, isRight = (_question) => true, seed = 1 } = {},
) {
  const world = { bank, history: emptyHistory(), moment: at(date), random: seededRandom(seed) };
  let play = { child, round: openRound({ ...child, unfinished: [] }, request, date, false) };
  const questions = [];
  for (let next; questions.length < 15 && (next = askNext(play, world));) {
    const { question } = next;
    questions.push(question);
    play = answerQuestion(
      next,
      question,
      answerTo(question, isRight(question)),
      1000,
      world.moment,
    );
  }
  return { child: play.child, questions };
}

const waiting = (question, { difficulty }) =>
  difficulty === 2 ? { ...question, period: 3 } : question;
const bank = schoolBank([1, 1, 1, 2, 2, 3, 4, 5], { change: waiting });
const ids = bank.notions.map(({ id }) => id);
const notionsOf = (questions) => [...new Set(questions.map(({ notionId }) => notionId))];

test('every mode fills its round on any day, with nothing that the date has not opened', () => {
  fc.assert(
    fc.property(fc.nat(350), fc.constantFrom(...MODES), fc.boolean(), (day, mode, right) => {
      const date = later(day);
      const { questions } = round(bank, aChild(), { mode }, { date, isRight: () => right });
      expect(questions.length).toBeGreaterThanOrEqual(8);
      expect(questionsOpenOn(bank, date)).toEqual(expect.arrayContaining(questions));
    }),
    { numRuns: 30 },
  );
});

test('a weak notion that is put aside leaves the rounds, weak share included', () => {
  const { child } = round(
    bank,
    aChild(),
    { mode: 'practice', notionId: ids[1] },
    { isRight: () => false },
  );
  const aside = { ...child, learner: withPutAside(child.learner, ids[1], SEPTEMBER) };
  expect(isWeak(aside.learner.mastery[ids[1]])).toBe(true);
  expect(notionsOf(round(bank, child, { mode: 'road' }).questions)).toContain(ids[1]);
  expect(notionsOf(round(bank, aside, { mode: 'road' }).questions)).not.toContain(ids[1]);
});

test('a game whose only notion is put aside can still be played', () => {
  const child = aChild({ learner: withPutAside(aChild().learner, ids[0], SEPTEMBER) });
  expect(round(bank, child, { mode: 'quiz' }).questions).toHaveLength(10);
});

describe('a practice round', () => {
  test('asks eight questions of one notion, and opens it for the other rounds', () => {
    const { child, questions } = round(
      bank,
      aChild(),
      { mode: 'practice', notionId: ids[7] },
      { isRight: () => false },
    );
    expect([questions.length, notionsOf(questions)]).toEqual([8, [ids[7]]]);
    expect(isOpen(child.learner, bank, ids[7], SEPTEMBER)).toBe(true);
    expect(notionsOf(round(bank, child, { mode: 'road' }).questions)).toContain(ids[7]);
  });

  test('takes the questions of a later period only when it has nothing earlier', () => {
    const periods = (bank) =>
      round(bank, aChild(), { mode: 'practice', notionId: ids[0] }).questions.map(
        ({ period }) => period,
      );
    const few = schoolBank([1], {
      size: 1,
      change: (question, { type }) => (type === 'mcq' ? question : { ...question, period: 4 }),
    });
    expect(periods(bank)).toEqual(Array(8).fill(1));
    expect(periods(few)).toEqual([1, 1, 1, 1, 1, 4, 4, 4]);
  });
});

test.each([1, 2, 3, 4, 5])(
  'a first round opens on three choices and has no typing (seed %d)',
  (seed) => {
    const types = round(bank, aChild(), { mode: 'road' }, { seed }).questions.map(
      ({ type }) => type,
    );
    expect(types.slice(0, 3)).toEqual(['mcq', 'mcq', 'mcq']);
    expect(types).not.toContain('type');
  },
);

test('a pool that runs out is gone through whole before any question comes a third time', () => {
  const small = schoolBank([1, 1, 1], { size: 4 });
  let child = aChild({ learner: { ...aChild().learner, level: 5 } });
  const asked = [];
  for (let day = 0; day < 15; day++) {
    const played = round(small, child, { mode: 'sort' }, { date: later(day) });
    child = played.child;
    asked.push(...played.questions);
  }
  expect(new Set(asked.slice(0, 60)).size).toBe(60);
  expect(new Set(asked.slice(60)).size).toBeGreaterThanOrEqual(56);
});

test('a missed word comes back two days later, and again until it is written right', () => {
  const words = schoolBank([1, 1, 1], {
    size: 12,
    change: (question, { type }) => (type === 'type' ? { ...question, dictation: true } : question),
  });
  let child = aChild({ learner: { ...aChild().learner, answered: 50 } });
  let word;
  const days = [];
  for (let day = 0; day < 9; day++) {
    const isRight = (question) => {
      if (question.dictation) word ??= question;
      return question !== word || days.push(day) === 3;
    };
    child = round(words, child, { mode: 'road' }, { date: later(day), isRight }).child;
  }
  expect(days).toEqual([0, 2, 4]);
  expect(child.learner.missedWords).toEqual({});
});

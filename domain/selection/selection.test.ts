import * as fc from 'fast-check';
import { aChild, answerTo, at, madeUpBank, madeUpBankFile } from '@/testing/fixtures';
import { MODES } from '@/types/play';
import { openBank } from '../questions/bank';
import { dateOfDay, dayNumber } from '../common/calendar';
import { emptyHistory, fold } from '../learner/history';
import { daysSince, isWeak, newLearner } from '../learner/learner';
import { MODE_RULES } from '../round/modes';
import { seededRandom } from '../common/random';
import { answerQuestion, askNext, openRound } from '../round/round';
import { pickQuestion } from './selection';

const TODAY = dayNumber('2027-03-01');
const bank = madeUpBank();
const weakRecord = {
  score: 0.2,
  attempts: 3,
  lastSeen: '2027-02-01T10:00:00.000Z',
  run: 0,
  askedAt: 0,
};

/** Plays one round for each mode, `daysApart` from the last, and returns every question with the state that it was picked in. */
function play(
  bank,
  modes,
  isRight,
  { seed = 1, daysApart = 0, child = aChild({ grade: bank.grade }) } = {},
) {
  const random = seededRandom(seed);
  const turns = [];
  let history = emptyHistory();
  modes.forEach((mode, round) => {
    const today = TODAY + round * daysApart;
    const moment = at(dateOfDay(today));
    let state = {
      child,
      round: openRound({ ...child, unfinished: [] }, { mode }, moment.date, false),
    };
    for (
      let next;
      state.round.attempts.length < 15 &&
      (next = askNext(state, { bank, history, moment, random }));
    ) {
      const asked = state.round.attempts.map(({ questionId }) => questionId);
      const right = isRight(next.question, turns.length);
      turns.push({
        question: next.question,
        right,
        mode,
        round,
        today,
        asked,
        history,
        learner: state.child.learner,
      });
      state = answerQuestion(next, next.question, answerTo(next.question, right), 1000, moment);
    }
    child = state.child;
    if (round % 2) ({ child, history } = fold(child, history));
  });
  return turns;
}

/** A grade with about `share` of its questions left, from nearly none to all. */
function thinned(share, seed) {
  const random = seededRandom(seed);
  const file = madeUpBankFile();
  return openBank({
    ...file,
    exercises: file.exercises.map((exercise) => ({
      ...exercise,
      questions: exercise.questions.filter(() => random() < share),
    })),
  });
}

const courses = fc
  .record({
    share: fc.constantFrom(0.02, 0.08, 0.3, 1),
    modes: fc.array(fc.constantFrom(...MODES), { minLength: 4, maxLength: 12 }),
    success: fc.constantFrom(0, 0.4, 0.7, 1),
    daysApart: fc.constantFrom(0, 1, 20, 59, -1),
    seed: fc.nat(),
  })
  .map(({ share, modes, success, daysApart, seed }) => {
    const bank = thinned(share, seed);
    const luck = seededRandom(seed + 1);
    return { bank, modes, turns: play(bank, modes, () => luck() < success, { seed, daysApart }) };
  });

const holds = (check) => fc.assert(fc.property(courses, check), { numRuns: 60 });
const askable = (bank, { mode, asked }) =>
  bank.questions.filter(
    (question) => MODE_RULES[mode].accepts(question) && !asked.includes(question.id),
  );
const isWeakIn = ({ learner }, question) => isWeak(learner.mastery[question.notionId]);

describe('in any course, with full, tiny or exhausted pools', () => {
  test('questions are of the grade and the mode, never twice in a round, and fill the round if they can', () =>
    holds(({ bank, modes, turns }) =>
      modes.forEach((mode, round) => {
        const pool = askable(bank, { mode, asked: [] });
        const asked = turns.filter((turn) => turn.round === round).map((turn) => turn.question);
        expect(asked.filter((question) => !pool.includes(question))).toEqual([]);
        expect(new Set(asked).size).toBe(asked.length);
        expect(asked).toHaveLength(Math.min(pool.length, MODE_RULES[mode].length, 15));
      }),
    ));

  test('two in any five are weak, counted across rounds, unless only weak notions are left', () =>
    holds(({ bank, turns }) => {
      const counted = turns.filter((turn) =>
        askable(bank, turn).some((question) => isWeakIn(turn, question)),
      );
      for (let start = 0; start + 5 <= counted.length; start++) {
        const five = counted.slice(start, start + 5);
        const weak = five.filter((turn) => isWeakIn(turn, turn.question)).length;
        const forced = five.filter((turn) =>
          askable(bank, turn).every((question) => isWeakIn(turn, question)),
        ).length;
        expect(weak).toBeGreaterThanOrEqual(2);
        expect(weak).toBeLessThanOrEqual(2 + forced);
      }
    }));

  test('freshness comes first, at most one level up; then, in the notion, nearest difficulty and longest unseen; among old questions, longest unseen first', () =>
    holds(({ bank, turns }) => {
      for (const turn of turns) {
        const { question, learner, history, today } = turn;
        const age = ({ id }) => daysSince(learner.seen[id] ?? history.seen[id] ?? -Infinity, today);
        const distance = ({ difficulty }) => Math.abs(difficulty - learner.level);
        const side = askable(bank, turn).filter(
          (other) => isWeakIn(turn, other) === isWeakIn(turn, question),
        );
        const inReach = side.filter(({ difficulty }) => difficulty <= learner.level + 1);
        const allowed = [inReach.filter((other) => age(other) >= 60), inReach, side].find(
          (questions) => questions.length,
        );
        const rivals = allowed.filter(({ notionId }) => notionId === question.notionId);
        const isOld = inReach.length > 0 && allowed === inReach;
        const better = isOld
          ? allowed.filter(
              (other) =>
                age(other) > age(question) ||
                (rivals.includes(other) &&
                  age(other) === age(question) &&
                  distance(other) < distance(question)),
            )
          : rivals.filter(
              (other) =>
                distance(other) < distance(question) ||
                (distance(other) === distance(question) && age(other) > age(question)),
            );
        expect([allowed.includes(question), better]).toEqual([true, []]);
      }
    }));
});

describe('one pick', () => {
  const small = madeUpBank({ subjects: ['grammar'], size: 1 });
  const sortAt = (level) => `ce2.grammar.n0-sort-${level}-0`;
  const pick = (ages, changes = {}) => {
    const seen = Object.fromEntries(
      Object.entries(ages).map(([level, age]) => [sortAt(level), TODAY - age]),
    );
    const situation = {
      bank: small,
      learner: newLearner('CE2'),
      history: { ...emptyHistory(), seen },
      mode: 'sort',
      asked: [],
      today: TODAY,
      random: seededRandom(1),
    };
    return pickQuestion({ ...situation, ...changes });
  };

  test.each([
    ['a question is fresh again after 60 days', { 1: 5, 2: 60 }, 2],
    ['after 59 days, a fresh one a level up comes first', { 1: 5, 2: 59 }, 3],
    ['an old question comes before a fresh one two levels up', { 1: 5, 2: 1, 3: 4 }, 1],
    ['a day recorded on a clock that was ahead counts as long ago', { 1: 5, 2: -400 }, 2],
    ['at the same distance, the longest unseen comes first', { 1: 70, 2: 1, 3: 90 }, 3],
  ])('%s', (_, ages, level) => {
    expect(pick(ages).question.id).toBe(sortAt(level));
  });

  test('there is none when the round has asked them all', () => {
    expect(pick({}, { asked: [1, 2, 3, 4, 5].map(sortAt) })).toBeUndefined();
  });

  test('a weak notion of a former grade, and ids that the bank no longer has, are ignored', () => {
    const learner = {
      ...newLearner('CE2'),
      mastery: { 'ce1.grammar.n0': weakRecord },
      seen: { gone: TODAY },
    };
    expect(pick({}, { learner, asked: ['gone'] })).toEqual({
      question: small.questionById.get(sortAt(2)),
      inWeakCycle: false,
    });
  });
});

describe('what a child feels', () => {
  const subjects = ['spelling', 'grammar', 'conjugation', 'homophones', 'agreement', 'vocabulary'];
  const wide = madeUpBank({
    subjects: subjects.flatMap((subject) => Array(4).fill(subject)),
    size: 6,
  });
  const roads = (count) => Array(count).fill('road');
  const forSeeds = (check) => [1, 2, 3, 4, 5].forEach(check);

  test('a new CP child starts on the first sounds, at level 1, with no typing', () => {
    const cp = madeUpBank({
      grade: 'CP',
      subjects: [...Array(12).fill('spelling'), 'grammar', 'agreement', 'vocabulary'],
    });
    forSeeds((seed) => {
      const opening = play(cp, ['daily'], () => true, { seed }).slice(0, 3);
      expect(opening.map(({ question }) => [question.notionId, question.difficulty])).toEqual(
        [0, 1, 2].map((i) => [`cp.spelling.n${i}`, 1]),
      );
      expect(opening.map(({ question }) => question.type)).not.toContain('type');
    });
  });

  test('every notion is met in the first three rounds, which vary in subject and input', () =>
    forSeeds((seed) => {
      const questions = play(wide, roads(3), () => true, { seed }).map(({ question }) => question);
      expect(new Set(questions.map(({ notionId }) => notionId)).size).toBe(wide.notions.length);
      expect(
        new Set(questions.slice(0, 10).map(({ subject }) => subject)).size,
      ).toBeGreaterThanOrEqual(4);
      expect(new Set(questions.slice(0, 10).map(({ type }) => type)).size).toBeGreaterThanOrEqual(
        3,
      );
    }));

  test('a notion that is always missed is weak within four rounds', () =>
    wide.notions.forEach(({ id }, seed) => {
      const turns = play(wide, roads(4), ({ notionId }) => notionId !== id, { seed });
      expect(isWeak(turns.at(-1).learner.mastery[id])).toBe(true);
    }));

  test('a missed notion comes back soon in a new question, and again days later', () =>
    forSeeds((seed) => {
      const turns = play(wide, roads(10), (_, index) => index !== 35, { seed, daysApart: 1 });
      const missed = turns[35];
      const returns = turns
        .slice(36)
        .filter(({ question }) => question.notionId === missed.question.notionId);
      expect(turns.indexOf(returns[0]) - 35).toBeLessThanOrEqual(10);
      expect(returns.map(({ question }) => question)).not.toContain(missed.question);
      expect(returns.some(({ today }) => today >= missed.today + 2)).toBe(true);
    }));

  test('after three misses in a row comes a choice on the best known notion', () => {
    const record = (level) => ({
      ...weakRecord,
      score: 0.8,
      run: 1,
      ability: { level, doubt: 0.3 },
    });
    const mastery = Object.fromEntries(
      bank.notions.map(({ id }, i) => [id, record(i === 2 ? 3.1 : 2.4)]),
    );
    const pickAfter = (missRun) =>
      pickQuestion({
        bank,
        learner: { ...newLearner('CE2'), answered: 9, mastery, missRun },
        history: emptyHistory(),
        mode: 'road',
        asked: [],
        today: TODAY,
        random: seededRandom(1),
      });
    expect(pickAfter(3).question).toMatchObject({
      notionId: bank.notions[2].id,
      type: 'mcq',
      difficulty: 2,
    });
    expect(pickAfter(0).question.notionId).not.toBe(bank.notions[2].id);
  });

  test('a notion first flagged in this round waits for the next, unless no other is weak', () => {
    const [recent, older] = bank.notions.map(({ id }) => id);
    const justFlagged = {
      ...weakRecord,
      wasWeak: true,
      firstWeakAt: 37,
      askedAt: 37,
      ability: { level: 2, doubt: 0.3 },
    };
    const outgrown = {
      ...weakRecord,
      wasWeak: true,
      firstWeakAt: 5,
      askedAt: 36,
      ability: { level: 4, doubt: 0.3 },
    };
    const notionAfter = (inRound, mastery) => {
      const asked = bank.questions
        .slice(-4)
        .slice(0, inRound)
        .map(({ id }) => id);
      return pickQuestion({
        bank,
        learner: { ...newLearner('CE2'), answered: 40, mastery },
        history: emptyHistory(),
        mode: 'road',
        asked,
        today: TODAY,
        random: seededRandom(1),
      }).question.notionId;
    };
    expect(notionAfter(4, { [recent]: justFlagged, [older]: outgrown })).toBe(older);
    expect(notionAfter(3, { [recent]: justFlagged, [older]: outgrown })).toBe(recent);
    expect(notionAfter(4, { [recent]: justFlagged })).toBe(recent);
  });

  test('of two notions equally in doubt, the one with an input that is hard to guess is asked', () => {
    const file = madeUpBankFile({ subjects: ['grammar', 'grammar'], size: 20 });
    const [byChoice, byTyping] = file.notions.map(({ id }) => id);
    const split = openBank({
      ...file,
      exercises: file.exercises.filter(
        ({ notionId, type }) => type === (notionId === byChoice ? 'mcq' : 'type'),
      ),
    });
    const record = { ...weakRecord, score: 0.35, attempts: 1, ability: { level: 2, doubt: 1 } };
    const learner = {
      ...newLearner('CE2'),
      answered: 19,
      mastery: { [byChoice]: record, [byTyping]: record },
    };
    forSeeds((seed) => {
      const { question } = pickQuestion({
        bank: split,
        learner,
        history: emptyHistory(),
        mode: 'road',
        asked: [],
        today: TODAY,
        random: seededRandom(seed),
      });
      expect(question.notionId).toBe(byTyping);
    });
  });

  test('a mixed round spares the last error hunts of a notion', () => {
    const file = madeUpBankFile({ subjects: ['spelling'], size: 20 });
    const cut = (exercise) =>
      exercise.type === 'findError'
        ? { ...exercise, questions: exercise.questions.slice(0, 1) }
        : exercise;
    const types = play(
      openBank({ ...file, exercises: file.exercises.map(cut) }),
      roads(3),
      (_, index) => index % 3 > 0,
    ).map(({ question }) => question.type);
    expect(types).toHaveLength(30);
    expect(types).not.toContain('findError');
  });
});

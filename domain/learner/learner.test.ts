import * as fc from 'fast-check';
import { at, madeUpBank } from '@/testing/fixtures';
import { abilityOf, suspicion, UNKNOWN_ABILITY } from './ability';
import { dayNumber } from '../common/calendar';
import { daysDue, isStuck, isWeak, learnFrom, newLearner, scoreOf, weakNotions } from './learner';
import { childSave } from '../saves';

const bank = madeUpBank();
const [first, second] = bank.notions.map(({ id }) => id);
const question = (notionId = first, type = 'mcq', difficulty = 3) =>
  bank.questionById.get(`${notionId}-${type}-${difficulty}-0`);

/** `answers` reads like "RRW": right, right, wrong. */
const after = (answers, { from = newLearner('CE2'), on = question(), date = '2027-01-04' } = {}) =>
  [...answers].reduce(
    (learner, answer) => learnFrom(learner, on, { correct: answer === 'R', given: 'à' }, at(date)),
    from,
  );

describe('mastery', () => {
  test.each([
    ['', 0.5, false],
    ['R', 0.65, false],
    ['W', 0.35, false],
    ['WW', 0.245, false],
    ['WWW', 0.1715, true],
    ['RRW', 0.5285, false],
    ['WWR', 0.4715, true],
    ['WWRR', 0.63005, false],
  ])('after "%s" is %d, weak: %s', (answers, score, weak) => {
    const learner = after(answers);
    expect(scoreOf(learner, first)).toBeCloseTo(score, 10);
    expect(isWeak(learner.mastery[first])).toBe(weak);
  });

  test('a score of exactly 0.5 is not weak', () => {
    expect(isWeak({ score: 0.5, attempts: 3 })).toBe(false);
  });

  test('weak notions are those of the list given, lowest first', () => {
    const learner = after('WWW', { from: after('WWR'), on: question(second) });
    expect(weakNotions(learner, bank.notions).map(({ id }) => id)).toEqual([second, first]);
    expect(weakNotions(learner, madeUpBank({ grade: 'CM1' }).notions)).toEqual([]);
  });

  test('follows the formula whatever the question, and can always be saved', () => {
    const answers = fc.array(fc.tuple(fc.constantFrom(...bank.questions), fc.boolean()), {
      maxLength: 80,
    });
    fc.assert(
      fc.property(answers, (played) => {
        let learner = newLearner('CE2');
        for (const [asked, correct] of played) {
          const expected = 0.7 * scoreOf(learner, asked.notionId) + 0.3 * Number(correct);
          learner = learnFrom(learner, asked, { correct, given: 'à' }, at('2027-01-04'));
          expect(scoreOf(learner, asked.notionId)).toBe(expected);
        }
        expect(childSave.schema.shape.learner.parse(JSON.parse(JSON.stringify(learner)))).toEqual(
          learner,
        );
      }),
    );
  });
});

describe('the level', () => {
  test('starts at 1 in CP and 2 elsewhere', () => {
    expect(['CP', 'CE1', 'CE2', 'CM1', 'CM2'].map((grade) => newLearner(grade).level)).toEqual([
      1, 2, 2, 2, 2,
    ]);
  });

  test.each([
    ['RRR', 2],
    ['RRRR', 3],
    ['RRRRRRR', 3],
    ['RRRWRRR', 2],
    ['WRWRW', 2],
    ['WW', 1],
    ['WWWWWW', 1],
    ['RRRRRRRRWWW', 3],
    ['R'.repeat(40), 5],
  ])('after "%s" is %d', (answers, level) => {
    expect(after(answers).level).toBe(level);
  });

  test('moves once for each four right or two wrong in a row, from 1 to 5', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[RW]{0,120}$/, { size: 'max' }), (answers) => {
        const steps = answers.match(/RRRR|WW/g) ?? [];
        const expected = steps.reduce(
          (level, step) => Math.min(5, Math.max(1, level + (step === 'WW' ? -1 : 1))),
          2,
        );
        expect(after(answers).level).toBe(expected);
      }),
    );
  });
});

describe('the ability estimate', () => {
  const move = (answer, type, difficulty) =>
    abilityOf(after(answer, { on: question(first, type, difficulty) }).mastery[first]).level -
    UNKNOWN_ABILITY.level;

  test('moves most on a surprise', () => {
    expect(move('R', 'type', 4)).toBeGreaterThan(move('R', 'type', 1));
    expect(move('W', 'type', 2)).toBeLessThan(move('W', 'type', 5));
    expect(move('R', 'type', 1)).toBeGreaterThan(0);
    expect(move('W', 'type', 5)).toBeLessThan(0);
  });

  test('gives less credit for an answer that may be a guess', () => {
    expect(move('R', 'mcq', 3)).toBeLessThan(move('R', 'type', 3) / 2);
  });

  test('follows a child who learns after a long time of misses', () => {
    const on = question(first, 'type', 2);
    const behind = after('W'.repeat(200), { on });
    expect(abilityOf(behind.mastery[first]).level).toBeLessThan(1);
    expect(
      abilityOf(after('R'.repeat(10), { from: behind, on }).mastery[first]).level,
    ).toBeGreaterThan(2.5);
  });
});

test('a miss is due for review two days later, until it is answered right then', () => {
  const isDue = (learner, date) => daysDue(learner.mastery[first], dayNumber(date)) > 0;
  const missed = after('WR');
  expect([isDue(missed, '2027-01-05'), isDue(missed, '2027-01-06')]).toEqual([false, true]);
  expect(isDue(after('R', { from: missed, date: '2027-01-06' }), '2027-02-01')).toBe(false);
});

test.each([
  [0, true],
  [2, true],
  [3, false],
])(
  'a first flag lifted after %d other answers leaves the notion in doubt: %s',
  (others, inDoubt) => {
    const flagged = after('RWW');
    const lifted = after('R', {
      from: after('R'.repeat(others), { from: flagged, on: question(second) }),
    }).mastery[first];
    expect([isWeak(flagged.mastery[first]), suspicion(flagged.mastery[first])]).toEqual([true, 0]);
    expect([isWeak(lifted), suspicion(lifted) > 0]).toEqual([false, inDoubt]);
  },
);

test('a child is stuck from three misses in a row until a right answer', () => {
  expect(['WW', 'WWW', 'WWWW', 'WWWR'].map((answers) => isStuck(after(answers)))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

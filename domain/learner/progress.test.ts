import { at } from '@/testing/fixtures';
import { schoolBank } from '@/testing/schoolBank';
import { dateOfDay, dayNumber } from '../common/calendar';
import { guessChance } from './guess';
import { inNewGrade, learnFrom, newLearner } from './learner';
import { weekAtEdge } from './levelWeek';
import { withPutAside } from './openNotions';
import { nextLesson, notionState } from './progress';

const bank = schoolBank([1, 1, 1, 1, 1, 2, 2]);
const ids = bank.notions.map(({ id }) => id);
const dateOf = (day) => dateOfDay(dayNumber('2026-09-01') + day);

/** `days` reads like "RRW RR": right, right, wrong, then two right the next day. */
function after(days, { from = newLearner('CE2'), notion = 0, given } = {}) {
  const question = bank.questions.find(({ notionId }) => notionId === ids[notion]);
  let learner = from;
  days.split(' ').forEach((answers, day) => {
    for (const answer of answers) {
      const attempt = { correct: answer === 'R', given: given ?? `faute ${learner.answered}` };
      learner = learnFrom(learner, question, attempt, at(dateOf(day)));
    }
  });
  return learner;
}

test.each([
  ['', 'toDiscover'],
  ['WW', 'inProgress'],
  ['WWW', 'toReview'],
  ['RRRRRRRR', 'inProgress'],
  ['RR RR', 'inProgress'],
  ['RRRR R', 'acquired'],
  ['RRRR RW', 'inProgress'],
])('after "%s" a notion is %s', (days, state) => {
  expect(notionState(after(days), ids[0])).toBe(state);
});

test('four open notions in five acquired bring the next lesson that is not put aside', () => {
  const acquired = (count) =>
    ids
      .slice(0, count)
      .reduce((from, _, notion) => after('RRRR R', { from, notion }), newLearner('CE2'));
  const offered = (learner, day = 2) => nextLesson(learner, bank.notions, dateOf(day))?.id;
  expect([offered(acquired(3)), offered(acquired(4))]).toEqual([undefined, ids[5]]);
  expect(offered(withPutAside(acquired(4), ids[5], dateOf(2)))).toBe(ids[6]);
  expect(offered(acquired(7), 130)).toBeUndefined();
});

describe('what the parent reads of a notion', () => {
  test('is the count of right answers and the last three mistakes', () => {
    const { counted, mistakes } = after('WRWWRW').mastery[ids[0]];
    expect(counted).toEqual({ right: 2, of: 6 });
    expect(mistakes.map(({ given }) => given)).toEqual(['faute 2', 'faute 3', 'faute 5']);
  });

  test('counts nothing that the first release did not', () => {
    const old = {
      score: 0.3,
      attempts: 9,
      lastSeen: '2026-06-01T10:00:00.000Z',
      run: 0,
      askedAt: 9,
    };
    const from = { ...newLearner('CE2'), mastery: { [ids[0]]: old } };
    expect(after('RW', { from }).mastery[ids[0]]).toMatchObject({
      attempts: 11,
      counted: { right: 1, of: 2 },
    });
  });

  test('is bounded, and the mistakes go with a change of grade', () => {
    const learner = after('W'.repeat(50), { given: Array(99).fill('a'.repeat(999)) });
    expect(JSON.stringify(learner.mastery[ids[0]].mistakes).length).toBeLessThan(2400);
    expect(inNewGrade(learner, 'CM1').mastery[ids[0]].mistakes).toBeUndefined();
  });
});

describe('a week at one end of the scale', () => {
  const days = (count, answers) => Array(count).fill(answers).join(' ');
  const lost = 'WWRWWWRWWW';
  const easy = 'R'.repeat(20);

  test.each([
    ['seven days of misses', days(7, lost), 6, 'lowest'],
    ['six days', days(6, lost), 5, undefined],
    ['three days over a week', `${lost}   ${lost}   ${lost}`, 6, 'lowest'],
    ['two days a week apart', `${lost}       ${lost}`, 7, undefined],
    ['one lucky run', `${days(4, lost)} RRRRWW ${days(3, lost)}`, 7, 'lowest'],
    ['a week that is long past', days(7, lost), 20, undefined],
    ['seven days with no miss', days(7, easy), 7, 'highest'],
    ['a week of ups and downs', days(9, 'RRRRRRRRWWWW'), 8, undefined],
    ['a child who has since caught up', `${days(7, lost)} ${easy} ${easy}`, 8, undefined],
  ])('%s', (_, answers, today, edge) => {
    expect(weekAtEdge(after(answers), dateOf(today))).toBe(edge);
  });

  test('keeps seven days at most', () => {
    expect(after(days(30, 'R')).levelDays).toHaveLength(7);
  });
});

describe('the chance of a guess', () => {
  test.each([
    ['Écris «\u00a0a\u00a0» ou «\u00a0à\u00a0».', 1 / 2],
    ['Écris _ou_ ou bien _où_.', 1 / 2],
    ['Écris _mes_, _mais_ ou _met_.', 1 / 3],
    ['Écris le verbe avec -é, -er ou -ez.', 1 / 3],
    ['Écris le pluriel de _cheval_.', 0],
    ['Remplace _le_ par _les_, puis écris le nom.', 0],
    ['Écris le nom, au singulier ou au pluriel.', 0],
  ])('when typing under "%s"', (prompt, chance) => {
    expect(guessChance({ type: 'type', prompt, answer: ['a'] })).toBe(chance);
  });

  test.each([
    ['Le chat dort.', [], 1 / 2],
    ['Le petit chat dort.', [], 1 / 2],
    ['Le petit chat gris dort.', [], 1 / 6],
    ['la va bo', [], 1 / 6],
    ['Les petits chats gris dorment ici.', ['dort'], 1 / 2],
  ])('in the puzzle "%s" with the spare tiles %j', (sentence, spare, chance) => {
    const answer = sentence.split(' ');
    expect(guessChance({ type: 'order', prompt: '', answer, choices: [...answer, ...spare] })).toBe(
      chance,
    );
  });
});

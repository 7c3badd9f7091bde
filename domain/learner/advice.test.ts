import { aChild, at, madeUpBank } from '@/testing/fixtures';
import { schoolBank } from '@/testing/schoolBank';
import { dayNumber } from '../common/calendar';
import { adviceFor, evidenceOf, levelNotice } from './advice';
import { learnFrom, newLearner } from './learner';
import { withPutAside } from './openNotions';
import { pastMistakes } from './pastMistakes';

const DATE = '2026-09-20';
const { notions } = schoolBank([1, 1, 1, 1, 2]);

/** A learner with a `[score, attempts, days]` for each of the first notions. */
const scoring = (...records) => ({
  ...newLearner('CE2'),
  mastery: Object.fromEntries(
    records.map(([score, attempts = 3, count = 1], i) => [
      notions[i].id,
      { score, attempts, days: { count } },
    ]),
  ),
});

test.each([
  ['no answer', scoring(), 'start', undefined],
  ['two weak notions', scoring([0.4], [0.2]), 'review', 1],
  [
    'nothing right, in too few answers',
    scoring([0.35, 1], [0.245, 2], [0.35, 1], [0.35, 1]),
    'tooFew',
    1,
  ],
  ['a middling notion', scoring([0.9], [0.6], [0.9]), 'strengthen', 1],
  ['an open notion never asked', scoring([0.9], [0.9], [0.9]), 'discover', 3],
  ['high scores of one day', scoring(...Array(4).fill([0.9])), 'keepUp', undefined],
  ['a child who is ahead', scoring(...Array(4).fill([0.9, 5, 2])), 'discover', 4],
  [
    'a weak notion that the class has not reached',
    scoring([0.9], [0.6], [0.9], [0.9], [0.1]),
    'strengthen',
    1,
  ],
  [
    'a weak notion put aside',
    withPutAside(scoring([0.4], [0.2]), notions[1].id, DATE),
    'review',
    0,
  ],
])('the advice for %s', (_, learner, kind, index) => {
  expect(adviceFor(learner, notions, DATE)).toEqual({ kind, notion: notions[index] });
});

test('no weak point says nothing until half of the open notions have three answers', () => {
  const evidence = (...records) => evidenceOf(scoring(...records), notions, DATE);
  expect(evidence([0.9], [0.2, 2])).toEqual({ unjudged: 3, tooFew: true });
  expect(evidence([0.9], [0.9])).toEqual({ unjudged: 2, tooFew: false });
});

test.each([
  ['lowest', 'CE2', '2027-01-20', 'earlierPeriod'],
  ['lowest', 'CE2', '2026-09-20', 'earlierGrade'],
  ['lowest', 'CP', '2026-09-20', 'playTogether'],
  ['highest', 'CE2', '2027-05-20', 'laterPeriod'],
  ['highest', 'CE2', '2027-07-20', 'laterGrade'],
  ['highest', 'CM2', '2027-07-20', 'nothingHarder'],
])('a week at the %s level in %s on %s suggests %s', (edge, grade, date, remedy) => {
  const levelDays = [6, 3, 0].map((ago) => ({
    day: dayNumber(date) - ago,
    answers: 9,
    lowest: 0,
    highest: 0,
    [edge]: 9,
  }));
  const child = aChild({ grade, learner: { ...newLearner(grade), levelDays } });
  expect(levelNotice(child, date)).toEqual({ edge, remedy });
});

test.each([
  ['mcq', 'à', 'à', 'a'],
  ['type', 'ha', 'ha', 'a'],
  ['findError', 'Il', 'Il', 'à → a'],
  ['order', ['dort.', 'Il'], 'dort. Il', 'Il dort.'],
  ['sort', ['nom', 'nom', 'verbe'], 'lire → nom, petit → verbe', 'lire → verbe, petit → adjectif'],
])('a mistake in a %s question reads as the child gave it', (type, answer, given, expected) => {
  const bank = madeUpBank();
  const question = bank.questions.find((other) => other.type === type);
  const miss = (learner, on) => learnFrom(learner, on, { correct: false, given: answer }, at(DATE));
  const learner = miss(miss(newLearner('CE2'), question), { ...question, id: 'gone' });
  expect(pastMistakes(learner, bank, question.notionId)).toMatchObject([
    { question, given, expected },
  ]);
});

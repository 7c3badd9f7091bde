import * as fc from 'fast-check';
import { aChild, answerTo, at, madeUpBank } from '@/testing/fixtures';
import { dateOfDay } from '../common/calendar';
import { emptyHistory, fold, needsFold } from './history';
import { finishRound } from '../round/outcome';
import { seededRandom } from '../common/random';
import { activityOver, masteryBySubject, weakestNotions, withLessonTime } from './report';
import { answerQuestion, askNext, openRound } from '../round/round';
import { childSave, historySave, readSave } from '../saves';

const subjects = [
  'spelling',
  'spelling',
  'spelling',
  'grammar',
  'grammar',
  'agreement',
  'agreement',
  'vocabulary',
];
const bank = madeUpBank({ subjects, size: 3 });
const parisDate = (now) => new Date(now).toLocaleDateString('sv', { timeZone: 'Europe/Paris' });

/** Plays 40 evenings from 8 March 2027, around midnight in Paris and across the clock change, and logs every answer apart from the app. */
function playFortyDays(seed) {
  const random = seededRandom(seed);
  const earlier = Object.fromEntries(
    Array.from({ length: 30 }, (_, i) => [dateOfDay(20_800 + i), { counted: 0, rounds: 1, ms: 1 }]),
  );
  let [child, history, now] = [aChild({ days: earlier }), emptyHistory(), 0];
  const [answers, finished] = [[], []];
  for (let day = 0; day < 40; day++) {
    now =
      Date.parse('2027-03-08T21:50:00Z') + day * 86_400_000 + Math.floor(random() * 2) * 3_600_000;
    for (let rounds = Math.floor(random() * 6); rounds > 0; rounds--) {
      const date = parisDate(now);
      const quitsAt = random() < 0.2 ? 3 : 10;
      let play = { child, round: openRound(child, { mode: 'road', stage: 1 }, date, false) };
      while (play.round.attempts.length < quitsAt) {
        const ms = Math.floor(5000 + random() * 30_000);
        const moment = { now: (now += ms), date: parisDate(now) };
        const next = askNext(play, { bank, history, moment, random });
        const right = random() < 0.45;
        play = answerQuestion(next, next.question, answerTo(next.question, right), ms, moment);
        answers.push({ date, ms, right, notionId: next.question.notionId });
      }
      child = quitsAt === 10 ? (finished.push(date), finishRound(play).child) : play.child;
      if (needsFold(child)) ({ child, history } = fold(child, history));
    }
  }
  return {
    child: readSave(childSave, JSON.stringify(child)).value,
    history,
    answers,
    finished,
    today: parisDate(now),
  };
}

test.each([1, 2, 3])('after 40 scripted days, the report equals the log (seed %i)', (seed) => {
  const { child, history, answers, finished, today } = playFortyDays(seed);
  expect(Object.keys(history.days).length).toBeGreaterThan(0);
  for (const length of [7, 30]) {
    const inPeriod = (date) => (Date.parse(today) - Date.parse(date)) / 86_400_000 < length;
    const ms = answers
      .filter(({ date }) => inPeriod(date))
      .reduce((sum, answer) => sum + answer.ms, 0);
    const activity = activityOver(child, today, length);
    expect(activity).toMatchObject({
      minutes: Math.round(ms / 60_000),
      rounds: finished.filter(inPeriod).length,
    });
    expect(activity.days.map((day) => day.rounds)).toEqual(
      activity.days.map((day) => finished.filter((date) => date === day.date).length),
    );
  }

  const score = ({ id }) =>
    answers
      .filter(({ notionId }) => notionId === id)
      .reduce((old, { right }) => 0.7 * old + 0.3 * Number(right), 0.5);
  for (const { subject, mastery } of masteryBySubject(child, bank.notions)) {
    const scores = bank.notions.filter((notion) => notion.subject === subject).map(score);
    expect(mastery).toEqual(
      scores.length ? expect.closeTo(scores.reduce((a, b) => a + b) / scores.length, 10) : 'absent',
    );
  }
  const weak = bank.notions
    .filter((notion) => score(notion) < 0.5)
    .sort((a, b) => score(a) - score(b));
  expect(weakestNotions(child, bank.notions)).toEqual(weak.slice(0, 5));
});

test('time in a lesson counts, up to five minutes at a stretch', () => {
  const read = (child, ms) => withLessonTime(child, '2027-03-10', ms);
  const child = read(read(aChild(), 120_000.4), 3_600_000);
  expect(activityOver(child, '2027-03-10', 7)).toMatchObject({ minutes: 7, rounds: 0 });
});

test('folding loses nothing, and folding again after an interruption changes nothing', () => {
  const days = fc.dictionary(
    fc.integer({ min: 20_000, max: 20_200 }).map(dateOfDay),
    fc.record({ counted: fc.nat(), rounds: fc.nat(), ms: fc.nat() }),
    { maxKeys: 90, size: 'max' },
  );
  fc.assert(
    fc.property(days, fc.dictionary(fc.stringMatching(/^[a-z]{5}$/), fc.nat()), (played, seen) => {
      const before = aChild({ days: played, learner: { seen } });
      const { child, history } = fold(before, emptyHistory());
      expect([{ ...history.days, ...child.days }, history.seen]).toEqual([played, seen]);
      expect(fold(before, history)).toEqual({ child, history });
    }),
  );
});

test('the largest saves that five years can make stay under 1 MB a key and 3 MB for three children', () => {
  const ids = (count) => Array.from({ length: count }, (_, i) => (36 ** 4 + i).toString(36));
  const days = Object.fromEntries(
    Array.from({ length: 1827 }, (_, i) => [
      dateOfDay(20_000 + i),
      { counted: 10, rounds: 20, ms: 24_000_000 },
    ]),
  );
  const longestMistake = { questionId: 'abcde', given: Array(16).fill('a'.repeat(40)) };
  const mastery = Object.fromEntries(
    ids(150).map((id, index) => [
      `cm2.grammar.complement-circonstanciel-${id}`,
      {
        score: 1 / 3,
        attempts: 365_000,
        lastSeen: new Date(at('2027-03-10').now).toISOString(),
        run: 1000,
        askedAt: 365_000,
        ability: { level: 10 / 3, doubt: 1 / 3 },
        missedOn: 22_000,
        counted: { right: 365_000, of: 365_000 },
        days: { count: 1827, last: 22_000 },
        // Only the current grade keeps its mistakes.
        mistakes: index < 40 ? Array(3).fill(longestMistake) : undefined,
      },
    ]),
  );
  const everySeen = Object.fromEntries(ids(25_000).map((id) => [id, 22_000]));
  const { child, history } = fold(
    aChild({
      days,
      roadStars: Array(100).fill(3),
      learner: {
        ...aChild().learner,
        mastery,
        seen: everySeen,
        missedWords: Object.fromEntries(ids(1000).map((id) => [id, 22_000])),
      },
    }),
    emptyHistory(),
  );
  const sizes = [
    JSON.stringify(childSave.schema.parse(child)).length,
    JSON.stringify(historySave.schema.parse(history)).length,
  ];
  expect(Math.max(...sizes)).toBeLessThan(1e6);
  expect(3 * (sizes[0] + sizes[1])).toBeLessThan(3e6);
});

test.each([
  ['', 'unreadable'],
  ['null', 'unreadable'],
  ['{"version":1}', 'unreadable'],
  ['{"version":2}', 'newer'],
  [JSON.stringify(aChild({ coins: -1 })), 'unreadable'],
])('a faulty save is named: %#', (text, fault) =>
  expect(readSave(childSave, text)).toEqual({ fault }),
);

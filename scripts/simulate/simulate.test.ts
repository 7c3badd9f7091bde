import { madeUpBank } from '@/testing/fixtures';
import { schoolBank } from '@/testing/schoolBank';
import { calendarSyllabus, classSyllabus } from './classroom';
import { measure, summarise } from './measure';
import { readOptions } from './options';
import { timetable } from './play';
import { report } from './report';
import { simulate } from './simulate';

const bank = madeUpBank({ size: 4 });

test('each day opens with the daily challenge, and the other modes take turns', () => {
  const modesOf = (modes) =>
    timetable({ days: 2, modes }).map(({ day, round, mode }) => `${day}.${round} ${mode}`);
  expect(modesOf(['hunt', 'daily', 'quiz', 'road'])).toEqual([
    '0.0 daily',
    '0.1 hunt',
    '0.2 quiz',
    '1.3 daily',
    '1.4 road',
    '1.5 hunt',
  ]);
  expect(modesOf(['daily'])).toEqual(['0.0 daily', '1.1 daily']);
  expect(modesOf(['road'])).toHaveLength(6);
});

test('a pupil from a file is fed once, by the app only, and marked as it answers', () => {
  const options = readOptions([
    '--pupil',
    'own.mjs',
    '--pupils',
    '2',
    '--days',
    '1',
    '--modes',
    'daily,timed,road',
  ]);
  const turns = [];
  const runs = simulate(bank, options, {
    makePupil: ({ seed }) => ({
      answer: (turn) => turns.push({ seed, ...turn }) > 0 && seed === 0,
    }),
  });
  expect(runs.map(({ name }) => name)).toEqual(['app']);
  expect(turns).toHaveLength(2 * (8 + 15 + 10));
  expect(turns[8]).toMatchObject({
    seed: 0,
    day: 0,
    round: 1,
    mode: 'timed',
    question: { grade: 'CE2', type: 'mcq' },
  });
  expect(runs[0].pupils.map(({ tally }) => tally.byPeriod[1].right)).toEqual([33, 0]);
  expect(report('CE2', runs, options)).toMatch(/Success rate +50\.0%/);
});

test('the same seed gives the same runs, for the app and both baselines', () => {
  const run = (seed) =>
    simulate(bank, readOptions(['--pupils', '3', '--days', '2', '--seed', seed]));
  expect(run('1').map(({ name }) => name)).toEqual(['app', 'literal spec', 'random draw']);
  expect(run('1')).toEqual(run('1'));
  expect(run('1')).not.toEqual(run('2'));
});

test('flags, mastery and repeats are dated by the round that brought them', () => {
  const weak = { score: 0.2, attempts: 3 };
  const masteries = [{}, { a: weak }, { a: weak, c: weak }, {}];
  const course = masteries.map((mastery, day) => ({
    child: { learner: { mastery, missedWords: { q1: 0 } } },
    round: {
      date: day < 3 ? '2026-10-31' : '2026-11-01',
      attempts: [{ questionId: `q${day % 2}`, notionId: 'a', correct: day > 0 }],
    },
    slot: { day },
  }));
  const tally = measure(course, ['a', 'b', 'c'], {
    knows: (id, day) => (id === 'c' || day === 3 ? 0.9 : 0.2),
    isTaught: (_, day) => day > 0,
  });
  expect(tally).toMatchObject({ masteredAt: 4, flags: 2, falseFlags: 1 });
  expect(summarise([tally])).toMatchObject({
    roundsToFlag: 2,
    roundsWaitedPerFlag: 6,
    caught: 0.5,
  });
  expect(tally.byPeriod).toMatchObject({
    1: { answers: 3, right: 2, untaught: 1, repeats: 1 },
    2: { answers: 1, right: 1, untaught: 0, repeats: 0 },
  });
  expect(summarise([tally]).share('right')).toBe(0.75);
});

test.each([
  [['--grade', 'CE3'], '--grade: "CE3" is not one of'],
  [['--modes', 'daily,duel'], '--modes: "duel" is not one of'],
  [['--start', '2026-02-30'], '--start: "2026-02-30" is not a date'],
  [['--days', '0'], '--days: "0" is not a whole number'],
])('%j is refused', (args, message) => {
  expect(() => readOptions(args)).toThrow(message);
});

describe('pupils who follow a class', () => {
  const year = schoolBank([...Array(8).fill(1), 2, 2, 2, 2, 2, 3, 3, 4, 4, 5], { size: 3 });

  test('are taught one later notion in five a period early, and one in five a period late', () => {
    const calendar = calendarSyllabus(year.notions, '2026-09-01');
    const shifts = Array.from({ length: 200 }, (_, seed) =>
      classSyllabus(seed, year.notions, calendar),
    ).flatMap((syllabus) =>
      year.notions.map(({ id, period }) => ({ period, days: syllabus.get(id) - calendar.get(id) })),
    );
    const later = shifts.filter(({ period }) => period > 1);
    const share = (shift) => later.filter(({ days }) => days === shift).length / later.length;
    expect([...calendar.values()].slice(7, 10)).toEqual([0, 61, 74]);
    expect(shifts.filter(({ period, days }) => period === 1 && days !== 0)).toEqual([]);
    expect([share(-61), share(61)]).toEqual([expect.closeTo(0.2, 1), expect.closeTo(0.2, 1)]);
  });

  test('get under 15% of questions on what the class has not taught, from September to December', () => {
    const [app] = simulate(year, readOptions(['--pupils', '3', '--days', '122', '--app-only']));
    const untaught = summarise(app.pupils.map(({ tally }) => tally)).share('untaught');
    expect(untaught).toBeGreaterThan(0);
    expect(untaught).toBeLessThan(0.15);
  }, 60_000);
});

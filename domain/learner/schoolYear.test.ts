import * as fc from 'fast-check';
import { aChild, at } from '@/testing/fixtures';
import { schoolBank } from '@/testing/schoolBank';
import { dateOfDay, dayNumber } from '../common/calendar';
import { newChild, withProfile } from '../family/child';
import { childSave, readSave } from '../saves';
import { learnFrom } from './learner';
import {
  isExampleDue,
  isOpen,
  openNotions,
  questionsOpenOn,
  withExampleShown,
  withPractised,
  withPutAside,
} from './openNotions';
import { isSummer, nextGradeToOffer, periodOf, stayInGrade, withPlacement } from './schoolYear';

const bank = schoolBank([1, 1, 2, 2, 2, 2, 3, 4, 5, 5]);
const ids = bank.notions.map(({ id }) => id);
const profile = (date, period, grade = 'CE2') => ({
  nickname: 'Léa',
  grade,
  crown: 'queen',
  easyReading: false,
  placement: { date, period },
});
const created = (date, period, grade) => newChild('id', profile(date, period, grade), at(date).now);
const openOn = (learner, date) => openNotions(learner, bank.notions, date).length;
const answered = (child, date) => ({
  ...child,
  learner: learnFrom(child.learner, bank.questions[0], { correct: true, given: 'a' }, at(date)),
});

describe('a child who follows the date', () => {
  const { learner } = created('2026-09-01');

  test.each([
    ['2026-09-01', 1, 2],
    ['2026-10-31', 1, 2],
    ['2026-11-01', 2, 3],
    ['2026-11-16', 2, 3],
    ['2026-11-17', 2, 4],
    ['2026-12-02', 2, 5],
    ['2026-12-31', 2, 6],
    ['2027-01-01', 3, 7],
    ['2027-03-01', 4, 8],
    ['2027-05-01', 5, 9],
    ['2027-06-30', 5, 10],
    ['2027-08-31', 5, 10],
    ['2027-09-01', 5, 10],
    ['2028-11-01', 5, 10],
  ])('is on %s in period %d, with %d notions open', (date, period, open) => {
    expect(periodOf(learner, date)).toBe(period);
    expect(openNotions(learner, bank.notions, date)).toEqual(bank.notions.slice(0, open));
  });

  test('never loses a notion as days pass, whatever the parent set', () => {
    const days = fc.nat(730);
    const period = fc.constantFrom(undefined, 1, 2, 3, 4, 5);
    fc.assert(
      fc.property(days, period, days, days, (start, period, wait, more) => {
        const date = (later) => dateOfDay(dayNumber('2026-09-01') + start + later);
        const { learner } = created(date(0), period);
        expect(openOn(learner, date(wait + more))).toBeGreaterThanOrEqual(
          openOn(learner, date(wait)),
        );
      }),
    );
  });

  test.each(['2027-06-01', '2027-10-01', '2100-06-01', '1970-01-01'])(
    'is put right when a clock that said %s is corrected',
    (wrong) => {
      const child = answered(answered(created('2026-09-01'), wrong), '2026-10-01');
      expect([
        periodOf(child.learner, '2026-10-01'),
        periodOf(child.learner, '2027-09-01'),
      ]).toEqual([1, 5]);
    },
  );

  test.each(['2100-06-01', '2000-01-01'])('is put right after being created in %s', (wrong) => {
    const child = created(wrong);
    expect(periodOf(child.learner, '2026-11-01')).toBe(2);
    expect(nextGradeToOffer(child, '2026-11-01')).toBeUndefined();
    expect(periodOf(answered(child, '2026-11-01').learner, '2027-09-01')).toBe(5);
    expect(nextGradeToOffer(answered(child, '2026-11-01'), '2027-09-01')).toBe('CM1');
  });
});

describe('a period that the parent sets', () => {
  test('opens whole, and moves on from there', () => {
    const { learner } = created('2026-09-10', 2);
    expect(
      ['2026-09-10', '2026-11-01', '2027-03-01', '2027-05-01'].map((date) => [
        periodOf(learner, date),
        openOn(learner, date),
      ]),
    ).toEqual([
      [2, 6],
      [3, 7],
      [5, 9],
      [5, 10],
    ]);
  });

  test('may be behind the date', () => {
    const learner = withPlacement(created('2026-09-01').learner, { date: '2027-01-10', period: 1 });
    expect(['2027-01-10', '2027-03-01'].map((date) => openOn(learner, date))).toEqual([2, 3]);
  });

  test('lets a child who repeats the grade start it again', () => {
    const learner = withPlacement(created('2026-09-01').learner, { date: '2027-09-02', period: 1 });
    expect(['2027-09-02', '2027-11-01'].map((date) => periodOf(learner, date))).toEqual([1, 2]);
  });

  test('is kept when the form is saved with no new one', () => {
    const child = created('2026-09-10', 3);
    expect(withProfile(child, profile('2026-09-20')).learner).toEqual(child.learner);
  });
});

describe('September', () => {
  const child = created('2027-07-15');

  test('follows the two months in which the form asks for the grade just finished', () => {
    expect(['06-30', '07-01', '08-31', '09-01'].map((day) => isSummer(`2027-${day}`))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('offers the next grade once a year, and none after CM2', () => {
    const stayed = stayInGrade(child, '2027-09-03');
    expect(nextGradeToOffer(child, '2027-08-31')).toBeUndefined();
    expect(nextGradeToOffer(answered(child, '2027-09-01'), '2027-09-01')).toBe('CM1');
    expect(nextGradeToOffer(stayed, '2027-09-03')).toBeUndefined();
    expect(openOn(stayed.learner, '2027-09-03')).toBe(10);
    expect(nextGradeToOffer(stayed, '2028-09-01')).toBe('CM1');
    expect(nextGradeToOffer(created('2027-07-15', undefined, 'CM2'), '2027-09-01')).toBeUndefined();
  });

  test('brings back period 1 with a change of grade, which keeps the scores', () => {
    const before = answered(child, '2027-08-01');
    const moved = withProfile(before, profile('2027-09-03', undefined, 'CM1'));
    expect(periodOf(moved.learner, '2027-09-03')).toBe(1);
    expect(nextGradeToOffer(moved, '2027-09-03')).toBeUndefined();
    expect(moved.learner.mastery).toEqual(before.learner.mastery);
  });
});

describe('one notion', () => {
  const { learner } = created('2026-09-01');
  const open = (learner, index, ...dates) =>
    dates.map((date) => isOpen(learner, bank, ids[index], date));

  test('put aside is closed until the next period, by the date or by the parent', () => {
    const aside = withPutAside(learner, ids[0], '2026-09-20');
    expect(open(aside, 0, '2026-09-20', '2026-10-31', '2026-11-01')).toEqual([false, false, true]);
    expect(open(withPlacement(aside, { date: '2026-09-21', period: 2 }), 0, '2026-09-21')).toEqual([
      true,
    ]);
  });

  test('opens for good once practised, even if it was put aside', () => {
    const practised = withPractised(withPutAside(learner, ids[9], '2026-09-20'), ids[9]);
    expect(open(practised, 9, '2026-09-20', '2027-01-01')).toEqual([true, true]);
    expect(open(withPutAside(practised, ids[9], '2026-09-21'), 9, '2026-09-21')).toEqual([false]);
  });

  test('shows its example once, if it opened after the child was created', () => {
    const due = (child) => ids.filter((id) => isExampleDue(child, bank, id));
    expect(due(created('2026-11-17'))).toEqual(ids.slice(4));
    expect(due(created('2026-09-01', 3))).toEqual(ids.slice(7));
    expect(due(withExampleShown(created('2026-11-17'), ids[4]))).toEqual(ids.slice(5));
  });
});

test('the date alone opens no question that waits for a later period', () => {
  const waiting = schoolBank([1, 2], {
    change: (question, { type }) => (type === 'sort' ? { ...question, period: 3 } : question),
  });
  const count = (date) => questionsOpenOn(waiting, date).length;
  expect(['2026-09-01', '2026-11-01', '2027-01-01'].map(count)).toEqual([40, 80, 100]);
});

test('a child saved by the first release keeps every score, gets the date’s period, and keeps the year from there', () => {
  const mastery = {
    [ids[9]]: { score: 0.2, attempts: 7, lastSeen: '2026-06-01T10:00:00.000Z', run: 0, askedAt: 7 },
  };
  const learner = {
    level: 3,
    rightRun: 0,
    wrongRun: 0,
    answered: 7,
    weakTurn: 0,
    mastery,
    seen: {},
  };
  const stored = aChild({ version: 1, createdAt: '2026-05-01T10:00:00.000Z', learner });
  const child = readSave(childSave, JSON.stringify(stored)).value;
  expect(child.learner.mastery).toEqual(mastery);
  expect(periodOf(child.learner, '2027-01-06')).toBe(3);
  expect(nextGradeToOffer(child, '2027-01-06')).toBe('CM1');
  expect(periodOf(answered(child, '2027-01-06').learner, '2027-09-01')).toBe(5);
});

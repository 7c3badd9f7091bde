import * as fc from 'fast-check';
import { aChild } from '@/testing/fixtures';
import { dateOfDay, dayNumber } from '../common/calendar';
import { afterChallenge, isChallengeDone, streakOn } from './streak';

const onStreak = (streak, date) =>
  aChild({ streak, lastChallengeDate: date, lastChallengeTry: date });

test('streak 4 on 27 March 2027, then passes on the 28th, when the clocks change, and the 29th: 6', () => {
  expect(
    afterChallenge(afterChallenge(onStreak(4, '2027-03-27'), '2027-03-28', 5), '2027-03-29', 8)
      .streak,
  ).toBe(6);
});

test('a pass on Tuesday in Paris, then Monday in Martinique: the streak is kept and there is no second challenge', () => {
  const child = afterChallenge(onStreak(4, '2027-03-08'), '2027-03-09', 6);
  expect(
    ['2027-03-08', '2027-03-09', '2027-03-10'].map((date) => [
      streakOn(child, date),
      isChallengeDone(child, date),
    ]),
  ).toEqual([
    [5, true],
    [5, true],
    [5, false],
  ]);
});

test('under 5 right uses the day’s attempt and leaves the streak and its date', () => {
  const child = afterChallenge(onStreak(4, '2027-03-09'), '2027-03-10', 4);
  expect(child).toMatchObject({ streak: 4, lastChallengeDate: '2027-03-09' });
  expect([isChallengeDone(child, '2027-03-10'), streakOn(child, '2027-03-11')]).toEqual([true, 0]);
});

test('a clock that was set years ahead does not close the challenge until then', () => {
  expect(isChallengeDone(onStreak(1, '2031-01-01'), '2027-03-10')).toBe(false);
});

test('the streak is the number of days passed in a row', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20_000, max: 22_000 }),
      fc.array(fc.option(fc.nat(8)), { maxLength: 40 }),
      (first, scores) => {
        let [child, run] = [aChild(), 0];
        scores.forEach((score, i) => {
          if (score !== null) child = afterChallenge(child, dateOfDay(first + i), score);
          run = score >= 5 ? run + 1 : 0;
          expect(streakOn(child, dateOfDay(first + i + 1))).toBe(run);
        });
      },
    ),
  );
});

test('challenges passed under any wrong dates cost nothing once the clock is corrected', () => {
  const today = dayNumber('2027-03-10');
  const offset = fc.oneof(
    fc.integer({ min: 3, max: 30_000 }),
    fc.integer({ min: -9000, max: -40 }),
  );
  fc.assert(
    fc.property(fc.array(offset, { maxLength: 5 }), (offsets) => {
      const strayed = offsets.reduce(
        (child, days) => afterChallenge(child, dateOfDay(today + days), 8),
        onStreak(30, '2027-03-09'),
      );
      expect([streakOn(strayed, '2027-03-10'), isChallengeDone(strayed, '2027-03-10')]).toEqual([
        30,
        false,
      ]);
      expect(afterChallenge(strayed, '2027-03-10', 8).streak).toBe(31);
    }),
  );
});

test('a trip to a wrong date and back gives no second challenge on the true one', () => {
  const strayed = afterChallenge(onStreak(30, '2027-03-10'), '2031-01-01', 8);
  expect(isChallengeDone(strayed, '2027-03-10')).toBe(true);
});

/** Passes the challenge on each of `count` days, where it must be open once and only once. */
function passDaily(child, first, count) {
  for (let day = dayNumber(first); day < dayNumber(first) + count; day++) {
    const date = dateOfDay(day);
    expect([date, isChallengeDone(child, date)]).toEqual([date, false]);
    child = afterChallenge(child, date, 8);
    expect([date, isChallengeDone(child, date)]).toEqual([date, true]);
  }
  return child;
}

describe('when the true date reaches a challenge played under a wrong one', () => {
  test.each([8, 2])(
    'streak 30 on 1 March and %i right on a false 3 March: 33 on the 4th',
    (score) => {
      const strayed = afterChallenge(onStreak(30, '2027-03-01'), '2027-03-03', score);
      expect(streakOn(passDaily(strayed, '2027-03-02', 3), '2027-03-04')).toBe(33);
    },
  );

  test.each([
    ['2027-03-03', 31],
    ['2027-03-30', 4],
  ])('passes on a false 31 March and 1 April, then daily from %s: %i on 2 April', (first, days) => {
    const strayed = passDaily(aChild(), '2027-03-31', 2);
    expect(streakOn(passDaily(strayed, first, days), '2027-04-02')).toBe(days);
  });

  test('a miss still uses the day’s attempt', () => {
    const strayed = afterChallenge(onStreak(30, '2027-03-01'), '2027-03-03', 8);
    expect(isChallengeDone(afterChallenge(strayed, '2027-03-02', 4), '2027-03-02')).toBe(true);
  });

  test('a child who passes every day is never refused, and loses no day', () => {
    const strayTries = fc.array(fc.tuple(fc.integer({ min: 2, max: 9 }), fc.nat(8)), {
      maxLength: 4,
    });
    fc.assert(
      fc.property(fc.array(strayTries, { maxLength: 20 }), (days) => {
        let child = onStreak(30, '2027-03-01');
        days.forEach((tries, i) => {
          const today = dayNumber('2027-03-01') + i;
          for (const [ahead, score] of tries) {
            const date = dateOfDay(today + ahead);
            if (!isChallengeDone(child, date)) child = afterChallenge(child, date, score);
          }
          child = passDaily(child, dateOfDay(today + 1), 1);
          expect(streakOn(child, dateOfDay(today + 1))).toBe(31 + i);
        });
      }),
    );
  });
});

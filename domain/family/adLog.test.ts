import { aChild } from '@/testing/fixtures';
import { distinctAds, withReport, withShownAd } from './adLog';
import { freeWeekOf } from './freeWeek';

const HOUR = 3_600_000;
const hourly = (count) =>
  Array.from({ length: count }).reduce(
    (ads, _, i) => withShownAd(ads, { id: `${i}` }, i * HOUR),
    [],
  );

test('the log keeps a week of ads, and the last twenty however old', () => {
  const month = hourly(30 * 24);
  expect([month.length, month[0].id]).toEqual([7 * 24, '719']);
  expect(withShownAd(month, { id: 'late' }, 9000 * HOUR)).toHaveLength(20);
});

test('an ad shown twice is listed once, at its last showing, and reported as one', () => {
  const ads = withReport(withShownAd(hourly(2), { id: '0' }, 5 * HOUR), '0');
  expect(distinctAds(ads)).toEqual([
    { id: '0', shownAt: '1970-01-01T05:00:00.000Z', reported: true },
    { id: '1', shownAt: '1970-01-01T01:00:00.000Z' },
  ]);
});

test('the week is today and the six days before, for every child', () => {
  const day = (counted) => ({ counted, rounds: 12, ms: 0 });
  const children = [
    aChild({ days: { '2027-03-03': day(10), '2027-03-04': day(10), '2027-03-10': day(9) } }),
    aChild({ days: { '2027-03-04': day(10), '2028-03-10': day(10) } }),
  ];
  const adDates = ['2027-03-11', '2027-03-10', '2027-03-10', '2027-03-04', '2027-03-03'];
  expect(freeWeekOf(children, adDates, '2027-03-10')).toEqual({ ads: 3, limitsReached: 2 });
});

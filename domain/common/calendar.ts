import { millisecondsInDay } from 'date-fns/constants';

/** Travel can put the date back by a day. A date further ahead came from a clock set wrong. */
export const FURTHEST_AHEAD = 1;

/** Days since 1970 of a `YYYY-MM-DD` date. Dates carry no time zone, so a clock change cannot shift them. */
export const dayNumber = (date: string): number => Date.parse(date) / millisecondsInDay;

export const dateOfDay = (day: number): string =>
  new Date(day * millisecondsInDay).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number => dayNumber(to) - dayNumber(from);

import { daysBetween } from '../common/calendar';
import type { Child } from '../saves';
import { FREE_ROUNDS_A_DAY } from './access';

const WEEK_DAYS = 7;

/** What the free tier came to for a family, over today and the six days before. */
export interface FreeWeek {
  ads: number;
  /** One for each child and each day. */
  limitsReached: number;
}

/** `adDates` holds the local date of each ad shown. */
export function freeWeekOf(children: Child[], adDates: string[], today: string): FreeWeek {
  function isInWeek(date: string): boolean {
    const age = daysBetween(date, today);
    return age >= 0 && age < WEEK_DAYS;
  }
  const daysAtLimit = children
    .flatMap(({ days }) => Object.entries(days))
    .filter(([date, { counted }]) => isInWeek(date) && counted >= FREE_ROUNDS_A_DAY);

  return { ads: adDates.filter(isInWeek).length, limitsReached: daysAtLimit.length };
}

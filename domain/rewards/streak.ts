import { daysBetween } from '../common/calendar';
import type { Child } from '../saves';

export const PASS_MARK = 5;
/** Travel can put the date back by two days at most. A date further ahead came from a clock set wrong. */
const FURTHEST_AHEAD = 2;

export function isChallengeDone({ lastChallengeTry }: Child, today: string): boolean {
  const ahead = lastChallengeTry ? daysBetween(today, lastChallengeTry) : -1;
  return ahead >= 0 && ahead <= FURTHEST_AHEAD;
}

/** The streak, which is 0 once a day has been missed. */
export const streakOn = ({ streak, lastChallengeDate }: Child, today: string): number =>
  lastChallengeDate && daysBetween(lastChallengeDate, today) <= 1 ? streak : 0;

export function afterChallenge(child: Child, date: string, correct: number): Child {
  const tried = { ...child, lastChallengeTry: date };
  if (correct < PASS_MARK) return tried;
  const follows =
    child.lastChallengeDate !== undefined && daysBetween(child.lastChallengeDate, date) === 1;
  return { ...tried, streak: follows ? child.streak + 1 : 1, lastChallengeDate: date };
}

/** Whether the streak's run of passed challenges includes a date. */
export function isInStreak(child: Child, today: string, date: string): boolean {
  const before = child.lastChallengeDate ? daysBetween(date, child.lastChallengeDate) : -1;
  return before >= 0 && before < streakOn(child, today);
}

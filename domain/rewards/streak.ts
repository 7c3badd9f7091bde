import { daysBetween, FURTHEST_AHEAD } from '../common/calendar';
import type { Child } from '../saves';

export const PASS_MARK = 5;
const EARLIER_STREAKS_KEPT = 3;

/** Challenges passed on consecutive days. */
type Streak = NonNullable<Child['earlierStreaks']>[number];

/** Newest first. */
function streaksOf({ streak, lastChallengeDate, earlierStreaks = [] }: Child): Streak[] {
  return lastChallengeDate
    ? [{ days: streak, lastDate: lastChallengeDate }, ...earlierStreaks]
    : earlierStreaks;
}

const longestOf = (streaks: Streak[]): Streak | undefined =>
  [...streaks].sort((a, b) => b.days - a.days)[0];

/**
 * The streak that `today` belongs to or can extend. The date alone never erases one, so a streak
 * that a wrong clock seemed to break is found again once the clock is right.
 */
function liveStreak(streaks: Streak[], today: string): Streak | undefined {
  const isLive = ({ lastDate }: Streak): boolean => {
    const since = daysBetween(lastDate, today);
    return since >= -FURTHEST_AHEAD && since <= 1;
  };
  return longestOf(streaks.filter(isLive));
}

const streakToExtend = (streaks: Streak[], today: string): Streak | undefined =>
  longestOf(streaks.filter(({ lastDate }) => daysBetween(lastDate, today) === 1));

export function isChallengeDone(child: Child, today: string): boolean {
  // A streak that ended yesterday needs today's challenge, whatever a wrong clock dated after it.
  if (streakToExtend(streaksOf(child), today)) return child.lastChallengeTry === today;

  const tries = [child.lastChallengeTry, ...streaksOf(child).map(({ lastDate }) => lastDate)];
  return tries.some((date) => {
    const ahead = date ? daysBetween(today, date) : -1;
    return ahead >= 0 && ahead <= FURTHEST_AHEAD;
  });
}

/** The streak, which is 0 once a day has been missed. */
export const streakOn = (child: Child, today: string): number =>
  liveStreak(streaksOf(child), today)?.days ?? 0;

export function afterChallenge(child: Child, date: string, correct: number): Child {
  const tried = { ...child, lastChallengeTry: date };
  if (correct < PASS_MARK) return tried;

  const streaks = streaksOf(child);
  const extended = streakToExtend(streaks, date);
  return {
    ...tried,
    streak: (extended?.days ?? 0) + 1,
    lastChallengeDate: date,
    // A single day is not worth a place, which a run of wrong dates would take from a real streak.
    earlierStreaks: streaks
      .filter((streak) => streak !== extended && streak.days > 1)
      .slice(0, EARLIER_STREAKS_KEPT),
  };
}

/** Whether the streak's run of passed challenges includes a date. */
export function isInStreak(child: Child, today: string, date: string): boolean {
  const live = liveStreak(streaksOf(child), today);
  const before = live ? daysBetween(date, live.lastDate) : -1;
  return before >= 0 && before < (live?.days ?? 0);
}

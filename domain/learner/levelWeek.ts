import { LEVELS } from '@/types/content';
import { dayNumber } from '../common/calendar';
import type { Learner, LevelDay } from '../saves';

const WEEK = 7;
const FEWEST_DAYS_PLAYED = 3;
/** A lucky or unlucky run moves the level for a few answers, which is not leaving it. */
const SHARE_OF_ANSWERS = 0.75;

export type LevelEdge = 'lowest' | 'highest';

/** Counts one answer at the child's level. Days after today come from a wrong clock, and go. */
export function withLevelDay({ level, levelDays = [] }: Learner, today: number): LevelDay[] {
  const earlier = levelDays.filter(({ day }) => day < today).slice(1 - WEEK);
  const { answers = 0, lowest = 0, highest = 0 } = levelDays.find(({ day }) => day === today) ?? {};
  return [
    ...earlier,
    {
      day: today,
      answers: answers + 1,
      lowest: lowest + Number(level === LEVELS[0]),
      highest: highest + Number(level === LEVELS[LEVELS.length - 1]),
    },
  ];
}

/** The fewest last days played that span a week, or none. */
function lastWeekPlayed(days: LevelDay[]): LevelDay[] {
  for (let count = FEWEST_DAYS_PLAYED; count <= days.length; count++) {
    const last = days.slice(-count);
    if (last[count - 1].day - last[0].day + 1 >= WEEK) return last;
  }
  return [];
}

/** The end of the scale at which the child has just spent a week, if any. */
export function weekAtEdge({ levelDays = [] }: Learner, date: string): LevelEdge | undefined {
  const today = dayNumber(date);
  const week = lastWeekPlayed(levelDays.filter(({ day }) => day <= today));
  if (!week.some(({ day }) => today - day <= WEEK)) return undefined;

  const total = (field: LevelEdge | 'answers'): number =>
    week.reduce((sum, day) => sum + day[field], 0);
  return (['lowest', 'highest'] as const).find(
    (edge) => total(edge) >= SHARE_OF_ANSWERS * total('answers'),
  );
}

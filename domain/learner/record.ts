import type { Given } from '@/types/content';
import { dayNumber } from '../common/calendar';
import type { Mastery, Mistake } from '../saves';

const MISTAKES_KEPT = 3;
const LONGEST_TEXT = 40;
const MOST_TILES = 16;

const clip = (text: string): string => [...text].slice(0, LONGEST_TEXT).join('');

const bounded = (given: Given): Given =>
  typeof given === 'string' ? clip(given) : given.slice(0, MOST_TILES).map(clip);

/** The first release's saves kept only the instant of the last answer. */
function daysOf(mastery: Mastery): NonNullable<Mastery['days']> {
  return mastery.days ?? { count: 1, last: dayNumber(mastery.lastSeen.slice(0, 10)) };
}

export const daysPractised = (mastery: Mastery): number => daysOf(mastery).count;

/** What is kept of a notion's answers for people to read. A right answer has no `mistake`. */
export function recordAfter(
  before: Mastery | undefined,
  mistake: Mistake | undefined,
  today: number,
): Pick<Mastery, 'counted' | 'mistakes' | 'days'> {
  const { right, of } = before?.counted ?? { right: 0, of: 0 };
  const days = before && daysOf(before);
  return {
    counted: { right: right + (mistake ? 0 : 1), of: of + 1 },
    mistakes: mistake
      ? [...(before?.mistakes ?? []), { ...mistake, given: bounded(mistake.given) }].slice(
          -MISTAKES_KEPT,
        )
      : before?.mistakes,
    days: days?.last === today ? days : { count: (days?.count ?? 0) + 1, last: today },
  };
}

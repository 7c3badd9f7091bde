import type { QuestionType } from '@/types/content';
import { IN_THIS_ROUND } from './lastSeen';
import type { Pool, Shelf } from './pools';

export const FRESH_AFTER_DAYS = 60;

/** Best first. A question is within reach when it is at most one level above the child's. */
export const TIERS = { fresh: 0, old: 1, outOfReach: 2 };

/** What decides whether a question is fresh and within reach. */
export interface Reach {
  level: number;
  today: number;
  lastSeen: Float64Array;
}

/** The questions of one notion that the rules rank first, all equal: those of `shelves` last seen on `seenOn`. */
export interface Shortlist {
  shelves: Shelf[];
  seenOn: number;
  tier: number;
  /** Levels away from the child's. */
  distance: number;
  /** How many fresh questions within reach the notion has left, by type. */
  reserve: Record<QuestionType, number>;
}

type Rank = Pick<Shortlist, 'tier' | 'seenOn' | 'distance'>;

/**
 * Negative when `a` comes first. Among old questions the longest unseen comes before the nearest
 * difficulty, so that a child goes through a whole pool before meeting a question a third time.
 */
function compareRanks(a: Rank, b: Rank): number {
  const byAge = a.seenOn === b.seenOn ? 0 : a.seenOn - b.seenOn;
  const byDistance = a.distance - b.distance;
  return a.tier - b.tier || (a.tier === TIERS.old ? byAge || byDistance : byDistance || byAge);
}

/** Gives nothing when the round has asked them all. */
export function shortlist(
  { shelves }: Pool,
  { level, today, lastSeen }: Reach,
): Shortlist | undefined {
  const reserve = { mcq: 0, order: 0, findError: 0, sort: 0, type: 0 };
  let best: Shortlist | undefined;
  for (const shelf of shelves) {
    let seenOn = IN_THIS_ROUND;
    let fresh = 0;
    for (const place of shelf.places) {
      if (lastSeen[place] < seenOn) seenOn = lastSeen[place];
      if (today - lastSeen[place] >= FRESH_AFTER_DAYS) fresh++;
    }
    if (seenOn === IN_THIS_ROUND) continue;

    const tier = shelf.difficulty > level + 1 ? TIERS.outOfReach : fresh ? TIERS.fresh : TIERS.old;
    const distance = Math.abs(shelf.difficulty - level);
    if (tier === TIERS.fresh) reserve[shelf.type] += fresh;
    const lead = best ? compareRanks(best, { tier, seenOn, distance }) : 1;
    if (lead > 0) best = { shelves: [shelf], seenOn, tier, distance, reserve };
    else if (lead === 0) best?.shelves.push(shelf);
  }
  return best;
}

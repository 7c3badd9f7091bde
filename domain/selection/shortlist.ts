import type { QuestionType } from '@/types/content';
import { IN_THIS_ROUND } from './lastSeen';
import type { Pool, Shelf } from './pools';

export const FRESH_AFTER_DAYS = 60;

/** Best first. A question is within reach when it is at most one level above the child's. */
export const TIERS = { fresh: 0, old: 1, outOfReach: 2 };

export interface Standing {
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

/** Unseen for 60 days, then nearest difficulty, then longest unseen. Gives nothing when the round has asked them all. */
export function shortlist(
  { shelves }: Pool,
  { level, today, lastSeen }: Standing,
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
    const lead = best
      ? best.tier - tier ||
        best.distance - distance ||
        (best.seenOn === seenOn ? 0 : best.seenOn - seenOn)
      : 1;
    if (lead > 0) best = { shelves: [shelf], seenOn, tier, distance, reserve };
    else if (lead === 0) best?.shelves.push(shelf);
  }
  return best;
}

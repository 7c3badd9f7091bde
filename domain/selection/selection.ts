import type { Question } from '@/types/content';
import type { Mode } from '@/types/play';
import type { Bank } from '../questions/bank';
import { IN_THIS_ROUND, lastSeenDays } from './lastSeen';
import { isWeak } from '../learner/learner';
import { MODE_RULES } from '../round/modes';
import { offerOf } from './offer';
import { poolsOf, type Pool, type Shelf } from './pools';
import { urgency, type Scene } from './priority';
import type { Random } from '../common/random';
import type { History, Learner } from '../saves';
import { shortlist, TIERS, type Shortlist, type Standing } from './shortlist';

/** Two questions in every five come from weak notions. */
export const WEAK_CYCLE = [true, false, true, false, false];

/** Points of chance added to each notion's urgency, so that two children don't get the same rounds. */
const JITTER = 0.3;

export interface Situation {
  bank: Bank;
  learner: Learner;
  history: History;
  mode: Mode;
  /** The one notion of a practice round. */
  notionId?: string;
  /** Ids already asked in this round. */
  asked: string[];
  /** Today's day number. */
  today: number;
  random: Random;
}

export interface Pick {
  question: Question;
  /** True when a weak notion could be asked, so that this question takes a place in the cycle of five. */
  inWeakCycle: boolean;
}

export type Picker = (situation: Situation) => Pick | undefined;

/** The index of the question to ask. Freshness comes first, so points only decide between the notions of the best tier. */
function bestPlace(
  pools: Pool[],
  standing: Standing,
  scene: Scene,
  random: Random,
): number | undefined {
  const ranked = pools
    .map((pool) => ({ pool, points: urgency(pool, scene) + JITTER * random() }))
    .sort((a, b) => b.points - a.points);
  let best: { shelf: Shelf; list: Shortlist; worth: number } | undefined;
  for (const { pool, points } of ranked) {
    // An offer only takes points off, so no later notion can win.
    if (best?.list.tier === TIERS.fresh && best.worth >= points) break;
    const list = shortlist(pool, standing);
    if (!list) continue;
    const { shelf, cost } = offerOf(pool, list, scene);
    const worth = points - cost;
    if (!best || (best.list.tier - list.tier || worth - best.worth) > 0)
      best = { shelf, list, worth };
  }
  const ties = best?.shelf.places.filter((place) => standing.lastSeen[place] === best.list.seenOn);
  return ties?.[Math.floor(random() * ties.length)];
}

/** The next question, or nothing when the mode has none left for this round. */
export function pickQuestion({
  bank,
  learner,
  history,
  mode,
  asked,
  today,
  random,
}: Situation): Pick | undefined {
  const lastSeen = lastSeenDays(bank, history, learner, asked);
  const pools = poolsOf(bank, mode).filter(({ shelves }) =>
    shelves.some(({ places }) => places.some((place) => lastSeen[place] !== IN_THIS_ROUND)),
  );
  const weak = pools.filter(({ notion }) => isWeak(learner.mastery[notion.id]));
  const others = pools.filter((pool) => !weak.includes(pool));
  const side = (weak.length && WEAK_CYCLE[learner.weakTurn]) || !others.length ? weak : others;

  const earlier = asked.flatMap((id) => bank.questionById.get(id) ?? []);
  const scene: Scene = {
    learner,
    today,
    mixed: MODE_RULES[mode].mixed,
    subjects: earlier.map(({ subject }) => subject),
    types: earlier.map(({ type }) => type),
  };
  const place = bestPlace(side, { level: learner.level, today, lastSeen }, scene, random);
  return place === undefined
    ? undefined
    : { question: bank.questions[place], inWeakCycle: weak.length > 0 };
}

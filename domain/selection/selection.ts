import type { Question } from '@/types/content';
import { MODE_RULES } from '../round/modes';
import { openPools, takeTurn } from './eligible';
import { lastSeenDays } from './lastSeen';
import { dueWord } from './missedWords';
import type { Pool, Shelf } from './pools';
import { proposalOf } from './proposal';
import { shortlist, TIERS, type Shortlist } from './shortlist';
import type { Selection, Situation } from './situation';
import { urgency, type RoundContext } from './urgency';

export { WEAK_CYCLE } from './eligible';
export type { Selection, Selector, Situation } from './situation';

/** Points of chance added to each notion's urgency, so that two children don't get the same rounds. */
const JITTER = 0.3;

interface Candidate {
  shelf: Shelf;
  list: Shortlist;
  points: number;
}

function contextOf({ bank, learner, mode, asked, today }: Situation): RoundContext {
  const earlier = asked.flatMap((id) => bank.questionById.get(id) ?? []);
  return {
    learner,
    today,
    mixed: MODE_RULES[mode].mixed,
    subjects: earlier.map(({ subject }) => subject),
    types: earlier.map(({ type }) => type),
  };
}

/** Freshness comes first. Once every notion has run out, the longest unseen does. Points decide the rest. */
function isBetter(a: Candidate, b: Candidate): boolean {
  if (a.list.tier !== b.list.tier) return a.list.tier < b.list.tier;
  if (a.list.tier === TIERS.old && a.list.seenOn !== b.list.seenOn)
    return a.list.seenOn < b.list.seenOn;
  return a.points > b.points;
}

function bestQuestion(pools: Pool[], situation: Situation): Question | undefined {
  const { bank, learner, today, random } = situation;
  const context = contextOf(situation);
  const lastSeen = lastSeenDays(situation);
  const ranked = pools
    .map((pool) => ({ pool, need: urgency(pool, context) + JITTER * random() }))
    .sort((a, b) => b.need - a.need);

  let best: Candidate | undefined;
  for (const { pool, need } of ranked) {
    // A proposal only takes points off, so no later notion can win.
    if (best?.list.tier === TIERS.fresh && best.points >= need) break;
    const list = shortlist(pool, { level: learner.level, today, lastSeen });
    if (!list) continue;
    const { shelf, cost } = proposalOf(pool, list, context);
    const candidate = { shelf, list, points: need - cost };
    if (!best || isBetter(candidate, best)) best = candidate;
  }

  const ties = best?.shelf.places.filter((place) => lastSeen[place] === best.list.seenOn);
  return ties && bank.questions[ties[Math.floor(random() * ties.length)]];
}

/** The next question, or nothing when the mode has none left for this round. */
export function pickQuestion(situation: Situation): Selection | undefined {
  const { pools, inWeakCycle } = takeTurn(openPools(situation), situation);
  const question = dueWord(pools, situation) ?? bestQuestion(pools, situation);
  return question && { question, inWeakCycle };
}

import type { Mode, Moment, PaidPlan, RoundRequest } from '@/types/play';
import { canAskAll } from '../duels/duelQuestions';
import type { Bank } from '../questions/bank';
import { MODE_RULES } from '../round/modes';
import { isStageOpen } from '../rewards/road';
import { findUnfinished } from '../round/round';
import type { Child, Device, Entitlement } from '../saves';
import { isChallengeDone } from '../rewards/streak';
import { trialEndOf, type Trial } from './trial';

export const FREE_ROUNDS_A_DAY = 10;

export type Tier = 'free' | 'trial' | PaidPlan;
/** What keeps a round from starting. */
export type Barrier = 'limit' | 'challengeDone' | 'stageLocked' | 'noDuel';
export type Terms = Trial & Pick<Device, 'entitlement'>;

export function lastsUntil({ plan, expiresAt }: Entitlement): number {
  if (plan === 'family') return Infinity;
  return plan !== 'none' && expiresAt ? Date.parse(expiresAt) : -Infinity;
}

/** The one that lasts longer, so that neither a purchase nor a restore can shorten a plan. */
export const longerOf = (held: Entitlement, other: Entitlement): Entitlement =>
  lastsUntil(other) > lastsUntil(held) ? other : held;

export function tierOf(terms: Terms, now: number): Tier {
  const { entitlement } = terms;
  if (entitlement.plan !== 'none' && now < lastsUntil(entitlement)) return entitlement.plan;
  return now < Date.parse(trialEndOf(terms, now)) ? 'trial' : 'free';
}

export const countsTowardLimit = (mode: Mode, terms: Terms, now: number): boolean =>
  tierOf(terms, now) === 'free' && MODE_RULES[mode].limited;

/** Infinity in the trial and on a plan. */
export function roundsLeft(child: Child, terms: Terms, { now, date }: Moment): number {
  return tierOf(terms, now) === 'free'
    ? Math.max(0, FREE_ROUNDS_A_DAY - (child.days[date]?.counted ?? 0))
    : Infinity;
}

/** Why a round may not start, or null if it may. Every way into a round asks this. */
export function barrierOf(
  request: RoundRequest,
  child: Child,
  terms: Terms,
  moment: Moment,
  bank: Bank,
): Barrier | null {
  const { keepsStreak, about } = MODE_RULES[request.mode];
  if (keepsStreak && isChallengeDone(child, moment.date)) return 'challengeDone';
  if (about === 'duel') {
    // An update may have removed a question of a duel that was under way.
    const duel = findUnfinished(child, request, moment.date)?.duel;
    if (!duel || !canAskAll(bank, duel.questionIds)) return 'noDuel';
  }
  if (about === 'stage' && !isStageOpen(child.roadStars, request.stage ?? 0)) return 'stageLocked';
  if (countsTowardLimit(request.mode, terms, moment.now) && roundsLeft(child, terms, moment) === 0)
    return 'limit';
  return null;
}

export interface Exit {
  online: boolean;
  inForeground: boolean;
}

/** Whether an ad is due as the child leaves Results. */
export function isAdDue({ online, inForeground }: Exit, terms: Terms, now: number): boolean {
  return online && inForeground && tierOf(terms, now) === 'free';
}

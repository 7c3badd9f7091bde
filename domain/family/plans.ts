import { millisecondsInDay } from 'date-fns/constants';
import { PAID_PLANS, type PaidPlan } from '@/types/play';
import type { Device, Entitlement } from '../saves';
import { lastsUntil, type Terms, type Tier } from './access';
import { trialEndOf } from './trial';

/** A store says nothing when a pending purchase is turned down, so the app stops mentioning it. */
const PENDING_SHOWN_MS = 3 * millisecondsInDay;

type Purchases = Pick<Device, 'entitlement' | 'pendingPurchase'>;

/** Only a longer plan than the one held is worth buying. */
export const isUpgrade = (plan: PaidPlan, held: Tier | Entitlement['plan']): boolean =>
  PAID_PLANS.indexOf(plan) > PAID_PLANS.findIndex((paid) => paid === held);

/** When a plan bought now should start, so that no day of the trial or of another plan is lost. */
export function startOfNextPlan(terms: Terms, now: number): number {
  const paidUntil = lastsUntil(terms.entitlement);
  const trialEnd = Date.parse(trialEndOf(terms, now));
  return Math.max(now, trialEnd, paidUntil < Infinity ? paidUntil : now);
}

export function pendingPlanOf({ pendingPurchase }: Purchases, now: number): PaidPlan | undefined {
  if (!pendingPurchase) return undefined;
  const waited = Math.abs(now - Date.parse(pendingPurchase.askedAt));
  return waited < PENDING_SHOWN_MS ? pendingPurchase.plan : undefined;
}

/** A purchase stops being pending once its plan, or a longer one, is in force. */
export function withEntitlement(
  { pendingPurchase }: Purchases,
  entitlement: Entitlement,
  now: number,
): Purchases {
  const held = now < lastsUntil(entitlement) ? entitlement.plan : 'none';
  const stillWaits = pendingPurchase && isUpgrade(pendingPurchase.plan, held);
  return { entitlement, pendingPurchase: stillWaits ? pendingPurchase : undefined };
}

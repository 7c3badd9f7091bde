import { longerOf, tierOf } from '@/domain/family/access';
import type { Entitlement } from '@/domain/saves';
import { billing } from '@/services/billing';
import type { PaidPlan } from '@/types/play';
import { updateDevice, useFamily } from './family';

export type BillingResult = 'bought' | 'restored' | 'cancelled' | 'nothingToRestore' | 'failed';

const adopt = (found: Entitlement): void =>
  updateDevice(({ entitlement }) => ({ entitlement: longerOf(entitlement, found) }));

export async function buyPlan(plan: PaidPlan): Promise<BillingResult> {
  try {
    const result = await billing.purchase(plan);
    if (result === 'cancelled') return result;
    adopt(result);
    return 'bought';
  } catch {
    return 'failed';
  }
}

export async function restorePlan(): Promise<BillingResult> {
  try {
    const entitlement = await billing.restore();
    if (tierOf({ ...useFamily.getState().device!, entitlement }, Date.now()) !== entitlement.plan)
      return 'nothingToRestore';
    adopt(entitlement);
    return 'restored';
  } catch {
    return 'failed';
  }
}

/** Picks up a subscription's renewal. A store that cannot be reached changes nothing. */
export async function refreshSubscription(): Promise<void> {
  if (useFamily.getState().device?.entitlement.expiresAt)
    await billing.getEntitlement().then(adopt, () => undefined);
}

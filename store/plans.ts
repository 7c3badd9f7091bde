import { lastsUntil, longerOf } from '@/domain/family/access';
import { startOfNextPlan, withEntitlement } from '@/domain/family/plans';
import type { Entitlement } from '@/domain/saves';
import { onForegroundChange } from '@/lib/foreground';
import { logError } from '@/lib/log';
import { billing } from '@/services/billing';
import type { PaidPlan } from '@/types/play';
import { confirmDevice, currentDevice, updateDevice, useFamily } from './family';

export type BillingResult =
  'bought' | 'pending' | 'restored' | 'cancelled' | 'nothingToRestore' | 'failed';

// Questions to the store are numbered, so that a slow answer never undoes a newer one.
let lastAsked = 0;
let lastAdopted = 0;

/** A purchase is acknowledged only once it is saved. If either fails, the next refresh tries again. */
async function acknowledgeOnceSaved(): Promise<void> {
  try {
    if (await confirmDevice()) await billing.acknowledge();
  } catch (error) {
    logError('billing.acknowledge', error);
  }
}

function adopt(entitlement: Entitlement, question: number): void {
  if (question < lastAdopted) return;
  lastAdopted = question;
  updateDevice((device) => withEntitlement(device, entitlement, Date.now()));
  if (entitlement.plan !== 'none') void acknowledgeOnceSaved();
}

export async function buyPlan(plan: PaidPlan): Promise<BillingResult> {
  try {
    const result = await billing.purchase(plan, startOfNextPlan(currentDevice(), Date.now()));
    if (result === 'cancelled') return result;
    if (result === 'pending') {
      updateDevice(() => ({ pendingPurchase: { plan, askedAt: new Date().toISOString() } }));
      return result;
    }
    adopt(longerOf(currentDevice().entitlement, result), ++lastAsked);
    return 'bought';
  } catch (error) {
    logError('billing.purchase', error);
    return 'failed';
  }
}

export async function restorePlan(): Promise<BillingResult> {
  try {
    const found = await billing.restore();
    if (found === 'unknown' || lastsUntil(found) <= Date.now()) return 'nothingToRestore';
    adopt(longerOf(currentDevice().entitlement, found), ++lastAsked);
    return 'restored';
  } catch (error) {
    logError('billing.restore', error);
    return 'failed';
  }
}

/** Picks up a late purchase, a renewal, a refund, or a plan lost with a damaged record. */
async function refreshPlan(): Promise<void> {
  if (!useFamily.getState().device) return;
  const question = ++lastAsked;
  try {
    const found = await billing.getEntitlement();
    if (found !== 'unknown') adopt(found, question);
  } catch (error) {
    logError('billing.refresh', error);
  }
}

/** Google Play announces no renewal, and a plan can reach its expiry while the app is open. */
export function refreshPlanIfLapsed(): void {
  const { entitlement } = currentDevice();
  if (entitlement.plan !== 'none' && lastsUntil(entitlement) <= Date.now()) void refreshPlan();
}

/**
 * Keeps the plan as the store has it: now, once the device is set up, on each return to the app and
 * at the store's word. Gives the function that stops.
 */
export function followStore(): () => void {
  const stops = [
    billing.onChange(() => void refreshPlan()),
    onForegroundChange((inForeground) => inForeground && void refreshPlan()),
    useFamily.subscribe(({ device }, before) => device && !before.device && void refreshPlan()),
  ];
  void refreshPlan();
  return () => stops.forEach((stop) => stop());
}

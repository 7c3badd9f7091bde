import type { Entitlement } from '@/domain/saves';
import type { PaidPlan } from '@/types/play';

export interface PlanPrice {
  plan: PaidPlan;
  cents: number;
  currency: string;
}

/** A call that fails rejects, and the app then leaves the plan as it is. */
export interface BillingService {
  /** False while no store is connected: nothing is paid, and no purchase outlives a reinstall. */
  takesPayment: boolean;
  /** Whether `purchase` honours `startsAt`. A store starts a plan when it sees fit. */
  defersStart: boolean;
  getPlans: () => Promise<PlanPrice[]>;
  /** `pending`: it awaits an approval or a payment, which may take days. */
  purchase: (plan: PaidPlan, startsAt: number) => Promise<Entitlement | 'pending' | 'cancelled'>;
  /** Like `getEntitlement`, but at the parent's request, so the store may ask them to sign in. */
  restore: () => Promise<Entitlement | 'unknown'>;
  /**
   * The longest plan that the store holds now. It replaces the app's, which is how a refund ends a
   * plan. `unknown` changes nothing.
   */
  getEntitlement: () => Promise<Entitlement | 'unknown'>;
  /** Tells the store that its purchases are delivered. Called whenever a plan has been saved. */
  acknowledge: () => Promise<void>;
  /** Calls back when the store has news of a purchase. Gives the function that stops listening. */
  onChange: (listener: () => void) => () => void;
}

import type { PaidPlan } from '@/types/play';

/** Prices in euro cents. A plan with no `months` never expires. */
export const PLAN_TERMS: Record<PaidPlan, { cents: number; months?: number }> = {
  monthly: { cents: 399, months: 1 },
  yearly: { cents: 2999, months: 12 },
  family: { cents: 5999 },
};

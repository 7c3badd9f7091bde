import type { Language } from '@/constants/wording';
import type { Translate } from '@/lib/wording';
import type { PlanPrice } from '@/services/billing/contract';

/** The price with its period, such as « 3,99 € par mois ». */
export function priceText(t: Translate, language: Language, planPrice: PlanPrice): string {
  const { plan, cents, currency } = planPrice;
  const price = (cents / 100).toLocaleString(language, { style: 'currency', currency });
  return t(`plans.prices.${plan}`, { price });
}

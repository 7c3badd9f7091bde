import * as z from 'zod/mini';
import { PAID_PLANS } from '@/types/play';
import { count, instant } from './fields';
import { saveFormat } from './format';

export const entitlement = z.object({
  plan: z.enum(['none', ...PAID_PLANS]),
  expiresAt: z.optional(instant),
  storeTransactionId: z.optional(z.string()),
});

export type Entitlement = z.infer<typeof entitlement>;

/** A purchase for which the store awaits an approval or a payment. */
export const pendingPurchase = z.object({ plan: z.enum(PAID_PLANS), askedAt: instant });

export const receiptsSave = saveFormat(
  z.object({ version: count, receipts: z.array(entitlement) }),
  [],
);

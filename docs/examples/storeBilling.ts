import { addMonths } from 'date-fns/addMonths';
import { PLAN_TERMS } from '@/constants/plans';
import { longerOf } from '@/domain/family/access';
import type { Entitlement } from '@/domain/saves';
import type { BillingService } from '@/services/billing/contract';
import type { PaidPlan } from '@/types/play';

/** Each product's id is its plan's name. */
interface Purchase {
  id: string;
  productId: string;
  purchaseState: string;
  transactionDate: number;
  expirationDateIOS?: number | null;
  isAcknowledgedAndroid?: boolean | null;
}

/** What is used of expo-iap. */
interface Iap<P extends Purchase> {
  initConnection(): Promise<unknown>;
  getAvailablePurchases(): Promise<P[]>;
  restorePurchases(): Promise<unknown>;
  finishTransaction(args: { purchase: P }): Promise<unknown>;
  purchaseUpdatedListener(listener: (purchase: P) => void): { remove(): void };
  purchaseErrorListener(listener: (error: { code?: string }) => void): { remove(): void };
}

/** The two calls that depend on how the products are set up in each store. */
interface Catalogue {
  getPlans: BillingService['getPlans'];
  requestPurchase: (plan: PaidPlan) => Promise<unknown>;
}

/** Google Play gives the app no expiry: a subscription that it lists is paid to its next anniversary. */
function expiryOf({ expirationDateIOS, transactionDate }: Purchase, months: number): Date {
  if (expirationDateIOS) return new Date(expirationDateIOS);
  let paid = months;
  while (addMonths(transactionDate, paid).getTime() <= Date.now()) paid += months;
  return addMonths(transactionDate, paid);
}

function entitlementOf(purchase: Purchase): Entitlement {
  const plan = purchase.productId as PaidPlan;
  const { months } = PLAN_TERMS[plan];
  const expiresAt = months ? expiryOf(purchase, months).toISOString() : undefined;
  return { plan, expiresAt, storeTransactionId: purchase.id };
}

const isPaid = ({ purchaseState }: Purchase): boolean => purchaseState === 'purchased';

export function storeBilling<P extends Purchase>(iap: Iap<P>, shop: Catalogue): BillingService {
  async function connected<T>(call: () => Promise<T>): Promise<T> {
    await iap.initConnection();
    return call();
  }

  const paidPurchases = async (): Promise<P[]> =>
    (await connected(iap.getAvailablePurchases)).filter(isPaid);

  const getEntitlement = async (): Promise<Entitlement> =>
    (await paidPurchases()).map(entitlementOf).reduce(longerOf, { plan: 'none' });

  /** The request returns at once. Its outcome comes as an event. */
  function purchase(plan: PaidPlan): ReturnType<BillingService['purchase']> {
    const listeners: { remove(): void }[] = [];
    return new Promise<Entitlement | 'pending' | 'cancelled'>((resolve, reject) => {
      function onPurchase(bought: P): void {
        if (bought.productId === plan) resolve(isPaid(bought) ? entitlementOf(bought) : 'pending');
      }
      function onError(error: { code?: string }): void {
        if (error.code === 'user-cancelled') resolve('cancelled');
        else if (error.code === 'deferred-payment') resolve('pending');
        else reject(error);
      }
      listeners.push(iap.purchaseUpdatedListener(onPurchase), iap.purchaseErrorListener(onError));
      connected(() => shop.requestPurchase(plan)).catch(onError);
    }).finally(() => listeners.forEach((listener) => listener.remove()));
  }

  return {
    takesPayment: true,
    defersStart: false,
    getPlans: () => connected(shop.getPlans),
    purchase,
    getEntitlement,
    restore: () => connected(iap.restorePurchases).then(getEntitlement),

    async acknowledge() {
      for (const paid of await paidPurchases())
        if (!paid.isAcknowledgedAndroid) await iap.finishTransaction({ purchase: paid });
    },

    onChange(listener) {
      const subscription = iap.purchaseUpdatedListener(listener);
      return () => subscription.remove();
    },
  };
}

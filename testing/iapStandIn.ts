import { addMonths } from 'date-fns/addMonths';

const MONTHS = { monthly: 1, yearly: 12 };
const ACKNOWLEDGE_WITHIN_MS = 3 * 86_400_000;

/**
 * A store as expo-iap 5.8's types and guide describe it.
 * - Both: an outcome is an event, and only purchases in force are listed. A refund just leaves the list.
 * - iOS: Ask to Buy is an error event, and is never listed. A subscription has an expiry, and renews by an event.
 * - Android: a pending purchase is listed as such. A subscription has no expiry and renews in silence.
 *   A purchase that is not acknowledged in three days is refunded.
 */
export function iapStandIn(platform) {
  const listeners = { updated: new Set(), error: new Set() };
  const emit = (kind, event) => [...listeners[kind]].forEach((listener) => listener(event));
  const listen = (kind) => (listener) => {
    listeners[kind].add(listener);
    return { remove: () => listeners[kind].delete(listener) };
  };
  let connected = false;

  function published({ id, productId, pending, boughtAt, paidUntil, finished }) {
    const ofPlatform =
      platform === 'ios' ? { expirationDateIOS: paidUntil } : { isAcknowledgedAndroid: finished };
    const purchaseState = pending ? 'pending' : 'purchased';
    return { id, productId, purchaseState, transactionDate: boughtAt, ...ofPlatform };
  }

  function isListed({ pending, boughtAt, paidUntil = Infinity, finished }) {
    if (pending) return platform === 'android';
    const isForfeited =
      platform === 'android' && !finished && Date.now() > boughtAt + ACKNOWLEDGE_WITHIN_MS;
    return Date.now() < paidUntil && !isForfeited;
  }

  function pay(order) {
    const months = MONTHS[order.productId];
    const paidUntil = months && addMonths(Date.now(), months).getTime();
    Object.assign(order, { pending: false, boughtAt: Date.now(), paidUntil });
    emit('updated', published(order));
  }

  function reach() {
    if (!connected) throw Object.assign(new Error('not connected'), { code: 'not-prepared' });
    if (!store.reachable) throw Object.assign(new Error('no network'), { code: 'network-error' });
  }

  const store = {
    orders: [],
    reachable: true,
    /** How the next request ends: 'paid', 'pending', or an error's code. */
    outcome: 'paid',

    approve: () => store.orders.filter(({ pending }) => pending).forEach(pay),
    refund: () => void (store.orders = []),
    renew() {
      const order = store.orders.at(-1);
      order.paidUntil = addMonths(order.paidUntil, MONTHS[order.productId]).getTime();
      if (platform === 'ios') emit('updated', published(Object.assign(order, { finished: false })));
    },

    iap: {
      initConnection: async () => (connected = true),
      restorePurchases: async () => reach(),
      getAvailablePurchases: async () => (reach(), store.orders.filter(isListed).map(published)),
      async finishTransaction({ purchase }) {
        reach();
        const order = store.orders.find(({ id }) => id === purchase.id);
        if (order.pending) throw new Error('a pending purchase cannot be finished');
        order.finished = true;
      },
      purchaseUpdatedListener: listen('updated'),
      purchaseErrorListener: listen('error'),
    },

    catalogue: {
      getPlans: async () => (reach(), [{ plan: 'monthly', cents: 399, currency: 'EUR' }]),
      async requestPurchase(productId) {
        reach();
        void Promise.resolve().then(() => answer(productId));
      },
    },
  };

  function answer(productId) {
    if (!['paid', 'pending'].includes(store.outcome)) return emit('error', { code: store.outcome });
    const id = `order-${store.orders.length}`;
    const order = { id, productId, pending: true, boughtAt: Date.now(), finished: false };
    store.orders.push(order);
    if (store.outcome === 'paid') pay(order);
    else if (platform === 'ios') emit('error', { code: 'deferred-payment' });
    else emit('updated', published(order));
  }

  return store;
}

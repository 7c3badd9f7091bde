import { phone, setForeground } from './world';

/** What the spec and the rulings say of the free tier, kept with none of the app's code. */

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/**
 * How each kind of ad service behaves: how long it takes to be `ready`, and how long its ad `lasts`
 * if the child leaves it alone. A `fixed` ad cannot be dismissed by the app.
 */
export const AD_KINDS = {
  prompt: { ready: 0, lasts: 3000 },
  slow: { ready: 600, lasts: 3000 },
  late: { ready: 1500, lasts: 3000 },
  eager: { ready: 0, lasts: 3000, claims: 2 },
  hangingBefore: {},
  hangingOnScreen: { ready: 0 },
  rejecting: { fails: 'later' },
  throwing: { fails: 'at once' },
  fixed: { ready: 0, fixed: true },
  fixedInOwnActivity: { ready: 0, fixed: true, backgrounds: true },
  fixedAndSilent: { ready: 0, fixed: true, losesClose: true },
};

export function createModel(trialEnd, adKind) {
  const model = {
    trialEnd,
    /** When the plan ends, as far as the app can know. 0 for no plan. */
    planEnd: 0,
    store: { planEnd: 0, pending: undefined, reachable: true, outcome: 'paid', announce() {} },
    /** Rounds that count toward the limit, by child and date. */
    counted: {},
    challenged: {},
    adKind,
    round: null,
    gap: null,
    /** The ad on screen. */
    ad: null,
    lastAdAt: undefined,
    preparations: { due: 0, made: 0 },
    /** What happened in this sequence, to show that the test reaches it. */
    met: new Set(),
    faults: [],

    check: (holds, fault) => holds || model.faults.push(fault),
    isFree: () => Date.now() >= model.trialEnd && Date.now() >= model.planEnd,
    today: () => new Date(Date.now() + phone.utcOffsetHours * HOUR).toISOString().slice(0, 10),

    mayPlay(childId, mode) {
      if (mode === 'daily') return !(model.challenged[childId] >= model.today());
      return !model.isFree() || (model.counted[`${childId} ${model.today()}`] ?? 0) < 10;
    },

    /** An occasion on which the app must ask the store. */
    refresh() {
      const { reachable, planEnd } = model.store;
      if (!reachable) return;
      if (model.planEnd > Date.now() && planEnd === 0) model.met.add('refund');
      model.planEnd = planEnd > Date.now() ? planEnd : 0;
    },

    moveApp(inForeground) {
      setForeground(inForeground);
      if (inForeground) model.refresh();
    },
  };
  return model;
}

export function fakeAds(model) {
  function showInterstitial({ claim, opened, signal }) {
    const kind = AD_KINDS[model.adKind];
    const { gap } = model;
    model.check(gap?.due, 'an ad was requested that is not due');
    if (kind.fails === 'at once') throw new Error('no fill');

    return new Promise((resolve, reject) => {
      const ad = { kind, close };

      function close() {
        if (model.ad !== ad) return;
        model.ad = null;
        if (kind.backgrounds) model.moveApp(true);
        if (kind.losesClose) gap.closeLost = true;
        else resolve();
      }

      function appear() {
        if (!claim()) return;
        model.check(gap === model.gap && gap.shown++ === 0, 'two ads in one gap');
        model.check(Date.now() - gap.at <= 1000 && !gap.cut, 'an ad came late');
        Object.assign(model, { ad, lastAdAt: new Date().toISOString() });
        model.met.add('ad').add(kind.fixed ? 'fixedAd' : 'ad');
        if (kind.backgrounds) model.moveApp(false);
        opened({ id: 'ad' });
        if (!kind.fixed) signal.addEventListener('abort', close);
        if (kind.lasts) setTimeout(close, kind.lasts);
      }

      if (kind.fails) reject(new Error('no fill'));
      if (kind.ready) setTimeout(appear, kind.ready);
      for (let i = 0; i < (kind.claims ?? 1) && kind.ready === 0; i++) appear();
    });
  }

  return { prepare: async () => void model.preparations.made++, showInterstitial };
}

export const endOfPlan = (plan, start) => (plan === 'family' ? Infinity : start + 30 * DAY);

export function entitlementUntil(end) {
  if (end === Infinity) return { plan: 'family' };
  if (end <= Date.now()) return { plan: 'none' };
  return { plan: 'monthly', expiresAt: new Date(end).toISOString() };
}

export function fakeBilling({ store }) {
  function reach() {
    if (!store.reachable) throw new Error('no network');
  }
  return {
    async purchase(plan, startsAt) {
      reach();
      if (store.outcome === 'pending') store.pending = plan;
      if (store.outcome !== 'paid') return store.outcome;
      store.planEnd = Math.max(store.planEnd, endOfPlan(plan, startsAt));
      return entitlementUntil(endOfPlan(plan, startsAt));
    },
    getEntitlement: async () => (reach(), entitlementUntil(store.planEnd)),
    acknowledge: async () => reach(),
    onChange: (listener) => ((store.announce = listener), () => (store.announce = () => {})),
  };
}

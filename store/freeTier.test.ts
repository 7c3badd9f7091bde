import { phone, settle, wait } from '@/testing/world';
import * as fc from 'fast-check';
import { isRunning } from '@/domain/round/session';
import { child, device } from '@/e2e/saves';
import { billing } from '@/services/billing';
import {
  begin,
  install,
  phase,
  playing,
  playToResults,
  respond,
  restart,
  session,
} from '@/testing/app';
import {
  AD_KINDS,
  createModel,
  DAY,
  endOfPlan,
  entitlementUntil,
  fakeAds,
  fakeBilling,
  HOUR,
} from '@/testing/freeTierModel';
import { useAdBreak } from './adBreak';
import { chooseChild, useFamily } from './family';
import { buyPlan, followStore } from './plans';
import { advance, correctMistakes, leaveRound, stepBack, usePlay } from './play';

jest.mock('@/lib/log', () => ({ logError() {} }));

const START = Date.parse('2027-03-10T09:00:00Z');

const inRound = () => 'round' in session();
const isOnResults = () => ['results', 'correcting'].includes(phase());
const requestFor = (mode) => ({
  mode,
  ...(mode === 'road' && { stage: 1 }),
  ...(mode === 'practice' && { notionId: phone.bank.notions[0].id }),
});

function roundBegan(model, mode) {
  const { id } = playing();
  model.check(model.mayPlay(id, mode), 'a round started past the limit');
  model.round = { id, mode, date: model.today(), counts: model.isFree() && mode !== 'daily' };
  if (model.isFree()) model.preparations.due++;
  if (model.planEnd > 0 && model.planEnd <= Date.now()) model.refresh();
}

function roundFinished(model) {
  const { id, mode, date, counts, answered } = model.round;
  const day = `${id} ${date}`;
  model.round.finished = true;
  if (mode === 'daily') model.challenged[id] = date;
  if (!counts || !answered) return;

  model.counted[day] = (model.counted[day] ?? 0) + 1;
  if (model.counted[day] === 10) model.met.add('limit');
  if (mode === 'practice') model.met.add('practice');
}

/** A round can also begin after an ad break, and end on its clock, so the model watches for both. */
const watchRounds = (model) =>
  usePlay.subscribe(({ session: now }, { session: before }) => {
    if (isRunning(now) && !isRunning(before)) roundBegan(model, now.round.mode);
    if (now.answer && now.phase === 'verdict') model.round.answered = true;
    if (now.outcome && !model.round.finished) roundFinished(model);
  });

async function waitUntil(instant) {
  await wait(700);
  await wait(Math.max(0, instant - Date.now()));
}

function cutGap(model) {
  if (model.gap) model.gap.cut = true;
}

function tellOfChange(model, announced) {
  if (!announced) return;
  model.store.announce();
  model.refresh();
}

const ACTIONS = {
  play(model, mode, howFar) {
    if (!inRound()) {
      const expected = phase() !== 'adBreak' && model.mayPlay(playing().id, mode);
      begin(requestFor(mode));
      model.check(inRound() === expected, expected ? 'a round was refused' : 'a round got through');
    }
    if (!inRound() || isOnResults() || howFar === 'start') return;
    if (howFar === 'finish') return playToResults((index) => index > 0);
    if (phase() === 'asking') respond(true);
    advance();
  },

  correct(model, toTheEnd) {
    if (phase() !== 'results') return;
    const before = playing();
    correctMistakes();
    if (phase() !== 'correcting') return;
    respond(toTheEnd);
    if (toTheEnd) stepBack();
    model.check(playing() === before && isOnResults(), 'correcting changed the save, or left');
    model.met.add('correction');
  },

  leave(model, taps, nextMode) {
    if (isOnResults() && model.round.answered) {
      const due = model.isFree() && phone.online && phone.inForeground;
      const canShow = AD_KINDS[model.adKind].ready < 1000;
      model.gap = { due, canShow, at: Date.now(), shown: 0 };
    } else if (inRound()) {
      model.gap = null;
    }
    const next = isOnResults() && nextMode ? requestFor(nextMode) : undefined;
    leaveRound(next);
    if (taps === 2 && phase() === 'adBreak') leaveRound(next);
  },

  async playAndLeave(model) {
    ACTIONS.play(model, 'timed', 'finish');
    await settle();
    ACTIONS.leave(model, 1);
  },

  /** An ad takes every touch, so the app's own button is reached only when none is up. */
  tapScreen(model) {
    if (model.ad) return model.ad.close();
    const { wayOut } = useAdBreak.getState();
    if (wayOut) model.met.add('wayOut');
    wayOut?.();
  },

  wait: (_, ms) => waitUntil(Date.now() + ms),
  midnight: (model) => waitUntil(Date.parse(model.today()) + DAY - phone.utcOffsetHours * HOUR),
  trialEnd: (model) => waitUntil(model.trialEnd),
  expiry: (model) => model.planEnd < Infinity && waitUntil(model.planEnd),
  zone: (_, hours) => void (phone.utcOffsetHours = hours),
  network: (_, online) => void (phone.online = online),
  adKind: (model, kind) => void (model.adKind = kind),
  foreground: (model) => model.moveApp(true),

  background(model) {
    cutGap(model);
    model.moveApp(false);
  },

  async kill(model) {
    cutGap(model);
    model.stopFollowing();
    await restart(() => (model.ad = null));
    model.stopFollowing = followStore();
    model.refresh();
  },

  switchChild() {
    const other = useFamily.getState().children.find(({ id }) => id !== playing().id);
    if (phase() === 'closed') chooseChild(other.id);
  },

  async purchase(model, plan, outcome) {
    const start = Math.max(Date.now(), model.trialEnd, model.planEnd);
    model.store.outcome = outcome;
    await buyPlan(plan);
    if (outcome === 'paid' && model.store.reachable) model.planEnd = endOfPlan(plan, start);
  },

  approve(model, announced) {
    const { store } = model;
    if (!store.pending) return;
    store.planEnd = Math.max(store.planEnd, endOfPlan(store.pending, Date.now()));
    store.pending = undefined;
    model.met.add('approval');
    tellOfChange(model, announced);
  },

  renew(model, announced) {
    if (model.store.planEnd > 0) model.store.planEnd += 30 * DAY;
    tellOfChange(model, announced);
  },

  refund(model, announced) {
    model.store.planEnd = 0;
    tellOfChange(model, announced);
  },

  storeReach: (model, reachable) => void (model.store.reachable = reachable),
};

const one = (...values) => fc.constantFrom(...values);
const action = (weight, name, ...args) => ({ weight, arbitrary: fc.tuple(name, ...args) });
const adKind = one(...Object.keys(AD_KINDS));
const mode = one('timed', 'timed', 'timed', 'timed', 'daily', 'sort', 'road', 'practice');

const anyAction = fc.oneof(
  action(8, one('playAndLeave')),
  action(8, one('play'), mode, one('start', 'answer', 'finish', 'finish', 'finish')),
  action(3, one('correct'), fc.boolean()),
  action(7, one('leave'), one(1, 1, 2), one(undefined, undefined, 'practice', 'timed')),
  action(7, one('wait'), one(700, 4000, 31_000)),
  action(6, one('tapScreen')),
  action(2, one('adKind'), adKind),
  action(4, one('background', 'foreground', 'foreground', 'kill', 'switchChild')),
  action(1, one('network', 'storeReach'), fc.boolean()),
  action(2, one('midnight', 'trialEnd', 'expiry')),
  action(1, one('zone'), one(-11, -4, 1, 11)),
  action(
    3,
    one('purchase'),
    one('monthly', 'monthly', 'family'),
    one('paid', 'pending', 'pending', 'cancelled'),
  ),
  action(4, one('approve', 'approve', 'refund', 'refund', 'renew'), fc.boolean()),
);

function checkAds({ ad, gap, check, lastAdAt, preparations }) {
  const age = gap ? Date.now() - gap.at : 0;
  const hasWayOut = age < 3000 || useAdBreak.getState().wayOut;

  check(!ad || phase() === 'adBreak', 'the app went on under an ad');
  if (ad && !ad.kind.fixed) check(phone.inForeground && age < 31_000, 'an ad outstayed its time');
  if (gap?.due && gap.canShow && !gap.cut && age >= 700) check(gap.shown, 'a due ad was not shown');
  if (phase() === 'adBreak' && !ad)
    check(gap?.closeLost ? hasWayOut : gap && age < 1000, 'the child is stuck between rounds');
  check(useFamily.getState().device.lastAdAt === lastAdAt, 'lastAdAt is not the last ad shown');
  check(preparations.made === preparations.due, 'ads are prepared for other than free rounds');
}

function checkAccess({ check, counted, planEnd }) {
  const { children, device: saved } = useFamily.getState();
  for (const { id, days } of children)
    for (const [date, day] of Object.entries(days))
      check(day.counted === (counted[`${id} ${date}`] ?? 0), 'the count of rounds is wrong');

  const { plan, expiresAt } = saved.entitlement;
  const expected = entitlementUntil(planEnd);
  const hasLapsed = Date.parse(expiresAt) <= Date.now();
  check(
    hasLapsed
      ? expected.plan === 'none'
      : plan === expected.plan && expiresAt === expected.expiresAt,
    'the plan is not what the store last said',
  );
}

async function runSequence(age, alreadyPlayed, kind, actions) {
  jest.setSystemTime(START);
  const model = createModel(START + (7 - age) * DAY, kind);
  model.counted[`${child().id} 2027-03-10`] = alreadyPlayed;
  Object.assign(phone, { online: true, utcOffsetHours: 1, ads: fakeAds(model) });
  Object.assign(billing, fakeBilling(model));
  await install(device({ now: START, age }), [
    child({ days: { '2027-03-10': { counted: alreadyPlayed, rounds: 0, ms: 0 } } }),
    child({ n: 2 }),
  ]);

  const stopWatching = watchRounds(model);
  model.stopFollowing = followStore();
  try {
    await settle();
    for (const [name, ...args] of actions) {
      await ACTIONS[name](model, ...args);
      await settle();
      checkAds(model);
      checkAccess(model);
      if (model.faults.length) throw new Error(model.faults[0]);
    }
  } finally {
    stopWatching();
    model.stopFollowing();
  }
  return model.met;
}

/** The fewest sequences in which each thing must happen, for a pass to mean something. */
const LEAST_MET = {
  ad: 2000,
  limit: 1000,
  fixedAd: 500,
  practice: 200,
  correction: 200,
  approval: 200,
  refund: 100,
  wayOut: 30,
};

test('over 10,000 sequences, ads, the limit and plans behave as the spec says', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const met = {};
  await fc.assert(
    fc.asyncProperty(
      one(0, 6.9, 30, 30, 30),
      one(0, 8, 9, 9, 10),
      adKind,
      fc.array(anyAction, { minLength: 12, maxLength: 24 }),
      async (...sequence) => {
        for (const thing of await runSequence(...sequence)) met[thing] = (met[thing] ?? 0) + 1;
      },
    ),
    { numRuns: 10_000, unbiased: true },
  );
  const tooRare = Object.keys(LEAST_MET).filter((thing) => !(met[thing] >= LEAST_MET[thing]));
  expect(tooRare.map((thing) => [thing, met[thing]])).toEqual([]);
}, 600_000);

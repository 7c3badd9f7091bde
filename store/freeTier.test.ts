import { phone, setForeground, settle, wait } from '@/testing/world';
import * as fc from 'fast-check';
import { child, device } from '@/e2e/saves';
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
import { chooseChild, useFamily } from './family';
import { buyPlan } from './plans';
import { advance, leaveRound } from './play';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const START = Date.parse('2027-03-10T09:00:00Z');

/** How long each kind of ad service takes to be ready, and then to finish. */
const SERVICES = {
  prompt: { ready: 0, lasts: 3000 },
  slow: { ready: 600, lasts: 3000 },
  late: { ready: 1500, lasts: 3000 },
  eager: { ready: 0, lasts: 3000, claims: 2 },
  hangingBefore: {},
  hangingOnScreen: { ready: 0 },
  rejecting: { fails: 'later' },
  throwing: { fails: 'at once' },
};

const inRound = () => 'round' in session();

const one = (...values) => fc.constantFrom(...values);
const step = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(one('playAndLeave')) },
  {
    weight: 4,
    arbitrary: fc.tuple(
      one('play'),
      one('timed', 'timed', 'timed', 'timed', 'daily', 'sort', 'road'),
      one('start', 'answer', 'finish', 'finish', 'finish'),
    ),
  },
  { weight: 4, arbitrary: fc.tuple(one('leave', 'leave', 'doubleTap')) },
  { weight: 4, arbitrary: fc.tuple(one('wait'), one(700, 2000, 31_000)) },
  { weight: 2, arbitrary: fc.tuple(one('service'), one(...Object.keys(SERVICES))) },
  {
    weight: 2,
    arbitrary: fc.tuple(
      one('background', 'foreground', 'foreground', 'kill', 'switchChild', 'offline', 'online'),
    ),
  },
  { weight: 1, arbitrary: fc.tuple(one('midnight', 'trialEnd', 'expiry')) },
  {
    weight: 1,
    arbitrary: fc.oneof(
      fc.tuple(one('zone'), one(-4, 1, 11)),
      fc.tuple(one('zone'), one(-11, 1)),
      fc.tuple(one('purchase'), one('monthly', 'monthly', 'family')),
    ),
  },
);

/** What the spec says should happen, kept with none of the app's code. */
function createModel(age, alreadyPlayed) {
  const model = {
    trialEnd: START + (7 - age) * DAY,
    planEnd: 0,
    counted: {},
    challenged: {},
    service: 'prompt',
    round: null,
    gap: null,
    adOnScreen: false,
    lastAdAt: undefined,
    faults: [],
  };
  model.counted[`${child().id} 2027-03-10`] = alreadyPlayed;
  model.isFree = () => Date.now() >= model.trialEnd && Date.now() >= model.planEnd;
  model.today = () => new Date(Date.now() + phone.utcOffsetHours * HOUR).toISOString().slice(0, 10);
  model.check = (holds, fault) => holds || model.faults.push(fault);
  return model;
}

function fakeAds(model) {
  return {
    showInterstitial({ claim, signal }) {
      const { ready, lasts, fails, claims = 1 } = SERVICES[model.service];
      const { gap } = model;
      model.check(gap?.due, 'an ad was requested that is not due');
      if (fails === 'at once') throw new Error('no fill');
      return new Promise((resolve, reject) => {
        const remove = () => void ((model.adOnScreen = false), resolve());
        function appear() {
          if (!claim()) return;
          model.check(gap === model.gap && gap.shown++ === 0, 'two ads in one gap');
          model.check(Date.now() - gap.at <= 1000 && !gap.cut, 'an ad came late');
          Object.assign(model, { adOnScreen: true, lastAdAt: new Date().toISOString() });
          signal.addEventListener('abort', remove);
          if (lasts) setTimeout(() => signal.aborted || remove(), lasts);
        }
        if (fails) reject(new Error('no fill'));
        if (ready) setTimeout(appear, ready);
        for (let i = 0; i < claims && ready === 0; i++) appear();
      });
    },
  };
}

function play(model, mode, howFar) {
  if (!inRound()) {
    const day = `${playing().id} ${model.today()}`;
    const counts = model.isFree() && mode !== 'daily';
    const allowed =
      mode === 'daily'
        ? !(model.challenged[playing().id] >= model.today())
        : !counts || (model.counted[day] ?? 0) < 10;
    const inGap = phase() === 'adBreak';
    if (!inGap) begin({ mode, stage: 1 });
    model.check(
      inGap || inRound() === allowed,
      allowed ? 'a round was refused' : 'a round started past the limit',
    );
    model.round = inRound() && { day, counts, mode, date: model.today() };
  }
  if (!inRound() || phase() === 'results' || howFar === 'start') return;
  if (howFar === 'finish') playToResults();
  if (howFar === 'answer' && phase() === 'asking') respond(true);
  advance();
  if (model.round.counts && session().outcome?.total > 0) {
    model.counted[model.round.day] = (model.counted[model.round.day] ?? 0) + 1;
    model.check(model.counted[model.round.day] <= 10, 'an eleventh round was counted');
    model.round.counts = false;
  }
  if (model.round.mode === 'daily' && session().outcome)
    model.challenged[playing().id] = model.round.date;
}

async function leave(model, taps) {
  if (inRound()) {
    const due =
      phase() === 'results' &&
      session().outcome.total > 0 &&
      model.isFree() &&
      phone.online &&
      phone.inForeground;
    model.gap = {
      due,
      at: Date.now(),
      shown: 0,
      cut: false,
      canShow: SERVICES[model.service].ready < 1000,
    };
  }
  for (let tap = 0; tap < taps; tap++) leaveRound();
  await settle();
}

async function take(model, [name, ...args]) {
  const until = async (instant) => (await wait(700), await wait(Math.max(0, instant - Date.now())));
  if (name === 'background' || name === 'kill')
    model.gap &&= Object.assign(model.gap, { cut: true });
  if (name === 'play') play(model, ...args);
  if (name === 'playAndLeave') play(model, 'timed', 'finish');
  if (name === 'playAndLeave' || name === 'leave' || name === 'doubleTap')
    await leave(model, name === 'doubleTap' ? 2 : 1);
  if (name === 'wait') await until(Date.now() + args[0]);
  if (name === 'service') model.service = args[0];
  if (name === 'background' || name === 'foreground') setForeground(name === 'foreground');
  if (name === 'online' || name === 'offline') phone.online = name === 'online';
  if (name === 'zone') phone.utcOffsetHours = args[0];
  if (name === 'midnight')
    await until(Date.parse(model.today()) + DAY - phone.utcOffsetHours * HOUR);
  if (name === 'trialEnd') await until(model.trialEnd);
  if (name === 'expiry' && model.planEnd < Infinity) await until(model.planEnd);
  if (name === 'switchChild' && !inRound())
    chooseChild(useFamily.getState().children.find(({ id }) => id !== playing().id).id);
  if (name === 'kill') await restart(() => (model.adOnScreen = false));
  if (name === 'purchase' && !inRound()) {
    await buyPlan(args[0]);
    const { expiresAt } = useFamily.getState().device.entitlement;
    model.planEnd =
      args[0] === 'family' || model.planEnd === Infinity ? Infinity : Date.parse(expiresAt);
  }
  await settle();
}

function checkState(model) {
  const { gap, check } = model;
  const age = gap ? Date.now() - gap.at : 0;
  check(!(model.adOnScreen && inRound()), 'an ad covers a round');
  check(!(model.adOnScreen && !phone.inForeground), 'an ad waits for the next launch');
  check(
    !(gap?.due && gap.canShow && !gap.cut && age >= 700 && gap.shown === 0),
    'a due ad was not shown',
  );
  check(
    phase() !== 'adBreak' || age < (gap.shown ? 31_000 : 1000),
    'the child is stuck between rounds',
  );
  check(
    useFamily.getState().device.lastAdAt === model.lastAdAt,
    'lastAdAt is not the last ad shown',
  );
}

test('over 10,000 sequences, ads and the limit behave as the spec says', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const seen = { ads: 0, limits: 0 };
  await fc.assert(
    fc.asyncProperty(
      one(0, 6.9, 30, 30, 30),
      one(0, 8, 9, 9, 10),
      fc.array(step, { minLength: 8, maxLength: 20 }),
      async (age, alreadyPlayed, steps) => {
        jest.setSystemTime(START);
        const model = createModel(age, alreadyPlayed);
        Object.assign(phone, { online: true, utcOffsetHours: 1, ads: fakeAds(model) });
        await install(device({ now: START, age }), [
          child({ days: { '2027-03-10': { counted: alreadyPlayed, rounds: 0, ms: 0 } } }),
          child({ n: 2 }),
        ]);
        for (const next of steps) {
          await take(model, next);
          checkState(model);
          if (model.faults.length) throw new Error(model.faults[0]);
        }
        seen.ads += model.lastAdAt ? 1 : 0;
        seen.limits += alreadyPlayed < 10 && Object.values(model.counted).includes(10) ? 1 : 0;
      },
    ),
    { numRuns: 10_000, unbiased: true },
  );
  expect(seen.ads).toBeGreaterThan(2000);
  expect(seen.limits).toBeGreaterThan(1000);
}, 600_000);

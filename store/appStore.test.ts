import { phone, setForeground } from '@/testing/world';
import { storeBilling } from '@/docs/examples/storeBilling';
import { tierOf } from '@/domain/family/access';
import { pendingPlanOf } from '@/domain/family/plans';
import { child, device } from '@/e2e/saves';
import { billing } from '@/services/billing';
import { begin, install, restart } from '@/testing/app';
import { iapStandIn } from '@/testing/iapStandIn';
import { saveDevice, useFamily } from './family';
import { buyPlan, followStore, restorePlan } from './plans';

// The manual's example adapter, between the real stores and a stand-in for the app store.

const NOW = Date.parse('2027-03-10T09:00:00Z');
const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const tier = () => tierOf(useFamily.getState().device, Date.now());
const pending = () => pendingPlanOf(useFamily.getState().device, Date.now());

async function comeBack() {
  setForeground(false);
  setForeground(true);
  await pass();
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  let store;
  let stopFollowing;

  async function relaunch(whileClosed = () => {}) {
    stopFollowing();
    await restart(whileClosed);
    stopFollowing = followStore();
    await pass();
  }

  async function buy(plan, outcome = 'paid') {
    store.outcome = outcome;
    const result = await buyPlan(plan);
    await pass();
    return result;
  }

  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    store = iapStandIn(platform);
    Object.assign(billing, storeBilling(store.iap, store.catalogue));
    await install(device({ now: NOW, age: 30 }), [child()]);
    stopFollowing = followStore();
  });
  afterEach(() => {
    stopFollowing();
    jest.restoreAllMocks();
  });

  test('a purchase starts the plan and is acknowledged', async () => {
    expect([await buy('monthly'), tier()]).toEqual(['bought', 'monthly']);
    expect(store.orders).toMatchObject([{ finished: true }]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['purchase-error', 'failed'],
  ])('%s leaves the plan as it was', async (code, result) => {
    await buy('monthly');
    expect([await buy('family', code), tier(), pending()]).toEqual([result, 'monthly', undefined]);
  });

  test('a pending purchase unlocks nothing, and starts by itself when approved hours later', async () => {
    expect(await buy('yearly', 'pending')).toBe('pending');
    await pass(5 * HOUR);
    await relaunch();
    expect([tier(), pending()]).toEqual(['free', 'yearly']);
    store.approve();
    await pass();
    expect([tier(), pending(), store.orders[0].finished]).toEqual(['yearly', undefined, true]);
  });

  test('a first purchase approved while the app is closed is picked up at launch', async () => {
    await buy('family', 'pending');
    await relaunch(store.approve);
    expect([tier(), pending(), store.orders[0].finished]).toEqual(['family', undefined, true]);
  });

  test('a pending purchase that nobody approves stops showing after three days', async () => {
    await buy('family', 'pending');
    await pass(3 * DAY);
    expect([tier(), pending()]).toEqual(['free', undefined]);
  });

  test('a purchase is not acknowledged until it is saved', async () => {
    phone.beforeWrite = () => {
      throw new Error('storage full');
    };
    await buy('family');
    expect([tier(), store.orders[0].finished]).toEqual(['family', false]);
    phone.beforeWrite = () => {};
    await comeBack();
    expect(store.orders[0].finished).toBe(true);
  });

  test('an acknowledgement that fails is sent again on the next return', async () => {
    const finish = jest.spyOn(store.iap, 'finishTransaction').mockRejectedValue(new Error('busy'));
    expect([await buy('family'), store.orders[0].finished]).toEqual(['bought', false]);
    finish.mockRestore();
    await comeBack();
    await pass(4 * DAY);
    await comeBack();
    expect([tier(), store.orders[0].finished]).toEqual(['family', true]);
  });

  test.each([
    ['on a return to the app', comeBack],
    ['as a round starts', async () => (begin({ mode: 'quiz' }), pass())],
  ])('a renewal is picked up %s', async (_, occasion) => {
    await buy('monthly');
    store.renew();
    await pass(32 * DAY);
    await occasion();
    expect(useFamily.getState().device.entitlement.expiresAt).toContain('2027-05-10');
  });

  test.each(['monthly', 'family'])('a refund ends the %s plan on the next return', async (plan) => {
    await buy(plan);
    store.refund();
    await comeBack();
    expect([tier(), await restorePlan()]).toEqual(['free', 'nothingToRestore']);
  });

  test('a refund of one plan falls back on another that is still paid', async () => {
    await buy('yearly');
    await buy('family');
    store.orders.pop();
    await comeBack();
    expect(tier()).toBe('yearly');
  });

  test('a store out of reach never ends a plan before its expiry', async () => {
    await buy('monthly');
    store.reachable = false;
    await pass(30 * DAY);
    await comeBack();
    await relaunch();
    expect([tier(), await restorePlan()]).toEqual(['monthly', 'failed']);
    await pass(2 * DAY);
    expect(tier()).toBe('free');
  });

  test('a slow answer from before a purchase does not undo it', async () => {
    jest
      .spyOn(store.iap, 'getAvailablePurchases')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000, [])));
    await comeBack();
    await buy('family');
    await pass(5000);
    expect(tier()).toBe('family');
  });

  test('after a reinstall, the plan comes back as soon as the device is set up', async () => {
    await buy('family');
    await relaunch(() => phone.disk.clear());
    saveDevice(device({ now: NOW }));
    await pass();
    expect(tier()).toBe('family');
  });
});

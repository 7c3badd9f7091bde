import { phone, wait } from '@/testing/world';
import { child, device } from '@/e2e/saves';
import { KEYS } from '@/lib/storage';
import { billing } from '@/services/billing';
import { install, restart } from '@/testing/app';
import { updateDevice, useFamily } from './family';
import { buyPlan, followStore, restorePlan } from './plans';

const NOW = Date.parse('2027-01-31T12:00:00Z');
const entitlement = () => useFamily.getState().device.entitlement;

async function refresh() {
  const stop = followStore();
  await wait(0);
  stop();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await install(device({ now: NOW, age: 30 }), [child()]);
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['monthly', '2027-02-28'],
  ['yearly', '2028-01-31'],
  ['family', undefined],
])('the %s plan lasts until %s', async (plan, end) => {
  expect(await buyPlan(plan)).toBe('bought');
  expect([entitlement().plan, entitlement().expiresAt?.slice(0, 10)]).toEqual([plan, end]);
});

test('a failure or a cancellation leaves the entitlement as it was', async () => {
  await buyPlan('monthly');
  const before = entitlement();
  jest
    .spyOn(billing, 'purchase')
    .mockRejectedValueOnce(new Error('declined'))
    .mockResolvedValueOnce('cancelled');
  jest.spyOn(billing, 'restore').mockRejectedValueOnce(new Error('offline'));
  expect([await buyPlan('family'), await buyPlan('family'), await restorePlan()]).toEqual([
    'failed',
    'cancelled',
    'failed',
  ]);
  expect(entitlement()).toBe(before);
});

test('a shorter plan never replaces a longer one', async () => {
  await buyPlan('family');
  await buyPlan('monthly');
  await restorePlan();
  expect(entitlement().plan).toBe('family');
});

test('restore brings back a plan that is still valid, and no other', async () => {
  await buyPlan('monthly');
  updateDevice(() => ({ entitlement: { plan: 'none' } }));
  expect(await restorePlan()).toBe('restored');
  jest.setSystemTime(Date.parse('2027-03-01'));
  expect(await restorePlan()).toBe('nothingToRestore');
});

test('a renewal is picked up from the store', async () => {
  await buyPlan('monthly');
  const renewed = { plan: 'monthly', expiresAt: '2027-03-31T12:00:00.000Z' };
  jest.spyOn(billing, 'getEntitlement').mockResolvedValueOnce(renewed);
  await refresh();
  expect(entitlement()).toEqual(renewed);
});

test('buying early loses no day of the trial, nor of the plan before', async () => {
  await install(device({ now: NOW, age: 2 }), [child()]);
  await buyPlan('monthly');
  expect(entitlement().expiresAt.slice(0, 10)).toBe('2027-03-05');
  await buyPlan('yearly');
  expect(entitlement().expiresAt.slice(0, 10)).toBe('2028-03-05');
});

test('a plan lost with a damaged record comes back at launch, unasked', async () => {
  await buyPlan('family');
  await restart(() => {
    const damaged = { ...JSON.parse(phone.disk.get(KEYS.device)), entitlement: 7 };
    phone.disk.set(KEYS.device, JSON.stringify(damaged));
    phone.disk.delete(KEYS.deviceCopy);
  });
  expect(entitlement().plan).toBe('none');
  await refresh();
  expect(entitlement().plan).toBe('family');
});

test('damaged receipts are not taken for a refund', async () => {
  await buyPlan('family');
  await restart(() => phone.disk.set(KEYS.receipts, '{"version'));
  await refresh();
  expect(entitlement().plan).toBe('family');
});

import '@/testing/world';
import { child, device } from '@/e2e/saves';
import { billing } from '@/services/billing';
import { install } from '@/testing/app';
import { updateDevice, useFamily } from './family';
import { buyPlan, refreshSubscription, restorePlan } from './plans';

const NOW = Date.parse('2027-01-31T12:00:00Z');
const entitlement = () => useFamily.getState().device.entitlement;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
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
  await refreshSubscription();
  expect(entitlement()).toEqual(renewed);
});

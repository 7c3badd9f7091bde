import AsyncStorage from '@react-native-async-storage/async-storage';
import { FREE_ROUNDS_A_DAY } from '@/domain/family/access';
import { MOST_CHILDREN } from '@/domain/family/child';
import { POSTERS } from '@/constants/posters';
import { describeAdService } from '@/testing/adContract';
import { runAdBreak } from './adBreak';
import { bundledAds, useShownPoster } from './bundled';
import { localAds } from './local';

const screen = {
  isShowing: () => useShownPoster.getState() !== null,
  close: () => useShownPoster.getState()?.close(),
};

describeAdService('local', localAds, screen);
describeAdService('bundled', bundledAds, screen);

const runBreak = (service, onOpened = (_ad) => {}) =>
  runAdBreak({ service, isDue: async () => true, onOpened, offerWayOut() {} });

async function postersOver(breaks) {
  const ids = [];
  while (ids.length < breaks)
    await runBreak(bundledAds, ({ id }) => (ids.push(id), screen.close()));
  return ids;
}

beforeEach(() => AsyncStorage.clear());

test('no poster comes twice while three children play their rounds, a challenge and a duel', async () => {
  const aDay = MOST_CHILDREN * (FREE_ROUNDS_A_DAY + 2);
  await postersOver(7);
  expect(new Set(await postersOver(aDay)).size).toBe(aDay);
});

test('a reported poster is dropped while there are others', async () => {
  const [kept, ...others] = POSTERS.map(({ id }) => id);
  await bundledAds.report(others[0]);
  expect(await postersOver(2 * POSTERS.length)).not.toContain(others[0]);

  for (const id of others) await bundledAds.report(id);
  expect(await postersOver(2)).toEqual([kept, kept]);

  await bundledAds.report(kept);
  expect(new Set(await postersOver(3)).size).toBe(3);
});

test('a service is given the gap, and nothing about the child', async () => {
  const showInterstitial = jest.fn(async () => {});
  expect(await runBreak({ showInterstitial })).toBe(false);
  expect(showInterstitial.mock.calls).toEqual([
    [
      {
        claim: expect.any(Function),
        opened: expect.any(Function),
        signal: expect.any(AbortSignal),
      },
    ],
  ]);
});

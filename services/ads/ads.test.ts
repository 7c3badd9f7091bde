import { BUNDLED_ADS } from '@/constants/ads';
import { describeAdService } from '@/testing/adContract';
import { runAdBreak } from './adBreak';
import { bundledAds, useShownAd } from './bundled';
import { localAds } from './local';

const screen = {
  isShowing: () => useShownAd.getState() !== null,
  close: () => useShownAd.getState()?.close(),
};

describeAdService('local', localAds, screen);
describeAdService('bundled', bundledAds, screen);

test('the bundled ads all take their turn, never twice running', async () => {
  const shown = [];
  const stop = useShownAd.subscribe(
    (poster) => poster && (shown.push(poster.ad.id), setTimeout(poster.close)),
  );
  for (let gap = 0; gap < BUNDLED_ADS.length * 2; gap++)
    await runAdBreak({ service: bundledAds, isDue: async () => true, onShown: () => {} });
  stop();
  expect(new Set(shown).size).toBe(BUNDLED_ADS.length);
  expect(shown.filter((id, i) => id === shown[i - 1])).toEqual([]);
});

test('a service is given the gap, and nothing about the child', async () => {
  const showInterstitial = jest.fn(async () => {});
  expect(
    await runAdBreak({ service: { showInterstitial }, isDue: async () => true, onShown: () => {} }),
  ).toBe(false);
  expect(showInterstitial.mock.calls).toEqual([
    [{ claim: expect.any(Function), signal: expect.any(AbortSignal) }],
  ]);
});

test('no bundled ad names a price, links out, or urges buying or asking a parent', () => {
  expect(JSON.stringify(BUNDLED_ADS)).not.toMatch(
    /€|euro|gratuit|http|www|ach[eè]t|abonn|parent|papa|maman|demande/i,
  );
});

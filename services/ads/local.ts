import type { AdService } from './contract';

const doNothing = (): Promise<void> => Promise.resolve();

/** Shows nothing and resolves at once. */
export const localAds: AdService = {
  prepare: doNothing,
  showInterstitial: doNothing,
  report: doNothing,
};

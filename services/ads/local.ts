import type { AdService } from './contract';

/** Shows nothing and resolves at once. */
export const localAds: AdService = { showInterstitial: () => Promise.resolve() };

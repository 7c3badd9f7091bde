import { bundledAds } from './bundled';
import type { AdService } from './contract';
import { localAds } from './local';

/** The service that the app uses. A build with `EXPO_PUBLIC_ADS=none` shows no ad. */
export const ads: AdService = process.env.EXPO_PUBLIC_ADS === 'none' ? localAds : bundledAds;

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { BUNDLED_ADS, type BundledAd } from '@/constants/ads';
import { KEYS } from '@/lib/storage';
import type { AdService } from './contract';

export interface ShownAd {
  ad: BundledAd;
  close: () => void;
}

/** The ad on screen, which the root layout draws. */
export const useShownAd = create<ShownAd | null>(() => null);

/** Shows the bundled ads in turn, carrying on after a restart. */
export const bundledAds: AdService = {
  async showInterstitial({ claim, signal }) {
    const lastId = await AsyncStorage.getItem(KEYS.lastAd);
    const ad: BundledAd | undefined =
      BUNDLED_ADS[(BUNDLED_ADS.findIndex(({ id }) => id === lastId) + 1) % BUNDLED_ADS.length];
    if (!ad || !claim()) return;
    const closed = new Promise<void>((resolve) => {
      const close = (): void => {
        signal.removeEventListener('abort', close);
        useShownAd.setState(null, true);
        resolve();
      };
      signal.addEventListener('abort', close);
      useShownAd.setState({ ad, close }, true);
    });
    await Promise.allSettled([AsyncStorage.setItem(KEYS.lastAd, ad.id), closed]);
  },
};

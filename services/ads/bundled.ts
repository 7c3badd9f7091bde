import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { POSTERS, type Poster } from '@/constants/posters';
import { reportedPostersSave } from '@/domain/saves';
import { logError } from '@/lib/log';
import { KEYS, openRecord } from '@/lib/storage';
import type { AdService } from './contract';

export interface ShownPoster {
  poster: Poster;
  close: () => void;
}

/** The poster on screen, which `AdCurtain` draws. */
export const useShownPoster = create<ShownPoster | null>(() => null);

/** The posters come in turn, carrying on after a restart. A reported one is passed over. */
async function nextPoster(): Promise<Poster> {
  const [lastId, reported] = await Promise.all([
    AsyncStorage.getItem(KEYS.lastAd),
    openRecord(KEYS.reportedPosters, reportedPostersSave),
  ]);
  const next = POSTERS.findIndex(({ id }) => id === lastId) + 1;
  const inTurn = [...POSTERS.slice(next), ...POSTERS.slice(0, next)];
  return inTurn.find(({ id }) => !reported.value?.ids.includes(id)) ?? inTurn[0];
}

function showUntilClosed(poster: Poster, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function close(): void {
      signal.removeEventListener('abort', close);
      useShownPoster.setState(null, true);
      resolve();
    }
    signal.addEventListener('abort', close);
    useShownPoster.setState({ poster, close }, true);
  });
}

/** Shows the posters that ship in the app. */
export const bundledAds: AdService = {
  prepare: () => Promise.resolve(),

  async showInterstitial({ claim, opened, signal }) {
    const poster = await nextPoster();
    if (!claim()) return;

    const closed = showUntilClosed(poster, signal);
    opened({ id: poster.id, title: poster.headline });
    AsyncStorage.setItem(KEYS.lastAd, poster.id).catch((error) => logError('ads.turn', error));
    await closed;
  },

  async report(adId) {
    const { key, value } = await openRecord(KEYS.reportedPosters, reportedPostersSave);
    const ids = [...new Set(value?.ids).add(adId)];
    await AsyncStorage.setItem(key, JSON.stringify({ version: reportedPostersSave.version, ids }));
  },
};

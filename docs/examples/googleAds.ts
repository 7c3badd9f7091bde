import type { AdService } from '@/services/ads/contract';

/** What is used of react-native-google-mobile-ads' `InterstitialAd`. */
interface Interstitial {
  loaded: boolean;
  responseInfo: { responseId: string | null } | null;
  load(): void;
  show(): Promise<void>;
  destroy(): void;
  addAdEventsListener(listener: (event: { type: string; payload?: unknown }) => void): unknown;
}

interface Options {
  /** Starts the SDK if need be, and makes an ad that is not loaded yet. */
  createAd: () => Promise<Interstitial>;
  sendReport: (responseId: string) => Promise<void>;
}

/** An ad expires an hour after it was loaded. */
const FRESH_FOR_MS = 55 * 60_000;

export function googleAds({ createAd, sendReport }: Options): AdService {
  let ad: Interstitial | undefined;
  let usableUntil = 0;
  const readyAd = () => (ad?.loaded && Date.now() < usableUntil ? ad : undefined);

  return {
    async prepare() {
      if (readyAd()) return;
      const next = await createAd();
      ad?.destroy();
      ad = next;
      usableUntil = Date.now() + FRESH_FOR_MS;
      next.load();
    },

    // The SDK cannot dismiss an ad, so the slot's signal goes unused.
    showInterstitial: ({ claim, opened }) =>
      new Promise((resolve, reject) => {
        const ready = readyAd();
        if (!ready || !claim()) return resolve();

        // An ad shows once, though it stays `loaded` if its close event is lost.
        usableUntil = 0;
        ready.addAdEventsListener(({ type, payload }) => {
          if (type === 'opened') opened({ id: ready.responseInfo?.responseId ?? `${Date.now()}` });
          if (type === 'closed') resolve();
          if (type === 'error') reject(payload);
        });
        // This resolves as soon as the ad is asked for, long before it closes.
        ready.show().catch(reject);
      }),

    report: sendReport,
  };
}

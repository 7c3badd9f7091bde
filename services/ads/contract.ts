import type { AdIdentity } from '@/domain/saves';

/** The gap between two rounds, as an ad service sees it. It says nothing about the child. */
export interface AdSlot {
  /** Call just before asking for the ad to appear. False means that it is too late: show nothing. */
  claim: () => boolean;
  /** Call once the ad is on screen. It is then counted, and listed for the parent. */
  opened: (ad: AdIdentity) => void;
  /**
   * Aborted when the app would like its screen back. A service that can remove its ad does so.
   * One that cannot ignores it, and the app goes on waiting.
   */
  signal: AbortSignal;
}

export interface AdService {
  /** Gets an ad ready. Called as each round of the free tier starts, and never waited for. */
  prepare: () => Promise<void>;
  /** Settles when the ad is gone, or at once if none is ready. */
  showInterstitial: (slot: AdSlot) => Promise<void>;
  /** A parent finds this ad unsuitable. Rejects if the report could not be passed on. */
  report: (adId: string) => Promise<void>;
}

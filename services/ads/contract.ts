/** The gap between two rounds, as an ad service sees it. It says nothing about the child. */
export interface AdSlot {
  /** Call just before the ad appears. False means that it is too late: show nothing. */
  claim: () => boolean;
  /** Aborted when the app takes the screen back: remove the ad at once. */
  signal: AbortSignal;
}

export interface AdService {
  /** Settles when the ad is gone, or at once if there is none. */
  showInterstitial: (slot: AdSlot) => Promise<void>;
}

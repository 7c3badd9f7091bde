import { onForegroundChange } from '@/lib/foreground';
import type { AdService } from './contract';

export const APPEAR_WITHIN_MS = 1000;
export const LONGEST_AD_MS = 30_000;

export interface AdBreak {
  service: AdService;
  /** Asked once, within the same second that the ad has to appear in. */
  isDue: () => Promise<boolean>;
  onShown: () => void;
}

/** Runs one gap between rounds. Always resolves, whatever the service does, and says whether an ad was shown. */
export function runAdBreak({ service, isDue, onShown }: AdBreak): Promise<boolean> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const { signal } = controller;
    let shown = false;
    let deadline = setTimeout(end, APPEAR_WITHIN_MS);
    // An ad still up when the child comes back would be an ad at launch.
    const stopWatching = onForegroundChange((inForeground) => inForeground || end());

    function end(): void {
      clearTimeout(deadline);
      stopWatching();
      controller.abort();
      resolve(shown);
    }

    function claim(): boolean {
      if (signal.aborted || shown) return false;
      shown = true;
      clearTimeout(deadline);
      deadline = setTimeout(end, LONGEST_AD_MS);
      onShown();
      return true;
    }

    isDue()
      .then((due) =>
        due && !signal.aborted ? service.showInterstitial({ claim, signal }) : undefined,
      )
      .then(end, end);
  });
}

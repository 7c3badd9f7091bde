import type { AdIdentity } from '@/domain/saves';
import { onForegroundChange } from '@/lib/foreground';
import { logError } from '@/lib/log';
import type { AdService } from './contract';

const CLAIM_WITHIN_MS = 1000;
/** Long enough for a claimed ad to have covered the screen. */
const WAY_OUT_AFTER_MS = 3000;
const LONGEST_AD_MS = 30_000;

export interface AdBreak {
  service: AdService;
  /** Asked once, within the same second that the service has to claim the gap in. */
  isDue: () => Promise<boolean>;
  onOpened: (ad: AdIdentity) => void;
  /**
   * Puts a button on the app's own screen, under the ad. No timer can tell a long ad from one that
   * closed without a word, but a tap that reaches this button proves that nothing covers it.
   */
  offerWayOut: (takeIt: () => void) => void;
}

/**
 * Runs one gap between rounds, and never rejects. Says whether the child was held up, by an ad or
 * by the wait for one.
 */
export function runAdBreak({ service, isDue, onOpened, offerWayOut }: AdBreak): Promise<boolean> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    let stage: 'waiting' | 'claimed' | 'opened' | 'over' = 'waiting';
    let timers = [setTimeout(askForScreen, CLAIM_WITHIN_MS)];
    // An ad still up when the child comes back would be an ad at launch.
    const stopWatching = onForegroundChange((inForeground) => inForeground || askForScreen());

    function end(heldUp = stage === 'opened'): void {
      stage = 'over';
      timers.forEach(clearTimeout);
      stopWatching();
      controller.abort();
      resolve(heldUp);
    }

    /** Once it has claimed the gap, only the service or the child can say that its ad is gone. */
    function askForScreen(): void {
      if (stage === 'waiting') end();
      else controller.abort();
    }

    function claim(): boolean {
      if (stage !== 'waiting') return false;
      stage = 'claimed';
      timers.forEach(clearTimeout);
      timers = [
        setTimeout(() => offerWayOut(() => end(true)), WAY_OUT_AFTER_MS),
        setTimeout(askForScreen, LONGEST_AD_MS),
      ];
      return true;
    }

    function opened(ad: AdIdentity): void {
      if (stage !== 'claimed') return;
      stage = 'opened';
      onOpened(ad);
    }

    async function showIfDue(): Promise<void> {
      try {
        if ((await isDue()) && stage === 'waiting')
          await service.showInterstitial({ claim, opened, signal: controller.signal });
      } catch (error) {
        logError('ads.show', error);
      }
      end();
    }

    void showIfDue();
  });
}

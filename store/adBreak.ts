import { create } from 'zustand';
import { isAdDue, tierOf } from '@/domain/family/access';
import type { AdIdentity } from '@/domain/saves';
import { isInForeground } from '@/lib/foreground';
import { logError } from '@/lib/log';
import { isOnline } from '@/lib/network';
import { ads } from '@/services/ads';
import { runAdBreak } from '@/services/ads/adBreak';
import { noteShownAd } from './adLog';
import { currentDevice, updateDevice } from './family';
import { refreshPlanIfLapsed } from './plans';

interface AdBreakState {
  /** Ends a break whose ad may have gone without a word. Only a tap on the app's own screen calls it. */
  wayOut?: () => void;
}

export const useAdBreak = create<AdBreakState>(() => ({}));

async function askForAd(): Promise<void> {
  try {
    await ads.prepare();
  } catch (error) {
    logError('ads.prepare', error);
  }
}

/** Runs as a round starts, so that the break after it finds the plan up to date and an ad ready. */
export function prepareAd(): void {
  refreshPlanIfLapsed();
  if (tierOf(currentDevice(), Date.now()) === 'free') void askForAd();
}

function recordAd(ad: AdIdentity): void {
  updateDevice(() => ({ lastAdAt: new Date().toISOString() }));
  void noteShownAd(ad, Date.now());
}

/** Runs the gap that follows Results. Never rejects, and says whether the child was held up. */
export async function showAdIfDue(): Promise<boolean> {
  const leftAt = Date.now();
  const terms = currentDevice();
  const heldUp = await runAdBreak({
    service: ads,
    isDue: async () =>
      isAdDue({ online: await isOnline(), inForeground: isInForeground() }, terms, leftAt),
    onOpened: recordAd,
    offerWayOut: (wayOut) => useAdBreak.setState({ wayOut }),
  });
  useAdBreak.setState({ wayOut: undefined });
  return heldUp;
}

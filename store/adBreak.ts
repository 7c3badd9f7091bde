import { isAdDue } from '@/domain/family/access';
import { isInForeground } from '@/lib/foreground';
import { isOnline } from '@/lib/network';
import { ads } from '@/services/ads';
import { runAdBreak } from '@/services/ads/adBreak';
import { updateDevice, useFamily } from './family';

/** Runs as a round starts. The bundled ads need no loading. */
export function prepareAd(): void {}

/** Runs the gap that follows Results. Always resolves, and says whether an ad was shown. */
export function showAdIfDue(): Promise<boolean> {
  const leftAt = Date.now();
  const terms = useFamily.getState().device!;
  return runAdBreak({
    service: ads,
    isDue: async () =>
      isAdDue(
        { fromResults: true, online: await isOnline(), inForeground: isInForeground() },
        terms,
        leftAt,
      ),
    onShown: () => updateDevice(() => ({ lastAdAt: new Date().toISOString() })),
  });
}

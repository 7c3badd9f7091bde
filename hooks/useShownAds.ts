import { useEffect } from 'react';
import type { ShownAd } from '@/domain/saves';
import { loadAdLog, useAdLog } from '@/store/adLog';

/** The ads shown on this device, newest first. */
export function useShownAds(): ShownAd[] {
  useEffect(() => void loadAdLog(), []);
  return useAdLog((log) => log.ads);
}

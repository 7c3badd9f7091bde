import { create } from 'zustand';
import { withReport, withShownAd } from '@/domain/family/adLog';
import { adLogSave, type AdIdentity, type ShownAd } from '@/domain/saves';
import { logError } from '@/lib/log';
import { KEYS, openRecord } from '@/lib/storage';
import { ads as adService } from '@/services/ads';
import { writer } from './family';

interface AdLog {
  /** Where the log is stored. Missing until it has been read. */
  storageKey?: string;
  /** Newest first. */
  ads: ShownAd[];
}

export const useAdLog = create<AdLog>(() => ({ ads: [] }));

export async function loadAdLog(): Promise<void> {
  if (useAdLog.getState().storageKey) return;
  try {
    const { key, value } = await openRecord(KEYS.adLog, adLogSave);
    useAdLog.setState((log) => (log.storageKey ? log : { storageKey: key, ads: value?.ads ?? [] }));
  } catch (error) {
    logError('ads.log', error);
  }
}

async function updateAdLog(change: (ads: ShownAd[]) => ShownAd[]): Promise<void> {
  await loadAdLog();
  const { storageKey, ads: before } = useAdLog.getState();
  if (!storageKey) return;
  const ads = change(before);
  useAdLog.setState({ ads });
  writer.put(storageKey, { version: adLogSave.version, ads });
}

export const noteShownAd = (ad: AdIdentity, now: number): Promise<void> =>
  updateAdLog((ads) => withShownAd(ads, ad, now));

/** Says whether the ad service took the report. */
export async function reportAd(adId: string): Promise<boolean> {
  try {
    await adService.report(adId);
  } catch (error) {
    logError('ads.report', error);
    return false;
  }
  await updateAdLog((ads) => withReport(ads, adId));
  return true;
}

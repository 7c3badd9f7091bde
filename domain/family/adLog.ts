import { millisecondsInWeek } from 'date-fns/constants';
import type { AdIdentity, ShownAd } from '../saves';

/** However old they are, this many ads stay for the parent to see. */
const ALWAYS_KEPT = 20;
const MOST_KEPT = 500;

/** Keeps the last week's ads, for the parent's weekly count. */
export function withShownAd(ads: ShownAd[], { id, title }: AdIdentity, now: number): ShownAd[] {
  return [{ id, title, shownAt: new Date(now).toISOString() }, ...ads]
    .filter(({ shownAt }, i) => i < ALWAYS_KEPT || now - Date.parse(shownAt) < millisecondsInWeek)
    .slice(0, MOST_KEPT);
}

export const withReport = (ads: ShownAd[], adId: string): ShownAd[] =>
  ads.map((ad) => (ad.id === adId ? { ...ad, reported: true } : ad));

/** Each ad once, as it was last shown. */
export const distinctAds = (ads: ShownAd[]): ShownAd[] =>
  ads.filter((ad) => ad === ads.find(({ id }) => id === ad.id));

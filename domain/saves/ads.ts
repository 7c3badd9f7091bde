import * as z from 'zod/mini';
import { count, instant } from './fields';
import { saveFormat } from './format';

const adIdentity = z.object({
  /** The service's own name for the ad, which a report gives back to it. */
  id: z.string(),
  /** What a parent would know it by. A network may give none. */
  title: z.optional(z.string()),
});

const shownAd = z.extend(adIdentity, { shownAt: instant, reported: z.optional(z.boolean()) });

export type AdIdentity = z.infer<typeof adIdentity>;
export type ShownAd = z.infer<typeof shownAd>;

/** The ads shown on this device, newest first. It doesn't say to which child. */
export const adLogSave = saveFormat(z.object({ version: count, ads: z.array(shownAd) }), []);

export const reportedPostersSave = saveFormat(
  z.object({ version: count, ids: z.array(z.string()) }),
  [],
);

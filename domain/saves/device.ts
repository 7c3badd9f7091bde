import * as z from 'zod/mini';
import { entitlement, pendingPurchase } from './entitlement';
import { count, instant } from './fields';
import { saveFormat } from './format';

const device = z.object({
  version: count,
  salt: z.string(),
  parentCodeHash: z.string(),
  recoveryKeyHash: z.string(),
  gate: z.object({ wrongTries: count, lockedAt: z.optional(instant) }),
  installDate: instant,
  trialEndsAt: instant,
  /** When the trial really began, if the clock was wrong at the first launch. */
  trialRestartedAt: z.optional(instant),
  entitlement,
  pendingPurchase: z.optional(pendingPurchase),
  lastAdAt: z.optional(instant),
  language: z.enum(['fr', 'en']),
  /** Silences the answer sounds, and never the voice. */
  muted: z.optional(z.boolean()),
  activeChildId: z.optional(z.string()),
  signedInUserId: z.optional(z.string()),
  /** Memberships that the server has yet to remove. */
  unsentRemovals: z.array(z.object({ classCode: z.string(), memberId: z.string() })),
});

export type Device = z.infer<typeof device>;

export const deviceSave = saveFormat(device, []);

function storedFields(text: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

/** The fields that are still sound in a record that cannot be opened whole. */
export function soundFieldsOf(text: string): Partial<Device> {
  const stored = storedFields(text);
  const sound = Object.entries(device.shape).flatMap(([name, rules]) => {
    const { data } = z.safeParse(rules, stored[name]);
    return data === undefined ? [] : [[name, data]];
  });
  return Object.fromEntries(sound);
}

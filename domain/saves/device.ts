import * as z from 'zod/mini';
import { entitlement } from './entitlement';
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
  entitlement,
  lastAdAt: z.optional(instant),
  language: z.enum(['fr', 'en']),
  activeChildId: z.optional(z.string()),
  signedInUserId: z.optional(z.string()),
  /** Memberships that the server has yet to remove. */
  unsentRemovals: z.array(z.object({ classCode: z.string(), memberId: z.string() })),
});

export type Device = z.infer<typeof device>;

export const deviceSave = saveFormat(device, []);

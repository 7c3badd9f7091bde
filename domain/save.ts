import * as z from 'zod/mini';
import { GRADES } from '@/types/content';
import { MODES, PAID_PLANS } from '@/types/play';

/** The format of every stored record. Raise it only together with a migration in `readSave`. */
export const SAVE_VERSION = 1;

const count = z.int().check(z.nonnegative());
const upTo = (least: number, most: number) => z.int().check(z.gte(least), z.lte(most));
const score = z.number().check(z.gte(0), z.lte(1));
const date = z.iso.date();
const instant = z.iso.datetime();
const version = z.literal(SAVE_VERSION);

const mastery = z.object({
  score,
  attempts: count,
  lastSeen: instant,
  /** Right answers since the last miss. */
  run: count,
  /** The child's `answered` count when this notion was last asked. */
  askedAt: count,
  /** Guides the choice of notions, and is never shown. */
  ability: z.optional(z.object({ level: z.number(), doubt: z.number().check(z.positive()) })),
  /** The day number of the last miss, until a right answer some days later clears it. */
  missedOn: z.optional(z.int()),
  /** True once the notion has been weak for more than a few answers, or while it is. */
  wasWeak: z.optional(z.boolean()),
  /** The child's `answered` count when `wasWeak` became true. */
  firstWeakAt: z.optional(count),
});

/** The day number on which each question was last answered, by id. */
const seen = z.record(z.string(), z.int());

const learner = z.object({
  level: upTo(1, 5),
  rightRun: count,
  wrongRun: count,
  /** Misses in a row. Unlike `wrongRun`, it goes on when the level drops. */
  missRun: z.optional(count),
  answered: count,
  /** Place in the cycle of five questions that holds two weak ones. */
  weakTurn: upTo(0, 4),
  mastery: z.record(z.string(), mastery),
  /** Questions answered since the last fold into the history. */
  seen,
});

const attempt = z.object({
  questionId: z.string(),
  notionId: z.string(),
  correct: z.boolean(),
  given: z.union([z.string(), z.array(z.string())]),
  scoreBefore: score,
});

const round = z.object({
  mode: z.enum(MODES),
  /** The local date on which it started. */
  date,
  countsTowardLimit: z.boolean(),
  attempts: z.array(attempt),
  /** The question on screen, and whether its answer moves the weak cycle on. */
  current: z.optional(z.object({ questionId: z.string(), inWeakCycle: z.boolean() })),
  stage: z.optional(upTo(1, 100)),
  duel: z.optional(z.object({ id: z.string(), questionIds: z.array(z.string()) })),
});

const dayTotal = z.object({ counted: count, rounds: count, ms: count });
const days = z.record(date, dayTotal);

export const childSave = z.object({
  version,
  id: z.string(),
  createdAt: instant,
  nickname: z.string().check(z.minLength(1)),
  grade: z.enum(GRADES),
  crown: z.enum(['king', 'queen']),
  easyReading: z.boolean(),
  avatarItems: z.array(z.string()),
  equipped: z.record(z.string(), z.string()),
  coins: count,
  stars: count,
  xp: count,
  streak: count,
  /** The last daily challenge passed, and the last one finished. */
  lastChallengeDate: z.optional(date),
  lastChallengeTry: z.optional(date),
  /** Best stars of each stage played, from stage 1. */
  roadStars: z.array(upTo(0, 3)),
  learner,
  /** The most recent days played. Older ones are in the history. */
  days,
  /** A daily challenge and duels that were started and not finished. */
  unfinished: z.array(round),
  classCode: z.optional(z.string()),
  unsentScores: z.array(z.object({ duelId: z.string(), score: count })),
});

/** What grows with the years, kept apart so that saving an answer never rewrites it. */
export const historySave = z.object({ version, seen, days });

export const entitlementSave = z.object({
  plan: z.enum(['none', ...PAID_PLANS]),
  expiresAt: z.optional(instant),
  storeTransactionId: z.optional(z.string()),
});

export const deviceSave = z.object({
  version,
  salt: z.string(),
  parentCodeHash: z.string(),
  recoveryKeyHash: z.string(),
  gate: z.object({ wrongTries: count, lockedAt: z.optional(instant) }),
  installDate: instant,
  trialEndsAt: instant,
  entitlement: entitlementSave,
  lastAdAt: z.optional(instant),
  language: z.enum(['fr', 'en']),
  activeChildId: z.optional(z.string()),
  signedInUserId: z.optional(z.string()),
  /** Memberships that the server has yet to remove. */
  unsentRemovals: z.array(z.object({ classCode: z.string(), memberId: z.string() })),
});

export type Child = z.infer<typeof childSave>;
export type History = z.infer<typeof historySave>;
export type Device = z.infer<typeof deviceSave>;
export type Entitlement = z.infer<typeof entitlementSave>;
export type Learner = z.infer<typeof learner>;
export type Mastery = z.infer<typeof mastery>;
export type Round = z.infer<typeof round>;
export type Attempt = z.infer<typeof attempt>;
export type DayTotal = z.infer<typeof dayTotal>;

export type SaveFault = 'unreadable' | 'newer';
export type SaveSchema<T> = z.ZodMiniType<T>;

export function readSave<T>(
  schema: SaveSchema<T>,
  text: string,
): { value: T } | { fault: SaveFault } {
  try {
    const stored: { version?: unknown } = JSON.parse(text);
    if (typeof stored.version === 'number' && stored.version > SAVE_VERSION)
      return { fault: 'newer' };
    return { value: schema.parse(stored) };
  } catch {
    return { fault: 'unreadable' };
  }
}

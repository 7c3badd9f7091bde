import * as z from 'zod/mini';
import { between, count, instant, score } from './fields';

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
export const seen = z.record(z.string(), z.int());

export const learner = z.object({
  level: between(1, 5),
  rightRun: count,
  wrongRun: count,
  /** Misses in a row. Unlike `wrongRun`, it goes on when the level drops. */
  missRun: z.optional(count),
  answered: count,
  /** Place in the cycle of five questions that holds two weak ones. */
  weakTurn: between(0, 4),
  mastery: z.record(z.string(), mastery),
  /** Questions answered since the last fold into the history. */
  seen,
});

export type Learner = z.infer<typeof learner>;
export type Mastery = z.infer<typeof mastery>;

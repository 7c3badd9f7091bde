import * as z from 'zod/mini';
import { PERIODS } from '@/types/content';
import { between, count, date, given, instant, score } from './fields';

const mistake = z.object({ questionId: z.string(), given });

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
  /** Right answers among the last `of` attempts. The first release's saves did not count them, so `of` may be under `attempts`. */
  counted: z.optional(z.object({ right: count, of: count })),
  /** The last few, oldest first. */
  mistakes: z.optional(z.array(mistake)),
  /** How many days have had an answer, and the day number of the last. */
  days: z.optional(z.object({ count, last: z.int() })),
});

/** The day number on which each question was last answered, by id. */
export const seen = z.record(z.string(), z.int());

/** Where the child is in the grade. A school year is named by the year of its September. */
const schooling = z.object({
  /** The school year that the child began in this grade. */
  year: z.optional(z.int()),
  /** The date on which the parent gave the grade. */
  startedOn: z.optional(date),
  /** The period that the parent set, and when. */
  chosen: z.optional(z.object({ period: z.literal(PERIODS), on: date })),
  /** The last school year for which the parent said that the child stays in the grade. */
  staysIn: z.optional(z.int()),
  /** Ids of the notions that a practice round has opened. */
  practised: z.optional(z.array(z.string())),
  /** The date on which the parent put each notion aside, by id. */
  putAside: z.optional(z.record(z.string(), date)),
  /** Ids of the notions whose worked example has been shown. */
  introduced: z.optional(z.array(z.string())),
});

/** One day's answers, and how many were given at the lowest and at the highest level. */
const levelDay = z.object({ day: z.int(), answers: count, lowest: count, highest: count });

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
  schooling: z.optional(schooling),
  /** Dictated words still to be written right: the day number of the last miss, by question id. */
  missedWords: z.optional(seen),
  /** The last days played, oldest first. */
  levelDays: z.optional(z.array(levelDay)),
});

export type Learner = z.infer<typeof learner>;
export type Mastery = z.infer<typeof mastery>;
export type Mistake = z.infer<typeof mistake>;
export type Schooling = z.infer<typeof schooling>;
export type LevelDay = z.infer<typeof levelDay>;

import * as z from 'zod/mini';
import { GRADES } from '@/types/content';
import { days } from './days';
import { between, count, date, instant } from './fields';
import { saveFormat } from './format';
import { learner } from './learner';
import { round } from './round';

const child = z.object({
  version: count,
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
  /** The last few streaks before this one, newest first, in case a wrong clock ended one. */
  earlierStreaks: z.optional(z.array(z.object({ days: count, lastDate: date }))),
  /** The most right answers in one timed round. */
  timedBest: z.optional(count),
  /** Best stars of each stage played, from stage 1. */
  roadStars: z.array(between(0, 3)),
  learner,
  /** The most recent days played. Older ones are in the history. */
  days,
  /** A daily challenge and duels that were started and not finished. */
  unfinished: z.array(round),
  classCode: z.optional(z.string()),
  unsentScores: z.array(z.object({ duelId: z.string(), score: count })),
});

export type Child = z.infer<typeof child>;

export const childSave = saveFormat(child, []);

import * as z from 'zod/mini';
import { ALL_MODES } from '@/types/play';
import { NOTION_STATES } from '../learner/progress';
import { between, date, given, score } from './fields';

const attempt = z.object({
  questionId: z.string(),
  notionId: z.string(),
  correct: z.boolean(),
  given,
  scoreBefore: score,
  stateBefore: z.optional(z.enum(NOTION_STATES)),
});

export const round = z.object({
  mode: z.enum(ALL_MODES),
  /** The local date on which it started. */
  date,
  countsTowardLimit: z.boolean(),
  attempts: z.array(attempt),
  /** The question on screen, and whether its answer moves the weak cycle on. */
  current: z.optional(z.object({ questionId: z.string(), inWeakCycle: z.boolean() })),
  stage: z.optional(between(1, 100)),
  /** The notion of a practice round. */
  notionId: z.optional(z.string()),
  duel: z.optional(z.object({ id: z.string(), questionIds: z.array(z.string()) })),
});

export type Round = z.infer<typeof round>;
export type Attempt = z.infer<typeof attempt>;

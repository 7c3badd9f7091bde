import type { Question } from '@/types/content';
import type { Mode } from '@/types/play';

interface ModeRules {
  /** Questions in a round. */
  length: number;
  accepts: (question: Question) => boolean;
  /** Playable past the daily limit, and picked up where it stopped. */
  special?: true;
}

const anyQuestion = (): boolean => true;

export const TIMED_MS = 60_000;

export const MODE_RULES: Record<Mode, ModeRules> = {
  daily: { length: 8, accepts: anyQuestion, special: true },
  duel: { length: 8, accepts: anyQuestion, special: true },
  road: { length: 10, accepts: anyQuestion },
  timed: { length: Infinity, accepts: (question) => question.type === 'mcq' },
  puzzle: { length: 8, accepts: (question) => question.type === 'order' },
  sort: { length: 8, accepts: (question) => question.type === 'sort' },
  hunt: { length: 10, accepts: (question) => question.type === 'findError' },
  quiz: { length: 10, accepts: (question) => question.subject === 'vocabulary' },
};

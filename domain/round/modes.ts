import type { Question } from '@/types/content';
import type { Mode } from '@/types/play';

/** Everything that tells one mode from another. Code reads these facts, never the mode's name. */
export interface ModeRules {
  /** Questions in a round. */
  length: number;
  accepts: (question: Question) => boolean;
  /** What a round is about, which its request must name. */
  about?: 'stage' | 'duel' | 'notion';
  /** The round ends when this much time has run. */
  timeLimitMs?: number;
  /** The round spreads over subjects and input types. */
  mixed: boolean;
  /** It counts toward the free tier's daily rounds, and is closed past them. */
  limited: boolean;
  /** An interrupted round is picked up where it stopped. */
  resumes: boolean;
  /** Results offers another round. */
  replayable: boolean;
  /** It is played once a day, and passing it extends the streak. */
  keepsStreak: boolean;
}

const anyQuestion = (): boolean => true;

const ofType =
  (type: Question['type']) =>
  (question: Question): boolean =>
    question.type === type;

const TIMED_MS = 60_000;

const ORDINARY = {
  accepts: anyQuestion,
  mixed: false,
  limited: true,
  resumes: false,
  replayable: true,
  keepsStreak: false,
};

const ONE_GO = { ...ORDINARY, mixed: true, limited: false, resumes: true, replayable: false };

export const MODE_RULES: Record<Mode, ModeRules> = {
  daily: { ...ONE_GO, length: 8, keepsStreak: true },
  duel: { ...ONE_GO, length: 8, about: 'duel', accepts: (question) => question.type !== 'type' },
  road: { ...ORDINARY, length: 10, about: 'stage', mixed: true },
  timed: { ...ORDINARY, length: Infinity, timeLimitMs: TIMED_MS, accepts: ofType('mcq') },
  puzzle: { ...ORDINARY, length: 8, accepts: ofType('order') },
  sort: { ...ORDINARY, length: 8, accepts: ofType('sort') },
  hunt: { ...ORDINARY, length: 10, accepts: ofType('findError') },
  quiz: { ...ORDINARY, length: 10, accepts: (question) => question.subject === 'vocabulary' },
  practice: { ...ORDINARY, length: 8, about: 'notion' },
};

import type { Question } from '@/types/content';
import type { Mode } from '@/types/play';
import type { Random } from '../common/random';
import type { Bank } from '../questions/bank';
import type { History, Learner } from '../saves';

/** Everything that the choice of the next question depends on. */
export interface Situation {
  bank: Bank;
  learner: Learner;
  history: History;
  mode: Mode;
  /** The one notion of a practice round. */
  notionId?: string;
  /** Ids already asked in this round. */
  asked: string[];
  /** Today's day number. */
  today: number;
  random: Random;
}

export interface Selection {
  question: Question;
  /** True when a weak notion could be asked, so that this question takes a place in the cycle of five. */
  inWeakCycle: boolean;
}

export type Selector = (situation: Situation) => Selection | undefined;

import type { Question } from '@/types/content';
import type { Mode } from '@/types/play';
import type { Bank } from './bank';
import { isWeak } from './learner';
import { MODE_RULES } from './modes';
import type { Random } from './random';
import type { History, Learner } from './save';

export const FRESH_AFTER_DAYS = 60;
/** Two questions in every five come from weak notions. */
export const WEAK_CYCLE = [true, false, true, false, false];

export interface Situation {
  bank: Bank;
  learner: Learner;
  history: History;
  mode: Mode;
  /** Ids already asked in this round. */
  asked: string[];
  /** Today's day number. */
  today: number;
  random: Random;
}

export interface Pick {
  question: Question;
  /** True when a weak notion could be asked, so that this question takes a place in the cycle of five. */
  inWeakCycle: boolean;
}

export type Picker = (situation: Situation) => Pick | undefined;

/** The next question, or nothing when the mode has none left for this round. */
export function pickQuestion({ bank, learner, history, mode, asked, today, random }: Situation): Pick | undefined {
  const pool = bank.questions.filter((question) => MODE_RULES[mode].accepts(question) && !asked.includes(question.id));
  const weak = pool.filter((question) => isWeak(learner.mastery[question.notionId]));
  const others = pool.filter((question) => !isWeak(learner.mastery[question.notionId]));
  const side = (weak.length && WEAK_CYCLE[learner.weakTurn]) || !others.length ? weak : others;
  const age = ({ id }: Question): number => Math.min(today - (learner.seen[id] ?? history.seen[id] ?? -Infinity), 1e5);
  const fresh = side.filter((question) => age(question) >= FRESH_AFTER_DAYS && question.difficulty <= learner.level + 1);
  const candidates = fresh.length ? fresh : side;
  const notionIds = [...new Set(candidates.map((question) => question.notionId))];
  const notionId = notionIds[Math.floor(random() * notionIds.length)];
  const [best] = candidates
    .filter((question) => question.notionId === notionId)
    .map((question) => ({ question, cost: Math.abs(question.difficulty - learner.level) * 1e6 - age(question) + random() }))
    .sort((a, b) => a.cost - b.cost);
  return best && { question: best.question, inWeakCycle: weak.length > 0 };
}

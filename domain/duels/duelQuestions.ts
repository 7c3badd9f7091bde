import type { Question } from '@/types/content';
import { questionsOpenOn } from '../learner/openNotions';
import { MODE_RULES } from '../round/modes';
import type { Bank } from '../questions/bank';
import { DUEL_LENGTH } from './duel';
import { shuffled, type Random } from '../common/random';

const EASIEST = 1;
const HARDEST = 3;

/**
 * The questions of a duel, from easy to middling, over as many subjects and input types as the date
 * has opened. They owe nothing to the challenger's progress: that would be unfair, and the ids
 * would give it away.
 */
export function pickDuelQuestions(bank: Bank, date: string, random: Random): string[] {
  const pool = shuffled(questionsOpenOn(bank, date).filter(MODE_RULES.duel.accepts), random);
  const picked: Question[] = [];
  while (picked.length < DUEL_LENGTH && pool.length > 0) {
    const level = EASIEST + Math.floor((picked.length * (HARDEST - EASIEST + 1)) / DUEL_LENGTH);
    const sharing = (question: Question, trait: 'subject' | 'type' | 'notionId'): number =>
      picked.filter((other) => other[trait] === question[trait]).length;
    const cost = (question: Question): number =>
      2 * (sharing(question, 'subject') + sharing(question, 'type')) +
      sharing(question, 'notionId') +
      Math.abs(question.difficulty - level);
    const costs = pool.map(cost);
    picked.push(...pool.splice(costs.indexOf(costs.reduce((a, b) => Math.min(a, b))), 1));
  }
  return picked.map(({ id }) => id);
}

/** False if one of them is of another grade, has left the bank, or is of a kind that duels bar. */
export const canAskAll = (bank: Bank, questionIds: string[]): boolean =>
  questionIds.every((id) => {
    const question = bank.questionById.get(id);
    return question !== undefined && MODE_RULES.duel.accepts(question);
  });

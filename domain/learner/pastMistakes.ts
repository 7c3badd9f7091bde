import type { Given, Question } from '@/types/content';
import type { Bank } from '../questions/bank';
import { cardsInBins, misplacedCards } from '../questions/marking';
import type { Learner } from '../saves';

/** A mistake as the parent reads it. */
export interface PastMistake {
  question: Question;
  /** What the child had to read, if the answers don't repeat it. */
  shown: string;
  given: string;
  expected: string;
}

function inWords(question: Question, answer: Given): Omit<PastMistake, 'question'> {
  const { picture, text, hint } = question;
  const shown = [picture, text, hint && `(${hint})`].filter(Boolean).join(' ');
  const parts = [answer].flat();

  switch (question.type) {
    case 'mcq':
      return { shown, given: parts[0], expected: question.answer };
    case 'type':
      return { shown, given: parts[0], expected: question.answer[0] };
    case 'findError':
      return {
        shown: shown || question.choices.join(' '),
        given: parts[0],
        expected: `${question.answer} → ${question.repair}`,
      };
    case 'order':
      return {
        shown,
        given: parts.join(question.separator),
        expected: question.answer.join(question.separator),
      };
    case 'sort': {
      const misplaced = misplacedCards(question, parts);
      const placed = (bins: string[]): string => cardsInBins(question, misplaced, bins).join(', ');
      return { shown, given: placed(parts), expected: placed(question.answer) };
    }
  }
}

/** A notion's last mistakes, latest first. One whose question has left the bank is not shown. */
export function pastMistakes(learner: Learner, bank: Bank, notionId: string): PastMistake[] {
  return (learner.mastery[notionId]?.mistakes ?? [])
    .flatMap(({ questionId, given }) => {
      const question = bank.questionById.get(questionId);
      return question ? [{ question, ...inWords(question, given) }] : [];
    })
    .reverse();
}

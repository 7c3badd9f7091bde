import type { Answer } from '@/domain/round/session';
import type { Given, QuestionOf, QuestionType } from '@/types/content';

export interface InputProps<T extends QuestionType> {
  question: QuestionOf<T>;
  /** Set once the child has answered. */
  answer?: Answer;
  onAnswer: (given: Given) => void;
}

import type { ReactNode } from 'react';
import type { Session } from '@/store/play';
import type { Given, QuestionOf, QuestionType } from '@/types/content';

export interface InputProps<T extends QuestionType> {
  question: QuestionOf<T>;
  /** Set once the child has answered. */
  answer: Session['answer'];
  onAnswer: (given: Given) => void;
  /** The prompt and the sentence, which the input places above itself. */
  children: ReactNode;
}

import type { ReactElement } from 'react';
import type { QuestionType } from '@/types/content';
import { ChoiceInput } from './inputs/ChoiceInput';
import { HuntInput } from './inputs/HuntInput';
import { OrderInput } from './inputs/OrderInput';
import { SortInput } from './inputs/SortInput';
import { TypedInput } from './inputs/TypedInput';
import type { InputProps } from './inputs/types';

export function QuestionView({ question, ...shared }: InputProps<QuestionType>): ReactElement {
  switch (question.type) {
    case 'mcq':
      return <ChoiceInput question={question} {...shared} />;
    case 'order':
      return <OrderInput question={question} {...shared} />;
    case 'findError':
      return <HuntInput question={question} {...shared} />;
    case 'sort':
      return <SortInput question={question} {...shared} />;
    case 'type':
      return <TypedInput question={question} {...shared} />;
  }
}

import type { ReactElement } from 'react';
import { ChoiceInput } from './inputs/ChoiceInput';
import { HuntInput } from './inputs/HuntInput';
import { OrderInput } from './inputs/OrderInput';
import { SortInput } from './inputs/SortInput';
import { TypedInput } from './inputs/TypedInput';
import type { InputProps } from './inputs/types';
import { Statement } from './Statement';
import type { QuestionType } from '@/types/content';

export function QuestionView({
  question,
  answer,
  onAnswer,
}: Omit<InputProps<QuestionType>, 'children'>): ReactElement {
  const shared = {
    answer,
    onAnswer,
    children: <Statement question={question} rightForm={answer?.verdict.expected} />,
  };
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

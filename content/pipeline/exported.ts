import type { Question } from '@/types/content';

/** Everything that is shown under the prompt, as one string. */
export const shownText = ({ picture, text, hint }: Question): string =>
  [picture, text, hint && `(${hint})`].filter(Boolean).join(' ');

/** A question in the shape that `content:export` prints and that simulated pupils receive. */
export function exported(question: Question) {
  const {
    id,
    exerciseId,
    grade,
    subject,
    notionId,
    type,
    difficulty,
    prompt,
    answer,
    explanation,
    solution,
  } = question;
  const choices = question.type === 'type' ? undefined : question.choices;
  return {
    id,
    exerciseId,
    grade,
    subject,
    notionId,
    type,
    difficulty,
    prompt,
    text: shownText(question),
    choices,
    answer,
    explanation,
    solution,
    period: question.period,
  };
}

export type ExportedQuestion = ReturnType<typeof exported>;

import { plainText, quotedText } from '@/domain/questions/markup';
import { spokenQuestion } from '@/domain/questions/reading';
import type { Question } from '@/types/content';

/** Everything that is shown under the prompt, as one string. */
export const shownText = ({ picture, text, hint }: Question): string =>
  [picture, text, hint && `(${hint})`].filter(Boolean).join(' ');

/** A question in the shape that `content:export` prints and that simulated pupils receive. */
export function exported(question: Question) {
  const { id, exerciseId, grade, subject, notionId, type, difficulty, answer, solution, period } =
    question;
  return {
    id,
    exerciseId,
    grade,
    subject,
    notionId,
    type,
    difficulty,
    prompt: quotedText(question.prompt),
    text: shownText(question),
    choices: question.type === 'type' ? undefined : question.choices,
    answer,
    explanation: plainText(question.explanation),
    solution,
    period,
    spoken: spokenQuestion(question),
  };
}

export type ExportedQuestion = ReturnType<typeof exported>;

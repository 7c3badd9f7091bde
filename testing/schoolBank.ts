import { openBank } from '@/domain/questions/bank';
import { SUBJECTS } from '@/types/content';
import { madeUpBankFile } from './fixtures';

/** A made-up grade with a notion for each of `periods`. `change` may alter each question. */
export function schoolBank(periods, { size = 2, change = (question, _exercise) => question } = {}) {
  const subjects = periods.map((_, i) => SUBJECTS[(i + 5) % SUBJECTS.length]);
  const file = madeUpBankFile({ subjects, size });
  return openBank({
    ...file,
    notions: file.notions.map((notion, i) => ({ ...notion, period: periods[i] })),
    exercises: file.exercises.map((exercise) => ({
      ...exercise,
      questions: exercise.questions.map((question) => change(question, exercise)),
    })),
  });
}

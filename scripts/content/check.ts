import { checkBank } from '@/content/checks';
import { reasonLengths } from '@/content/checks/reasons';
import { QUESTION_TYPES, type Question } from '@/types/content';
import { compileSelection, reportFaults } from './selection';

function census(questions: Question[]): string {
  const byType = QUESTION_TYPES.map(
    (type) => `${questions.filter((question) => question.type === type).length} ${type}`,
  );
  return `${questions.length} questions (${byType.join(', ')})`;
}

async function main(): Promise<void> {
  const { compiled, isSelected, questions } = compileSelection();
  const faults = await checkBank(compiled, isSelected);
  const { median, long } = reasonLengths(questions);

  reportFaults(faults);
  console.log(
    `${new Set(questions.map((question) => question.exerciseId)).size} exercises, ${census(questions)}`,
  );
  console.log(`In period 1: ${census(questions.filter((question) => question.period === 1))}`);
  console.log(`Words in a reason: median ${median}, 95th percentile ${long}`);
  console.log(`${faults.length} faults`);
}

void main();

import { checkBank } from '@/content/checks';
import { compile, readSourceFiles } from '@/content/pipeline/compile';
import { formatFault } from '@/content/pipeline/fault';
import { QUESTION_TYPES } from '@/types/content';
import { isSelected } from './selection';

async function main(): Promise<void> {
  const compiled = compile(readSourceFiles());
  const faults = await checkBank(compiled, isSelected);
  for (const fault of faults) console.error(formatFault(fault));
  const exercises = compiled.banks
    .flatMap((bank) => bank.exercises)
    .filter(({ id }) => isSelected(compiled.places.get(id)!.file));
  const byType = QUESTION_TYPES.map(
    (type) => `${exercises.filter((exercise) => exercise.type === type).length} ${type}`,
  ).join(', ');
  console.log(
    `${exercises.length} exercises (${byType}), ${exercises.flatMap((exercise) => exercise.questions).length} questions, ${faults.length} faults`,
  );
  process.exitCode = faults.length ? 1 : 0;
}

void main();

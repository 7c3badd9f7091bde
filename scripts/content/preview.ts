import { mistakesOf } from '@/content/checks/mistakes';
import { compile, readSourceFiles } from '@/content/pipeline/compile';
import { shownText } from '@/content/pipeline/exported';
import { openBank } from '@/domain/questions/bank';
import { mark } from '@/domain/questions/marking';
import { isSelected } from './selection';

/** Prints the selected files' questions with what a child reads after a mistake. */
const { banks, places } = compile(readSourceFiles());
for (const question of banks.flatMap((bank) => openBank(bank).questions)) {
  const { file, line } = places.get(question.id)!;
  if (!isSelected(file)) continue;
  console.log(`${line}. ${question.prompt} ${shownText(question)} => ${question.solution}`);
  for (const given of mistakesOf(question).slice(0, question.type === 'mcq' ? undefined : 1)) {
    console.log(`   ✗ ${[given].flat().join(' ')}: ${mark(question, given).explanation}`);
  }
}

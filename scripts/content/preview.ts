import { mistakesOf } from '@/content/checks/mistakes';
import { readUnaided } from '@/content/pipeline/beginners';
import { shownText } from '@/content/pipeline/exported';
import { mark } from '@/domain/questions/marking';
import { quotedText } from '@/domain/questions/markup';
import { spokenQuestion } from '@/domain/questions/reading';
import type { Question } from '@/types/content';
import { compileSelection, reportFaults } from './selection';

/** Prints the selected files' questions, with what a child hears first and reads after a mistake. */
const { compiled, isSelected, questions } = compileSelection();

function periodOf(question: Question): string {
  const hardest = question.grade === 'CP' ? readUnaided(question)[0] : undefined;
  return `period ${question.period}${hardest && hardest.period > 1 ? `, reads "${hardest.text}"` : ''}`;
}

for (const question of questions) {
  const { line } = compiled.places.get(question.id)!;
  console.log(
    `${line}. [${periodOf(question)}] ${quotedText(question.prompt)} ${shownText(question)} => ${question.solution}`,
  );
  console.log(`   ♪ ${spokenQuestion(question)}`);
  for (const given of mistakesOf(question).slice(0, question.type === 'mcq' ? undefined : 1))
    console.log(
      `   ✗ ${[given].flat().join(' ')}: ${quotedText(mark(question, given).explanation)}`,
    );
}

reportFaults(compiled.faults.filter((fault) => isSelected(fault.file)));

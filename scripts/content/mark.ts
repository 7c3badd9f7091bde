import { createInterface } from 'node:readline';
import { z } from 'zod';
import { compileBanks } from '@/content/pipeline/compile';
import { openBank } from '@/domain/questions/bank';
import { mark } from '@/domain/questions/marking';
import { plainText } from '@/domain/questions/markup';
import { spokenCard } from '@/domain/questions/reading';

const request = z.object({ id: z.string(), given: z.union([z.string(), z.array(z.string())]) });
const questions = new Map(compileBanks().flatMap((bank) => [...openBank(bank).questionById]));

function answer(line: string): string {
  const { id, given } = request.parse(JSON.parse(line));
  const question = questions.get(id);
  if (!question) throw new Error(`no question has the id "${id}"`);
  const verdict = mark(question, given);
  const explanation = plainText(verdict.explanation);
  return JSON.stringify({
    id,
    correct: verdict.correct,
    explanation,
    spoken: spokenCard(question, verdict),
  });
}

let lineNumber = 0;
createInterface({ input: process.stdin }).on('line', (line) => {
  lineNumber++;
  try {
    if (line.trim()) console.log(answer(line.trim()));
  } catch (error) {
    console.error(
      `line ${lineNumber}: ${error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message}`,
    );
    process.exitCode = 1;
  }
});

import { execFileSync } from 'node:child_process';
import { citationsOf } from '@/domain/questions/markup';
import { spokenChoices } from '@/domain/questions/reading';
import { spoken } from '@/domain/questions/spoken';
import type { Question } from '@/types/content';
import { compileSelection, reportFaults } from './selection';

/** Finds options that are offered aloud and sound the same. espeak-ng only stands in for a phone's voice. */
const { compiled, questions } = compileSelection();

const MARKS = { words: ['« ', ' »'], letters: ['_', '_'], sound: ['/', '/'], prose: ['', ''] };

/** The sets of options that the voice offers: those that the instruction cites, and the choices. */
function offersOf(question: Question): string[][] {
  const cited = new Map(
    citationsOf(question.prompt).map(({ kind, text }) => [text, spoken(MARKS[kind].join(text))]),
  );
  // A puzzle may hold the same tile twice.
  return [[...cited.values()], [...new Set(spokenChoices(question))]].filter(
    (options) => options.length > 1,
  );
}

function phonemesOf(options: string[]): Map<string, string> {
  // espeak-ng gives a line for each clause, so each option is made one clause.
  const input = options.map((option) => `${option.replace(/[.,;:?!…]/g, ' ')}.`).join('\n');
  const lines = execFileSync('espeak-ng', ['-q', '--ipa', '-v', 'fr'], {
    input,
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
    .split('\n')
    .filter((line) => line.trim());
  if (lines.length !== options.length)
    throw new Error(`espeak-ng read ${lines.length} of ${options.length} options`);
  return new Map(options.map((option, i) => [option, lines[i].replace(/[\sˈˌ-]/g, '')]));
}

const phonemes = phonemesOf([...new Set(questions.flatMap(offersOf).flat())]);
const faults = questions.flatMap((question) =>
  offersOf(question)
    .filter(
      (options) => new Set(options.map((option) => phonemes.get(option))).size < options.length,
    )
    .map((options) => ({
      ...compiled.places.get(question.id)!,
      message: `two of these sound the same: ${options.join(' / ')}`,
    })),
);

reportFaults(faults);
console.log(`${phonemes.size} spoken options, ${faults.length} faults`);

import { mistakesOf } from '@/content/checks/mistakes';
import { secondsFor } from '@/content/checks/pace';
import { compileBanks } from '@/content/pipeline/compile';
import { openBank } from '@/domain/questions/bank';
import { mark } from '@/domain/questions/marking';
import { MODE_RULES } from '@/domain/round/modes';
import { seededRandom, shuffled } from '@/domain/common/random';
import { QUESTION_TYPES, type Question } from '@/types/content';
import type { Mode } from '@/types/play';

/** Prints the bank's figures, as docs/content.md gives them. */
const banks = compileBanks().map(openBank);
const all = banks.flatMap((bank) => bank.questions);
const percent = (part: number, whole: number): string => `${((100 * part) / whole).toFixed(1)}%`;
const share = (questions: Question[], holds: (question: Question) => boolean): string =>
  percent(questions.filter(holds).length, questions.length);
const row = (label: string, cell: (questions: Question[]) => string | number): void =>
  console.log(`| ${label} | ${banks.map((bank) => cell(bank.questions)).join(' | ')} |`);

const uses = new Map<string, number>();
for (const { explanation } of all) uses.set(explanation, (uses.get(explanation) ?? 0) + 1);
const cards = (question: Question): string[] =>
  mistakesOf(question).map((given) => mark(question, given).explanation);
const unevenChoices = (questions: Question[]): Question[] =>
  questions.filter(
    (question) =>
      question.type === 'mcq' && new Set(question.choices.map((choice) => choice.length)).size > 1,
  );
const longestIsRight = (question: Question): number => {
  if (question.type !== 'mcq') return 0;
  const longest = question.choices.filter((choice) =>
    question.choices.every((other) => other.length <= choice.length),
  );
  return longest.includes(question.answer) ? 1 / longest.length : 0;
};
const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

console.log(
  `| | ${banks.map((bank) => bank.grade).join(' | ')} |\n|${'---|'.repeat(banks.length + 1)}`,
);
row('Notions', (questions) => new Set(questions.map((question) => question.notionId)).size);
row('Exercises', (questions) => new Set(questions.map((question) => question.exerciseId)).size);
row('Questions', (questions) => questions.length);
for (const type of QUESTION_TYPES)
  row(`\`${type}\``, (questions) => questions.filter((question) => question.type === type).length);
row(
  'Vocabulary',
  (questions) => questions.filter((question) => question.subject === 'vocabulary').length,
);
row('At levels 3 to 5', (questions) => share(questions, (question) => question.difficulty >= 3));
row('Explanation that no other question shares', (questions) =>
  share(questions, (question) => uses.get(question.explanation) === 1),
);
row('Several wrong choices, each explained differently', (questions) =>
  share(
    questions.filter((question) => question.type === 'mcq' && question.choices.length > 2),
    (question) => new Set(cards(question)).size === cards(question).length,
  ),
);
row('Score from picking the longest choice, less chance', (questions) =>
  percent(
    mean(
      unevenChoices(questions).map(
        (question) =>
          longestIsRight(question) - 1 / ('choices' in question ? question.choices.length : 1),
      ),
    ),
    1,
  ),
);
for (const mode of ['daily', 'road', 'puzzle', 'sort', 'hunt', 'quiz'] satisfies Mode[]) {
  const { accepts, length } = MODE_RULES[mode];
  row(`Minutes for a ${mode} round`, (questions) => {
    const drawn = shuffled(questions.filter(accepts), seededRandom(mode));
    const rounds = Array.from({ length: Math.floor(drawn.length / length) }, (_, i) =>
      drawn.slice(i * length, (i + 1) * length),
    );
    return (mean(rounds.map(secondsFor)) / 60).toFixed(1);
  });
}

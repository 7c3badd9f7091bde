import { secondsFor } from '@/content/checks/pace';
import { reasonLengths } from '@/content/checks/reasons';
import { compileBanks } from '@/content/pipeline/compile';
import { openBank } from '@/domain/questions/bank';
import { MODE_RULES } from '@/domain/round/modes';
import { seededRandom, shuffled } from '@/domain/common/random';
import { PERIODS, QUESTION_TYPES, type Question } from '@/types/content';
import type { Mode } from '@/types/play';

/** Prints the bank's figures, as docs/content.md gives them. */
const banks = compileBanks().map(openBank);
const percent = (part: number, whole: number): string => `${((100 * part) / whole).toFixed(1)}%`;
const share = (questions: Question[], holds: (question: Question) => boolean): string =>
  percent(questions.filter(holds).length, questions.length);
const row = (label: string, cell: (questions: Question[]) => string | number): void =>
  console.log(`| ${label} | ${banks.map((bank) => cell(bank.questions)).join(' | ')} |`);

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
for (const period of PERIODS)
  row(
    `In period ${period}`,
    (questions) => questions.filter((question) => question.period === period).length,
  );
row(
  'Words to write whole',
  (questions) => questions.filter((question) => question.dictation).length,
);
row('Words in a reason: median, 95th percentile', (questions) =>
  Object.values(reasonLengths(questions)).join(', '),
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

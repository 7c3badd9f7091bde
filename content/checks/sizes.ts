import { MODE_RULES } from '@/domain/round/modes';
import {
  LEVELS,
  QUESTION_TYPES,
  type BankFile,
  type Exercise,
  type Grade,
  type Notion,
  type Question,
  type QuestionType,
} from '@/types/content';

const NOTIONS: Record<Grade, number> = { CP: 29, CE1: 26, CE2: 27, CM1: 31, CM2: 34 };
const EXERCISES_A_GRADE = 310;
const QUESTIONS_A_GRADE = 3100;
const VOCABULARY_A_GRADE = 400;
const QUESTIONS_A_NOTION = 60;
const QUESTIONS_AN_EXERCISE = { fewest: 10, most: 30 };
const FEWEST: Record<QuestionType, number> = {
  mcq: 300,
  order: 300,
  sort: 300,
  findError: 500,
  type: 300,
};
const FIRST_PERIOD = { questions: 1400, aMode: 150, vocabulary: 200 };
const FIRST_PERIOD_IN_CP = { questions: 800, aMode: 80, vocabulary: 120 };
const WORDS_TO_WRITE = { CP: 100, others: 300 };
const SINGLE_TYPE_MODES = ['timed', 'puzzle', 'sort', 'hunt'] as const;

function* atLeast(fewest: number, found: unknown[], what: string): Generator<string> {
  if (found.length < fewest) yield `${found.length} ${what}, under ${fewest}`;
}

export function* checkExerciseSize({ questions }: Exercise): Generator<string> {
  const { fewest, most } = QUESTIONS_AN_EXERCISE;
  if (questions.length < fewest || questions.length > most)
    yield `${questions.length} questions, where an exercise has ${fewest} to ${most}`;
}

export function* checkNotionSize(notion: Notion, questions: Question[]): Generator<string> {
  const levels = new Set(questions.map((question) => question.difficulty));
  const onOpening = questions.filter((question) => question.period === notion.period);
  yield* atLeast(QUESTIONS_A_NOTION, questions, 'questions');
  yield* atLeast(notion.grade === 'CP' ? 2 : 3, [...levels], 'difficulties');
  yield* atLeast(2 * MODE_RULES.practice.length, onOpening, 'questions in the notion’s own period');
}

function* checkFirstPeriod(grade: Grade, all: Question[]): Generator<string> {
  const fewest = grade === 'CP' ? FIRST_PERIOD_IN_CP : FIRST_PERIOD;
  const questions = all.filter((question) => question.period === 1);
  yield* atLeast(fewest.questions, questions, 'questions in period 1');
  yield* atLeast(
    fewest.vocabulary,
    questions.filter(MODE_RULES.quiz.accepts),
    'vocabulary questions in period 1',
  );
  for (const mode of SINGLE_TYPE_MODES)
    yield* atLeast(
      fewest.aMode,
      questions.filter(MODE_RULES[mode].accepts),
      `${mode} questions in period 1`,
    );
}

export function* checkGradeSize(
  { grade, notions, exercises }: BankFile,
  questions: Question[],
): Generator<string> {
  if (notions.length !== NOTIONS[grade]) yield `${notions.length} notions, not ${NOTIONS[grade]}`;
  if (exercises.length !== EXERCISES_A_GRADE)
    yield `${exercises.length} exercises, not ${EXERCISES_A_GRADE}`;
  yield* atLeast(QUESTIONS_A_GRADE, questions, 'questions');
  yield* atLeast(
    VOCABULARY_A_GRADE,
    questions.filter(MODE_RULES.quiz.accepts),
    'vocabulary questions',
  );

  for (const type of QUESTION_TYPES) {
    const ofType = questions.filter((question) => question.type === type);
    const missing = LEVELS.filter(
      (level) => !ofType.some((question) => question.difficulty === level),
    );
    yield* atLeast(FEWEST[type], ofType, `${type} questions`);
    if (missing.length) yield `no ${type} question at difficulty ${missing.join(', ')}`;
  }

  const dictated = new Set(
    questions.flatMap(({ dictation, glimpse }) => (dictation ? glimpse!.toLowerCase() : [])),
  );
  yield* atLeast(
    grade === 'CP' ? WORDS_TO_WRITE.CP : WORDS_TO_WRITE.others,
    [...dictated],
    'different words to write',
  );

  const sorting = new Set(
    questions.filter(MODE_RULES.sort.accepts).map((question) => question.notionId),
  );
  if (sorting.size > 1) yield `sorts belong in one notion, not in ${[...sorting].join(', ')}`;
  yield* checkFirstPeriod(grade, questions);
}

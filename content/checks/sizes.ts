import type { Bank } from '@/domain/questions/bank';
import {
  LEVELS,
  QUESTION_TYPES,
  type Notion,
  type Question,
  type QuestionType,
} from '@/types/content';

const NOTIONS = { CP: 24, CE1: 24, CE2: 25, CM1: 26, CM2: 28 };
const EXERCISES_A_GRADE = 310;
const QUESTIONS_A_GRADE = 3100;
const VOCABULARY_A_GRADE = 400;
const QUESTIONS_A_NOTION = 60;
const FEWEST: Record<QuestionType, number> = {
  mcq: 300,
  order: 300,
  sort: 300,
  findError: 500,
  type: 300,
};

export function* checkNotionSize(notion: Notion, questions: Question[]): Generator<string> {
  if (questions.length < QUESTIONS_A_NOTION)
    yield `${questions.length} questions, where a notion needs ${QUESTIONS_A_NOTION}`;
  const levels = notion.grade === 'CP' ? 2 : 3;
  if (new Set(questions.map((question) => question.difficulty)).size < levels)
    yield `a notion needs ${levels} difficulties or more`;
}

export function* checkGradeSize({ grade, notions, questions }: Bank): Generator<string> {
  const exercises = new Set(questions.map((question) => question.exerciseId)).size;
  const vocabulary = questions.filter((question) => question.subject === 'vocabulary').length;
  if (notions.length !== NOTIONS[grade])
    yield `${grade} has ${notions.length} notions, not ${NOTIONS[grade]}`;
  if (exercises !== EXERCISES_A_GRADE)
    yield `${grade} has ${exercises} exercises, not ${EXERCISES_A_GRADE}`;
  if (questions.length < QUESTIONS_A_GRADE)
    yield `${grade} has ${questions.length} questions, under ${QUESTIONS_A_GRADE}`;
  if (vocabulary < VOCABULARY_A_GRADE)
    yield `${grade} has ${vocabulary} vocabulary questions, under ${VOCABULARY_A_GRADE}`;
  for (const type of QUESTION_TYPES) {
    const ofType = questions.filter((question) => question.type === type);
    if (ofType.length < FEWEST[type])
      yield `${grade} has ${ofType.length} ${type} questions, under ${FEWEST[type]}`;
    const missing = LEVELS.filter(
      (level) => !ofType.some((question) => question.difficulty === level),
    );
    if (missing.length)
      yield `${grade} has no ${type} question at difficulty ${missing.join(', ')}`;
  }
}

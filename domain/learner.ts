import type { Grade, Notion, Question } from '@/types/content';
import type { Moment } from '@/types/play';
import { dayNumber } from './calendar';
import type { Learner, Mastery } from './save';

export const STARTING_SCORE = 0.5;
const WEAK_BELOW = 0.5;
const ATTEMPTS_BEFORE_WEAK = 3;
const RIGHT_RUN_TO_RISE = 4;
const WRONG_RUN_TO_DROP = 2;

export const startingLevel = (grade: Grade): Pick<Learner, 'level' | 'rightRun' | 'wrongRun'> => ({ level: grade === 'CP' ? 1 : 2, rightRun: 0, wrongRun: 0 });

export const newLearner = (grade: Grade): Learner => ({ ...startingLevel(grade), answered: 0, weakTurn: 0, mastery: {}, seen: {} });

export const isWeak = (mastery: Mastery | undefined): boolean => !!mastery && mastery.attempts >= ATTEMPTS_BEFORE_WEAK && mastery.score < WEAK_BELOW;

export const scoreOf = (learner: Learner, notionId: string): number => learner.mastery[notionId]?.score ?? STARTING_SCORE;

/** The weak ones among a grade's notions, lowest score first. */
export const weakNotions = (learner: Learner, notions: Notion[]): Notion[] =>
  notions.filter(({ id }) => isWeak(learner.mastery[id])).sort((a, b) => scoreOf(learner, a.id) - scoreOf(learner, b.id));

function stepLevel({ level, rightRun, wrongRun }: Learner, correct: boolean): Pick<Learner, 'level' | 'rightRun' | 'wrongRun'> {
  if (correct && rightRun + 1 === RIGHT_RUN_TO_RISE) return { level: Math.min(5, level + 1), rightRun: 0, wrongRun: 0 };
  if (!correct && wrongRun + 1 === WRONG_RUN_TO_DROP) return { level: Math.max(1, level - 1), rightRun: 0, wrongRun: 0 };
  return { level, rightRun: correct ? rightRun + 1 : 0, wrongRun: correct ? 0 : wrongRun + 1 };
}

/** What one answer tells about the child. Speed plays no part. */
export function learnFrom(learner: Learner, question: Question, correct: boolean, moment: Moment): Learner {
  const before: Mastery | undefined = learner.mastery[question.notionId];
  const answered = learner.answered + 1;
  const after: Mastery = {
    score: 0.7 * scoreOf(learner, question.notionId) + (correct ? 0.3 : 0),
    attempts: (before?.attempts ?? 0) + 1,
    lastSeen: new Date(moment.now).toISOString(),
    run: correct ? (before?.run ?? 0) + 1 : 0,
    askedAt: answered,
  };
  return {
    ...learner,
    ...stepLevel(learner, correct),
    answered,
    mastery: { ...learner.mastery, [question.notionId]: after },
    seen: { ...learner.seen, [question.id]: dayNumber(moment.date) },
  };
}

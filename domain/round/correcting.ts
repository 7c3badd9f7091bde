import type { Given } from '@/types/content';
import type { Bank } from '../questions/bank';
import { mark } from '../questions/marking';
import { reshuffled } from '../questions/reshuffle';
import type { Round } from '../saves';
import type { FinishedSession, SessionIn, Step, Surroundings } from './session';

// Correcting happens inside Results: no step here touches the child's save.

/** The ids of the round's missed questions. One that an update has removed cannot be asked again. */
export const correctable = ({ attempts }: Round, bank: Bank): string[] =>
  attempts.flatMap(({ questionId, correct }) =>
    !correct && bank.questionById.has(questionId) ? questionId : [],
  );

export const isAllCorrected = ({ round, toCorrect }: FinishedSession, bank: Bank): boolean =>
  toCorrect.length === 0 && correctable(round, bank).length > 0;

export function backToResults({ childId, round, outcome, toCorrect }: FinishedSession): Step {
  return { session: { phase: 'results', childId, round, outcome, toCorrect } };
}

/** Asks the first mistake that is left, with its choices in another order than the child last saw. */
export function askCorrection(session: FinishedSession, { bank, random }: Surroundings): Step {
  const missed = bank.questionById.get(session.toCorrect[0]);
  if (!missed) return backToResults(session);

  const last = session.phase === 'correcting' ? session : undefined;
  const question = reshuffled(last?.question.id === missed.id ? last.question : missed, random);
  const turn = (last?.turn ?? 0) + 1;
  return { session: { ...session, phase: 'correcting', question, turn, answer: undefined } };
}

export function answerCorrection(session: SessionIn<'correcting'>, given: Given): Step {
  const verdict = mark(session.question, given);
  const toCorrect = session.toCorrect.slice(verdict.correct ? 1 : 0);
  return {
    session: { ...session, toCorrect, answer: { given, verdict } },
    effects: [verdict.correct ? 'signalRight' : 'signalWrong'],
  };
}

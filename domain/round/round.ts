import type { Given, Question } from '@/types/content';
import type { Moment, RoundRequest } from '@/types/play';
import type { Bank } from '../questions/bank';
import { dayNumber } from '../common/calendar';
import { learnFrom, scoreOf } from '../learner/learner';
import { withPractised } from '../learner/openNotions';
import { notionState } from '../learner/progress';
import { mark, type Verdict } from '../questions/marking';
import { MODE_RULES } from './modes';
import type { Random } from '../common/random';
import type { Child, DayTotal, History, Round } from '../saves';
import { pickQuestion, WEAK_CYCLE, type Selector } from '../selection/selection';

/** A child who walks away from a question is not learning. */
const LONGEST_ANSWER_MS = 120_000;

export interface Play {
  child: Child;
  round: Round;
}

export interface World {
  bank: Bank;
  history: History;
  moment: Moment;
  random: Random;
  /** Replaces the app's selector, so that the simulator can compare it with others. */
  pick?: Selector;
}

const isSameSlot = (a: Round, b: Round): boolean => a.mode === b.mode && a.duel?.id === b.duel?.id;

export const withoutRound = (child: Child, round: Round): Child => ({
  ...child,
  unfinished: child.unfinished.filter((other) => !isSameSlot(other, round)),
});

/** Keeps a daily challenge or a duel in the child's save, so that it can be picked up again. */
export function keepRound({ child, round }: Play): Play {
  if (!MODE_RULES[round.mode].resumes) return { child, round };
  return {
    child: { ...child, unfinished: [...withoutRound(child, round).unfinished, round] },
    round,
  };
}

/** Today's interrupted challenge, or the duel asked for. */
export function findUnfinished(
  child: Child,
  { mode, duelId }: RoundRequest,
  today: string,
): Round | undefined {
  return child.unfinished.find(
    (round) =>
      round.mode === mode &&
      (MODE_RULES[mode].about === 'duel' ? round.duel?.id === duelId : round.date === today),
  );
}

export function addToDay(child: Child, date: string, more: Partial<DayTotal>): Child {
  const { counted = 0, rounds = 0, ms = 0 }: Partial<DayTotal> = child.days[date] ?? {};
  const total = {
    counted: counted + (more.counted ?? 0),
    rounds: rounds + (more.rounds ?? 0),
    ms: ms + (more.ms ?? 0),
  };
  return { ...child, days: { ...child.days, [date]: total } };
}

export const addTimeSpent = (child: Child, date: string, ms: number): Child =>
  addToDay(child, date, { ms: Math.round(Math.min(Math.max(ms, 0), LONGEST_ANSWER_MS)) });

export function openRound(
  child: Child,
  request: RoundRequest,
  today: string,
  countsTowardLimit: boolean,
): Round {
  const kept = findUnfinished(child, request, today);
  if (!kept)
    return {
      mode: request.mode,
      stage: request.stage,
      notionId: request.notionId,
      date: today,
      countsTowardLimit,
      attempts: [],
    };
  return kept.attempts.length ? kept : { ...kept, date: today };
}

/** Right answers since the round's last miss. */
export const runOf = ({ attempts }: Round): number =>
  attempts.length - 1 - attempts.map(({ correct }) => correct).lastIndexOf(false);

export const isComplete = (round: Round): boolean =>
  round.attempts.length >= MODE_RULES[round.mode].length;

function chooseNext(
  { child, round }: Play,
  { bank, history, moment, random, pick = pickQuestion }: World,
): Round['current'] {
  if (round.current && bank.questionById.has(round.current.questionId)) return round.current;
  const asked = round.attempts.map((attempt) => attempt.questionId);
  if (round.duel) {
    const questionId = round.duel.questionIds.find(
      (id) => !asked.includes(id) && bank.questionById.has(id),
    );
    return questionId ? { questionId, inWeakCycle: false } : undefined;
  }
  const picked = pick({
    bank,
    history,
    random,
    asked,
    learner: child.learner,
    mode: round.mode,
    notionId: round.notionId,
    today: dayNumber(moment.date),
  });
  return picked && { questionId: picked.question.id, inWeakCycle: picked.inWeakCycle };
}

/** Puts the next question on screen. Gives nothing when the round has no more to ask. */
export function askNext(play: Play, world: World): (Play & { question: Question }) | undefined {
  const current = isComplete(play.round) ? undefined : chooseNext(play, world);
  return (
    current && {
      ...keepRound({ child: play.child, round: { ...play.round, current } }),
      question: world.bank.questionById.get(current.questionId)!,
    }
  );
}

/** Marks the answer to the question on screen, and records it in the round, the mastery and the day's totals. */
export function answerQuestion(
  { child, round }: Play,
  question: Question,
  given: Given,
  ms: number,
  moment: Moment,
): Play & { verdict: Verdict } {
  const verdict = mark(question, given);
  const { correct } = verdict;
  const attempt = {
    questionId: question.id,
    notionId: question.notionId,
    correct,
    given,
    scoreBefore: scoreOf(child.learner, question.notionId),
    stateBefore: notionState(child.learner, question.notionId),
  };
  const weakTurn =
    (child.learner.weakTurn + (round.current?.inWeakCycle ? 1 : 0)) % WEAK_CYCLE.length;
  const taught = { ...learnFrom(child.learner, question, attempt, moment), weakTurn };
  const learner = round.notionId ? withPractised(taught, round.notionId) : taught;
  const updated = addTimeSpent({ ...child, learner }, round.date, ms);
  return {
    ...keepRound({
      child: updated,
      round: { ...round, current: undefined, attempts: [...round.attempts, attempt] },
    }),
    verdict,
  };
}

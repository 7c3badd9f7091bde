import { shuffled } from '@/domain/common/random';
import { openPools, takeTurn } from '@/domain/selection/eligible';
import type { Pool } from '@/domain/selection/pools';
import type { Selector, Situation } from '@/domain/selection/selection';
import { FRESH_AFTER_DAYS } from '@/domain/selection/shortlist';
import type { Question } from '@/types/content';

const NEVER_SEEN_AGE = 1e5;

const drawPools = (situation: Situation): Pool[] =>
  shuffled(openPools(situation), situation.random);

/** Any open notion, then any of its questions, at any level. */
export const randomDraw: Selector = (situation) => {
  const questions = drawPools(situation)[0]?.questions.filter(
    ({ id }) => !situation.asked.includes(id),
  );
  return (
    questions && {
      question: questions[Math.floor(situation.random() * questions.length)],
      inWeakCycle: false,
    }
  );
};

/** The weak share, the 60-day preference and the nearest difficulty, with notions drawn evenly. */
export const literalSpec: Selector = (situation) => {
  const { learner, history, asked, today, random } = situation;
  const { pools: side, inWeakCycle } = takeTurn(drawPools(situation), situation);

  const age = ({ id }: Question): number =>
    Math.min(today - (learner.seen[id] ?? history.seen[id] ?? -Infinity), NEVER_SEEN_AGE);
  const isLeft = ({ id }: Question): boolean => !asked.includes(id);
  const isFresh = (question: Question): boolean =>
    question.difficulty <= learner.level + 1 &&
    age(question) >= FRESH_AFTER_DAYS &&
    isLeft(question);
  const fresh = side.find((pool) => pool.questions.some(isFresh));
  const candidates = fresh ? fresh.questions.filter(isFresh) : side[0]?.questions.filter(isLeft);
  if (!candidates) return undefined;

  const costs = candidates.map(
    (question) =>
      Math.abs(question.difficulty - learner.level) * 10 * NEVER_SEEN_AGE -
      age(question) +
      random(),
  );
  return { question: candidates[costs.indexOf(Math.min(...costs))], inWeakCycle };
};

import { isWeak } from '@/domain/learner/learner';
import { poolsOf, type Pool } from '@/domain/selection/pools';
import { shuffled } from '@/domain/common/random';
import { WEAK_CYCLE, type Picker, type Situation } from '@/domain/selection/selection';
import { FRESH_AFTER_DAYS } from '@/domain/selection/shortlist';
import type { Question } from '@/types/content';

const NEVER_SEEN_AGE = 1e5;

/** The notions that the mode can still ask about in this round, in a random order. */
function drawPools({ bank, mode, asked, random }: Situation): Pool[] {
  return shuffled(poolsOf(bank, mode), random).filter((pool) =>
    pool.questions.some(({ id }) => !asked.includes(id)),
  );
}

/** Any notion of the grade, then any of its questions, at any level. */
export const randomDraw: Picker = (situation) => {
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
export const literalSpec: Picker = (situation) => {
  const { learner, history, asked, today, random } = situation;
  const pools = drawPools(situation);
  const weak = pools.filter(({ notion }) => isWeak(learner.mastery[notion.id]));
  const others = pools.filter((pool) => !weak.includes(pool));
  const side = (weak.length && WEAK_CYCLE[learner.weakTurn]) || !others.length ? weak : others;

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
  return { question: candidates[costs.indexOf(Math.min(...costs))], inWeakCycle: weak.length > 0 };
};

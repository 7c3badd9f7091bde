import { scoreOf } from '../learner/learner';
import { notionState } from '../learner/progress';
import { coinsFor, rankOf, starsFor } from '../rewards/rewards';
import { clearedStages, isBoss, STAGES, withBestStars } from '../rewards/road';
import { afterChallenge, PASS_MARK } from '../rewards/streak';
import type { Attempt, Child } from '../saves';
import { MODE_RULES } from './modes';
import { addToDay, withoutRound, type Play } from './round';

/** One right answer can lift a notion's flag, but proves too little to celebrate. */
const RIGHT_ANSWERS_TO_RECOVER = 2;

/** What the round did to its notions, by id. */
interface NotionNews {
  acquired: string[];
  /** They were to review, and no longer are. */
  recovered: string[];
  /** The lowest of the notions that were missed and are to review. */
  toReview?: string;
}

export interface Outcome extends NotionNews {
  correct: number;
  total: number;
  stars: number;
  coins: number;
  /** The rank just reached, if it changed. */
  newRank?: number;
  /** The streak, if this round extended it or started it. */
  newStreak?: number;
  /** This round beat the child's best against the clock. */
  isNewBest: boolean;
  /** This round cleared its stage's boss for the first time. */
  beatsBoss: boolean;
  endsRoad: boolean;
}

const rightAmong = (attempts: Attempt[]): number =>
  attempts.filter(({ correct }) => correct).length;

function notionNews({ child: { learner }, round }: Play): NotionNews {
  const notions = [...new Set(round.attempts.map(({ notionId }) => notionId))].map((id) => {
    const attempts = round.attempts.filter(({ notionId }) => notionId === id);
    const [{ stateBefore, scoreBefore }] = attempts;
    const right = rightAmong(attempts);
    const score = scoreOf(learner, id);
    const state = notionState(learner, id);
    return {
      id,
      state,
      stateBefore: stateBefore ?? state,
      score,
      gain: score - scoreBefore,
      right,
      wrong: attempts.length - right,
    };
  });
  const risen = notions
    .filter(({ state, stateBefore }) => state !== stateBefore)
    .sort((a, b) => b.gain - a.gain);

  return {
    acquired: risen.filter(({ state }) => state === 'acquired').map(({ id }) => id),
    recovered: risen
      .filter(({ state, stateBefore }) => stateBefore === 'toReview' && state === 'inProgress')
      .filter(({ right, wrong }) => right >= RIGHT_ANSWERS_TO_RECOVER && right > wrong)
      .map(({ id }) => id),
    toReview: notions
      .filter(({ state, wrong }) => state === 'toReview' && wrong > 0)
      .sort((a, b) => a.score - b.score)[0]?.id,
  };
}

/** Gives a round's rewards. The child that it returns is saved in one write, so they are never lost or given twice. */
export function finishRound(play: Play): { child: Child; outcome: Outcome } {
  const { child: before, round } = play;
  const { keepsStreak, timeLimitMs } = MODE_RULES[round.mode];
  const total = round.attempts.length;
  const correct = rightAmong(round.attempts);
  const stars = starsFor(correct, total);
  const coins = coinsFor(correct, stars);
  const isNewBest = !!timeLimitMs && correct > (before.timedBest ?? 0);

  let child: Child = {
    ...withoutRound(before, round),
    coins: before.coins + coins,
    xp: before.xp + coins,
    stars: before.stars + stars,
  };
  if (total > 0)
    child = addToDay(child, round.date, { rounds: 1, counted: round.countsTowardLimit ? 1 : 0 });
  if (isNewBest) child = { ...child, timedBest: correct };
  if (keepsStreak) child = afterChallenge(child, round.date, correct);
  if (round.stage)
    child = { ...child, roadStars: withBestStars(child.roadStars, round.stage, stars) };
  if (round.duel)
    child = {
      ...child,
      unsentScores: [...child.unsentScores, { duelId: round.duel.id, score: correct }],
    };

  const clearsStage = clearedStages(child.roadStars) > clearedStages(before.roadStars);
  const outcome: Outcome = {
    correct,
    total,
    stars,
    coins,
    newRank: rankOf(child.xp) > rankOf(before.xp) ? rankOf(child.xp) : undefined,
    newStreak: keepsStreak && correct >= PASS_MARK ? child.streak : undefined,
    isNewBest,
    beatsBoss: clearsStage && isBoss(round.stage!),
    endsRoad: clearsStage && round.stage === STAGES,
    ...notionNews(play),
  };
  return { child, outcome };
}

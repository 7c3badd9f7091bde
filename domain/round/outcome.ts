import { scoreOf } from '../learner/learner';
import { coinsFor, rankOf, starsFor } from '../rewards/rewards';
import { clearedStages, STAGES, withBestStars } from '../rewards/road';
import { MODE_RULES } from './modes';
import { addToDay, withoutRound, type Play } from './round';
import type { Child } from '../saves';
import { afterChallenge, PASS_MARK } from '../rewards/streak';

export interface Outcome {
  correct: number;
  total: number;
  stars: number;
  coins: number;
  /** The rank just reached, if it changed. */
  newRank?: number;
  /** The streak, if this round extended it or started it. */
  newStreak?: number;
  endsRoad: boolean;
  /** Notion ids: the one that gained most with no miss, and the lowest of those missed. */
  improved?: string;
  toReview?: string;
}

function notionNews({ child, round }: Play): Pick<Outcome, 'improved' | 'toReview'> {
  const score = (id: string): number => scoreOf(child.learner, id);
  const gain = (id: string): number =>
    score(id) - round.attempts.find((attempt) => attempt.notionId === id)!.scoreBefore;
  const missed = round.attempts
    .filter((attempt) => !attempt.correct)
    .map((attempt) => attempt.notionId);
  const clean = round.attempts
    .map((attempt) => attempt.notionId)
    .filter((id) => !missed.includes(id));
  return {
    improved: clean.sort((a, b) => gain(b) - gain(a))[0],
    toReview: missed.sort((a, b) => score(a) - score(b))[0],
  };
}

/** Gives a round's rewards. The child that it returns is saved in one write, so they are never lost or given twice. */
export function finishRound(play: Play): { child: Child; outcome: Outcome } {
  const { child: before, round } = play;
  const total = round.attempts.length;
  const correct = round.attempts.filter((attempt) => attempt.correct).length;
  const stars = starsFor(correct, total);
  const coins = coinsFor(correct, stars);

  let child: Child = {
    ...withoutRound(before, round),
    coins: before.coins + coins,
    xp: before.xp + coins,
    stars: before.stars + stars,
  };
  if (total > 0) child = addToDay(child, round.date, { rounds: 1 });
  const { keepsStreak } = MODE_RULES[round.mode];
  if (keepsStreak) child = afterChallenge(child, round.date, correct);
  if (round.stage)
    child = { ...child, roadStars: withBestStars(child.roadStars, round.stage, stars) };
  if (round.duel)
    child = {
      ...child,
      unsentScores: [...child.unsentScores, { duelId: round.duel.id, score: correct }],
    };

  const newRank = rankOf(child.xp) > rankOf(before.xp) ? rankOf(child.xp) : undefined;
  const newStreak = keepsStreak && correct >= PASS_MARK ? child.streak : undefined;
  const endsRoad =
    clearedStages(child.roadStars) === STAGES && clearedStages(before.roadStars) < STAGES;
  return {
    child,
    outcome: { correct, total, stars, coins, newRank, newStreak, endsRoad, ...notionNews(play) },
  };
}

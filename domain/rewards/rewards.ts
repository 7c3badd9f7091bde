const RANK_XP = [0, 100, 250, 500, 900, 1400, 2000, 2800, 3800, 5000];

export function starsFor(correct: number, total: number): number {
  return total === 0
    ? 0
    : [50, 70, 90].filter((percent) => correct * 100 >= percent * total).length;
}

export const coinsFor = (correct: number, stars: number): number => 2 * correct + 5 * stars;

/** From 1 to 10. */
export const rankOf = (xp: number): number => RANK_XP.filter((threshold) => xp >= threshold).length;

/** How far the child is between this rank and the next, from 0 to 1. */
export function rankProgress(xp: number): number {
  const rank = rankOf(xp);
  return rank === RANK_XP.length
    ? 1
    : (xp - RANK_XP[rank - 1]) / (RANK_XP[rank] - RANK_XP[rank - 1]);
}

import { BOSSES } from '@/constants/kingdom';

export const STAGES = 100;
const BOSS_EVERY = 5;

export const isBoss = (stage: number): boolean => stage % BOSS_EVERY === 0;

export const bossOf = (stage: number): (typeof BOSSES)[number] | undefined =>
  BOSSES[stage / BOSS_EVERY - 1];

export const starsToClear = (stage: number): number => (isBoss(stage) ? 2 : 1);

/** Stages cleared one after the other from the first, 0 to 100. */
export function clearedStages(roadStars: number[]): number {
  const blocked = roadStars.findIndex((stars, i) => stars < starsToClear(i + 1));
  return blocked < 0 ? roadStars.length : blocked;
}

export const currentStage = (roadStars: number[]): number =>
  Math.min(STAGES, clearedStages(roadStars) + 1);

export const isStageOpen = (roadStars: number[], stage: number): boolean =>
  Number.isInteger(stage) && stage >= 1 && stage <= currentStage(roadStars);

export function withBestStars(roadStars: number[], stage: number, stars: number): number[] {
  const updated = [...roadStars];
  updated[stage - 1] = Math.max(stars, roadStars[stage - 1] ?? 0);
  return updated;
}

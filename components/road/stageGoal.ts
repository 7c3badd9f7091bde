import { STAGES, starsToClear } from '@/domain/rewards/road';
import type { Translate } from '@/lib/wording';

/** Says how many stars clear a stage. */
export const stageGoal = (t: Translate, stage: number): string =>
  t(stage === STAGES ? 'play.roadNeeds' : 'play.stageNeeds', { count: starsToClear(stage) });

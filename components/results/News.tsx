import type { ReactElement } from 'react';
import { rankNameKey } from '@/components/home/rankName';
import { stageGoal } from '@/components/road/stageGoal';
import { Notice } from '@/components/ui';
import { RANK_PICTURES } from '@/constants/kingdom';
import { bossOf, clearedStages } from '@/domain/rewards/road';
import { PASS_MARK } from '@/domain/rewards/streak';
import { MODE_RULES } from '@/domain/round/modes';
import type { Outcome } from '@/domain/round/outcome';
import type { Round } from '@/domain/saves';
import { useChild } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { Medallion } from './Medallion';

/** What the round changed: the road, the rank, the best score, the streak. */
export function News({
  round: { mode, stage },
  outcome,
}: {
  round: Round;
  outcome: Outcome;
}): ReactElement {
  const t = useWording();
  const { crown, roadStars, timedBest } = useChild();
  const { endsRoad, beatsBoss, newRank, newStreak, isNewBest, correct } = outcome;
  const { keepsStreak, timeLimitMs } = MODE_RULES[mode];
  const boss = beatsBoss && stage ? bossOf(stage) : undefined;

  return (
    <>
      {endsRoad && (
        <Medallion picture="🏰" title={t('play.roadEnd')} body={t('play.roadEndBody')} />
      )}
      {boss && (
        <Medallion
          testID="boss-beaten"
          picture={boss.picture}
          title={t('play.bossBeaten')}
          body={boss.name}
        />
      )}
      {newRank !== undefined && (
        <Medallion
          picture={RANK_PICTURES[newRank - 1]}
          title={t('play.newRank')}
          body={t(rankNameKey(crown, newRank))}
        />
      )}
      {isNewBest && (
        <Medallion
          testID="new-best"
          picture="🏆"
          title={t('play.newBest')}
          body={t('play.rightAnswers', { count: correct })}
        />
      )}
      {timeLimitMs && timedBest && !isNewBest ? (
        <Notice>{t('play.best', { count: timedBest })}</Notice>
      ) : null}
      {keepsStreak && newStreak === undefined && (
        <Notice>{t('play.streakMissed', { count: PASS_MARK })}</Notice>
      )}
      {stage !== undefined && stage > clearedStages(roadStars) && (
        <Notice>{stageGoal(t, stage)}</Notice>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { rankNameKey } from '@/components/home/rankName';
import { stageGoal } from '@/components/road/stageGoal';
import { Card, Emoji, Notice, Txt } from '@/components/ui';
import { RANK_PICTURES } from '@/constants/kingdom';
import type { Outcome } from '@/domain/round/outcome';
import { clearedStages } from '@/domain/rewards/road';
import type { Round } from '@/domain/saves';
import { PASS_MARK } from '@/domain/rewards/streak';
import { useChild } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

function Medallion({
  picture,
  title,
  body,
}: {
  picture: string;
  title: string;
  body: string;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <Card tone="warm" style={tw`flex-row items-center gap-4`}>
      <View
        style={tw`h-16 w-16 items-center justify-center rounded-full border-4 border-gold bg-white`}
      >
        <Emoji size={32}>{picture}</Emoji>
      </View>
      <View style={tw`flex-1`}>
        <Txt kind="strong" color="warm">
          {title}
        </Txt>
        <Txt kind="heading">{body}</Txt>
      </View>
    </Card>
  );
}

/** What the round changed: the road, the rank, the streak. */
export function News({
  round: { mode, stage },
  outcome: { endsRoad, newRank, newStreak },
}: {
  round: Round;
  outcome: Outcome;
}): ReactElement {
  const t = useWording();
  const { crown, roadStars } = useChild();
  return (
    <>
      {endsRoad && (
        <Medallion picture="🏰" title={t('play.roadEnd')} body={t('play.roadEndBody')} />
      )}
      {newRank !== undefined && (
        <Medallion
          picture={RANK_PICTURES[newRank - 1]}
          title={t('play.newRank')}
          body={t(rankNameKey(crown, newRank))}
        />
      )}
      {mode === 'daily' && newStreak === undefined && (
        <Notice>{t('play.streakMissed', { count: PASS_MARK })}</Notice>
      )}
      {stage !== undefined && stage > clearedStages(roadStars) && (
        <Notice>{stageGoal(t, stage)}</Notice>
      )}
    </>
  );
}

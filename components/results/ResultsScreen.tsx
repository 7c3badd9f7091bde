import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Pill, Screen, Stars, TapShield, Txt } from '@/components/ui';
import type { WordingKey } from '@/constants/wording';
import { MODE_RULES } from '@/domain/modes';
import type { Outcome } from '@/domain/outcome';
import { isStageOpen } from '@/domain/road';
import type { Round } from '@/domain/save';
import { useChild } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { goBack, goHome } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { Confetti } from './Confetti';
import { News } from './News';
import { Review } from './Review';
import { ScoreRing } from './ScoreRing';

const PRAISE: WordingKey[] = ['play.praise.0', 'play.praise.1', 'play.praise.2', 'play.praise.3'];

interface ResultsProps {
  round: Round;
  outcome: Outcome;
  onAgain: (nextStage?: number) => void;
}

function Exits({ round: { mode, stage }, onAgain }: Omit<ResultsProps, 'outcome'>): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { roadStars } = useChild();
  const replayable = !MODE_RULES[mode].special;
  const nextStage = stage !== undefined && isStageOpen(roadStars, stage + 1) ? stage + 1 : undefined;
  const list = mode === 'road' ? '/road' : mode === 'duel' ? '/classmates' : undefined;
  return (
    <>
      {nextStage !== undefined && <Button testID="next-stage" icon="arrow-forward" label={t('play.nextStage')} onPress={() => onAgain(nextStage)} />}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button testID="leave" look={replayable ? 'outlined' : 'main'} icon={list ? 'arrow-back' : 'home'} label={t(list ? 'common.back' : 'common.home')} onPress={list ? () => goBack(list) : goHome} style={tw`grow px-3`} />
        {replayable && <Button testID="again" look={nextStage ? 'outlined' : 'main'} icon="refresh" label={t('play.again')} onPress={() => onAgain()} style={tw`grow px-3`} />}
      </View>
    </>
  );
}

export function ResultsScreen({ round, outcome, onAgain }: ResultsProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { correct, total, stars, coins, newStreak, newRank, endsRoad } = outcome;
  const tall = useWindowDimensions().height >= 700;
  // The score paints first; the list and the confetti follow.
  const settled = useDeferredValue(true, false);
  return (
    <>
      <Screen testID="results" footer={<Exits round={round} onAgain={onAgain} />}>
        <View style={tw`items-center gap-2 pt-3`}>
          <Txt kind="title" role="heading" centered>{t(PRAISE[stars])}</Txt>
          <ScoreRing correct={correct} total={total} size={tall ? 220 : 168} />
          <View style={tw`-mt-5`}><Stars count={stars} size={44} label={t('common.starsOutOf', { count: stars })} /></View>
          <View style={tw`flex-row flex-wrap justify-center gap-2`}>
            <Pill tone="warm" icon="disc" label={t('play.coinsWon', { count: coins })} />
            {newStreak !== undefined && <Pill tone="bad" icon="flame" label={t('home.streak', { count: newStreak })} />}
          </View>
        </View>
        <News round={round} outcome={outcome} />
        {settled && <Review round={round} outcome={outcome} />}
      </Screen>
      {settled && (stars >= 2 || newRank !== undefined || endsRoad) && <Confetti />}
      <TapShield />
    </>
  );
}

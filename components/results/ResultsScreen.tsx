import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice, Pill, Screen, Stars, TapShield, Txt } from '@/components/ui';
import type { WordingKey } from '@/constants/wording';
import { FREE_ROUNDS_A_DAY, roundsLeft } from '@/domain/family/access';
import { MODE_RULES } from '@/domain/round/modes';
import type { Outcome } from '@/domain/round/outcome';
import { isStageOpen } from '@/domain/rewards/road';
import type { Round } from '@/domain/saves';
import { useChild, useDevice } from '@/hooks/useChild';
import { useClock } from '@/hooks/useClock';
import { useFirstFrame } from '@/hooks/useFirstFrame';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useWording } from '@/hooks/useWording';
import { backToClassmates, backToHome, backToRoad } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { Celebration } from './Celebration';
import { News } from './News';
import { Review } from './Review';
import { TallyArc } from './TallyArc';

const PRAISE: WordingKey[] = ['play.praise.0', 'play.praise.1', 'play.praise.2', 'play.praise.3'];

interface ResultsProps {
  round: Round;
  outcome: Outcome;
  onAgain: (nextStage?: number) => void;
}

function Exits({ round: { mode, stage }, onAgain }: Omit<ResultsProps, 'outcome'>): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const child = useChild();
  const device = useDevice();
  const atLimit = useClock(
    (moment) => MODE_RULES[mode].limited && roundsLeft(child, device, moment) === 0,
  );
  const replayable = MODE_RULES[mode].replayable && !atLimit;
  const nextStage =
    replayable && stage !== undefined && isStageOpen(child.roadStars, stage + 1)
      ? stage + 1
      : undefined;
  const { about } = MODE_RULES[mode];
  const backToList =
    about === 'stage' ? backToRoad : about === 'duel' ? backToClassmates : undefined;
  return (
    <>
      {atLimit && <Notice tone="warm">{t('home.limitBody', { count: FREE_ROUNDS_A_DAY })}</Notice>}
      {nextStage !== undefined && (
        <Button
          testID="next-stage"
          icon="arrow-forward"
          label={t('play.nextStage')}
          onPress={() => onAgain(nextStage)}
        />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          testID="leave"
          look={replayable ? 'outlined' : 'main'}
          icon={backToList ? 'arrow-back' : 'home'}
          label={t(backToList ? 'common.back' : 'common.home')}
          onPress={backToList ?? backToHome}
          style={tw`grow px-3`}
        />
        {replayable && (
          <Button
            testID="again"
            look={nextStage ? 'outlined' : 'main'}
            icon="refresh"
            label={t('play.again')}
            onPress={() => onAgain()}
            style={tw`grow px-3`}
          />
        )}
      </View>
    </>
  );
}

export function ResultsScreen({ round, outcome, onAgain }: ResultsProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { correct, total, stars, coins, newStreak, newRank, endsRoad } = outcome;
  const short = useShortScreen();
  const firstFrame = useFirstFrame();
  return (
    <>
      <Screen testID="results" footer={<Exits round={round} onAgain={onAgain} />}>
        <View style={tw`items-center gap-2 pt-3`}>
          <Txt kind="title" role="heading" centered>
            {t(PRAISE[stars])}
          </Txt>
          <TallyArc correct={correct} total={total} size={short ? 168 : 220} />
          <View style={tw`-mt-5`}>
            <Stars count={stars} size={44} label={t('common.starsOutOf', { count: stars })} />
          </View>
          <View style={tw`flex-row flex-wrap justify-center gap-2`}>
            <Pill tone="warm" icon="disc" label={t('play.coinsWon', { count: coins })} />
            {newStreak !== undefined && (
              <Pill tone="bad" icon="flame" label={t('home.streak', { count: newStreak })} />
            )}
          </View>
        </View>
        <News round={round} outcome={outcome} />
        {!firstFrame && <Review round={round} outcome={outcome} />}
      </Screen>
      {(stars >= 2 || newRank !== undefined || endsRoad) && !firstFrame && <Celebration />}
      <TapShield />
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NextLessonCard } from '@/components/lessons/NextLessonCard';
import { DuelsToPlay } from '@/components/duels/DuelsToPlay';
import { IconTile, Pill, Row, Screen, Section } from '@/components/ui';
import { MODE_BADGES } from '@/constants/modes';
import { roundsLeft } from '@/domain/family/access';
import { currentStage, STAGES } from '@/domain/rewards/road';
import { MODE_RULES } from '@/domain/round/modes';
import { useChild, useDevice } from '@/hooks/useChild';
import { useClock } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { openClassmates, openRoad, openRound } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import type { Mode } from '@/types/play';
import { ChallengeCard } from './ChallengeCard';
import { ChildBanner } from './ChildBanner';
import { GameSpeaker } from './GameSpeaker';
import { LimitCard } from './LimitCard';

const GAMES: Exclude<Mode, 'daily'>[] = ['road', 'timed', 'puzzle', 'sort', 'hunt', 'quiz', 'duel'];

/** A game that is about a stage or a duel opens on their list. */
function openGame(mode: Mode): void {
  const { about } = MODE_RULES[mode];
  if (about === 'stage') openRoad();
  else if (about === 'duel') openClassmates();
  else openRound(mode);
}

export function HomeScreen(): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const child = useChild();
  const device = useDevice();
  const left = useClock((moment) => roundsLeft(child, device, moment));
  return (
    <Screen aboveTabs testID="home">
      <ChildBanner />
      <ChallengeCard />
      <DuelsToPlay />
      <NextLessonCard />
      <Section title={t('home.games')}>
        {left > 0 && left < Infinity && (
          <View style={tw`flex-row`}>
            <Pill tone="info" label={t('home.roundsLeft', { count: left })} />
          </View>
        )}
        {left === 0 && <LimitCard />}
        {GAMES.map((mode) => (
          <View key={mode} style={tw`flex-row items-center gap-2`}>
            <View style={tw`flex-1`}>
              <Row
                testID={`mode-${mode}`}
                title={t(`home.modes.${mode}.name`)}
                detail={
                  MODE_RULES[mode].about === 'stage'
                    ? t('home.stage', { stage: currentStage(child.roadStars), total: STAGES })
                    : t(`home.modes.${mode}.about`)
                }
                picture={
                  <IconTile
                    icon={MODE_BADGES[mode].icon}
                    color={left === 0 ? 'muted' : MODE_BADGES[mode].color}
                    size={52}
                  />
                }
                disabled={left === 0}
                onPress={() => openGame(mode)}
              />
            </View>
            <GameSpeaker mode={mode} />
          </View>
        ))}
      </Section>
    </Screen>
  );
}

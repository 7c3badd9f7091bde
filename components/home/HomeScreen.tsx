import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NextLessonCard } from '@/components/lessons/NextLessonCard';
import { DuelsToPlay } from '@/components/duels/DuelsToPlay';
import { Pill, Screen, Section } from '@/components/ui';
import { roundsLeft } from '@/domain/family/access';
import { useChild, useDevice } from '@/hooks/useChild';
import { useClock } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import type { Mode } from '@/types/play';
import { ChallengeCard } from './ChallengeCard';
import { ChildBanner } from './ChildBanner';
import { GameRow } from './GameRow';
import { LimitCard } from './LimitCard';

const GAMES: Exclude<Mode, 'daily'>[] = ['road', 'timed', 'puzzle', 'sort', 'hunt', 'quiz', 'duel'];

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
          <GameRow key={mode} mode={mode} closed={left === 0} />
        ))}
      </Section>
    </Screen>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, Txt } from '@/components/ui';
import { dateOfDay, dayNumber } from '@/domain/common/calendar';
import { findUnfinished } from '@/domain/round/round';
import { isChallengeDone, isInStreak } from '@/domain/rewards/streak';
import { useChild } from '@/hooks/useChild';
import { useToday } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { openRound } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { GameSpeaker } from './GameSpeaker';

export function ChallengeCard(): ReactElement {
  const { tw, colors } = useTheme();
  const t = useWording();
  const child = useChild();
  const today = useToday();
  const done = isChallengeDone(child, today);
  const started = !!findUnfinished(child, { mode: 'daily' }, today)?.attempts.length;
  const week = [6, 5, 4, 3, 2, 1, 0].map((ago) => dateOfDay(dayNumber(today) - ago));
  return (
    <LinearGradient colors={[colors.hero, colors.herodeep]} style={tw`gap-3 rounded-3xl p-5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <Txt kind="title" role="heading" color="white">
            {t('home.modes.daily.name')}
          </Txt>
          <Txt color="white">{t(done ? 'home.challengeDone' : 'home.modes.daily.about')}</Txt>
        </View>
        <GameSpeaker mode="daily" />
      </View>
      <View aria-hidden style={tw`flex-row justify-between`}>
        {week.map((date) => {
          const passed = isInStreak(child, today, date);
          return (
            <View
              key={date}
              style={tw.style(
                'h-8 w-8 items-center justify-center rounded-full border-2',
                passed ? 'bg-gold' : 'bg-night/25',
                date === today ? 'border-gold' : 'border-transparent',
              )}
            >
              {passed ? (
                <Icon name="flame" color="night" size={18} />
              ) : (
                <Txt kind="small" color="white" allowFontScaling={false}>
                  {t('home.weekdays')[new Date(date).getUTCDay()]}
                </Txt>
              )}
            </View>
          );
        })}
      </View>
      {!done && (
        <Button
          testID="mode-daily"
          look="gold"
          icon="play"
          label={t(started ? 'home.resume' : 'home.play')}
          onPress={() => openRound('daily')}
        />
      )}
    </LinearGradient>
  );
}

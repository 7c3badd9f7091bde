import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Txt } from '@/components/ui';
import { FREE_ROUNDS_A_DAY } from '@/domain/family/access';
import { wholeMinutes } from '@/domain/learner/report';
import { useChild } from '@/hooks/useChild';
import { useToday } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { openClassmates } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';

/** The day's rounds are played: praise, what the child achieved, and "tomorrow". It sells nothing. */
export function LimitCard(): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { days, classCode } = useChild();
  const minutes = wholeMinutes(days[useToday()]?.ms ?? 0);
  return (
    <Card testID="limit" tone="warm">
      <Txt kind="heading" color="warm">
        {t('home.limitTitle')}
      </Txt>
      <Txt>{t('home.limitBody', { count: FREE_ROUNDS_A_DAY })}</Txt>
      {minutes > 0 && (
        <View accessible style={tw`flex-row items-center gap-3 rounded-2xl bg-card px-4 py-3`}>
          <Txt kind="strong" style={tw`flex-1`}>
            {t('ads.minutesPractised')}
          </Txt>
          <Txt kind="title" color="good">
            {minutes}
          </Txt>
        </View>
      )}
      {classCode ? (
        <Button
          look="outlined"
          icon="people"
          label={t('home.duelsStayOpen')}
          onPress={openClassmates}
        />
      ) : null}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Section, Txt, type Tone } from '@/components/ui';
import { FREE_ROUNDS_A_DAY } from '@/domain/family/access';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

interface ColumnProps {
  title: string;
  points: string[];
  tone?: Tone;
}

function Column({ title, points, tone }: ColumnProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card tone={tone} style={tw`flex-1 p-3`}>
      <Txt kind="strong" color={tone}>
        {title}
      </Txt>
      {points.map((point) => (
        <Txt key={point} kind="small">
          {point}
        </Txt>
      ))}
    </Card>
  );
}

/** The free tier beside what every plan gives. */
export function Comparison(): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  return (
    <Section title={t('plans.compare.title')}>
      <View style={tw`flex-row gap-3`}>
        <Column
          title={t('plans.compare.free')}
          points={[
            t('plans.compare.freeRounds', { count: FREE_ROUNDS_A_DAY }),
            t('plans.compare.freeAds'),
          ]}
        />
        <Column
          tone="good"
          title={t('plans.compare.paid')}
          points={[t('plans.compare.paidRounds'), t('plans.compare.paidAds')]}
        />
      </View>
      <Txt kind="small" color="soft">
        {t('plans.compare.always')}
      </Txt>
    </Section>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, Options, Txt } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { activityOver, wholeMinutes } from '@/domain/learner/report';
import type { Child } from '@/domain/saves';
import { useToday } from '@/hooks/useClock';
import { useLanguage, useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { spellDate } from '@/lib/wording';

const SPANS = [7, 30];
const CHART_HEIGHT = 56;

function Chart({
  title,
  values,
  color,
}: {
  title: string;
  values: number[];
  color: ColorName;
}): ReactElement {
  const { tw, colors } = useTheme();
  const t = useWording();
  const most = Math.max(...values);
  const slot = 100 / values.length;
  return (
    <View accessible role="img" aria-label={`${title}: ${values.join(', ')}`} style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap justify-between`}>
        <Txt kind="small">{title}</Txt>
        <Txt kind="small" color="soft">
          {t('parent.most', { count: most })}
        </Txt>
      </View>
      <Svg width="100%" height={CHART_HEIGHT}>
        {values.map((value, i) => {
          const height = value ? Math.max(4, (value / most) * CHART_HEIGHT) : 2;
          return (
            <Rect
              key={i}
              x={`${slot * (i + 0.15)}%`}
              width={`${slot * 0.7}%`}
              y={CHART_HEIGHT - height}
              height={height}
              rx={3}
              fill={colors[value ? color : 'line']}
            />
          );
        })}
      </Svg>
    </View>
  );
}

function Total({
  value,
  unit,
  testID,
}: {
  value: number;
  unit: string;
  testID: string;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1`}>
      <Txt kind="title" testID={testID}>
        {value}
      </Txt>
      <Txt color="soft">{unit}</Txt>
    </View>
  );
}

export function ActivityCard({ child }: { child: Child }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const language = useLanguage();
  const [span, setSpan] = useState(SPANS[0]);
  const { days, minutes, rounds } = activityOver(child, useToday(), span);
  return (
    <Card style={tw`gap-3`}>
      <Options
        bare
        label={t('parent.activity')}
        options={SPANS.map((value) => ({ value, label: t('common.days', { count: value }) }))}
        value={span}
        onChange={setSpan}
      />
      <View style={tw`flex-row gap-3`}>
        <Total
          testID="total-minutes"
          value={minutes}
          unit={t('parent.minutes', { count: minutes })}
        />
        <Total testID="total-rounds" value={rounds} unit={t('parent.rounds', { count: rounds })} />
      </View>
      <Chart
        title={t('parent.minutesChart')}
        values={days.map((day) => wholeMinutes(day.ms))}
        color="brand"
      />
      <Chart title={t('parent.roundsChart')} values={days.map((day) => day.rounds)} color="info" />
      <View style={tw`flex-row flex-wrap justify-between`}>
        <Txt kind="small" color="soft">
          {spellDate(new Date(days[0].date), language, { timeZone: 'UTC' })}
        </Txt>
        <Txt kind="small" color="soft">
          {t('parent.today')}
        </Txt>
      </View>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { Icon } from './Icon';

/** A bar filled from 0 to 1. */
export function Meter({
  value,
  label,
  color = 'brand',
}: {
  value: number;
  label: string;
  color?: ColorName;
}): ReactElement {
  const { tw } = useTheme();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`h-2 overflow-hidden rounded-full bg-line`}
    >
      <View style={[tw.style('h-full rounded-full', `bg-${color}`), { width: `${percent}%` }]} />
    </View>
  );
}

export function Stars({
  count,
  size,
  label,
}: {
  count: number;
  size: number;
  label: string;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={tw`flex-row gap-1`}>
      {[1, 2, 3].map((star) => (
        <View key={star}>
          <Icon name="star" color={star <= count ? 'gold' : 'muted'} size={size} />
          <View style={tw`absolute`}>
            <Icon name="star-outline" color={star <= count ? 'warm' : 'edge'} size={size} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function StepDots({
  step,
  total,
  label,
}: {
  step: number;
  total: number;
  label: string;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={tw`flex-row justify-center gap-2`}>
      {Array.from({ length: total }, (_, i) => (
        <View
          key={i}
          style={tw.style(
            'h-2 rounded-full',
            i + 1 === step ? 'w-8' : 'w-2',
            i < step ? 'bg-brand' : 'bg-edge',
          )}
        />
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Txt } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

const STROKE = 18;
/** The ring is open by 60° at the bottom. */
const SWEEP = 300 / 360;

export function TallyArc({
  correct,
  total,
  size,
}: {
  correct: number;
  total: number;
  size: number;
}): ReactElement {
  const { tw, colors } = useTheme();
  const t = useWording();
  const middle = size / 2;
  const radius = middle - STROKE / 2;
  const around = 2 * Math.PI * radius;
  const arc = (share: number, stroke: string): ReactElement => (
    <Circle
      cx={middle}
      cy={middle}
      r={radius}
      fill="none"
      stroke={stroke}
      strokeWidth={STROKE}
      strokeLinecap="round"
      strokeDasharray={[around * SWEEP * share, around]}
      transform={`rotate(120 ${middle} ${middle})`}
    />
  );
  return (
    <View
      testID="score"
      accessible
      style={[tw`items-center justify-center`, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={tw`absolute`}>
        {arc(1, colors.line)}
        {correct > 0 && arc(correct / total, colors.brand)}
      </Svg>
      <Txt kind="score" maxFontSizeMultiplier={1.2}>
        {correct}
      </Txt>
      <Txt kind="reading" color="soft" maxFontSizeMultiplier={1.2}>
        {t('play.outOf', { total })}
      </Txt>
    </View>
  );
}

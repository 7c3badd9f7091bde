import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Emoji } from '@/components/ui';
import { PAINTS } from '@/constants/theme';
import { lookOf } from '@/domain/rewards/avatar';
import { FACES, HATS, OUTFITS, PETS, SCENERY } from './clothes';
import { HAIRS } from './hair';
import { MOUTHS, type Mood } from './mouths';

export const Avatar = memo(function Avatar({
  equipped,
  size,
  mood = 'calm',
}: {
  equipped: Record<string, string>;
  size: number;
  mood?: Mood;
}): ReactElement {
  const look = lookOf(equipped);
  const hair = HAIRS[look.hair];
  const hairPaint = look.hair === 'scarf' ? PAINTS.teal : PAINTS.hair[look.hairColor];
  const pet = PETS[look.pet];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        overflow: 'hidden',
        backgroundColor: PAINTS.backdrop[look.backdrop],
      }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {SCENERY[look.backdrop]}
        <G fill={hairPaint}>{hair.behind}</G>
        {OUTFITS[look.outfit]}
        <G fill={PAINTS.skin[look.skin]}>
          <Rect x={43} y={64} width={14} height={16} rx={6} />
          <Circle cx={28} cy={53} r={4.5} />
          <Circle cx={72} cy={53} r={4.5} />
          <Ellipse cx={50} cy={50} rx={22} ry={23} />
        </G>
        <G fill={hairPaint}>{hair.front}</G>
        {[41, 59].map((cx) => (
          <G key={cx}>
            <Circle cx={cx} cy={52} r={2.8} fill={PAINTS.night} />
            <Circle cx={cx + 0.9} cy={51} r={0.9} fill={PAINTS.white} />
          </G>
        ))}
        <Path
          d={MOUTHS[mood]}
          fill={PAINTS.white}
          stroke={PAINTS.night}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
        {FACES[look.face]}
        {HATS[look.hat]}
      </Svg>
      {pet && (
        <View style={{ position: 'absolute', right: size * 0.02, bottom: 0 }}>
          <Emoji size={size * 0.3}>{pet}</Emoji>
        </View>
      )}
    </View>
  );
});

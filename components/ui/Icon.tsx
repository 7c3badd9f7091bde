import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { sharedStyle } from '@/lib/styles';
import { useTheme } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** One letter of the icons' font, which the app loads before its first screen. */
export function Icon({
  name,
  color = 'ink',
  size = 24,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={sharedStyle({
        fontFamily: Ionicons.getFontFamily(),
        fontSize: size,
        color: colors[color],
      })}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

/** An icon on a coloured square. */
export function IconTile({
  icon,
  color,
  size = 48,
}: {
  icon: IconName;
  color: ColorName;
  size?: number;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw.style('items-center justify-center', `bg-${color}`),
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <Icon name={icon} color={color === 'muted' ? 'soft' : 'white'} size={size * 0.55} />
    </View>
  );
}

/** A picture keeps its size when the system's text grows. */
export function Emoji({
  children,
  size,
  meaningful,
}: {
  children: string;
  size: number;
  meaningful?: boolean;
}): ReactElement {
  return (
    <Text
      aria-hidden={!meaningful}
      allowFontScaling={false}
      style={{
        fontSize: size,
        lineHeight: size * 1.25,
        textAlign: 'center',
        color: useTheme().colors.ink,
      }}
    >
      {children}
    </Text>
  );
}

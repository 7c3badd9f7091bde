import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

export interface KeysProps {
  onLetter: (letter: string) => void;
  onErase: () => void;
  /** The button that gives the answer. */
  submit: ReactNode;
}

interface KeyProps {
  label: string;
  /** In letter keys. */
  width?: number;
  ground?: ColorName;
  onPress: () => void;
  children: ReactNode;
}

/** The gap between keys is inside each key's target. */
export function Key({
  label,
  width = 1,
  ground = 'card',
  onPress,
  children,
}: KeyProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Tap
      aria-label={label}
      focusable={false}
      onPress={onPress}
      style={[tw`h-12 p-0.5`, { flex: width }]}
    >
      <View
        style={tw.style(
          'flex-1 items-center justify-center rounded-lg border border-edge',
          `bg-${ground}`,
        )}
      >
        {children}
      </View>
    </Tap>
  );
}

/** Gives what a screen reader calls each key. */
export function useKeyName(): (letter: string) => string {
  const t = useWording();
  const names: Record<string, string> = {
    '’': t('play.apostropheKey'),
    '-': t('play.hyphenKey'),
    ' ': t('play.spaceKey'),
  };
  return (letter) => names[letter] ?? letter;
}

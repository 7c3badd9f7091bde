import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/lib/theme';
import { FieldError } from './FieldError';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface OptionsProps<T> {
  label: string;
  /** The label is for screen readers only. */
  bare?: boolean;
  /** One option a line. */
  stacked?: boolean;
  options: { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
  error?: string;
}

/** One choice among a few bordered ones. */
export function Options<T extends string | number>({
  label,
  bare,
  stacked,
  options,
  value,
  onChange,
  error,
}: OptionsProps<T>): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1`}>
      {!bare && <Txt kind="strong">{label}</Txt>}
      <View
        role="radiogroup"
        aria-label={label}
        style={tw.style('gap-2', !stacked && 'flex-row flex-wrap')}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tap
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={tw.style(
                'min-h-12 min-w-12 max-w-full grow items-center justify-center rounded-2xl border-2 px-2',
                chosen ? 'border-brand bg-goodtint' : 'border-line bg-card',
              )}
            >
              <Txt kind="strong" color={chosen ? 'good' : 'ink'} centered>
                {option.label}
              </Txt>
            </Tap>
          );
        })}
      </View>
      <FieldError error={error} />
    </View>
  );
}

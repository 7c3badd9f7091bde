import type { ReactElement } from 'react';
import { Switch, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/lib/theme';
import { spokenLabel } from './spokenLabel';
import { Tap } from './Tap';
import { Txt, useTextStyle } from './Txt';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ error }: { error?: string }): ReactElement | null {
  useAnnouncement(error);
  return error ? (
    <Txt role="alert" color="bad">
      {error}
    </Txt>
  ) : null;
}

export function Field({
  label,
  error,
  ...rest
}: TextInputProps & { label: string; error?: string }): ReactElement {
  const { tw, colors } = useTheme();
  const text = useTextStyle('reading', 'ink', false);
  return (
    <View style={tw`gap-1`}>
      <Txt kind="strong">{label}</Txt>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={colors.soft}
        style={[
          text,
          tw.style(
            'min-h-14 rounded-xl border-2 bg-card px-4',
            error ? 'border-bad' : 'border-edge',
          ),
        ]}
        {...rest}
      />
      <FieldError error={error} />
    </View>
  );
}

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

export function Toggle({
  label,
  detail,
  value,
  onChange,
}: {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`min-h-12 flex-row items-center gap-3`}>
      <View style={tw`flex-1`}>
        <Txt kind="strong">{label}</Txt>
        <Txt kind="small" color="soft">
          {detail}
        </Txt>
      </View>
      <Switch
        {...spokenLabel(label)}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.brand, false: colors.edge }}
      />
    </View>
  );
}

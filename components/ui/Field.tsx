import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/lib/theme';
import { FieldError } from './FieldError';
import { Txt, useTextStyle } from './Txt';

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

import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '@/lib/theme';
import { CanTakeFocus } from './Dialog';
import { Txt } from './Txt';

/** Hidden digits in boxes. Calls back on the last one, and empties itself. */
export function DigitBoxes({
  length,
  label,
  onComplete,
}: {
  length: number;
  label: string;
  onComplete: (digits: string) => void;
}): ReactElement {
  const { tw } = useTheme();
  const [digits, setDigits] = useState('');
  const input = useRef<TextInput>(null);
  const canTakeFocus = useContext(CanTakeFocus);

  useEffect(() => {
    if (canTakeFocus) input.current?.focus();
  }, [canTakeFocus]);

  function change(text: string): void {
    const typed = text.normalize('NFKC').replace(/\D/g, '').slice(0, length);
    setDigits(typed.length === length ? '' : typed);
    if (typed.length === length) onComplete(typed);
  }

  return (
    <View style={tw`flex-row gap-3 self-center`}>
      {Array.from({ length }, (_, i) => (
        <View
          key={i}
          aria-hidden
          style={tw.style(
            'h-14 w-12 items-center justify-center rounded-xl border-2 bg-card',
            i === digits.length ? 'border-brand' : 'border-edge',
          )}
        >
          <Txt kind="title" maxFontSizeMultiplier={1.3}>
            {i < digits.length ? '●' : ''}
          </Txt>
        </View>
      ))}
      <TextInput
        ref={input}
        aria-label={label}
        value={digits}
        onChangeText={change}
        inputMode="numeric"
        autoComplete="off"
        secureTextEntry
        caretHidden
        style={[tw`absolute h-full w-full text-base text-transparent`, { opacity: 0.02 }]}
      />
    </View>
  );
}

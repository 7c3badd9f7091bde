import { useCallback, useRef, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Button, useTextStyle } from '@/components/ui';
import { TYPED_LIMIT } from '@/domain/questions/keyboard';
import { canSubmitTyped } from '@/domain/questions/marking';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { InputLayout } from './InputLayout';
import { LetterKeys } from './LetterKeys';
import type { InputProps } from './types';

/** The field keeps the focus without opening the phone's keyboard, so a hardware one works too, dead keys included. */
export function TypedInput({ answer, onAnswer, children }: InputProps<'type'>): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const text = useTextStyle('tile', 'ink', true);
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const onLetter = useCallback((letter: string) => {
    setTyped((before) => (before + letter).slice(0, TYPED_LIMIT));
    field.current?.focus();
  }, []);
  const onErase = useCallback(() => {
    setTyped((before) => before.normalize('NFC').slice(0, -1));
    field.current?.focus();
  }, []);
  const submit = (): void => void (canSubmitTyped(typed) && onAnswer(typed));
  const look = !answer
    ? 'border-warm bg-card'
    : answer.verdict.correct
      ? 'border-good bg-goodtint'
      : 'border-bad bg-badtint';

  const footer = (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row gap-2`}>
        <TextInput
          ref={field}
          testID="typed"
          aria-label={t('play.yourAnswer')}
          value={answer ? answer.verdict.given : typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          submitBehavior="submit"
          maxLength={TYPED_LIMIT}
          maxFontSizeMultiplier={1.5}
          readOnly={!!answer}
          autoFocus
          inputMode="none"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          style={[text, tw.style('min-h-14 min-w-0 flex-1 rounded-xl border-2 px-3', look)]}
        />
        <Button
          testID="submit"
          label="OK"
          aria-label={t('play.submit')}
          disabled={!canSubmitTyped(typed)}
          onPress={submit}
        />
      </View>
      <LetterKeys onLetter={onLetter} onErase={onErase} />
    </View>
  );
  return <InputLayout footer={footer}>{children}</InputLayout>;
}

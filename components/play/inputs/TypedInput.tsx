import { useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Button } from '@/components/ui';
import { TYPED_LIMIT } from '@/domain/questions/keyboard';
import { canSubmitTyped } from '@/domain/questions/marking';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { Statement } from '../Statement';
import { InputLayout } from './InputLayout';
import { LetterKeys } from './LetterKeys';
import { LetterTiles } from './LetterTiles';
import type { InputProps } from './types';

/**
 * Letters go at the end of the sentence's blank. An unseen field keeps the focus without opening the phone's keyboard,
 * so that a hardware one works too, dead keys included.
 */
export function TypedInput({ question, answer, onAnswer }: InputProps<'type'>): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const [caretMoves, setCaretMoves] = useState(0);
  // A new object each time that the caret is moved, which puts it back at the end.
  const caret = { start: typed.length, end: typed.length, caretMoves };

  function edit(change: (before: string) => string): void {
    setTyped((before) => change(before).slice(0, TYPED_LIMIT));
    field.current?.focus();
  }

  function submit(): void {
    if (canSubmitTyped(typed)) onAnswer(typed);
  }

  const keys = {
    onLetter: (letter: string) => edit((before) => before + letter),
    onErase: () => edit((before) => before.normalize('NFC').slice(0, -1)),
    submit: (
      <Button
        testID="submit"
        icon={question.letterTiles && 'checkmark'}
        label="OK"
        aria-label={t('play.submit')}
        disabled={!canSubmitTyped(typed)}
        onPress={submit}
        style={tw`min-h-12 flex-1 px-0 py-0`}
      />
    ),
  };

  const footer = (
    <>
      <TextInput
        ref={field}
        testID="typed"
        aria-label={t('play.yourAnswer')}
        value={typed}
        selection={caret}
        onSelectionChange={({ nativeEvent }) =>
          nativeEvent.selection.start < typed.length && setCaretMoves(caretMoves + 1)
        }
        onChangeText={setTyped}
        onSubmitEditing={submit}
        submitBehavior="submit"
        maxLength={TYPED_LIMIT}
        readOnly={!!answer}
        autoFocus
        caretHidden
        inputMode="none"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={tw`absolute h-1 w-1 opacity-0`}
      />
      {question.letterTiles ? (
        <LetterTiles letters={question.letterTiles} {...keys} />
      ) : (
        <LetterKeys {...keys} />
      )}
    </>
  );
  return (
    <InputLayout
      question={question}
      statement={<Statement grows question={question} answer={answer} typed={typed} />}
      footer={footer}
    />
  );
}

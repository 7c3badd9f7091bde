import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/lib/theme';
import { InputLayout } from './InputLayout';
import { pickState, Tile } from './Tile';
import type { InputProps } from './types';

/** Choices of this many characters or fewer sit side by side. */
const SHORT = 3;

export function ChoiceInput({
  question,
  answer,
  onAnswer,
  children,
}: InputProps<'mcq'>): ReactElement {
  const { tw } = useTheme();
  const sideBySide = question.choices.every((choice) => [...choice].length <= SHORT);
  return (
    <InputLayout>
      {children}
      <View style={tw.style('gap-3', sideBySide && 'flex-row flex-wrap')}>
        {question.choices.map((choice) => (
          <Tile
            key={choice}
            testID="choice"
            label={choice}
            kind={sideBySide ? 'letter' : 'tile'}
            state={pickState(choice, question.answer, answer?.given)}
            onPress={() => onAnswer(choice)}
            style={sideBySide ? tw`min-h-24 grow basis-14` : tw`min-h-15`}
          />
        ))}
      </View>
    </InputLayout>
  );
}

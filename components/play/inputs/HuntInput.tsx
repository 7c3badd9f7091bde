import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '@/components/ui';
import { tokenize } from '@/domain/common/text';
import { useTheme } from '@/lib/theme';
import { Statement } from '../Statement';
import { InputLayout } from './InputLayout';
import { pickState, Tile } from './Tile';
import type { InputProps } from './types';

/** Punctuation stands beside its word, and cannot be tapped. Once answered, the faulty word gives way to its repair. */
export function HuntInput({ question, answer, onAnswer }: InputProps<'findError'>): ReactElement {
  const { tw } = useTheme();
  return (
    <InputLayout
      question={question}
      statement={<Statement textless question={question} answer={answer} />}
    >
      <View
        style={tw`grow flex-row flex-wrap content-center items-center justify-center gap-2 rounded-2xl bg-muted p-2`}
      >
        {tokenize(question.text).map(({ before, word, after }, i) => (
          <View key={i} style={tw`max-w-full flex-row items-center`}>
            {before ? (
              <Txt french kind="question">
                {before}
              </Txt>
            ) : null}
            <Tile
              testID="word"
              kind="question"
              label={answer && word === question.answer ? question.repair : word}
              state={pickState(word, question.answer, answer?.given)}
              onPress={() => onAnswer(word)}
              style={tw`shrink`}
            />
            {after ? (
              <Txt french kind="question" style={tw`pl-0.5`}>
                {after}
              </Txt>
            ) : null}
          </View>
        ))}
      </View>
    </InputLayout>
  );
}

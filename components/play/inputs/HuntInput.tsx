import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '@/components/ui';
import type { TextKind } from '@/constants/theme';
import { tokenize } from '@/domain/common/text';
import { isLearningToRead } from '@/domain/questions/reading';
import { useTheme } from '@/lib/theme';
import { Statement } from '../Statement';
import { InputLayout } from './InputLayout';
import { pickState, Tile, type TileState } from './Tile';
import type { InputProps } from './types';

interface WordProps {
  before: string;
  word: string;
  after: string;
  label: string;
  kind: TextKind;
  state: TileState;
  onAnswer: (word: string) => void;
}

/** Punctuation stands beside its word, and cannot be tapped. */
function Word({ before, word, after, label, kind, state, onAnswer }: WordProps): ReactElement {
  const { tw } = useTheme();
  const tile = (
    <Tile
      testID="word"
      kind={kind}
      label={label}
      state={state}
      onPress={() => onAnswer(word)}
      style={tw`shrink`}
    />
  );
  if (!before && !after) return tile;

  return (
    <View style={tw`max-w-full flex-row items-center`}>
      {before ? (
        <Txt french kind={kind}>
          {before}
        </Txt>
      ) : null}
      {tile}
      {after ? (
        <Txt french kind={kind} style={tw`pl-0.5`}>
          {after}
        </Txt>
      ) : null}
    </View>
  );
}

/** Once answered, the faulty word gives way to its repair. */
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
        {tokenize(question.text).map((token, i) => (
          <Word
            key={i}
            {...token}
            kind={isLearningToRead(question.grade) ? 'letter' : 'question'}
            label={answer && token.word === question.answer ? question.repair : token.word}
            state={pickState(token.word, question.answer, answer?.given)}
            onAnswer={onAnswer}
          />
        ))}
      </View>
    </InputLayout>
  );
}

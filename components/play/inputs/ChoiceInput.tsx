import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Squeeze } from '@/components/ui';
import { splitPicture } from '@/domain/questions/pictures';
import { isLearningToRead, spokenChoice } from '@/domain/questions/reading';
import { useTheme } from '@/lib/theme';
import { ItemSpeaker } from '../SpeakerButton';
import { Statement } from '../Statement';
import { InputLayout } from './InputLayout';
import { pickState, Tile, type TileState } from './Tile';
import type { InputProps } from './types';

/** Choices of this many letters or fewer sit side by side. */
const SHORT = 3;

interface ChoiceProps extends Omit<InputProps<'mcq'>, 'answer'> {
  choice: string;
  sideBySide: boolean;
  state: TileState;
}

function Choice({ question, choice, sideBySide, state, onAnswer }: ChoiceProps): ReactElement {
  const { tw } = useTheme();
  const said = spokenChoice(question, choice);
  return (
    <View style={tw.style('items-center gap-2', sideBySide ? 'flex-1' : 'grow flex-row')}>
      <Tile
        testID="choice"
        label={choice}
        said={said}
        aria-label={question.pictureNames?.[choice]}
        kind={sideBySide ? 'letter' : 'tile'}
        pictureSize={sideBySide ? (question.choices.length > 2 ? 68 : 88) : 36}
        state={state}
        onPress={() => onAnswer(choice)}
        style={tw.style('self-stretch', sideBySide ? 'min-h-18 grow px-1' : 'flex-1')}
      />
      {said && isLearningToRead(question.grade) ? <ItemSpeaker text={said} /> : null}
    </View>
  );
}

function Choices({ question, answer, onAnswer }: InputProps<'mcq'>): ReactElement {
  const { tw } = useTheme();
  const tight = useContext(Squeeze) > 1;
  const sideBySide = question.choices.every((choice) => splitPicture(choice).words.length <= SHORT);
  const gap = tight ? 'gap-1.5' : 'gap-3';

  return (
    <View
      style={tw.style(
        'grow',
        gap,
        sideBySide
          ? ['flex-row', question.pictureNames ? 'max-h-72' : 'max-h-32'].join(' ')
          : 'max-h-80',
      )}
    >
      {question.choices.map((choice) => (
        <Choice
          key={choice}
          question={question}
          choice={choice}
          sideBySide={sideBySide}
          state={pickState(choice, question.answer, answer?.given)}
          onAnswer={onAnswer}
        />
      ))}
    </View>
  );
}

export function ChoiceInput(props: InputProps<'mcq'>): ReactElement {
  return (
    <InputLayout
      question={props.question}
      statement={<Statement grows question={props.question} answer={props.answer} />}
    >
      <Choices {...props} />
    </InputLayout>
  );
}

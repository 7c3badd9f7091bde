import { useContext, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Squeeze, Txt } from '@/components/ui';
import type { TextKind } from '@/constants/theme';
import { spokenChoice } from '@/domain/questions/reading';
import { useSay } from '@/hooks/useSpeech';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { Statement } from '../Statement';
import { InputLayout } from './InputLayout';
import { Tile } from './Tile';
import type { InputProps } from './types';

/** A placed tile keeps its room, so that the others do not move under the finger, unless the screen has none to spare. */
function Vacancy({ kind, label }: { kind: TextKind; label: string }): ReactElement | null {
  const { tw } = useTheme();
  if (useContext(Squeeze) > 1) return null;
  return (
    <View aria-hidden style={tw`max-w-full rounded-2xl bg-muted`}>
      <Tile kind={kind} label={label} disabled style={tw`opacity-0`} />
    </View>
  );
}

export function OrderInput({ question, answer, onAnswer }: InputProps<'order'>): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const say = useSay();
  const { choices } = question;
  /** Places in `choices`, since two tiles may read the same. */
  const [placed, setPlaced] = useState<number[]>([]);
  // The line holds as many tiles as the answer, so the spare ones stay out.
  const isFull = placed.length === question.answer.length;
  const state = !answer ? 'selected' : answer.verdict.correct ? 'right' : 'wrong';
  const kind = question.separator ? 'tile' : 'letter';

  function place(tile: number): void {
    if (answer || isFull || placed.includes(tile)) return;
    const said = spokenChoice(question, choices[tile]);
    if (said) say?.(said);
    setPlaced([...placed, tile]);
  }

  function takeBack(tile: number): void {
    if (!answer) setPlaced(placed.filter((other) => other !== tile));
  }

  return (
    <InputLayout
      question={question}
      statement={<Statement question={question} answer={answer} />}
      footerIsIdle={!isFull}
      footer={
        <Button
          testID="submit"
          icon="checkmark"
          label={t('play.submit')}
          disabled={!isFull}
          onPress={() => onAnswer(placed.map((tile) => choices[tile]))}
        />
      }
    >
      <View
        style={tw`min-h-13 grow flex-row flex-wrap content-center items-center justify-center gap-1.5 rounded-2xl border-2 border-dashed border-edge p-1.5`}
      >
        {placed.length === 0 && (
          <Txt color="soft" centered style={tw`shrink`}>
            {t('play.yourSentence')}
          </Txt>
        )}
        {placed.map((tile) => (
          <Tile
            key={tile}
            testID="placed"
            kind={kind}
            label={choices[tile]}
            aria-label={t('play.takeBack', { tile: choices[tile] })}
            state={state}
            onPress={() => takeBack(tile)}
          />
        ))}
      </View>
      <View style={tw`flex-row flex-wrap justify-center gap-2`}>
        {choices.map((label, tile) =>
          placed.includes(tile) ? (
            <Vacancy key={tile} kind={kind} label={label} />
          ) : (
            <Tile
              key={tile}
              testID="tile"
              said={spokenChoice(question, label)}
              kind={kind}
              label={label}
              disabled={isFull}
              onPress={() => place(tile)}
              style={isFull && tw`border-dashed bg-muted`}
            />
          ),
        )}
      </View>
    </InputLayout>
  );
}

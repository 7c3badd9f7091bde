import { useContext, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Squeeze, Txt } from '@/components/ui';
import { isLearningToRead, spokenBin, spokenChoice } from '@/domain/questions/reading';
import { usePlainBins } from '@/hooks/usePlainBins';
import { useSay } from '@/hooks/useSpeech';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { WORD_CLASSES, type WordClass } from '@/types/content';
import { Statement } from '../Statement';
import { Bin } from './Bin';
import { DraggableTile } from './DraggableTile';
import { InputLayout } from './InputLayout';
import type { TileState } from './Tile';
import type { InputProps } from './types';

function SortHelp(): ReactElement | null {
  const t = useWording();
  return useContext(Squeeze) > 1 ? null : (
    <Txt kind="small" color="soft" centered>
      {t('play.sortHelp')}
    </Txt>
  );
}

export function SortInput({ question, answer, onAnswer }: InputProps<'sort'>): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const voice = useSay();
  const plain = usePlainBins(question);
  /** The bin that each card lies in. */
  const [bins, setBins] = useState<(WordClass | undefined)[]>(() =>
    question.choices.map(() => undefined),
  );
  const [held, setHeld] = useState<number>();
  const views = useRef<Partial<Record<WordClass, View | null>>>({});
  const sorted = bins.filter((bin) => bin !== undefined);
  const isDone = sorted.length === bins.length;

  function say(text: string | undefined): void {
    if (text && isLearningToRead(question.grade)) voice?.(text);
  }

  function hold(card: number): void {
    say(spokenChoice(question, question.choices[card]));
    setHeld(card);
  }

  function place(card: number, bin: WordClass): void {
    if (answer) return;
    setBins((all) => all.map((other, i) => (i === card ? bin : other)));
    setHeld(undefined);
  }

  function drop(card: number, x: number, y: number): void {
    for (const bin of WORD_CLASSES) {
      views.current[bin]?.measure((_x, _y, width, height, left, top) => {
        if (x >= left && x <= left + width && y >= top && y <= top + height) place(card, bin);
      });
    }
  }

  /** With a word in hand, a tap on a word that lies in another bin is a tap on that bin. */
  function tapCard(card: number): void {
    const bin = bins[card];
    if (bin && held !== undefined && bins[held] !== bin) place(held, bin);
    else if (card === held) setHeld(undefined);
    else hold(card);
  }

  function stateOf(card: number): TileState {
    if (answer) return bins[card] === question.answer[card] ? 'right' : 'wrong';
    return card === held ? 'selected' : 'idle';
  }

  const cardsIn = (bin: WordClass | undefined): (ReactElement | false)[] =>
    question.choices.map(
      (face, card) =>
        bins[card] === bin && (
          <DraggableTile
            key={face}
            label={face}
            said={spokenChoice(question, face)}
            description={[
              question.pictureNames?.[face] ?? face,
              bin && t('play.bin', { name: bin }),
              card === held && t('play.inHand'),
            ]
              .filter(Boolean)
              .join(', ')}
            state={stateOf(card)}
            locked={!!answer}
            onTap={() => tapCard(card)}
            onLift={() => hold(card)}
            onDrop={(x, y) => drop(card, x, y)}
          />
        ),
    );
  const holdsCardInHand = (bin: WordClass | undefined): boolean =>
    held !== undefined && bins[held] === bin;

  return (
    <InputLayout
      question={question}
      statement={<Statement question={question} answer={answer} />}
      footer={
        isDone && (
          <Button
            testID="submit"
            icon="checkmark"
            label={t('play.submit')}
            onPress={() => onAnswer(sorted)}
          />
        )
      }
    >
      {!isDone && (
        <View
          style={tw.style(
            'flex-row flex-wrap justify-center gap-1.5',
            holdsCardInHand(undefined) ? 'z-10' : 'z-0',
          )}
        >
          {cardsIn(undefined)}
        </View>
      )}
      {WORD_CLASSES.map((bin) => (
        <Bin
          key={bin}
          ref={(view) => void (views.current[bin] = view)}
          bin={bin}
          plain={plain}
          inviting={held !== undefined}
          raised={holdsCardInHand(bin)}
          onPress={() => (held === undefined ? say(spokenBin(bin)) : place(held, bin))}
        >
          {cardsIn(bin)}
        </Bin>
      ))}
      {sorted.length === 0 && <SortHelp />}
    </InputLayout>
  );
}

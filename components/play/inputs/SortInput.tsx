import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Emoji, Tap, Txt } from '@/components/ui';
import { BINS } from '@/constants/modes';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { WORD_CLASSES, type WordClass } from '@/types/content';
import { InputLayout } from './InputLayout';
import { DraggableTile } from './DraggableTile';
import type { TileState } from './Tile';
import type { InputProps } from './types';

function BinLabel({ bin, beginner }: { bin: WordClass; beginner: boolean }): ReactElement {
  const { tw } = useTheme();
  const { picture, question, model } = BINS[bin];
  return (
    <View
      aria-hidden
      style={[tw`min-h-12 max-w-full flex-row items-center gap-2`, { pointerEvents: 'none' }]}
    >
      <Emoji size={24}>{picture}</Emoji>
      <View style={tw`shrink`}>
        <Txt french kind={beginner ? 'strong' : 'heading'} color="info">
          {beginner ? question : bin}
        </Txt>
        {beginner && <Txt french kind="small" color="info">{`${model} · ${bin}`}</Txt>}
      </View>
    </View>
  );
}

export function SortInput({
  question,
  answer,
  onAnswer,
  children,
}: InputProps<'sort'>): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const [bins, setBins] = useState<(WordClass | undefined)[]>(() =>
    question.choices.map(() => undefined),
  );
  const [held, setHeld] = useState<number>();
  const views = useRef<Partial<Record<WordClass, View | null>>>({});
  const sorted = bins.filter((bin) => bin !== undefined);

  function place(card: number | undefined, bin: WordClass): void {
    if (answer || card === undefined) return;
    setBins((all) => all.map((other, i) => (i === card ? bin : other)));
    setHeld(undefined);
  }

  function drop(card: number, x: number, y: number): void {
    for (const bin of WORD_CLASSES) {
      views.current[bin]?.measure(
        (_x, _y, width, height, left, top) =>
          x >= left && x <= left + width && y >= top && y <= top + height && place(card, bin),
      );
    }
  }

  /** With a word in hand, a tap on a word that lies in another bin is a tap on that bin. */
  function tap(card: number): void {
    const bin = bins[card];
    if (bin && held !== undefined && bins[held] !== bin) place(held, bin);
    else setHeld(card === held ? undefined : card);
  }

  const stateOf = (card: number): TileState =>
    answer
      ? bins[card] === question.answer[card]
        ? 'right'
        : 'wrong'
      : card === held
        ? 'selected'
        : 'idle';
  const cardsIn = (bin: WordClass | undefined): (ReactElement | false)[] =>
    question.choices.map(
      (word, card) =>
        bins[card] === bin && (
          <DraggableTile
            key={word}
            label={word}
            spoken={[word, bin && t('play.bin', { name: bin }), card === held && t('play.inHand')]
              .filter(Boolean)
              .join(', ')}
            state={stateOf(card)}
            locked={!!answer}
            onTap={() => tap(card)}
            onLift={() => setHeld(card)}
            onDrop={(x, y) => drop(card, x, y)}
          />
        ),
    );
  const layerOf = (bin: WordClass | undefined): { zIndex: number } => ({
    zIndex: held !== undefined && bins[held] === bin ? 1 : 0,
  });

  const done = sorted.length === bins.length;
  return (
    <InputLayout
      footer={
        done ? (
          <Button
            testID="submit"
            icon="checkmark"
            label={t('play.submit')}
            onPress={() => onAnswer(sorted)}
          />
        ) : undefined
      }
    >
      {children}
      {!done && (
        <View style={[tw`flex-row flex-wrap justify-center gap-2`, layerOf(undefined)]}>
          {cardsIn(undefined)}
        </View>
      )}
      {WORD_CLASSES.map((bin) => (
        <View
          key={bin}
          ref={(view) => void (views.current[bin] = view)}
          collapsable={false}
          style={[
            tw.style(
              'grow flex-row flex-wrap content-center items-center gap-2 rounded-2xl border-2 bg-infotint px-3 py-1.5',
              held === undefined ? 'border-infotint' : 'border-dashed border-info',
            ),
            layerOf(bin),
          ]}
        >
          <Tap
            testID={`bin-${bin}`}
            aria-label={t('play.bin', { name: bin })}
            accessibilityHint={t('play.sortHelp')}
            onPress={() => place(held, bin)}
            style={StyleSheet.absoluteFill}
          />
          <BinLabel bin={bin} beginner={question.grade === 'CP'} />
          {cardsIn(bin)}
        </View>
      ))}
      {sorted.length === 0 && (
        <Txt kind="small" color="soft" centered>
          {t('play.sortHelp')}
        </Txt>
      )}
    </InputLayout>
  );
}

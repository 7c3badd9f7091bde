import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Txt } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { InputLayout } from './InputLayout';
import { Tile } from './Tile';
import type { InputProps } from './types';

export function OrderInput({
  question: { choices },
  answer,
  onAnswer,
  children,
}: InputProps<'order'>): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  /** Places in `choices`, since two tiles may read the same. */
  const [placed, setPlaced] = useState<number[]>([]);
  const state = !answer ? 'selected' : answer.verdict.correct ? 'right' : 'wrong';

  function move(tile: number, onLine: boolean): void {
    if (!answer)
      setPlaced((tiles) => [...tiles.filter((other) => other !== tile), ...(onLine ? [tile] : [])]);
  }

  return (
    <InputLayout
      footer={
        <Button
          testID="submit"
          icon="checkmark"
          label={t('play.submit')}
          disabled={placed.length < choices.length}
          onPress={() => onAnswer(placed.map((tile) => choices[tile]))}
        />
      }
    >
      {children}
      <View
        style={tw`min-h-24 grow flex-row flex-wrap content-center items-center justify-center gap-2 rounded-2xl border-2 border-dashed border-edge p-2`}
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
            label={choices[tile]}
            aria-label={t('play.takeBack', { tile: choices[tile] })}
            state={state}
            onPress={() => move(tile, false)}
          />
        ))}
      </View>
      <View style={tw`flex-row flex-wrap justify-center gap-2`}>
        {choices.map((label, tile) =>
          // A placed tile keeps its room, so that the others do not move under the finger.
          placed.includes(tile) ? (
            <View key={tile} aria-hidden style={tw`max-w-full rounded-2xl bg-muted`}>
              <Tile label={label} disabled style={tw`opacity-0`} />
            </View>
          ) : (
            <Tile key={tile} testID="tile" label={label} onPress={() => move(tile, true)} />
          ),
        )}
      </View>
      <View style={tw`-mt-3 grow`} />
    </InputLayout>
  );
}

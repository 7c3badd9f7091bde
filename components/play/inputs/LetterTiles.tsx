import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { TAPS_REPEAT } from '@/lib/taps';
import { useTheme } from '@/lib/theme';
import { useKeyName, type KeysProps } from './Key';
import { Tile } from './Tile';

/** A beginner's few large letters, in place of the keys. Each can be used again. */
export function LetterTiles({
  letters,
  onLetter,
  onErase,
  submit,
}: KeysProps & { letters: string[] }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const nameOf = useKeyName();
  const perRow = Math.ceil(letters.length / 2);

  return (
    <View testID="keys" style={tw`gap-2`}>
      {[letters.slice(0, perRow), letters.slice(perRow)].map((row, i) => (
        <View key={i} {...TAPS_REPEAT} style={tw`flex-row gap-2`}>
          {row.map((letter) => (
            <Tile
              key={letter}
              kind="letter"
              label={letter === ' ' ? '␣' : letter}
              aria-label={nameOf(letter)}
              focusable={false}
              onPress={() => onLetter(letter)}
              style={tw`min-h-16 flex-1 px-0`}
            />
          ))}
        </View>
      ))}
      <View style={tw`min-h-14 flex-row gap-2`}>
        <View {...TAPS_REPEAT} style={tw`w-1/3`}>
          <Tap
            aria-label={t('play.eraseKey')}
            focusable={false}
            onPress={onErase}
            style={tw`flex-1 items-center justify-center rounded-full border-2 border-edge bg-muted`}
          >
            <Icon name="backspace-outline" size={30} />
          </Tap>
        </View>
        {submit}
      </View>
    </View>
  );
}

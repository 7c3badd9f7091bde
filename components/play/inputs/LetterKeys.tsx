import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Txt } from '@/components/ui';
import { KEY_ROWS } from '@/domain/questions/keyboard';
import { useWording } from '@/hooks/useWording';
import { TAPS_REPEAT } from '@/lib/taps';
import { useTheme } from '@/lib/theme';
import { Key, useKeyName, type KeysProps } from './Key';

const [ACCENTS, TOP, MIDDLE, BOTTOM, SIGNS] = KEY_ROWS;

function LetterRow({
  letters,
  onLetter,
}: {
  letters: string;
  onLetter: KeysProps['onLetter'];
}): ReactElement[] {
  const nameOf = useKeyName();
  return [...letters].map((letter) => (
    <Key
      key={letter}
      label={nameOf(letter)}
      ground={/[a-z’-]/i.test(letter) ? 'card' : 'infotint'}
      onPress={() => onLetter(letter)}
    >
      <Txt kind="tile" maxFontSizeMultiplier={1.3}>
        {letter}
      </Txt>
    </Key>
  ));
}

/** The app's own keys: a phone's keyboard corrects and suggests even when asked not to. */
export function LetterKeys({ onLetter, onErase, submit }: KeysProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const [capital, setCapital] = useState(false);
  const cased = (letters: string): string => (capital ? letters.toUpperCase() : letters);

  function press(letter: string): void {
    onLetter(letter);
    setCapital(false);
  }

  return (
    <View testID="keys" style={tw`-mx-3`}>
      <View {...TAPS_REPEAT}>
        {[ACCENTS, TOP, MIDDLE].map((letters) => (
          <View key={letters} style={tw`flex-row`}>
            <LetterRow letters={cased(letters)} onLetter={press} />
          </View>
        ))}
        <View style={tw`flex-row`}>
          <Key
            label={t('play.capitalKey')}
            width={2}
            ground={capital ? 'warmtint' : 'muted'}
            onPress={() => setCapital(!capital)}
          >
            <Txt kind="strong" maxFontSizeMultiplier={1.3}>
              {capital ? 'a' : 'A'}
            </Txt>
            <View style={tw`absolute left-1`}>
              <Icon name={capital ? 'arrow-down' : 'arrow-up'} size={16} />
            </View>
          </Key>
          <LetterRow letters={cased(BOTTOM)} onLetter={press} />
          <Key label={t('play.eraseKey')} width={2} ground="muted" onPress={onErase}>
            <Icon name="backspace-outline" />
          </Key>
        </View>
      </View>
      <View style={tw`flex-row gap-1`}>
        <View {...TAPS_REPEAT} style={tw`w-3/4 flex-row`}>
          <LetterRow letters={cased(SIGNS)} onLetter={press} />
          <Key label={t('play.spaceKey')} width={2.5} onPress={() => press(' ')}>
            <Txt kind="small" color="soft" maxFontSizeMultiplier={1.2}>
              {t('play.spaceKey')}
            </Txt>
          </Key>
        </View>
        {submit}
      </View>
    </View>
  );
}

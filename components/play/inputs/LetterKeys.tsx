import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Txt } from '@/components/ui';
import { KEY_ROWS } from '@/domain/questions/keyboard';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

function Key({
  label,
  width = 1,
  ground = 'card',
  onPress,
  children,
}: {
  label: string;
  width?: number;
  ground?: string;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  const { tw } = useTheme();
  // The gap between keys is inside each key's target.
  return (
    <Tap
      aria-label={label}
      focusable={false}
      onPress={onPress}
      style={[tw`h-12 p-0.5`, { flex: width }]}
    >
      <View
        style={tw.style(
          'flex-1 items-center justify-center rounded-lg border border-edge',
          `bg-${ground}`,
        )}
      >
        {children}
      </View>
    </Tap>
  );
}

/** The app's own keys: a phone's keyboard corrects and suggests even when asked not to. */
export const LetterKeys = memo(function LetterKeys({
  onLetter,
  onErase,
}: {
  onLetter: (letter: string) => void;
  onErase: () => void;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const [capital, setCapital] = useState(false);
  const names: Record<string, string> = { '’': t('play.apostropheKey'), '-': t('play.hyphenKey') };

  function press(letter: string): void {
    onLetter(letter);
    setCapital(false);
  }

  const keys = (row: string): ReactElement[] =>
    [...(capital ? row.toUpperCase() : row)].map((letter) => (
      <Key
        key={letter}
        label={names[letter] ?? letter}
        ground={/[a-z’-]/i.test(letter) ? 'card' : 'infotint'}
        onPress={() => press(letter)}
      >
        <Txt kind="tile" maxFontSizeMultiplier={1.3}>
          {letter}
        </Txt>
      </Key>
    ));

  const [accents, top, middle, bottom, signs] = KEY_ROWS;
  return (
    <View testID="keys" style={tw`-mx-3`}>
      {[accents, top, middle].map((row) => (
        <View key={row} style={tw`flex-row`}>
          {keys(row)}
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
        {keys(bottom)}
        <Key label={t('play.eraseKey')} width={2} ground="muted" onPress={onErase}>
          <Icon name="backspace-outline" />
        </Key>
      </View>
      <View style={tw`flex-row`}>
        {keys(signs)}
        <Key label={t('play.spaceKey')} width={5} onPress={() => press(' ')}>
          <Txt color="soft" maxFontSizeMultiplier={1.3}>
            {t('play.spaceKey')}
          </Txt>
        </Key>
      </View>
    </View>
  );
});

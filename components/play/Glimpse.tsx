import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Txt } from '@/components/ui';
import { useSay } from '@/hooks/useSpeech';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

/** Long enough to read, and too short to copy. */
const SHOWN_MS = { start: 2000, aCharacter: 100 };

interface GlimpseProps {
  words: string;
  /** What the child has written. Writing hides the words. */
  typed?: string;
}

/** Shows for a moment what the voice says: at once with no voice, and otherwise for a child who can't listen. */
export function Glimpse({ words, typed = '' }: GlimpseProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const hasVoice = !!useSay();
  /** What was written when the child last asked, or null once the words are hidden. */
  const [askedAt, setAskedAt] = useState<string | null>();
  const shownAt = askedAt === undefined && !hasVoice ? '' : askedAt;

  useEffect(() => {
    if (typeof shownAt !== 'string') return undefined;
    const timer = setTimeout(
      () => setAskedAt(null),
      SHOWN_MS.start + SHOWN_MS.aCharacter * words.length,
    );
    return () => clearTimeout(timer);
  }, [shownAt, words]);

  if (shownAt === typed)
    return (
      <View
        testID="glimpse"
        style={tw`min-h-12 justify-center self-center rounded-2xl bg-infotint px-4`}
      >
        <Txt french kind="title" color="info" centered>
          {words}
        </Txt>
      </View>
    );
  return (
    <Tap
      testID="cannot-listen"
      onPress={() => setAskedAt(typed)}
      style={tw`min-h-12 flex-row items-center gap-2 self-center px-2`}
    >
      <Icon name="eye" color="info" />
      <Txt kind="strong" color="info" style={tw`shrink underline`}>
        {t(hasVoice ? 'play.cannotListen' : 'play.showAgain')}
      </Txt>
    </Tap>
  );
}

import type { ReactElement } from 'react';
import { RoundButton } from '@/components/ui';
import { isLearningToRead } from '@/domain/questions/reading';
import { inTurn, speakable } from '@/domain/questions/spoken';
import { useChild } from '@/hooks/useChild';
import { useSay, useSpeech } from '@/hooks/useSpeech';
import { useWording } from '@/hooks/useWording';
import { TRANSLATORS, type Translate } from '@/lib/wording';

interface SpeakerButtonProps {
  text: string;
  unasked?: string;
}

/** Reads `text` when tapped, and `unasked` at once. Hidden on a device with no French voice. */
export function SpeakerButton({ text, unasked }: SpeakerButtonProps): ReactElement | null {
  const t = useWording();
  const read = useSpeech(text, unasked);
  return read ? (
    <RoundButton tinted icon="volume-high" label={t('common.listen')} onPress={read} />
  ) : null;
}

/** Says one item among several, such as a choice or a game. */
export function ItemSpeaker({ text }: { text: string }): ReactElement | null {
  const t = useWording();
  const say = useSay();
  if (!say) return null;
  return (
    <RoundButton
      tinted
      icon="volume-medium"
      label={t('play.hear', { text })}
      onPress={() => say(text)}
    />
  );
}

/** A screen's own words for the voice, which speaks French whatever the interface's language. */
export const inFrench = (lines: (say: Translate) => (string | undefined)[]): string =>
  inTurn(lines(TRANSLATORS.fr).map((line) => line && speakable(line)));

/** Reads a screen's words: unasked, to a child who is learning to read. */
export function ScreenVoice({ lines }: { lines: Parameters<typeof inFrench>[0] }): ReactElement {
  const text = inFrench(lines);
  const unasked = isLearningToRead(useChild().grade);
  return <SpeakerButton text={text} unasked={unasked ? text : undefined} />;
}

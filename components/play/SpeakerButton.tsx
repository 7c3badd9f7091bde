import type { ReactElement } from 'react';
import { RoundButton } from '@/components/ui';
import { useSpeech } from '@/hooks/useSpeech';
import { useWording } from '@/hooks/useWording';

/** Reads `text` when tapped, and `unasked` at once. Hidden on a device with no French voice. */
export function SpeakerButton({
  text,
  unasked,
}: {
  text: string;
  unasked?: string;
}): ReactElement | null {
  const t = useWording();
  const read = useSpeech(text, unasked);
  return read ? (
    <RoundButton tinted icon="volume-high" label={t('common.listen')} onPress={read} />
  ) : null;
}

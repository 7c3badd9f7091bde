import type { ReactElement } from 'react';
import { inFrench, ItemSpeaker } from '@/components/play/SpeakerButton';
import { isLearningToRead } from '@/domain/questions/reading';
import { useChild } from '@/hooks/useChild';
import type { Mode } from '@/types/play';

/** Says a game's name and aim, to a child who is learning to read. */
export function GameSpeaker({ mode }: { mode: Mode }): ReactElement | null {
  if (!isLearningToRead(useChild().grade)) return null;
  return (
    <ItemSpeaker
      text={inFrench((say) => [say(`home.modes.${mode}.name`), say(`home.modes.${mode}.about`)])}
    />
  );
}

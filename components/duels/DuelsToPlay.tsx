import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useChild } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { openClassmates } from '@/lib/navigation';
import { useDuelCounts } from '@/store/duelCounts';

/** Tells the child, on Home, that a duel waits for them. */
export function DuelsToPlay(): ReactElement | null {
  const t = useWording();
  const { id, classCode } = useChild();
  const count = useDuelCounts((counts) => counts[id]);
  if (!classCode || !count) return null;
  return (
    <Button
      testID="duels-to-play"
      look="outlined"
      icon="people"
      label={t('duels.toPlay', { count })}
      onPress={openClassmates}
    />
  );
}

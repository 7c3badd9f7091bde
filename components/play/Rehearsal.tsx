import type { ReactElement } from 'react';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { Undrawn } from '@/components/ui';
import { ActiveChild } from '@/hooks/useChild';
import { useRehearsal } from '@/hooks/useRehearsal';
import { RoundScreen } from './RoundScreen';

/**
 * Renders rounds that nobody sees, while the child looks at the picker or Home. The selector's indexes
 * and each input's code and styles are built on their first use, which would otherwise follow a tap.
 */
export function Rehearsal(): ReactElement | null {
  const { scene, next } = useRehearsal();
  if (!scene) return null;
  const { child, session } = scene;
  return (
    <CrashBoundary unseen key={session.round.mode + session.phase}>
      <Undrawn onDone={next}>
        <ActiveChild value={child}>
          <RoundScreen session={session} />
        </ActiveChild>
      </Undrawn>
    </CrashBoundary>
  );
}

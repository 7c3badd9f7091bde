import type { ReactElement } from 'react';
import { WaitingRemovals } from '@/components/classes/WaitingRemovals';
import { LeftAside } from '@/components/shell/Mishaps';
import { tell } from '@/components/shell/toast';
import { useWording } from '@/hooks/useWording';
import { discardUnreadable } from '@/store/erasure';
import { useFamily } from '@/store/family';
import { ConfirmedButton } from './ConfirmedButton';

/** What went wrong and needs a parent: saves that cannot be opened, and unfinished removals. */
export function LooseEnds(): ReactElement {
  const t = useWording();
  const hasUnreadable = useFamily(({ leftAside }) =>
    Object.values(leftAside).includes('unreadable'),
  );

  async function discard(): Promise<void> {
    if (!(await discardUnreadable())) tell('error', t('safety.notErased'));
  }

  return (
    <>
      <LeftAside />
      {hasUnreadable && (
        <ConfirmedButton
          look="danger"
          label={t('safety.discard')}
          question={t('safety.discardTitle')}
          consequence={t('safety.discardBody')}
          onConfirmed={discard}
        />
      )}
      <WaitingRemovals />
    </>
  );
}

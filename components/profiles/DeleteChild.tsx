import type { ReactElement } from 'react';
import { ConfirmedButton } from '@/components/parent/ConfirmedButton';
import { tell } from '@/components/shell/toast';
import type { Child } from '@/domain/saves';
import { useChildName } from '@/hooks/useChildName';
import { useWording } from '@/hooks/useWording';
import { deleteChild } from '@/store/erasure';
import { sendRemovals } from '@/store/outbox';

export function DeleteChild({
  child,
  onDeleted,
}: {
  child: Child;
  onDeleted: () => void;
}): ReactElement {
  const t = useWording();
  const name = useChildName(child);

  async function remove(): Promise<void> {
    const deletion = deleteChild(child.id);
    onDeleted();
    if (await deletion) tell('success', t('safety.childDeleted'));
    else tell('error', t('safety.notErased'));
    await sendRemovals();
  }

  return (
    <ConfirmedButton
      look="danger"
      icon="trash"
      label={t('parent.deleteChild')}
      question={t('parent.deleteTitle', { name })}
      consequence={t('parent.deleteBody')}
      onConfirmed={remove}
    />
  );
}

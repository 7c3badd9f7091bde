import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { nameAmong } from '@/domain/family/names';
import { useWaitingRemovals } from '@/hooks/useClass';
import { useWording } from '@/hooks/useWording';
import { useFamily } from '@/store/family';

/** Says which children their classmates can still see, and what each removal waits for. */
export function WaitingRemovals(): ReactElement {
  const t = useWording();
  const children = useFamily((family) => family.children);
  const removals = useWaitingRemovals();
  return (
    <>
      {removals.map(({ classCode, memberId, waitsFor }) => {
        const child = children.find(({ id }) => id === memberId);
        const name = child ? nameAmong(child, children) : t('classes.removal.deletedChild');
        return (
          <Notice key={classCode + memberId} tone="warm">
            {t(`classes.removal.${waitsFor}`, { name, code: classCode })}
          </Notice>
        );
      })}
    </>
  );
}

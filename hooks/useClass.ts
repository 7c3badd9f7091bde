import type { Child } from '@/domain/saves';
import type { Failure } from '@/lib/http';
import { joinClass } from '@/store/accountClasses';
import { useFamily } from '@/store/family';
import { useStuckRemovals, type StuckRemoval } from '@/store/outbox';
import { isSame } from '@/store/removalQueue';
import { useAction, type Action } from './useAccount';

/** The server knows the class no more, or not the child in it under this account. */
export const isOutOfClass = (failure?: Failure): boolean =>
  failure === 'notYours' || failure === 'codeNotFound';

export const useClassJoin = (child: Child): Action<string> =>
  useAction((code) => joinClass(child, code));

/** The removals that failed and are still wanted. */
export function useWaitingRemovals(): StuckRemoval[] {
  const queued = useFamily((family) => family.device?.unsentRemovals);
  return useStuckRemovals().filter((stuck) => queued?.some((removal) => isSame(removal, stuck)));
}

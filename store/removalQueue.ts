import type { Device } from '@/domain/saves';
import { updateDevice, useFamily } from './family';

/** A membership that the server has yet to remove. */
export type Removal = Device['unsentRemovals'][number];

export const isSame = (a: Removal, b: Removal): boolean =>
  a.classCode === b.classCode && a.memberId === b.memberId;

export const queuedRemovals = (): Removal[] => useFamily.getState().device?.unsentRemovals ?? [];

export const isQueued = (removal: Removal): boolean =>
  queuedRemovals().some((other) => isSame(other, removal));

export function queueRemoval(removal: Removal): void {
  if (!isQueued(removal))
    updateDevice(({ unsentRemovals }) => ({ unsentRemovals: [...unsentRemovals, removal] }));
}

export const dropRemoval = (removal: Removal): void =>
  updateDevice(({ unsentRemovals }) => ({
    unsentRemovals: unsentRemovals.filter((other) => !isSame(other, removal)),
  }));

import type { Device } from '@/domain/saves';
import { failureOf, type Failure } from '@/lib/http';
import { asParent, loadToken } from './account';
import { dropRemoval, findChild, queuedRemovals, updateChild } from './family';

export type Removal = Device['unsentRemovals'][number];

/** Refusals of a score that no later try can change. */
const FINAL: Failure[] = ['duelExpired', 'duelNotFound', 'badScore', 'badRequest'];

let last: Promise<unknown> = Promise.resolve();

/** Changes to memberships take turns, so that a slow join cannot undo the removal that followed it. */
export function inTurn<T>(change: () => Promise<T>): Promise<T> {
  const result = last.then(change);
  last = result.catch(() => undefined);
  return result;
}

async function sendRemoval(removal: Removal): Promise<void> {
  // A child still in that class is what an interrupted deletion leaves.
  if (findChild(removal.memberId)?.classCode !== removal.classCode)
    await asParent((backend) => backend.removeMember(removal.classCode, removal.memberId));
  dropRemoval(removal);
}

/** Never rejects. A removal that fails, or that belongs to another account, stays queued. */
export function sendRemovals(): Promise<void> {
  return inTurn(async () => {
    await loadToken();
    await Promise.allSettled(queuedRemovals().map(sendRemoval));
  });
}

/** Sends a child's waiting scores. One that fails stays queued, and only an unreachable server makes this reject. */
export async function sendScores(childId: string): Promise<void> {
  for (const { duelId, score } of findChild(childId)?.unsentScores ?? []) {
    try {
      await asParent((backend) => backend.score(duelId, childId, score));
    } catch (error) {
      if (failureOf(error) === 'unreachable') throw error;
      if (!FINAL.includes(failureOf(error))) continue;
    }
    updateChild(childId, (child) => ({
      ...child,
      unsentScores: child.unsentScores.filter((unsent) => unsent.duelId !== duelId),
    }));
  }
}

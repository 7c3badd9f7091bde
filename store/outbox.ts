import { create } from 'zustand';
import { failureOf, type Failure } from '@/lib/http';
import { logError } from '@/lib/log';
import { hashSecret } from '@/lib/secrets';
import { leave } from '@/services/backend';
import { asParent, loadToken } from './account';
import { currentDevice, findChild, updateChild, useFamily } from './family';
import { dropRemoval, queuedRemovals, type Removal } from './removalQueue';

/** A queued removal that was tried and did not go through. */
export interface StuckRemoval extends Removal {
  /** `account`: only the account that enrolled the child can remove them. */
  waitsFor: 'connection' | 'account';
}

export const useStuckRemovals = create<StuckRemoval[]>(() => []);

const NEEDS_ACCOUNT: Failure[] = ['signedOut', 'notYours'];
/** Answers to a score that no later try can change. */
const FINAL: Failure[] = ['duelExpired', 'duelNotFound', 'badScore', 'badRequest'];

let last: Promise<unknown> = Promise.resolve();

/** Changes to memberships take turns, so that a slow join cannot undo the removal that followed it. */
export function inTurn<T>(change: () => Promise<T>): Promise<T> {
  const result = last.then(change);
  last = Promise.allSettled([result]);
  return result;
}

/**
 * Given to the server on joining, it lets this device remove the member with nobody signed in.
 * It comes from the device's random salt, so it outlives the child's record and needs no storing.
 */
export const leaveTokenOf = (memberId: string): Promise<string> =>
  hashSecret(currentDevice().salt, `leave ${memberId}`);

async function removeFromServer({ classCode, memberId }: Removal): Promise<void> {
  try {
    await leave(classCode, memberId, await leaveTokenOf(memberId));
  } catch (error) {
    // A member enrolled by the first release may have no leave token yet.
    if (failureOf(error) !== 'notYours') throw error;
    await asParent((backend) => backend.removeMember(classCode, memberId));
  }
}

async function sendRemoval(removal: Removal): Promise<StuckRemoval[]> {
  try {
    // A child still in that class is what an interrupted deletion leaves.
    if (findChild(removal.memberId)?.classCode !== removal.classCode)
      await removeFromServer(removal);
    dropRemoval(removal);
    return [];
  } catch (error) {
    logError('outbox.removal', error);
    const waitsFor = NEEDS_ACCOUNT.includes(failureOf(error)) ? 'account' : 'connection';
    return [{ ...removal, waitsFor }];
  }
}

/** Never rejects. A removal that fails stays queued, and is listed in `useStuckRemovals`. */
export function sendRemovals(): Promise<void> {
  return inTurn(async () => {
    const stuck = await Promise.all(queuedRemovals().map(sendRemoval));
    useStuckRemovals.setState(stuck.flat(), true);
  });
}

/** Says whether the score can leave the queue. */
async function sendScore(childId: string, duelId: string, score: number): Promise<boolean> {
  try {
    await asParent((backend) => backend.score(duelId, childId, score));
    return true;
  } catch (error) {
    logError('outbox.score', error);
    return FINAL.includes(failureOf(error));
  }
}

/** Sends every child's waiting scores, and never rejects. One that fails stays queued. */
export async function sendScores(): Promise<void> {
  if (!(await loadToken())) return;
  const sendings = useFamily.getState().children.flatMap(({ id, unsentScores }) =>
    unsentScores.map(async ({ duelId, score }) => {
      if (!(await sendScore(id, duelId, score))) return;
      updateChild(id, (child) => ({
        ...child,
        unsentScores: child.unsentScores.filter((unsent) => unsent.duelId !== duelId),
      }));
    }),
  );
  await Promise.all(sendings);
}

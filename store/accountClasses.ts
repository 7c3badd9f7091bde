import { cardOf, cardUpdate, hasRefusedNickname, withoutClass } from '@/domain/duels/classMember';
import type { Child } from '@/domain/saves';
import { CallError, failureOf, type Failure } from '@/lib/http';
import type { ClassMember } from '@/types/api';
import { asParent, forgetAccount } from './account';
import {
  dropRemoval,
  isQueued,
  queueRemoval,
  findChild,
  updateChild,
  useFamily,
  writer,
} from './family';
import { inTurn, sendRemovals } from './outbox';

/** After these, the server may have done what was asked all the same. */
const UNCERTAIN: Failure[] = ['unreachable', 'serverError'];

export const createClass = async (): Promise<string> =>
  (await asParent((backend) => backend.createClass())).code;

/** Its own removal is queued first, so that a join whose answer is lost leaves no member that the device knows nothing of. */
export function joinClass(child: Child, classCode: string): Promise<void> {
  const removal = { classCode, memberId: child.id };
  return inTurn(async () => {
    if (hasRefusedNickname(child)) throw new CallError('rudeNickname');
    const wasQueued = isQueued(removal);
    queueRemoval(removal);
    await writer.flush();
    try {
      await asParent((backend) => backend.join(classCode, cardOf(child)));
    } catch (error) {
      if (!wasQueued && !UNCERTAIN.includes(failureOf(error))) dropRemoval(removal);
      throw error;
    }
    updateChild(child.id, (latest) => ({ ...latest, classCode }));
    if (findChild(child.id)) dropRemoval(removal);
  });
}

/** Takes effect at once on the device, and on the server when it can be reached. */
export function leaveClass({ id, classCode }: Child): Promise<void> {
  if (classCode) queueRemoval({ classCode, memberId: id });
  updateChild(id, withoutClass);
  return sendRemovals();
}

/** The child's class, with their own nickname and avatar brought up to date. Rejects with `notYours` if they are no longer in it. */
export async function fetchMembers(childId: string, classCode: string): Promise<ClassMember[]> {
  const members = await asParent((backend) => backend.members(classCode));
  const shown = members.find(({ memberId }) => memberId === childId);
  if (!shown) throw new CallError('notYours');
  inTurn(async () => {
    const child = findChild(childId);
    const card = child?.classCode === classCode && cardUpdate(child, shown);
    if (card) await asParent((backend) => backend.join(classCode, card));
  }).catch(() => undefined);
  return members;
}

export function deleteAccount(): Promise<void> {
  return inTurn(async () => {
    await asParent((backend) => backend.deleteAccount());
    for (const { id } of useFamily.getState().children) updateChild(id, withoutClass);
    await forgetAccount();
  });
}

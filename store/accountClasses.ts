import { cardOf, cardReplacing, looksTheSame, nicknameErrorOf } from '@/domain/duels/classMember';
import type { Child } from '@/domain/saves';
import { CallError, failureOf, type Failure } from '@/lib/http';
import type { Account, ClassMember, MemberCard, OwnClass } from '@/types/api';
import { asParent, forgetDeletedAccount, noticeDeletion, withdrawFromClass } from './account';
import { findChild, updateChild, writer } from './family';
import { inTurn, leaveTokenOf, sendRemovals } from './outbox';
import { dropRemoval, isQueued, queueRemoval } from './removalQueue';

/** After these, the server may have done what was asked all the same. */
export const UNCERTAIN: Failure[] = ['unreachable', 'serverError'];

/** The children whose card, and so whose leave token, has been sent since launch. */
const published = new Set<string>();

export const fetchAccount = (): Promise<Account> => asParent((backend) => backend.account());

export const createClass = async (): Promise<string> =>
  (await asParent((backend) => backend.createClass())).code;

export const setClassClosed = (code: string, closed: boolean): Promise<OwnClass> =>
  asParent((backend) => backend.setClosed(code, closed));

export const deleteClass = (code: string): Promise<void> =>
  asParent((backend) => backend.deleteClass(code));

/** For a member that no child of this device stands for, as after a reinstall. */
export const removeMember = ({ classCode, memberId }: ClassMember): Promise<void> =>
  asParent((backend) => backend.removeMember(classCode, memberId));

async function sendCard(classCode: string, card: MemberCard): Promise<void> {
  const leaveToken = await leaveTokenOf(card.memberId);
  await asParent((backend) => backend.join(classCode, card, leaveToken));
  published.add(card.memberId);
}

/**
 * Its own removal is queued first, so that a join whose answer is lost leaves no member that the
 * device knows nothing of.
 */
export function joinClass(child: Child, classCode: string): Promise<void> {
  const removal = { classCode, memberId: child.id };
  return inTurn(async () => {
    const nicknameError = nicknameErrorOf(child);
    if (nicknameError) throw new CallError(nicknameError);

    const wasQueued = isQueued(removal);
    queueRemoval(removal);
    await writer.flush();
    try {
      await sendCard(classCode, cardOf(child));
    } catch (error) {
      if (!wasQueued && !UNCERTAIN.includes(failureOf(error))) dropRemoval(removal);
      throw error;
    }
    updateChild(child.id, (latest) => ({ ...latest, classCode }));
    if (findChild(child.id)) dropRemoval(removal);
  });
}

/** Brings up to date the nickname and avatar that classmates see. */
export function publishCard(shown: ClassMember): Promise<void> {
  return inTurn(async () => {
    const child = findChild(shown.memberId);
    if (child?.classCode !== shown.classCode) return;
    const card = cardReplacing(child, shown);
    if (!published.has(child.id) || !looksTheSame(card, shown))
      await sendCard(shown.classCode, card);
  });
}

/** Takes effect at once on the device. Says whether the server has confirmed it too. */
export async function leaveClass(childId: string, classCode: string): Promise<boolean> {
  withdrawFromClass(childId);
  await sendRemovals();
  return !isQueued({ classCode, memberId: childId });
}

export async function deleteAccount(): Promise<void> {
  await inTurn(async () => {
    try {
      await asParent((backend) => backend.deleteAccount());
      await forgetDeletedAccount();
    } catch (error) {
      // This try, or an earlier one, may have gone through with only its answer lost.
      if (!(await noticeDeletion())) throw error;
    }
  });
  await sendRemovals();
}

import type { Bank } from '@/domain/questions/bank';
import { withDuelRound, withoutEndedRounds, type ClassNews } from '@/domain/duels/duelBoard';
import { pickDuelQuestions } from '@/domain/duels/duelQuestions';
import { currentMoment } from '@/lib/clock';
import type { ClassMember, Duel } from '@/types/api';
import { asParent } from './account';
import { fetchMembers } from './accountClasses';
import { findChild, updateChild } from './family';
import { sendScores } from './outbox';

/** Waiting scores go first, so that the duels come back with them. */
export async function fetchClassNews(childId: string, classCode: string): Promise<ClassNews> {
  await sendScores(childId);
  const asked = findChild(childId);
  const [members, duels] = await Promise.all([
    fetchMembers(childId, classCode),
    asParent((backend) => backend.duels(childId)),
  ]);
  if (asked) updateChild(childId, (child) => withoutEndedRounds(child, asked, duels));
  return { members, duels };
}

function readyToPlay(childId: string, duel: Duel): Duel {
  updateChild(childId, (child) => withDuelRound(child, duel, currentMoment().date));
  return duel;
}

export async function challenge(
  childId: string,
  { classCode, memberId }: ClassMember,
  bank: Bank,
): Promise<Duel> {
  const questionIds = pickDuelQuestions(bank, Math.random);
  return readyToPlay(
    childId,
    await asParent((backend) =>
      backend.challenge({ classCode, fromMemberId: childId, toMemberId: memberId, questionIds }),
    ),
  );
}

/** Starts or resumes a duel. For the challenged child, that accepts it. */
export async function takeUp(childId: string, duel: Duel): Promise<Duel> {
  return readyToPlay(
    childId,
    duel.toMemberId === childId
      ? await asParent((backend) => backend.accept(duel.id, childId))
      : duel,
  );
}

import { pickDuelQuestions } from '@/domain/duels/duelQuestions';
import {
  duelsToClose,
  lobbyOf,
  withDuelRound,
  withoutEndedRounds,
  type ClassNews,
} from '@/domain/duels/lobby';
import type { Bank } from '@/domain/questions/bank';
import type { Child } from '@/domain/saves';
import { currentMoment } from '@/lib/clock';
import { CallError } from '@/lib/http';
import { logError } from '@/lib/log';
import type { ClassMember, Duel } from '@/types/api';
import { asParent, loadToken, useToken } from './account';
import { publishCard } from './accountClasses';
import { useDuelCounts } from './duelCounts';
import { findChild, updateChild } from './family';
import { loadBank, useLibrary } from './library';

export interface FetchedNews extends ClassNews {
  /** The child as they were when the server was asked. */
  asked: Child;
}

/** Only reads. Rejects with `notYours` if the child is no longer in the class. */
export async function fetchClassNews(childId: string): Promise<FetchedNews> {
  const asked = findChild(childId);
  const classCode = asked?.classCode;
  if (!asked || !classCode) throw new CallError('notYours');

  // Duels first: asking for the members of a deleted class would count as guessing its code.
  const duels = await asParent((backend) => backend.duels(childId));
  const members = await asParent((backend) => backend.members(classCode));
  if (!members.some(({ memberId }) => memberId === childId)) throw new CallError('notYours');
  return { members, duels, asked };
}

/**
 * Does what the news calls for: drops ended rounds, closes the duels that cannot be played here,
 * and updates the child's card. Says whether it closed any, which outdates the news.
 */
export async function actOnNews(news: FetchedNews): Promise<boolean> {
  const { id, grade } = news.asked;
  updateChild(id, (child) => withoutEndedRounds(child, news.asked, news.duels));
  await loadBank(grade);
  const child = findChild(id);
  if (child?.grade !== grade || !useToken.getState()) return false;

  const lobby = lobbyOf(news, child, useLibrary.getState().banks[grade]!);
  useDuelCounts.setState({ [id]: lobby.toPlay.length });

  const unplayable = duelsToClose(lobby);
  await Promise.all([
    ...unplayable.map((duel) => asParent((backend) => backend.closeDuel(duel.id, id))),
    ...news.members.filter(({ memberId }) => memberId === id).map(publishCard),
  ]);
  return unplayable.length > 0;
}

/** Looks at a child's duels away from the Duels screen. Never rejects. */
export async function checkDuels(childId: string): Promise<void> {
  try {
    if (findChild(childId)?.classCode && (await loadToken()))
      await actOnNews(await fetchClassNews(childId));
  } catch (error) {
    logError('duels.check', error);
    useDuelCounts.setState({ [childId]: undefined });
  }
}

function readyToPlay(childId: string, duel: Duel): Duel {
  updateChild(childId, (child) => withDuelRound(child, duel, currentMoment().date));
  useDuelCounts.setState({ [childId]: undefined });
  return duel;
}

export async function challenge(
  childId: string,
  { classCode, memberId }: ClassMember,
  bank: Bank,
): Promise<Duel> {
  const questionIds = pickDuelQuestions(bank, currentMoment().date, Math.random);
  const duel = await asParent((backend) =>
    backend.challenge({ classCode, fromMemberId: childId, toMemberId: memberId, questionIds }),
  );
  return readyToPlay(childId, duel);
}

/** Starts or resumes a duel. For the challenged child, that accepts it. */
export async function takeUp(childId: string, duel: Duel): Promise<Duel> {
  const challenged = duel.toMemberId === childId;
  return readyToPlay(
    childId,
    challenged ? await asParent((backend) => backend.accept(duel.id, childId)) : duel,
  );
}

import type { ClassMember, ClosingReason, Duel } from '@/types/api';
import type { Bank } from '../questions/bank';
import { isOpen, rivalOf, scoreBy } from './duel';
import { canAskAll } from './duelQuestions';
import { numberedName } from '../family/names';
import { keepRound } from '../round/round';
import type { Child, Round } from '../saves';

/** What the server says of a child's class. */
export interface ClassNews {
  members: ClassMember[];
  duels: Duel[];
}

/** Where a duel stands for one child. `unsent`: played, with the score still on the device. */
export type MatchState =
  'play' | 'resume' | 'unsent' | 'waiting' | 'expired' | ClosingReason | 'won' | 'lost' | 'drawn';

export interface Match {
  duel: Duel;
  /** Missing once they have left the class. */
  rival?: ClassMember;
  state: MatchState;
  /** The child's own score, once they have played. */
  score: number | null;
}

export interface Lobby {
  toPlay: Match[];
  /** Newest first. */
  others: Match[];
  /** By nickname. One with an open duel cannot be challenged. */
  classmates: { member: ClassMember; engaged: boolean }[];
}

const roundOf = (child: Child, duel: Duel): Round | undefined =>
  child.unfinished.find((round) => round.duel?.id === duel.id);

const ownScore = (child: Child, duel: Duel): number | null =>
  scoreBy(duel, child.id) ??
  child.unsentScores.find(({ duelId }) => duelId === duel.id)?.score ??
  null;

function stateOf(duel: Duel, child: Child, bank: Bank): MatchState {
  if (duel.status === 'expired') return duel.reason ?? 'expired';
  if (duel.status === 'done') {
    const lead = scoreBy(duel, child.id)! - scoreBy(duel, rivalOf(duel, child.id))!;
    return lead > 0 ? 'won' : lead < 0 ? 'lost' : 'drawn';
  }
  if (scoreBy(duel, child.id) !== null) return 'waiting';
  if (ownScore(child, duel) !== null) return 'unsent';
  if (!canAskAll(bank, duel.questionIds)) return 'unplayable';
  return roundOf(child, duel)?.attempts.length ? 'resume' : 'play';
}

/** Namesakes are numbered in the order in which they joined, which is the server's. */
const toldApart = (members: ClassMember[]): ClassMember[] =>
  members.map((member) => ({ ...member, nickname: numberedName(member, members) }));

const isToPlay = ({ state }: Match): boolean => state === 'play' || state === 'resume';

export function lobbyOf(news: ClassNews, child: Child, bank: Bank): Lobby {
  const members = toldApart(news.members).filter(({ memberId }) => memberId !== child.id);

  const matches = news.duels
    .map((duel): Match => {
      const rival = members.find(({ memberId }) => memberId === rivalOf(duel, child.id));
      const state = rival ? stateOf(duel, child, bank) : 'left';
      return { duel, rival, state, score: ownScore(child, duel) };
    })
    .sort((a, b) => Date.parse(b.duel.createdAt) - Date.parse(a.duel.createdAt));

  const classmates = members
    .sort((a, b) => a.nickname.localeCompare(b.nickname, 'fr'))
    .map((member) => ({
      member,
      engaged: matches.some(({ duel, rival }) => rival === member && isOpen(duel)),
    }));

  return {
    toPlay: matches.filter(isToPlay),
    others: matches.filter((match) => !isToPlay(match)),
    classmates,
  };
}

/** The open duels that this device cannot play, and must close so that the rival is told. */
export const duelsToClose = ({ others }: Lobby): Duel[] =>
  others
    .filter(({ duel, state }) => state === 'unplayable' && isOpen(duel))
    .map(({ duel }) => duel);

/** Readies the duel for the round engine. One already started keeps its answers, and one already played is never played again. */
export function withDuelRound(child: Child, duel: Duel, date: string): Child {
  if (roundOf(child, duel) || ownScore(child, duel) !== null) return child;
  return keepRound({
    child,
    round: {
      mode: 'duel',
      date,
      countsTowardLimit: false,
      attempts: [],
      duel: { id: duel.id, questionIds: duel.questionIds },
    },
  }).child;
}

/** Drops the rounds of duels that have ended. Only those in `asked`, the child as they were when the server was asked, can be known to have. */
export function withoutEndedRounds(child: Child, asked: Child, duels: Duel[]): Child {
  const hasEnded = (id: string): boolean =>
    asked.unfinished.some((round) => round.duel?.id === id) &&
    !duels.some((duel) => duel.id === id && isOpen(duel));
  const unfinished = child.unfinished.filter((round) => !round.duel || !hasEnded(round.duel.id));
  return unfinished.length === child.unfinished.length ? child : { ...child, unfinished };
}

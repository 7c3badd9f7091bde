import { addHours } from 'date-fns/addHours';
import type { Duel, DuelStatus } from '../../types/api';
import { MODE_RULES } from '../round/modes';

export const DUEL_LENGTH = MODE_RULES.duel.length;
export const DUEL_HOURS = 72;

export const OPEN_STATUSES: DuelStatus[] = ['pending', 'accepted'];

export const isOpen = ({ status }: Duel): boolean => OPEN_STATUSES.includes(status);

/** The duel as it stands at `now`: one still open after 72 hours has expired. */
export const duelAt = (duel: Duel, now: number): Duel =>
  isOpen(duel) && now >= addHours(duel.createdAt, DUEL_HOURS).getTime()
    ? { ...duel, status: 'expired' }
    : duel;

const isPlayer = (duel: Duel, memberId: string): boolean =>
  memberId === duel.fromMemberId || memberId === duel.toMemberId;

export const scoreBy = (duel: Duel, memberId: string): number | null =>
  memberId === duel.fromMemberId ? duel.fromScore : duel.toScore;

export const rivalOf = (duel: Duel, memberId: string): string =>
  memberId === duel.fromMemberId ? duel.toMemberId : duel.fromMemberId;

/** What a player's move makes of a duel, or why it is refused. */
export type Move = Duel | 'notYours' | 'duelExpired';

/** The challenged child starts. Doing so again changes nothing. */
export function afterAccept(duel: Duel, memberId: string): Move {
  if (memberId !== duel.toMemberId) return 'notYours';
  if (duel.status === 'expired') return 'duelExpired';
  return duel.status === 'pending' ? { ...duel, status: 'accepted' } : duel;
}

/** A player whose device cannot ask the questions ends the duel. One who has played it cannot. */
export function afterUnplayable(duel: Duel, memberId: string): Move {
  if (!isPlayer(duel, memberId)) return 'notYours';
  if (!isOpen(duel) || scoreBy(duel, memberId) !== null) return duel;
  return { ...duel, status: 'expired', reason: 'unplayable' };
}

/** A player's first score stands, so that sending one again is harmless, even after expiry. */
export function afterScore(duel: Duel, memberId: string, score: number): Move {
  if (!isPlayer(duel, memberId)) return 'notYours';
  if (scoreBy(duel, memberId) !== null) return duel;
  if (duel.status === 'expired') return 'duelExpired';
  const scored: Duel =
    memberId === duel.fromMemberId
      ? { ...duel, fromScore: score }
      : { ...duel, toScore: score, status: 'accepted' };
  return scored.fromScore !== null && scored.toScore !== null
    ? { ...scored, status: 'done' }
    : scored;
}

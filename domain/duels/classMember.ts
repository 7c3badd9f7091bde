import type { MemberCard } from '@/types/api';
import { lookOf } from '../rewards/avatar';
import { nicknameInput, readInput } from './classInputs';
import type { Child } from '../saves';

export const hasRefusedNickname = (child: Child): boolean =>
  !!readInput(nicknameInput, child.nickname).fault;

export const cardOf = ({ id, nickname, equipped }: Child): MemberCard => ({
  memberId: id,
  nickname,
  avatarEquipped: lookOf(equipped),
});

/** The card to send so that classmates see the child as they now are, or nothing if they already do. A refused nickname leaves the old one. */
export function cardUpdate(child: Child, shown: MemberCard): MemberCard | undefined {
  const card = { ...cardOf(child), ...(hasRefusedNickname(child) && { nickname: shown.nickname }) };
  const same =
    card.nickname === shown.nickname &&
    Object.entries(card.avatarEquipped).every(
      ([slot, item]) => shown.avatarEquipped[slot] === item,
    );
  return same ? undefined : card;
}

/** The class's duels end with the membership. */
export const withoutClass = (child: Child): Child => ({
  ...child,
  classCode: undefined,
  unsentScores: [],
  unfinished: child.unfinished.filter((round) => !round.duel),
});

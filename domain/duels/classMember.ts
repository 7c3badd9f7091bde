import type { ErrorCode, MemberCard } from '@/types/api';
import { lookOf } from '../rewards/avatar';
import { nicknameInput, readInput } from './classInputs';
import type { Child } from '../saves';

/** Why the class may not be shown the child's nickname, if it may not. */
export const nicknameErrorOf = (child: Child): ErrorCode | undefined =>
  readInput(nicknameInput, child.nickname).errorCode;

export const cardOf = ({ id, nickname, equipped }: Child): MemberCard => ({
  memberId: id,
  nickname,
  avatarEquipped: lookOf(equipped),
});

/** How classmates should now see the child. A refused nickname leaves the one that they see. */
export const cardReplacing = (child: Child, shown: MemberCard): MemberCard => ({
  ...cardOf(child),
  ...(nicknameErrorOf(child) && { nickname: shown.nickname }),
});

export const looksTheSame = (card: MemberCard, shown: MemberCard): boolean =>
  card.nickname === shown.nickname &&
  Object.entries(card.avatarEquipped).every(([slot, item]) => shown.avatarEquipped[slot] === item);

/** The class's duels end with the membership. */
export const withoutClass = (child: Child): Child => ({
  ...child,
  classCode: undefined,
  unsentScores: [],
  unfinished: child.unfinished.filter((round) => !round.duel),
});

import { call } from '@/lib/http';
import type { Challenge, ClassMember, Credentials, Duel, MemberCard, SignedIn } from '@/types/api';

export type Door = 'signup' | 'login';

export const enter = (door: Door, credentials: Credentials): Promise<SignedIn> =>
  call('POST', `/auth/${door}`, undefined, credentials);

/** What a signed-in account can ask of the server. */
export interface Backend {
  logOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  createClass: () => Promise<{ code: string }>;
  join: (code: string, card: MemberCard) => Promise<ClassMember>;
  members: (code: string) => Promise<ClassMember[]>;
  removeMember: (code: string, memberId: string) => Promise<void>;
  challenge: (challenge: Challenge) => Promise<Duel>;
  duels: (memberId: string) => Promise<Duel[]>;
  accept: (duelId: string, memberId: string) => Promise<Duel>;
  score: (duelId: string, memberId: string, score: number) => Promise<Duel>;
}

export const backendFor = (token: string): Backend => ({
  logOut: () => call('POST', '/auth/logout', token, {}),
  deleteAccount: () => call('DELETE', '/auth/account', token),
  createClass: () => call('POST', '/classes', token, {}),
  join: (code, card) => call('POST', `/classes/${code}/join`, token, card),
  members: (code) => call('GET', `/classes/${code}/members`, token),
  removeMember: (code, memberId) => call('DELETE', `/classes/${code}/members/${memberId}`, token),
  challenge: (challenge) => call('POST', '/duels', token, challenge),
  duels: (memberId) => call('GET', `/duels?memberId=${memberId}`, token),
  accept: (duelId, memberId) => call('POST', `/duels/${duelId}/accept`, token, { memberId }),
  score: (duelId, memberId, score) =>
    call('POST', `/duels/${duelId}/score`, token, { memberId, score }),
});

import { call } from '@/lib/http';
import type {
  Account,
  Challenge,
  ClassMember,
  Credentials,
  Duel,
  MemberCard,
  OwnClass,
  SignedIn,
} from '@/types/api';

export type Door = 'signup' | 'login';

export const enter = (door: Door, credentials: Credentials): Promise<SignedIn> =>
  call('POST', `/auth/${door}`, undefined, credentials);

/** Rejects with `accountNotFound` once the account is deleted. It needs no session. */
export const checkAccount = (userId: string): Promise<void> =>
  call('GET', `/auth/accounts/${userId}`);

/** Removes a member that joined with this leave token. It needs no session. */
export const leave = (code: string, memberId: string, leaveToken: string): Promise<void> =>
  call('POST', `/classes/${code}/members/${memberId}/leave`, undefined, { leaveToken });

/** What a signed-in account can ask of the server. */
export interface Backend {
  logOut: () => Promise<void>;
  account: () => Promise<Account>;
  deleteAccount: () => Promise<void>;
  createClass: () => Promise<{ code: string }>;
  setClosed: (code: string, closed: boolean) => Promise<OwnClass>;
  deleteClass: (code: string) => Promise<void>;
  join: (code: string, card: MemberCard, leaveToken: string) => Promise<ClassMember>;
  members: (code: string) => Promise<ClassMember[]>;
  removeMember: (code: string, memberId: string) => Promise<void>;
  challenge: (challenge: Challenge) => Promise<Duel>;
  duels: (memberId: string) => Promise<Duel[]>;
  accept: (duelId: string, memberId: string) => Promise<Duel>;
  score: (duelId: string, memberId: string, score: number) => Promise<Duel>;
  closeDuel: (duelId: string, memberId: string) => Promise<Duel>;
}

export const backendFor = (token: string): Backend => ({
  logOut: () => call('POST', '/auth/logout', token, {}),
  account: () => call('GET', '/auth/account', token),
  deleteAccount: () => call('DELETE', '/auth/account', token),
  createClass: () => call('POST', '/classes', token, {}),
  setClosed: (code, closed) =>
    call('POST', `/classes/${code}/${closed ? 'close' : 'open'}`, token, {}),
  deleteClass: (code) => call('DELETE', `/classes/${code}`, token),
  join: (code, card, leaveToken) =>
    call('POST', `/classes/${code}/join`, token, { ...card, leaveToken }),
  members: (code) => call('GET', `/classes/${code}/members`, token),
  removeMember: (code, memberId) => call('DELETE', `/classes/${code}/members/${memberId}`, token),
  challenge: (challenge) => call('POST', '/duels', token, challenge),
  duels: (memberId) => call('GET', `/duels?memberId=${memberId}`, token),
  accept: (duelId, memberId) => call('POST', `/duels/${duelId}/accept`, token, { memberId }),
  score: (duelId, memberId, score) =>
    call('POST', `/duels/${duelId}/score`, token, { memberId, score }),
  closeDuel: (duelId, memberId) => call('POST', `/duels/${duelId}/close`, token, { memberId }),
});

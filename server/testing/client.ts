import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Account, ClassMember, Duel, MemberCard, SignedIn } from '../../types/api';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Answer<T = unknown> {
  status: number;
  body: T;
}

export type Send = (
  method: Method,
  url: string,
  options?: { token?: string; body?: unknown; address?: string },
) => Promise<Answer>;

export const PASSWORD = 'un cheval bien correct';
export const QUESTION_IDS = [
  'aaaa1',
  'bbbb2',
  'cccc3',
  'dddd4',
  'eeee5',
  'ffff6',
  'gggg7',
  'hhhh8',
];

export const aCard = (changes = {}): MemberCard => ({
  memberId: randomUUID(),
  nickname: 'Léa',
  avatarEquipped: { hair: 'braids', pet: 'fox' },
  ...changes,
});

/** The body of a call that must succeed. */
export async function accepted<T>(call: Promise<Answer<T>>): Promise<T> {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** One account's calls to the API. */
export function parentWith(send: Send, { token, userId }: SignedIn) {
  const call = <T>(method: Method, url: string, body?: unknown): Promise<Answer<T>> =>
    send(method, url, { token, body }) as Promise<Answer<T>>;
  return {
    token,
    userId,
    call,
    account: () => call<Account>('GET', '/auth/account'),
    newClass: async () => (await accepted(call<{ code: string }>('POST', '/classes'))).code,
    join: (code: string, card: object = aCard()) =>
      call<ClassMember>('POST', `/classes/${code}/join`, card),
    members: (code: string) => call<ClassMember[]>('GET', `/classes/${code}/members`),
    remove: (code: string, memberId: string) =>
      call('DELETE', `/classes/${code}/members/${memberId}`),
  };
}

export type Parent = ReturnType<typeof parentWith>;

export async function signUp(send: Send, email = `${randomUUID()}@example.org`): Promise<Parent> {
  return parentWith(
    send,
    (await accepted(
      send('POST', '/auth/signup', { body: { email, password: PASSWORD } }),
    )) as SignedIn,
  );
}

/** One member's calls to the API. */
export function pupilWith(parent: Parent, classCode: string, memberId: string) {
  return {
    parent,
    classCode,
    memberId,
    challenge: (rival: { memberId: string }, changes = {}) =>
      parent.call<Duel>('POST', '/duels', {
        classCode,
        fromMemberId: memberId,
        toMemberId: rival.memberId,
        questionIds: QUESTION_IDS,
        ...changes,
      }),
    duels: () => parent.call<Duel[]>('GET', `/duels?memberId=${memberId}`),
    accept: (duel: { id: string }) =>
      parent.call<Duel>('POST', `/duels/${duel.id}/accept`, { memberId }),
    close: (duel: { id: string }) =>
      parent.call<Duel>('POST', `/duels/${duel.id}/close`, { memberId }),
    score: (duel: { id: string }, score: unknown) =>
      parent.call<Duel>('POST', `/duels/${duel.id}/score`, { memberId, score }),
  };
}

export type Pupil = ReturnType<typeof pupilWith>;

export const enrol = async (parent: Parent, code: string, card = aCard()): Promise<Pupil> =>
  pupilWith(parent, code, (await accepted(parent.join(code, card))).memberId);

/** A teacher's new class, which `size` families sign up and join at once. */
export async function aClass(
  send: Send,
  size: number,
): Promise<{ code: string; teacher: Parent; pupils: Pupil[] }> {
  const teacher = await signUp(send);
  const code = await teacher.newClass();
  return {
    code,
    teacher,
    pupils: await Promise.all(
      Array.from({ length: size }, async () => enrol(await signUp(send), code)),
    ),
  };
}

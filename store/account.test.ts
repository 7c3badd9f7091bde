import * as SecureStore from 'expo-secure-store';
import { call, CallError } from '@/lib/http';
import { aChild } from '@/testing/fixtures';
import { asParent, signIn, signOut, useToken } from './account';
import { fetchMembers, joinClass } from './accountClasses';
import { deleteChild, findChild, useFamily, writer } from './family';
import { sendRemovals, sendScores } from './outbox';

jest.mock('axios', () => ({ create: () => ({}) }));
jest.mock('@/lib/http', () => ({ ...jest.requireActual('@/lib/http'), call: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const lea = aChild({ classCode: 'CLASSE' });
const removal = { classCode: 'CLASSE', memberId: lea.id };
const keychain = () => SecureStore.getItemAsync('royaume.token');
const device = () => useFamily.getState().device;
const sent = () => call.mock.calls.map(([method, url]) => `${method} ${url}`);
const failOnce = (failure) => call.mockRejectedValueOnce(new CallError(failure));

/** A launch with a token in the keychain. */
async function launch(children, changes = {}) {
  await SecureStore.setItemAsync('royaume.token', 'kept');
  useToken.setState(undefined, true);
  useFamily.setState({
    children,
    device: { signedInUserId: 'parent', unsentRemovals: [], ...changes },
  });
}

beforeEach(() => void call.mockReset());
afterEach(() => writer.flush());

describe('the token', () => {
  it('is kept in the secure storage and used after a restart', async () => {
    await launch([], { signedInUserId: undefined });
    call.mockResolvedValueOnce({ token: 'new', userId: 'parent' });
    await signIn('login', { email: 'a@example.org', password: 'long enough' });
    useToken.setState(undefined, true);
    await asParent((backend) => backend.duels('id'));
    expect(call).toHaveBeenLastCalledWith('GET', '/duels?memberId=id', 'new');
    expect(device()).toEqual({ signedInUserId: 'parent', unsentRemovals: [] });
  });

  it('is erased unused when a reinstall left it behind, and nothing is sent before sign-in', async () => {
    await launch([], { signedInUserId: undefined, unsentRemovals: [removal] });
    await sendRemovals();
    expect([await keychain(), sent(), device().unsentRemovals]).toEqual([null, [], [removal]]);
  });

  it('is cleared by a 401, and by signing out offline', async () => {
    await launch([], { unsentRemovals: [removal] });
    failOnce('signedOut');
    await sendRemovals();
    expect([await keychain(), device()]).toEqual([
      null,
      { signedInUserId: 'parent', unsentRemovals: [removal] },
    ]);
    await launch([]);
    failOnce('unreachable');
    await signOut();
    expect([await keychain(), device().signedInUserId]).toEqual([null, undefined]);
  });
});

describe('removals', () => {
  it('wait out a failure, or another account, then go once', async () => {
    await launch([lea]);
    await deleteChild(lea.id);
    for (const failure of ['unreachable', 'serverError', 'notYours']) {
      failOnce(failure);
      await sendRemovals();
      expect(device().unsentRemovals).toEqual([removal]);
    }
    call.mockClear();
    await Promise.all([sendRemovals(), sendRemovals()]);
    expect([sent(), device().unsentRemovals]).toEqual([
      [`DELETE /classes/CLASSE/members/${lea.id}`],
      [],
    ]);
  });

  it('are dropped unsent when the deletion was interrupted', async () => {
    await launch([lea], { unsentRemovals: [removal] });
    await sendRemovals();
    expect([sent(), device().unsentRemovals]).toEqual([[], []]);
  });

  it('undo a join whose answer was lost, and no other', async () => {
    await launch([aChild()]);
    failOnce('codeNotFound');
    await expect(joinClass(aChild(), 'ERREUR')).rejects.toThrow('codeNotFound');
    failOnce('unreachable');
    await expect(joinClass(aChild(), 'CLASSE')).rejects.toThrow('unreachable');
    expect([findChild(lea.id).classCode, device().unsentRemovals]).toEqual([undefined, [removal]]);
    await joinClass(aChild(), 'CLASSE');
    expect([findChild(lea.id).classCode, device().unsentRemovals]).toEqual(['CLASSE', []]);
  });

  it('wait for an update of the member that is on its way', async () => {
    await launch([lea]);
    let answer;
    call
      .mockResolvedValueOnce([{ memberId: lea.id, nickname: 'Avant', avatarEquipped: {} }])
      .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    await fetchMembers(lea.id, 'CLASSE');
    await deleteChild(lea.id);
    const sending = sendRemovals();
    await writer.flush();
    expect(sent().at(-1)).toBe('POST /classes/CLASSE/join');
    answer();
    await sending;
    expect(sent().at(-1)).toMatch(/^DELETE/);
  });
});

describe('scores', () => {
  const waiting = () => findChild(lea.id).unsentScores.map(({ duelId }) => duelId);

  it('leave the queue when taken or refused for good, and stay after any other failure', async () => {
    await launch([
      { ...lea, unsentScores: ['a', 'b', 'c', 'd', 'e'].map((duelId) => ({ duelId, score: 4 })) },
    ]);
    ['serverError', 'duelExpired', 'tooManyTries', 'duelNotFound'].forEach(failOnce);
    await sendScores(lea.id);
    expect(waiting()).toEqual(['a', 'c']);
    failOnce('unreachable');
    await expect(sendScores(lea.id)).rejects.toThrow('unreachable');
    expect(waiting()).toEqual(['a', 'c']);
  });
});

import * as SecureStore from 'expo-secure-store';
import { call, CallError } from '@/lib/http';
import { onReconnect } from '@/lib/network';
import { aChild } from '@/testing/fixtures';
import { asParent, signIn, signOut, useAccountDeleted, useToken } from './account';
import { deleteAccount, joinClass, leaveClass, publishCard } from './accountClasses';
import { actOnNews } from './accountDuels';
import { keepCatchingUp } from './catchUp';
import { useDuelCounts } from './duelCounts';
import { deleteChild } from './erasure';
import { findChild, updateChild, useFamily, writer } from './family';
import { sendRemovals, sendScores, useStuckRemovals } from './outbox';

jest.mock('@/lib/log');
jest.mock('@/lib/network', () => ({ onReconnect: jest.fn(() => () => {}) }));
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
    device: { salt: 'salt', signedInUserId: 'parent', unsentRemovals: [], ...changes },
  });
}

beforeEach(() => void call.mockReset().mockResolvedValue());
afterEach(() => writer.flush());

describe('the token', () => {
  it('is kept in the secure storage and used after a restart', async () => {
    await launch([], { signedInUserId: undefined });
    call.mockResolvedValueOnce({ token: 'new', userId: 'parent' });
    await signIn('login', { email: 'a@example.org', password: 'long enough' });
    useToken.setState(undefined, true);
    await asParent((backend) => backend.duels('id'));
    expect(call).toHaveBeenLastCalledWith('GET', '/duels?memberId=id', 'new');
    expect(device()).toEqual({ salt: 'salt', signedInUserId: 'parent', unsentRemovals: [] });
  });

  it('is erased unused when a reinstall left it behind', async () => {
    const unsentScores = [{ duelId: 'a', score: 4 }];
    await launch([{ ...lea, unsentScores }], { signedInUserId: undefined });
    await sendScores();
    expect([await keychain(), sent()]).toEqual([null, []]);
  });

  it('is cleared by a 401, and by signing out offline', async () => {
    await launch([]);
    failOnce('signedOut');
    await expect(asParent((backend) => backend.account())).rejects.toThrow('signedOut');
    expect([await keychain(), device().signedInUserId]).toEqual([null, 'parent']);
    await launch([]);
    failOnce('unreachable');
    await signOut();
    expect([await keychain(), device().signedInUserId]).toEqual([null, undefined]);
  });
});

describe('the count of duels to play', () => {
  const refusedCall = () => (
    failOnce('signedOut'),
    asParent((backend) => backend.account()).catch(() => {})
  );

  it.each([
    ['signing out', signOut],
    ['a 401', refusedCall],
    ['deleting the account', deleteAccount],
  ])(
    'is forgotten after %s, and news that was on its way does not bring it back',
    async (_, end) => {
      await launch([lea]);
      useDuelCounts.setState({ [lea.id]: 2 });
      await end();
      expect(useDuelCounts.getState()).toEqual({});
      await actOnNews({ asked: lea, members: [], duels: [] });
      expect(useDuelCounts.getState()).toEqual({});
    },
  );
});

describe('deleting the account', () => {
  const credentials = { email: 'a@example.org', password: 'long enough' };
  const state = () => [
    useAccountDeleted.getState(),
    device().signedInUserId,
    findChild(lea.id).classCode,
  ];

  beforeEach(async () => {
    useAccountDeleted.setState(false, true);
    await launch([lea]);
  });

  it('is done when its answer is lost and the server no longer has the account', async () => {
    ['unreachable', 'accountNotFound'].forEach(failOnce);
    await deleteAccount();
    expect(state()).toEqual([true, undefined, undefined]);
  });

  it('is not claimed while the server has the account, or cannot say', async () => {
    for (const failures of [['serverError'], ['unreachable', 'unreachable']]) {
      failures.forEach(failOnce);
      await expect(deleteAccount()).rejects.toThrow(failures[0]);
      expect(state()).toEqual([false, 'parent', 'CLASSE']);
    }
  });

  it('is never reported as a wrong password', async () => {
    failOnce('wrongCredentials');
    await expect(signIn('login', credentials)).rejects.toThrow('wrongCredentials');
    ['wrongCredentials', 'accountNotFound'].forEach(failOnce);
    await expect(signIn('login', credentials)).rejects.toThrow('accountNotFound');
    expect(state()).toEqual([true, undefined, undefined]);
  });
});

describe('removals', () => {
  const LEAVE = `POST /classes/CLASSE/members/${lea.id}/leave`;

  it('wait out a failure, or another account, say which, then go once', async () => {
    await launch([lea]);
    await deleteChild(lea.id);
    for (const [failures, waitsFor] of [
      [['unreachable'], 'connection'],
      [['serverError'], 'connection'],
      [['notYours', 'notYours'], 'account'],
    ]) {
      failures.forEach(failOnce);
      await sendRemovals();
      expect(device().unsentRemovals).toEqual([removal]);
      expect(useStuckRemovals.getState()).toEqual([{ ...removal, waitsFor }]);
    }
    call.mockClear();
    await Promise.all([sendRemovals(), sendRemovals()]);
    expect([sent(), device().unsentRemovals, useStuckRemovals.getState()]).toEqual([
      [LEAVE],
      [],
      [],
    ]);
  });

  it('need no sign-in: they show the leave token that the join gave', async () => {
    await launch([aChild()]);
    await joinClass(aChild(), 'CLASSE');
    const { leaveToken } = call.mock.calls[0][3];
    await signOut();
    expect(await leaveClass(lea.id, 'CLASSE')).toBe(true);
    expect(call).toHaveBeenLastCalledWith(...LEAVE.split(' '), undefined, { leaveToken });
    expect(leaveToken).toMatch(/^[0-9a-f]{64}$/);
  });

  it('go through the account for a member that has no leave token', async () => {
    await launch([lea]);
    failOnce('notYours');
    expect(await leaveClass(lea.id, 'CLASSE')).toBe(true);
    expect(sent()).toEqual([LEAVE, `DELETE /classes/CLASSE/members/${lea.id}`]);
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
    const asked = new Promise((onAsked) =>
      call.mockImplementationOnce(() => (onAsked(), new Promise((resolve) => (answer = resolve)))),
    );
    void publishCard({ ...removal, nickname: 'Avant', avatarEquipped: {} });
    await asked;
    await deleteChild(lea.id);
    const sending = sendRemovals();
    await writer.flush();
    expect(sent().at(-1)).toBe('POST /classes/CLASSE/join');
    answer();
    await sending;
    expect(sent().at(-1)).toBe(LEAVE);
  });
});

describe('scores', () => {
  const waiting = () => findChild(lea.id).unsentScores.map(({ duelId }) => duelId);

  it('leave the queue when taken or refused for good, and stay after any other failure', async () => {
    await launch([
      { ...lea, unsentScores: ['a', 'b', 'c', 'd', 'e'].map((duelId) => ({ duelId, score: 4 })) },
    ]);
    ['serverError', 'duelExpired', 'tooManyTries', 'duelNotFound'].forEach(failOnce);
    await sendScores();
    expect(waiting()).toEqual(['a', 'c']);
    ['unreachable', 'unreachable'].forEach(failOnce);
    await sendScores();
    expect(waiting()).toEqual(['a', 'c']);
  });

  it('go for every child at launch, on reconnection and as soon as they are earned', async () => {
    const scoring = (child, duelId) => ({ ...child, unsentScores: [{ duelId, score: 4 }] });
    const scoresSent = async () => {
      await new Promise((resolve) => setTimeout(resolve));
      return sent().map((line) => line.split('/')[2]);
    };
    await launch([scoring(aChild(), 'a'), scoring(aChild({ id: 'tom' }), 'b')]);
    failOnce('unreachable');
    const stop = keepCatchingUp();
    expect(await scoresSent()).toEqual(['a', 'b']);

    onReconnect.mock.calls[0][0]();
    expect(await scoresSent()).toEqual(['a', 'b', 'a']);
    updateChild('tom', (child) => scoring(child, 'c'));
    expect(await scoresSent()).toEqual(['a', 'b', 'a', 'c']);
    stop();
  });
});

import { create } from 'zustand';
import { withoutClass } from '@/domain/duels/classMember';
import { CallError, failureOf } from '@/lib/http';
import { logError } from '@/lib/log';
import { readToken, writeToken } from '@/lib/token';
import { backendFor, checkAccount, enter, type Backend, type Door } from '@/services/backend';
import type { Credentials } from '@/types/api';
import { useDuelCounts } from './duelCounts';
import { findChild, updateChild, updateDevice, useFamily } from './family';
import { queueRemoval } from './removalQueue';

/** The token: undefined until the secure storage has been read, null without one. */
export const useToken = create<string | null | undefined>(() => undefined);

/** True from learning that the account is deleted until the next sign-in or launch. */
export const useAccountDeleted = create<boolean>(() => false);

const rememberedUserId = (): string | undefined => useFamily.getState().device?.signedInUserId;

/** A secure storage that refuses costs a new sign-in at the next launch, and nothing more. */
async function holdToken(token: string | null): Promise<void> {
  useToken.setState(token, true);
  if (!token) useDuelCounts.setState({}, true);
  await writeToken(token).catch((error) => logError('token.write', error));
}

/** The iOS keychain survives a reinstall, so a token with no account in the save is erased. */
async function storedToken(): Promise<string | null> {
  try {
    if (rememberedUserId()) return await readToken();
    await writeToken(null);
  } catch (error) {
    logError('token.read', error);
  }
  return null;
}

export async function loadToken(): Promise<string | null> {
  if (useToken.getState() === undefined) {
    const stored = await storedToken();
    if (useToken.getState() === undefined) useToken.setState(stored, true);
  }
  return useToken.getState() ?? null;
}

async function forgetAccount(): Promise<void> {
  updateDevice(() => ({ signedInUserId: undefined }));
  await holdToken(null);
}

/** Takes the child out of their class on the device, and queues the same for the server. */
export function withdrawFromClass(childId: string): void {
  const classCode = findChild(childId)?.classCode;
  if (!classCode) return;
  queueRemoval({ classCode, memberId: childId });
  updateChild(childId, withoutClass);
}

/** The removals matter only for a child whom another account enrolled. */
export async function forgetDeletedAccount(): Promise<void> {
  for (const { id } of useFamily.getState().children) withdrawFromClass(id);
  useAccountDeleted.setState(true, true);
  await forgetAccount();
}

/**
 * A deleted account looks like an ended session or a wrong password, so the server is asked which
 * it is. Says whether the remembered account is gone, in which case the device forgets it.
 */
export async function noticeDeletion(): Promise<boolean> {
  const userId = rememberedUserId();
  if (!userId) return false;
  try {
    await checkAccount(userId);
    return false;
  } catch (error) {
    logError('account.check', error);
    if (failureOf(error) !== 'accountNotFound') return false;
    if (rememberedUserId() === userId) await forgetDeletedAccount();
    return true;
  }
}

/** Calls the server as the signed-in parent. Without one, nothing is sent. A 401 clears the token. */
export async function asParent<T>(work: (backend: Backend) => Promise<T>): Promise<T> {
  const token = await loadToken();
  if (!token) throw new CallError('signedOut');
  try {
    return await work(backendFor(token));
  } catch (error) {
    if (failureOf(error) === 'signedOut' && useToken.getState() === token) await holdToken(null);
    throw error;
  }
}

export async function signIn(door: Door, credentials: Credentials): Promise<void> {
  try {
    const { token, userId } = await enter(door, credentials);
    useAccountDeleted.setState(false, true);
    updateDevice(() => ({ signedInUserId: userId }));
    await holdToken(token);
  } catch (error) {
    const deleted = failureOf(error) === 'wrongCredentials' && (await noticeDeletion());
    throw deleted ? new CallError('accountNotFound') : error;
  }
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const token = await loadToken();
  await forgetAccount();
  if (token)
    await backendFor(token)
      .logOut()
      .catch((error) => logError('account.signOut', error));
}

import { create } from 'zustand';
import { CallError, failureOf } from '@/lib/http';
import { readToken, writeToken } from '@/lib/token';
import { backendFor, enter, type Backend, type Door } from '@/services/backend';
import type { Credentials } from '@/types/api';
import { updateDevice, useFamily } from './family';

/** The token: undefined until the secure storage has been read, null without one. */
export const useToken = create<string | null | undefined>(() => undefined);

/** A secure storage that refuses costs a new sign-in at the next launch, and nothing more. */
async function holdToken(token: string | null): Promise<void> {
  useToken.setState(token, true);
  await writeToken(token).catch(() => undefined);
}

/** The iOS keychain survives a reinstall, so a token with no signed-in account in the save is erased. */
export async function loadToken(): Promise<string | null> {
  if (useToken.getState() === undefined) {
    const stored = useFamily.getState().device?.signedInUserId
      ? await readToken().catch(() => null)
      : await writeToken(null).then(
          () => null,
          () => null,
        );
    if (useToken.getState() === undefined) useToken.setState(stored, true);
  }
  return useToken.getState() ?? null;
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
  const { token, userId } = await enter(door, credentials);
  updateDevice(() => ({ signedInUserId: userId }));
  await holdToken(token);
}

export async function forgetAccount(): Promise<void> {
  updateDevice(() => ({ signedInUserId: undefined }));
  await holdToken(null);
}

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const token = await loadToken();
  await forgetAccount();
  if (token)
    await backendFor(token)
      .logOut()
      .catch(() => undefined);
}

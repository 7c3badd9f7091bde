import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { failureOf, type Failure } from '@/lib/http';
import type { Door } from '@/services/backend';
import { loadToken, signIn, useToken } from '@/store/account';
import { useFamily } from '@/store/family';
import { sendRemovals } from '@/store/outbox';
import type { Credentials } from '@/types/api';

/** `lapsed`: the parent did not sign out, but the token is gone. */
export type AccountStatus = 'unknown' | 'signedOut' | 'lapsed' | 'signedIn';

export function useAccountStatus(): AccountStatus {
  const token = useToken();
  const remembered = useFamily((family) => !!family.device?.signedInUserId);
  useEffect(() => void loadToken(), []);
  if (!remembered) return 'signedOut';
  return token === undefined ? 'unknown' : token ? 'signedIn' : 'lapsed';
}

/** A call that a parent starts with a button. */
export interface Action<Input, Result = void> {
  run: (input: Input) => void;
  busy: boolean;
  result?: Result;
  failure?: Failure;
  /** Forgets the last failure. */
  clear: () => void;
}

export function useAction<Input = void, Result = void>(
  work: (input: Input) => Promise<Result>,
): Action<Input, Result> {
  const { mutate, isPending, data, error, reset } = useMutation({ mutationFn: work, gcTime: 0 });
  return {
    run: (input) => isPending || mutate(input),
    busy: isPending,
    result: data,
    failure: error ? failureOf(error) : undefined,
    clear: () => error && reset(),
  };
}

export function useSignIn(door: Door): Action<Credentials> {
  return useAction(async (credentials) => {
    await signIn(door, credentials);
    void sendRemovals();
  });
}

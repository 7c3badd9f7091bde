import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { failureOf, type Failure } from '@/lib/http';
import { logError } from '@/lib/log';
import type { Door } from '@/services/backend';
import { loadToken, signIn, useToken } from '@/store/account';
import { fetchAccount } from '@/store/accountClasses';
import { catchUp } from '@/store/catchUp';
import { useFamily } from '@/store/family';
import type { Account, Credentials } from '@/types/api';

const ACCOUNT_QUERY = { queryKey: ['account'] };

/** A first reading still on its way would be kept, though it may be from before the change. */
async function rereadAccount(client: QueryClient): Promise<void> {
  await client.cancelQueries(ACCOUNT_QUERY);
  await client.invalidateQueries(ACCOUNT_QUERY);
}

/** `lapsed`: the parent did not sign out, but the token is gone. */
export type AccountStatus = 'unknown' | 'signedOut' | 'lapsed' | 'signedIn';

export function useAccountStatus(): AccountStatus {
  const token = useToken();
  const remembered = useFamily((family) => !!family.device?.signedInUserId);
  useEffect(() => void loadToken(), []);
  if (!remembered) return 'signedOut';
  return token === undefined ? 'unknown' : token ? 'signedIn' : 'lapsed';
}

export interface AccountReading {
  /** Missing until it has loaded. */
  account?: Account;
  /** False while `account` may be behind a change. */
  upToDate: boolean;
  failure?: Failure;
  refresh: () => void;
}

/** What the server holds for the signed-in parent. */
export function useAccount(): AccountReading {
  const query = useQuery({ ...ACCOUNT_QUERY, queryFn: fetchAccount, gcTime: 0 });

  // A removal that leaves the queue, at any time, has changed the account's members.
  const client = useQueryClient();
  useEffect(
    () =>
      useFamily.subscribe(({ device }, before) => {
        if (device!.unsentRemovals.length < before.device!.unsentRemovals.length)
          void rereadAccount(client);
      }),
    [client],
  );

  return {
    account: query.data,
    upToDate: query.isSuccess && !query.isFetching,
    failure: query.error ? failureOf(query.error) : undefined,
    refresh: () => void query.refetch(),
  };
}

/** A change that a parent starts with a button. The account is read again after it. */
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
  const client = useQueryClient();
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: work,
    gcTime: 0,
    onError: (failure) => logError('account.action', failure),
    onSettled: () => void rereadAccount(client),
  });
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
    void catchUp();
  });
}

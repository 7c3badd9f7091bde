import { create, isAxiosError, type Method } from 'axios';
import { Platform } from 'react-native';
import { isErrorCode, type ErrorCode, type ErrorBody } from '@/types/api';
import { serverAddress } from './httpAddress';
import { isOnline } from './network';

const TIMEOUT_MS = 10_000;
/** What a proxy answers for a server that it cannot reach. */
const GATEWAY_STATUSES = [502, 503, 504];

/** `unreachable`: offline, or no answer in time. `noServer`: this build has no server address. */
export type Failure = ErrorCode | 'unreachable' | 'noServer';

export class CallError extends Error {
  constructor(readonly failure: Failure) {
    super(failure);
    // The log keeps an error's name and not its message.
    this.name = `CallError(${failure})`;
  }
}

export const failureOf = (error: unknown): Failure =>
  error instanceof CallError ? error.failure : 'serverError';

const address = serverAddress(
  process.env.EXPO_PUBLIC_API_URL,
  Platform.OS === 'web' ? globalThis.location?.origin : undefined,
  __DEV__,
);

// A page that is not JSON, such as a Wi-Fi portal's, is a failure and not an answer.
export const http = create({
  baseURL: address ?? undefined,
  timeout: TIMEOUT_MS,
  responseType: 'json',
  transitional: { silentJSONParsing: false },
});

function failureIn(error: unknown): Failure {
  if (!isAxiosError<ErrorBody | undefined>(error)) return 'serverError';
  const { status, data } = error.response ?? {};
  if (isErrorCode(data?.error)) return data.error;
  if (status === 401) return 'signedOut';
  return !status || GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'serverError';
}

/** The app's only way onto the network. Rejects with a `CallError`. */
export async function call<T>(
  method: Method,
  url: string,
  token?: string,
  data?: object,
): Promise<T> {
  if (!address) throw new CallError('noServer');
  if (!(await isOnline())) throw new CallError('unreachable');
  try {
    return (
      await http.request<T>({
        method,
        url,
        data,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      })
    ).data;
  } catch (error) {
    throw new CallError(failureIn(error));
  }
}

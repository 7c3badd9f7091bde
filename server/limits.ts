import type { RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { credentialsInput } from '../domain/duels/classInputs';
import type { ErrorCode } from '../types/api';
import { checked, ApiError } from './errors';

const MINUTE = 60_000;
/** By each limit, in this process's memory. */
const KEYS_REMEMBERED = 100_000;

const byAccount = (request: FastifyRequest): string => request.userId;
const byEmail = (request: FastifyRequest): string => checked(credentialsInput, request.body).email;

/** Counted by address unless a key is given. A whole school can share one address, so those allowances are wide. */
export const LIMITS = {
  signUps: { max: 100, timeWindow: 60 * MINUTE },
  logIns: { max: 300, timeWindow: MINUTE },
  sessionlessCalls: { max: 300, timeWindow: MINUTE },
  calls: { max: 600, timeWindow: MINUTE, keyGenerator: byAccount },
  newClasses: { max: 20, timeWindow: 60 * MINUTE, keyGenerator: byAccount },
  wrongPasswordsByEmail: { max: 10, timeWindow: 15 * MINUTE, keyGenerator: byEmail },
  wrongPasswordsByAddress: { max: 100, timeWindow: 15 * MINUTE },
  wrongCodesByAccount: { max: 10, timeWindow: 15 * MINUTE, keyGenerator: byAccount },
  wrongCodesByAddress: { max: 100, timeWindow: 15 * MINUTE },
};

type LimitName = keyof typeof LIMITS;

export interface Limiter {
  /** Counts the request, and refuses it past the limit. */
  count: (name: LimitName, request: FastifyRequest) => Promise<void>;
  /** Counts a try before it is made, so that parallel guesses gain nothing, and gives it back unless it ends in `wrong`. */
  guess: <T>(
    names: LimitName[],
    wrong: ErrorCode,
    request: FastifyRequest,
    attempt: () => Promise<T>,
  ) => Promise<T>;
}

export function createLimiter(api: FastifyInstance): Limiter {
  const sized = (limit: RateLimitOptions): RateLimitOptions => ({
    ...limit,
    cache: KEYS_REMEMBERED,
  });
  const counters = Object.fromEntries(
    Object.entries(LIMITS).map(([name, limit]) => [name, api.createRateLimit(sized(limit))]),
  );

  const count: Limiter['count'] = async (name, request) => {
    const state = await counters[name](request);
    if (state.isAllowed || !state.isExceeded) return;
    await counters[name](request, { refund: true });
    throw new ApiError('tooManyTries', { retryAfterSeconds: state.ttlInSeconds });
  };

  const guess: Limiter['guess'] = async (names, wrong, request, attempt) => {
    let owed: LimitName[] = [];
    try {
      for (const name of names) {
        await count(name, request);
        owed.push(name);
      }
      return await attempt();
    } catch (error) {
      if (error instanceof ApiError && error.errorCode === wrong) owed = [];
      throw error;
    } finally {
      await Promise.all(owed.map((name) => counters[name](request, { refund: true })));
    }
  };

  return { count, guess };
}

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodMiniType } from 'zod/mini';
import { readInput } from '../domain/duels/classInputs';
import { ERROR_STATUS, type ErrorCode, type ErrorBody } from '../types/api';
import { sqlStateOf } from './database';

export class ApiError extends Error {
  constructor(
    readonly errorCode: ErrorCode,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(errorCode);
  }
}

/** The cleaned input, or a refusal that names the rule that it breaks. */
export function checked<T>(rules: ZodMiniType<T>, input: unknown): T {
  const reading = readInput(rules, input);
  if (reading.errorCode) throw new ApiError(reading.errorCode, { field: reading.field });
  return reading.value;
}

function apiErrorFor(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === ERROR_STATUS.tooLarge) return new ApiError('tooLarge');
  if (error.code?.startsWith('FST_ERR_CTP_'))
    return new ApiError(error.statusCode === ERROR_STATUS.notJson ? 'notJson' : 'badJson');
  return new ApiError(error.statusCode && error.statusCode < 500 ? 'badRequest' : 'serverError');
}

/** A database error's message quotes the query's values, so only its kind and its frames are logged. */
export function withoutValues(error: Error): object {
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return { kind: error.constructor.name, code: sqlStateOf(error), frames };
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { errorCode, details } = apiErrorFor(error);
  if (errorCode === 'serverError') request.log.error(withoutValues(error), 'request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply
    .status(ERROR_STATUS[errorCode])
    .send({ error: errorCode, field: details.field } satisfies ErrorBody);
}

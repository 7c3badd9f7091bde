import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodMiniType } from 'zod/mini';
import { readInput } from '../domain/duels/classInputs';
import { FAULT_STATUS, type Fault, type FaultBody } from '../types/api';
import { sqlStateOf } from './database';

export class Refusal extends Error {
  constructor(
    readonly fault: Fault,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(fault);
  }
}

/** The cleaned input, or a refusal that names the rule that it breaks. */
export function checked<T>(rules: ZodMiniType<T>, input: unknown): T {
  const reading = readInput(rules, input);
  if (reading.fault) throw new Refusal(reading.fault, { field: reading.field });
  return reading.value;
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === FAULT_STATUS.tooLarge) return new Refusal('tooLarge');
  if (error.code?.startsWith('FST_ERR_CTP_'))
    return new Refusal(error.statusCode === FAULT_STATUS.notJson ? 'notJson' : 'badJson');
  return new Refusal(error.statusCode && error.statusCode < 500 ? 'badRequest' : 'serverError');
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
  const { fault, details } = refusalFor(error);
  if (fault === 'serverError') request.log.error(withoutValues(error), 'request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply
    .status(FAULT_STATUS[fault])
    .send({ error: fault, field: details.field } satisfies FaultBody);
}

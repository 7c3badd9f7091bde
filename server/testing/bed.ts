import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach } from 'node:test';
import type { FastifyInstance } from 'fastify';
import { ERROR_STATUS, type ErrorCode, type ErrorBody } from '../../types/api';
import { buildServer } from '../app';
import { openEmbedded, openPostgres, type Database } from '../database';
import { readSettings } from '../settings';
import type { Answer, Send } from './client';
import { CLUSTER_URL, emptyDatabaseIn } from './databases';

export interface Bed {
  server: FastifyInstance;
  database: Database;
  send: Send;
  /** The server's clock, which only the test moves. */
  now: number;
  log: string[];
}

export function sendTo(server: () => FastifyInstance): Send {
  return async (method, url, { token, body, address } = {}) => {
    const response = await server().inject({
      method,
      url,
      payload: body as object,
      remoteAddress: address,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    return { status: response.statusCode, body: response.body ? response.json() : undefined };
  };
}

/** Gives a test file one database, and each of its tests a new server on it. */
export function testBed(env: Record<string, string> = {}): Bed {
  const bed = { send: sendTo(() => bed.server) } as Bed;
  before(async () => {
    bed.database = await (CLUSTER_URL
      ? openPostgres(await emptyDatabaseIn(CLUSTER_URL))
      : openEmbedded());
  });
  beforeEach(async () => {
    Object.assign(bed, { now: Date.parse('2027-03-26T09:00:00Z'), log: [] });
    const database = { db: bed.database.db, close: async () => undefined };
    bed.server = await buildServer({
      settings: readSettings(env),
      database,
      now: () => new Date(bed.now),
      log: { write: (line) => bed.log.push(line) },
    });
  });
  afterEach(() => bed.server.close());
  after(() => bed.database.close());
  return bed;
}

export async function refused(
  call: Promise<Answer>,
  errorCode: ErrorCode,
  field?: string,
): Promise<void> {
  const { status, body } = await call;
  assert.deepEqual([status, (body as ErrorBody)?.error], [ERROR_STATUS[errorCode], errorCode]);
  if (field) assert.equal((body as ErrorBody).field, field);
}

/** How many of the answers have each status. */
export const tally = (answers: Answer[]): Record<number, number> =>
  answers.reduce<Record<number, number>>(
    (counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }),
    {},
  );

export const atOnce = <T>(count: number, make: (i: number) => Promise<T>): Promise<T[]> =>
  Promise.all(Array.from({ length: count }, (_, i) => make(i)));

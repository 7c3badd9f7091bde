import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { passwordDoors } from './accounts';
import type { Database } from './database';
import { createLimiter } from './limits';
import { startPurging } from './purge';
import { answerError, withoutValues } from './errors';
import { openRoutes, signedInRoutes } from './routes';
import type { Settings } from './settings';
import { addFailureSwitch, standInDoors } from './standIn';

/** The largest honest body is under 1 kB. */
export const BODY_LIMIT = 4096;
const REQUEST_TIMEOUT_MS = 30_000;

export interface ServerParts {
  settings: Settings;
  database: Database;
  now?: () => Date;
  /** Standard output by default. */
  log?: { write: (line: string) => void };
}

/** The API's hooks and error handler live in a scope of their own, so routes added to the result are free of them. */
export async function buildServer({
  settings,
  database,
  now = () => new Date(),
  log,
}: ServerParts): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { level: settings.LOG_LEVEL, stream: log },
    // Fastify's own lines hold the client's address and the URL, with its class code.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY ?? false,
  });
  const records = { db: database.db, now };
  const stopPurging = await startPurging(records, (error) =>
    server.log.error(withoutValues(error), 'purge failed'),
  );
  server.addHook('onClose', () => stopPurging().then(database.close));

  await server.register(async (api) => {
    api.setErrorHandler(answerError);
    api.removeContentTypeParser('text/plain');
    api.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
    api.addHook('onResponse', async (request, reply) => {
      request.log.info(
        {
          method: request.method,
          route: request.routeOptions.url,
          status: reply.statusCode,
          ms: Math.round(reply.elapsedTime),
        },
        'answered',
      );
    });
    if (settings.CORS_ORIGINS)
      await api.register(cors, {
        origin: settings.CORS_ORIGINS,
        methods: ['GET', 'POST', 'DELETE'],
      });
    await api.register(rateLimit, { global: false });
    if (settings.STAND_IN) addFailureSwitch(api);

    const parts = {
      records,
      limiter: createLimiter(api),
      doors: settings.STAND_IN ? standInDoors : passwordDoors,
    };
    await api.register(openRoutes, parts);
    await api.register(signedInRoutes, parts);
  });
  return server;
}

import type { FastifyInstance } from 'fastify';
import { buildServer } from './app';
import { openEmbedded, openPostgres, type Database } from './database';
import type { Settings } from './settings';

function openDatabase({ STAND_IN, DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (STAND_IN) return openEmbedded();
  return DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(DATA_DIR);
}

/** The API, not yet listening. Closing it closes the database. */
export async function createServer(settings: Settings): Promise<FastifyInstance> {
  const database = await openDatabase(settings);
  try {
    return await buildServer({ settings, database });
  } catch (error) {
    await database.close();
    throw error;
  }
}

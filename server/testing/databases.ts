import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

/** Set by the runner for its pass on PostgreSQL. */
export const CLUSTER_URL = process.env.TEST_CLUSTER_URL || undefined;

export async function runSql(url: string, text: string): Promise<void> {
  const client = new Client(url);
  await client.connect();
  await client.query(text).finally(() => client.end());
}

export async function emptyDatabaseIn(clusterUrl: string): Promise<string> {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await runSql(clusterUrl, `create database ${name}`);
  return clusterUrl.replace(/\w+$/, name);
}

const folders: string[] = [];
process.once('exit', () =>
  folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })),
);

export function scratchFolder(): string {
  folders.push(mkdtempSync(join(tmpdir(), 'royaume-data-')));
  return folders.at(-1)!;
}

/** The environment for an empty database that outlives a server. */
export const lastingStorage = async (clusterUrl = CLUSTER_URL): Promise<Record<string, string>> =>
  clusterUrl ? { DATABASE_URL: await emptyDatabaseIn(clusterUrl) } : { DATA_DIR: scratchFolder() };

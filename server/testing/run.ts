import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { findPostgres, startPostgres } from './postgres';

const FOLDER = join(__dirname, '../tests');
const FILES = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.test.ts'))
  .map((name) => join(FOLDER, name));

/** `pglite` or `postgres`. With neither, the suite runs on both. */
const [only] = process.argv.slice(2);

function runSuite(title: string, clusterUrl = ''): void {
  console.log(`\nThe API suite on ${title}\n`);
  const { status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-reporter', 'spec', ...FILES],
    { stdio: 'inherit', env: { ...process.env, TEST_CLUSTER_URL: clusterUrl } },
  );
  if (status !== 0) process.exitCode = 1;
}

async function runOnPostgres(): Promise<void> {
  const bin = findPostgres();
  if (bin) {
    const cluster = await startPostgres(bin);
    runSuite(`PostgreSQL ${cluster.version}`, cluster.url);
    cluster.stop();
    return;
  }
  console.error(
    '\nThe suite did not run on PostgreSQL. Install it with: apt-get install postgresql',
  );
  if (only === 'postgres') process.exitCode = 1;
}

if (only !== 'postgres') runSuite('PGlite');
if (only !== 'pglite') void runOnPostgres();

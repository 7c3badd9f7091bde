import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_ROOT = '/usr/lib/postgresql';

export interface Cluster {
  url: string;
  version: string;
  stop: () => void;
}

/** The newest of Debian's PostgreSQL servers, if one is installed. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_ROOT)
    ? readdirSync(DEBIAN_ROOT).sort((a, b) => Number(b) - Number(a))
    : [];
  return versions
    .map((version) => join(DEBIAN_ROOT, version, 'bin'))
    .find((bin) => existsSync(join(bin, 'initdb')));
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root, so root hands it to the package's own user. */
function runner(): { uid: number; gid: number } | undefined {
  const idOf = (flag: string): number =>
    Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** Starts a cluster of its own on loopback. It is stopped and erased by `stop`, or when this process ends. */
export async function startPostgres(bin: string): Promise<Cluster> {
  const port = await freePort();
  const user = runner();
  const folder = mkdtempSync(join(tmpdir(), 'royaume-postgres-'));
  const password = randomBytes(16).toString('hex');
  const run = (program: string, ...args: string[]): string =>
    execFileSync(join(bin, program), args, { ...user, cwd: folder, encoding: 'utf8' });

  function stop(): void {
    if (existsSync(join(folder, 'data/postmaster.pid')))
      run('pg_ctl', 'stop', '-D', 'data', '-m', 'immediate');
    rmSync(folder, { recursive: true, force: true });
  }
  process.once('exit', stop);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  if (user) chownSync(folder, user.uid, user.gid);
  run(
    'initdb',
    '-D',
    'data',
    '-U',
    'royaume',
    '--pwfile',
    'password',
    '--auth',
    'scram-sha-256',
    '--encoding',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  run('pg_ctl', 'start', '-D', 'data', '-l', 'log', '-w', '-o', `-h 127.0.0.1 -p ${port} -k ''`);
  return {
    url: `postgres://royaume:${password}@127.0.0.1:${port}/postgres`,
    version: run('postgres', '--version').match(/\d+\.\d+/)![0],
    stop,
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import type { Send } from './client';

export interface Running {
  url: string;
  send: Send;
  stop: (signal: NodeJS.Signals) => Promise<void>;
}

/** A line of the server's log at the level `error` or `fatal`. */
const LOGGED_ERROR = /^\{"level":[56]0,/;

function overHttp(origin: string): Send {
  return async (method, url, { token, body } = {}) => {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    };
    const response = await fetch(origin + url, {
      method,
      headers,
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(30_000),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  };
}

/** Runs `npm run server`'s program on a free loopback port, from another working directory, with only the settings given. */
export async function startProcess(settings: Record<string, string>): Promise<Running> {
  const root = join(__dirname, '../..');
  const env = {
    PORT: '0',
    TSX_TSCONFIG_PATH: join(root, 'tsconfig.json'),
    ...settings,
  } as unknown as NodeJS.ProcessEnv;
  const child = spawn(
    process.execPath,
    ['--import', pathToFileURL(require.resolve('tsx')).href, join(root, 'server/main.ts')],
    { cwd: tmpdir(), env },
  );
  const end = (): boolean => child.kill('SIGKILL');
  process.once('exit', end);
  const closed = once(child, 'close').then(() => void process.off('exit', end));
  let complaints = '';
  child.stderr.on('data', (chunk) => (complaints += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('listening at')) resolve(line.match(/http:[^"]+/)![0]);
      if (LOGGED_ERROR.test(line)) console.error(line);
    });
    void closed.then(() => reject(new Error(complaints)));
  });
  return {
    url,
    send: overHttp(url),
    stop(signal) {
      child.kill(signal);
      return closed;
    },
  };
}

import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** `npm pack` prints its result on standard output, so the build's messages go to standard error. */
export const isPacking = process.env.npm_command === 'pack';

const ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  PATH: [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter),
};

/**
 * Runs a command from the project's root, and ends this process if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 */
export function run(command, args, env) {
  const { status } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: [0, isPacking ? 2 : 1, 2],
    env: { ...process.env, ...ENV, ...env },
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

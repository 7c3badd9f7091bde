import { spawn, spawnSync } from 'node:child_process';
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
 * @param {string} command
 * @param {Record<string, string>} [env]
 */
const optionsFor = (command, env) => ({
  cwd: ROOT,
  env: { ...process.env, ...ENV, ...env },
  // On Windows, an installed tool is a batch file.
  shell: process.platform === 'win32' && !path.isAbsolute(command),
});

/**
 * Starts a command from the project's root.
 * @param {string} command
 * @param {string[]} args
 * @param {'pipe' | 'inherit'} output
 */
export const start = (command, args, output) =>
  spawn(command, args, { ...optionsFor(command), stdio: ['ignore', output, output] });

/**
 * Runs a command from the project's root, and ends this process if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 */
export function run(command, args, env) {
  const { status } = spawnSync(command, args, {
    ...optionsFor(command, env),
    stdio: [0, isPacking ? 2 : 1, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
}

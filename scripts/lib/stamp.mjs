import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.mjs';

/** @param {string} input @returns {string[]} */
function filesIn(input) {
  const full = path.join(ROOT, input);
  if (statSync(full).isFile()) return [input];
  return readdirSync(full)
    .sort()
    .flatMap((name) => filesIn(path.join(input, name)));
}

/**
 * Runs `make` unless the stamp file says that it already ran on these very inputs.
 * @param {{ stamp: string, inputs: string[], settings?: unknown }} recipe
 * @param {() => void} make
 */
export function whenStale({ stamp, inputs, settings }, make) {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const file of inputs.flatMap(filesIn).filter((name) => !/\.test\.tsx?$/.test(name)))
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  const digest = hash.digest('hex');
  const stampFile = path.resolve(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  rmSync(stampFile, { force: true });
  make();
  writeFileSync(stampFile, digest);
}

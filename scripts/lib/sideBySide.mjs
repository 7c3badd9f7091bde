import { availableParallelism } from 'node:os';
import { start } from './run.mjs';

/**
 * @typedef {object} Step
 * @property {string[]} command
 * @property {RegExp} [tally] Finds in its output how much it checked.
 * @property {boolean} [live] Its output shows as it comes. That of the others shows only if they fail.
 */

/** @param {number} since */
const secondsSince = (since) => `${Math.round((performance.now() - since) / 1000)} s`;

/**
 * @param {string} name
 * @param {Step} step
 * @returns {Promise<boolean>} Whether it passed.
 */
async function runStep(name, { command: [program, ...args], tally, live }) {
  const began = performance.now();
  let output = '';
  console.log(`· ${name}…`);

  const child = start(program, args, live ? 'inherit' : 'pipe');
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text) => (output += text));
  child.on('error', (error) => (output += error.message));
  const status = await new Promise((resolve) => child.on('close', resolve));

  const passed = status === 0;
  if (!passed && output) console.log(`\n──── ${name} ────\n${output.trimEnd()}\n`);
  const figures = [tally?.exec(output)?.[0], secondsSince(began)].filter(Boolean);
  console.log(`${passed ? '✓' : '✗'} ${name} (${figures.join(', ')})`);
  return passed;
}

/**
 * Starts the steps in their order, one for each core, and runs them all even if one fails.
 * @param {Record<string, Step>} steps
 * @param {string[]} [names] Only these, if there is any.
 * @returns {Promise<number>} The exit code.
 */
export async function runSideBySide(steps, names = []) {
  const unknown = names.find((name) => !Object.hasOwn(steps, name));
  if (unknown !== undefined) {
    console.error(`There is no step "${unknown}". The steps are: ${Object.keys(steps).join(', ')}`);
    return 1;
  }

  const began = performance.now();
  const waiting = Object.keys(steps).filter((name) => names.length === 0 || names.includes(name));
  /** @type {string[]} */
  const failed = [];

  async function work() {
    for (let name = waiting.shift(); name; name = waiting.shift())
      if (!(await runStep(name, steps[name]))) failed.push(name);
  }
  await Promise.all(Array.from({ length: availableParallelism() }, work));

  const verdict = failed.length ? `Failed: ${failed.join(', ')}` : 'Every step passed';
  console.log(`\n${verdict} (${secondsSince(began)})`);
  return failed.length ? 1 : 0;
}

// The entry of the npm scripts that must work on a fresh clone, before any dependency is installed.
import path from 'node:path';
import { provideBrowser } from './lib/browser.mjs';
import { isPacking, ROOT, run } from './lib/run.mjs';
import { runSideBySide } from './lib/sideBySide.mjs';
import { buildContent, buildWeb, exportPhoneBundles, install } from './lib/steps.mjs';
import { SWEEPS, TESTS } from './lib/suites.mjs';

const [name, ...args] = process.argv.slice(2);

/** @param {import('./lib/suites.mjs').Suite} suite */
async function runSuite(suite) {
  buildContent();
  process.exitCode = await runSideBySide(suite, args);
}

/** @type {Record<string, () => void | Promise<void>>} */
const TASKS = {
  build: buildWeb,
  content: buildContent,
  phoneBundles: exportPhoneBundles,
  /** Puts the web build in an archive or a git install. Installing the clone's own dependencies needs none. */
  prepare() {
    if (isPacking) install();
    if (isPacking || path.resolve(process.env.INIT_CWD ?? ROOT) !== path.resolve(ROOT)) buildWeb();
  },
  start() {
    buildWeb();
    run('tsx', ['scripts/web/serve.ts']);
  },
  phone() {
    run('expo', ['start', ...args]);
  },
  bench() {
    provideBrowser();
    buildWeb();
    run('tsx', ['scripts/bench/app.ts', ...args]);
  },
  e2e() {
    buildContent();
    provideBrowser();
    buildWeb();
    run('playwright', ['test', ...args]);
  },
  test: () => runSuite(TESTS),
  sweeps: () => runSuite(SWEEPS),
};

// These two are called by npm and by Metro, which must not have their own modules replaced.
if (!['prepare', 'content'].includes(name)) install();
await TASKS[name]();

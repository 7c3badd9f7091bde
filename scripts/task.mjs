// The entry of the npm scripts that must work on a fresh clone, before any dependency is installed.
import path from 'node:path';
import { provideBrowser } from './lib/browser.mjs';
import { isPacking, ROOT, run } from './lib/run.mjs';
import { buildContent, buildWeb, exportPhoneBundles, install } from './lib/steps.mjs';

const [name, ...args] = process.argv.slice(2);

function browserTests() {
  provideBrowser();
  buildWeb();
  run('playwright', ['test', ...args]);
}

/** @type {Record<string, () => void>} */
const TASKS = {
  build: buildWeb,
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
    browserTests();
  },
  test() {
    buildContent();
    run('prettier', ['--check', '--log-level=warn', '.']);
    run('npm', ['run', '-s', 'lint']);
    run('tsc', ['--noEmit']);
    run('npm', ['run', '-s', 'content:check']);
    run('jest', []);
    run('npm', ['run', '-s', 'test:server']);
    browserTests();
    exportPhoneBundles();
  },
};

if (name !== 'prepare') install();
TASKS[name]();

/** @typedef {Record<string, import('./sideBySide.mjs').Step>} Suite */

const TASK = [process.execPath, 'scripts/task.mjs'];
/** A browser test whose title holds this word runs in `npm test`, and any other in the sweeps. */
const ACCEPTANCE = 'acceptance';
const FREE_TIER_SWEEP = 'store/freeTier.test.ts';
const PHONE_STAND_INS = 'testing/phone/';
const JEST_TALLY = /(?<=Tests: +)\d.*/;

/** `npm test`. The longest steps come first, so that the cores finish together. @type {Suite} */
export const TESTS = {
  acceptance: { command: [...TASK, 'e2e', '--grep', ACCEPTANCE], tally: /\d+ passed/ },
  unit: {
    command: [
      'jest',
      '--maxWorkers=50%',
      `--testPathIgnorePatterns=${FREE_TIER_SWEEP}|${PHONE_STAND_INS}`,
    ],
    tally: JEST_TALLY,
  },
  phones: { command: [...TASK, 'phoneBundles'] },
  lint: { command: ['npm', 'run', '-s', 'lint'] },
  api: { command: ['tsx', 'server/testing/run.ts', 'pglite'], tally: /pass \d+/ },
  bank: { command: ['tsx', 'scripts/content/check.ts'], tally: /\d+ questions/ },
  types: { command: ['tsc', '--noEmit'] },
  format: { command: ['prettier', '--check', '--log-level=warn', '.'] },
};

/** `npm run test:sweeps`: whatever is slow, or needs more than Node. @type {Suite} */
export const SWEEPS = {
  browser: { command: [...TASK, 'e2e', '--grep-invert', ACCEPTANCE], live: true },
  freeTier: { command: ['jest', FREE_TIER_SWEEP], tally: JEST_TALLY },
  // With one worker, Jest runs the app in its own process, which a timer left running keeps alive.
  standIns: { command: ['jest', '--maxWorkers=2', PHONE_STAND_INS], tally: JEST_TALLY },
  postgres: { command: ['tsx', 'server/testing/run.ts', 'postgres'], tally: /pass \d+/ },
  voice: { command: ['tsx', 'scripts/content/voice.ts'], tally: /\d+ spoken options/ },
};

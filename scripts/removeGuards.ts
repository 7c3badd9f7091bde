import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Each guard of the ad and of the daily limit: its file, its text, and what stands there without it. */
const GUARDS: Record<string, [file: string, guard: string, without: string]> = {
  'only on leaving Results': ['domain/access.ts', 'return fromResults && ', 'return '],
  'never offline': ['domain/access.ts', ' && online', ''],
  'never in the background': ['domain/access.ts', ' && inForeground', ''],
  'never in the trial': ['domain/access.ts', "now < Date.parse(trialEndsAt) ? 'trial' : 'free'", "'free'"],
  'never on a plan': ['domain/access.ts', "entitlement.plan !== 'none' && now", 'false && now'],
  'a plan expires': ['domain/access.ts', ' && now < lastsUntil(entitlement)', ''],
  'the daily limit': ['domain/access.ts', " === 0) return 'limit'", " < 0) return 'limit'"],
  'the challenge is exempt': ['domain/access.ts', ' && !MODE_RULES[mode].special', ''],
  'a round counts once': ['domain/round.ts', ' && round.attempts.length === 0', ''],
  'every start asks for access': ['store/play.ts', 'if (refusalOf(request, child, device, moment)) return;', ''],
  'no round starts in a gap': ['store/play.ts', 'if (inGap) return;', ''],
  'Results is left once': ['store/play.ts', 'show(null);', 'void Promise.resolve().then(() => show(null));'],
  'a late ad is dropped': ['services/ads/adBreak.ts', 'signal.aborted || shown', 'shown'],
  'one ad a gap': ['services/ads/adBreak.ts', 'signal.aborted || shown', 'signal.aborted'],
  'one second to appear': ['services/ads/adBreak.ts', 'setTimeout(end, APPEAR_WITHIN_MS)', 'setTimeout(end, LONGEST_AD_MS)'],
  'a hanging ad is removed': ['services/ads/adBreak.ts', 'deadline = setTimeout(end, LONGEST_AD_MS);', ''],
  'backgrounding removes the ad': ['services/ads/adBreak.ts', 'inForeground || end()', 'inForeground'],
};

const COPY = '.cache/without-guard';
const NEEDED = ['constants', 'content/pipeline', 'domain', 'e2e/saves.ts', 'lib', 'services', 'store', 'testing', 'types', 'babel.config.js', 'jest.config.js', 'package.json'];

rmSync(COPY, { recursive: true, force: true });
mkdirSync(COPY, { recursive: true });
for (const name of NEEDED) cpSync(name, path.join(COPY, name), { recursive: true });

for (const [name, [file, guard, without]] of Object.entries(GUARDS)) {
  const source = readFileSync(file, 'utf8');
  if (!source.includes(guard)) throw new Error(`${file} no longer holds: ${guard}`);
  writeFileSync(path.join(COPY, file), source.replace(guard, without));
  const { stderr } = spawnSync('npx', ['jest', '--config', path.join(COPY, 'jest.config.js'), 'freeTier'], { encoding: 'utf8', maxBuffer: 2 ** 26 });
  writeFileSync(path.join(COPY, file), source);
  const fault = stderr.match(/Cause:\s+(.*)/)?.[1];
  console.log(`${name}: ${fault ? `caught, "${fault}"` : 'NOT CAUGHT'}`);
  if (!fault) process.exitCode = 1;
}

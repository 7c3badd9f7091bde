import { spawnSync } from 'node:child_process';

const node = (code) => ({ command: [process.execPath, '-e', code] });
const PASSES = node('console.log("chatter")');

function runSteps(steps, names = []) {
  const script = `
    import { runSideBySide } from './scripts/lib/sideBySide.mjs';
    process.exitCode = await runSideBySide(...${JSON.stringify([steps, names])});`;
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--input-type=module', '-e', script],
    { encoding: 'utf8' },
  );
  return { status, output: stdout + stderr };
}

test('steps that pass give a line each, and exit code 0', () => {
  const { status, output } = runSteps({ one: PASSES, two: PASSES });
  expect(status).toBe(0);
  expect(output.match(/✓ \w+/g).sort()).toEqual(['✓ one', '✓ two']);
  expect(output).not.toContain('chatter');
});

test.each([
  ['fails', node('console.error("the cause"); process.exit(3)'), 'the cause'],
  ['is killed', node('process.kill(process.pid)'), '✗ bad'],
  ['cannot start', { command: ['no-such-program'] }, 'no-such-program'],
])('a step that %s is shown and fails the run, and the others still run', (_, bad, cause) => {
  const { status, output } = runSteps({ bad, good: PASSES });
  expect(status).toBe(1);
  for (const words of [cause, '✓ good', 'Failed: bad']) expect(output).toContain(words);
});

test('names choose the steps, and an unknown name is refused', () => {
  const steps = { bad: node('process.exit(1)'), good: PASSES };
  expect(runSteps(steps, ['good']).status).toBe(0);
  expect(runSteps(steps, ['goood'])).toEqual({
    status: 1,
    output: expect.stringContaining('The steps are: bad, good'),
  });
});

import * as z from 'zod/mini';
import { readSave, saveFormat } from './format';

const format = saveFormat(z.object({ version: z.int(), steps: z.string() }), [
  (stored) => ({ steps: `${stored.steps}a` }),
  (stored) => ({ steps: `${stored.steps}b` }),
]);

test.each([
  [1, 'ab'],
  [2, 'b'],
  [3, ''],
])('version %i goes through the migrations that it lacks, in order', (version, steps) => {
  expect(readSave(format, JSON.stringify({ version, steps: '' }))).toEqual({
    value: { version: 3, steps },
  });
});

test.each([
  [4, 'newer'],
  [0, 'unreadable'],
  ['1', 'unreadable'],
])('version %j is %s', (version, fault) => {
  expect(readSave(format, JSON.stringify({ version, steps: '' }))).toEqual({ fault });
});

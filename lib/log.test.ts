import { z } from 'zod';
import { logError } from './log';

function logged(error) {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  logError('saves.read', error);
  const [line] = warn.mock.calls[0];
  warn.mockRestore();
  return line;
}

function thrownBy(work) {
  try {
    work();
  } catch (error) {
    return error;
  }
}

test('the log says where, which kind of error, its code and its frames', () => {
  const line = logged(Object.assign(new TypeError('no'), { code: 'ECONNABORTED' }));
  expect(line).toMatch(/^\[saves\.read\] TypeError ECONNABORTED\n\s+at .*log\.test/);
});

test.each([
  ['a JSON error', thrownBy(() => JSON.parse('Zoé'))],
  ['a zod error', thrownBy(() => z.strictObject({}).parse({ Zoé: 1 }))],
  ['a message that looks like a frame', new Error('refused\n    at Zoé (home:1:1)')],
  ['an HTTP error', Object.assign(new Error('Zoé'), { code: 'Zoé', config: { data: 'Zoé' } })],
  ['a thrown string', 'Zoé'],
  ['a thrown record', { nickname: 'Zoé' }],
])('%s leaves no name in the log', (_, error) => {
  expect(logged(error)).not.toContain('Zoé');
});

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { checkPictureAges } from './pictures';

test('the check knows an old emoji from a new one', () => {
  expect([...checkPictureAges('🐱 🏍️ 🦔')]).toEqual([expect.stringContaining('🦔')]);
});

test.each(['components', 'constants', 'domain'])(
  'every emoji in %s/ draws on Android 7',
  (folder) => {
    const files = readdirSync(folder, { recursive: true }).filter((name) =>
      /(?<!\.test)\.tsx?$/.test(name),
    );
    const faults = files.flatMap((name) =>
      [...checkPictureAges(readFileSync(path.join(folder, name), 'utf8'))].map(
        (fault) => `${name}: ${fault}`,
      ),
    );
    expect(faults).toEqual([]);
  },
);

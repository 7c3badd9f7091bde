import * as fc from 'fast-check';
import { aChild } from '@/testing/fixtures';
import { unlikeSiblings } from '../rewards/avatar';
import { newChild } from './child';
import { nameAmong } from './names';

test.each([
  ['Léa CP, Tom CP', 'Léa, Tom'],
  ['Léa CP, lea CE2, Tom CP', 'Léa (CP), lea (CE2), Tom'],
  ['Léa CP, Tom CP, Léa CP', 'Léa (1), Tom, Léa (2)'],
  ['Léa CP, Léa CM1, Léa CP', 'Léa (1), Léa (2), Léa (3)'],
])('%s are shown as %s', (family, names) => {
  const children = family.split(', ').map((entry, id) => {
    const [nickname, grade] = entry.split(' ');
    return aChild({ id, nickname, grade });
  });
  expect(children.map((child) => nameAmong(child, children)).join(', ')).toBe(names);
});

test('three children never start with the same hairstyle or hair colour', () => {
  const newcomer = fc.record({ id: fc.uuid(), crown: fc.constantFrom('king', 'queen') });
  fc.assert(
    fc.property(fc.array(newcomer, { minLength: 3, maxLength: 3 }), (newcomers) => {
      const children = [];
      for (const { id, crown } of newcomers) {
        const child = newChild(id, { nickname: 'Léa', grade: 'CP', crown }, 0);
        children.push(unlikeSiblings(child, children));
      }
      for (const slot of ['hair', 'hairColor'])
        expect(new Set(children.map(({ equipped }) => equipped[slot])).size).toBe(3);
    }),
  );
});

import { checkPictureAges } from '@/content/checks/pictures';
import { POSTERS } from '.';
import { wordingIn } from '../wording';

const words = POSTERS.flatMap(({ headline, body, cards }) => [headline, body, ...cards]).join('\n');

test('each poster has its own id, picture and headline', () => {
  for (const field of ['id', 'picture', 'headline'])
    expect(new Set(POSTERS.map((poster) => poster[field])).size).toBe(POSTERS.length);
});

test('Android 7 can draw every picture', () =>
  expect([...checkPictureAges(JSON.stringify(POSTERS))]).toEqual([]));

test('no poster names a price, links out, or urges buying or asking a parent', () =>
  expect(words).not.toMatch(/€|euro|gratuit|http|www|ach[eè]t|abonn|parent|papa|maman|demande/i));

test('no poster advertises a game that the child already has', () => {
  for (const { name } of Object.values(wordingIn('fr').home.modes))
    expect(words.toLowerCase()).not.toContain(name.toLowerCase());
});

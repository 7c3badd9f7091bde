import { PALETTES } from './theme';
import { wordingIn } from './wording';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const TONES = ['good', 'bad', 'warm', 'info'];
const TEXT = [
  ...['ink', 'soft', ...TONES].flatMap((ink) =>
    ['page', 'card', 'muted', ...TONES.map((tone) => `${tone}tint`)].map((ground) => [
      ink,
      ground,
      4.5,
    ]),
  ),
  ...['hero', 'herodeep', 'orange', 'blue', 'purple', 'teal', 'pink', 'indigo'].map((ground) => [
    'white',
    ground,
    4.5,
  ]),
  ['onbrand', 'brand', 4.5],
  ['night', 'gold', 4.5],
];
const BORDERS = ['edge', 'brand'].flatMap((border) =>
  ['page', 'card'].map((ground) => [border, ground, 3]),
);

test.each(Object.entries(PALETTES))('the %s palette meets WCAG AA', (_, colors) => {
  const ratio = (a, b) => Math.exp(Math.abs(Math.log(luminance(colors[a]) / luminance(colors[b]))));
  expect(
    [...TEXT, ...BORDERS].filter(([ink, ground, least]) => ratio(ink, ground) < least),
  ).toEqual([]);
});

test('French and English take the same values in the same messages', () => {
  const placeholders = (table) =>
    typeof table === 'string'
      ? (table.match(/%\{\w+\}/g) ?? []).sort()
      : Object.entries(table).map(([key, entry]) => [key, placeholders(entry)]);
  expect(placeholders(wordingIn('en'))).toEqual(placeholders(wordingIn('fr')));
});

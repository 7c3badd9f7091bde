import { quote, sharedEnds, stripAccents } from '../common/text';

const LONGEST_QUOTED = 5;
const JOINERS = /[’ -]/g;
const JOINER_NAMES: Record<string, string> = { '’': 'l’apostrophe', '-': 'le trait d’union' };

function accentSlip(given: string, expected: string): string {
  const wrong = [...expected].flatMap((letter, i) =>
    letter === given[i] ? [] : [{ want: letter, got: given[i] }],
  );
  const { want, got } = wrong[0];
  if (!wrong.every((pair) => pair.got === stripAccents(pair.want)))
    return `Il faut ${quote(want)}, pas ${quote(got)}.`;
  if (wrong.length > 1)
    return wrong.some((pair) => pair.want === 'ç')
      ? `Il faut ${quote(want)}, pas ${quote(got)}.`
      : 'Il manque seulement les accents.';
  if (want === 'ç') return 'Il manque seulement la cédille.';
  return `Il manque seulement ${/[ëïü]/.test(want) ? 'le tréma' : 'l’accent'} sur ${quote(want)}.`;
}

function letterSlip(given: string, expected: string): string | null {
  const { start, end } = sharedEnds(given, expected);
  const want = expected.slice(start, expected.length - end);
  const got = given.slice(start, given.length - end);
  if (start + end === 0 && Math.max(want.length, got.length) > 3) return null;
  if (Math.max(want.length, got.length) > LONGEST_QUOTED) return null;
  if (expected.replace(JOINERS, '') === given.replace(JOINERS, '')) {
    if (want === '')
      return got === ' ' ? 'Il ne faut pas d’espace.' : `Il y a ${quote(got)} en trop.`;
    if (want === ' ') return 'Il faut séparer les mots.';
    if (want in JOINER_NAMES) return `Il manque ${JOINER_NAMES[want]}.`;
  }
  if ((want + got).includes(' ')) return null;
  const place = end === 0 ? ' à la fin' : start === 0 ? ' au début' : '';
  if (got === '')
    return want === expected[start - 1]
      ? `Il faut deux ${quote(want)}.`
      : `Il manque ${quote(want)}${place}.`;
  if (want === '')
    return got === expected[start - 1]
      ? `Il faut un seul ${quote(got)}.`
      : `Il y a ${quote(got)} en trop${place}.`;
  if (end === 0 && start > 0) return `À la fin, il faut ${quote(want)}, pas ${quote(got)}.`;
  return `Il faut ${quote(want)}, pas ${quote(got)}.`;
}

/** Names, for a child, what separates a misspelling from the right word. Null when the two are too far apart to compare. */
export function describeSlip(given: string, expected: string): string | null {
  const [got, want] = [given.toLowerCase(), expected.toLowerCase()];
  if (got === want)
    return given === got ? 'Il manque la majuscule.' : 'Il y a une majuscule en trop.';
  if (stripAccents(got) === stripAccents(want)) return accentSlip(got, want);
  return letterSlip(got, want);
}

import type { Marked } from '@/types/content';
import { sharedEnds, stripAccents } from '../common/text';
import { citeLetters } from './markup';

export interface Slip {
  /** `marks`: every letter is right, and only an accent or a cedilla is missing. */
  kind: 'marks' | 'capital' | 'joining' | 'letters';
  remark: Marked;
}

const JOINERS = /[’ -]/g;
const JOINER_NAMES: Record<string, string> = { '’': 'l’apostrophe', '-': 'le trait d’union' };
const MOST_SPELLINGS_CITED = 2;

/** Letters that make one sound or one ending together, or else any one character. */
const SPELLING = new RegExp(
  [
    'eau|œu',
    '(?:[ae]|eu|ou)(?:ill(?:e$)?|il$)',
    'e[rz](?=[cdfst]*$)',
    // Nasal vowels: emmener, loin, chanter, but not année.
    '^e[nm]m|(?:oi|ai|ei|[aeiouy])[nm](?![aeiouyéèêâîônmh])',
    '[ao]u|[aeo][iî]|eu',
    'ch|ph|gn|qu|gu(?=[eiéèêy])',
    // A doubled consonant.
    '([bcdflmnprst])\\1',
    '.',
  ].join('|'),
  'gu',
);

/** Cuts a word into its spellings, so that no remark or mark splits one. */
export const spellingsOf = (word: string): string[] => word.match(SPELLING) ?? [];

const replace = (want: string, got: string): Marked =>
  `faut ${citeLetters(want)}, pas ${citeLetters(got)}.`;

const some = (letters: string): Marked =>
  `${letters.length > 1 ? 'les lettres' : 'un'} ${citeLetters(letters)}`;

function accentSlip(given: string, expected: string): Slip {
  // An accent that its letter cannot carry stays a character of its own.
  if (given.length !== expected.length)
    return { kind: 'letters', remark: 'Il y a un accent en trop.' };

  const wrong = [...expected].flatMap((want, i) =>
    want === given[i] ? [] : { want, got: given[i] },
  );
  const [{ want, got }] = wrong;
  const onlyMissing = wrong.every((pair) => pair.got === stripAccents(pair.want));
  const lacksCedilla = wrong.some((pair) => pair.want === 'ç');

  if (!onlyMissing || (lacksCedilla && wrong.length > 1))
    return { kind: 'letters', remark: `Il ${replace(want, got)}` };
  if (lacksCedilla) return { kind: 'marks', remark: 'Il manque seulement la cédille.' };
  if (wrong.length > 1) return { kind: 'marks', remark: 'Il manque seulement les accents.' };
  const mark = /[ëïü]/.test(want) ? 'le tréma' : 'l’accent';
  return { kind: 'marks', remark: `Il manque seulement ${mark} : ${citeLetters(want)}.` };
}

function joiningRemark(given: string, expected: string): Marked | undefined {
  const { start, end } = sharedEnds(given, expected);
  const want = expected.slice(start, expected.length - end);
  const got = given.slice(start, given.length - end);
  if (want === ' ') return 'Il faut séparer les mots.';
  if (want in JOINER_NAMES) return `Il manque ${JOINER_NAMES[want]}.`;
  if (got === ' ') return 'Il ne faut pas d’espace.';
  return got in JOINER_NAMES ? `Enlève ${JOINER_NAMES[got]}.` : undefined;
}

/** Where two forms of a word part, cut between spellings. */
export interface Difference {
  /** What they share before and after. */
  lead: string;
  rest: string;
  got: string;
  want: string;
  /** Too much differs for one to be a misspelling of the other. */
  isAnotherWord: boolean;
}

export function differenceOf(given: string, expected: string): Difference {
  const [gots, wants] = [spellingsOf(given), spellingsOf(expected)];
  const { start, end } = sharedEnds(gots, wants);
  const [got, want] = [gots, wants].map((all) => all.slice(start, all.length - end).join(''));
  const differing = Math.max(gots.length, wants.length) - start - end;
  return {
    lead: wants.slice(0, start).join(''),
    rest: wants.slice(wants.length - end).join(''),
    got,
    want,
    isAnotherWord: differing > MOST_SPELLINGS_CITED || differing > Math.max(1, start + end),
  };
}

function lettersRemark(given: string, expected: string): Marked | undefined {
  const { lead, rest, got, want, isAnotherWord } = differenceOf(given, expected);
  if (isAnotherWord || /[’ -]/.test(want + got)) return undefined;

  const place = !rest ? ' à la fin' : !lead ? ' au début' : '';
  if (want === got + got) return `Il faut deux ${citeLetters(got)}.`;
  if (got === want + want) return `Il faut un seul ${citeLetters(want)}.`;
  if (got === '') return `Il manque ${some(want)}${place}.`;
  if (want === '') return `Il y a ${some(got)} en trop${place}.`;
  return lead && !rest ? `À la fin, il ${replace(want, got)}` : `Il ${replace(want, got)}`;
}

/** Names, for a child, what separates a misspelling from the right word. Nothing when they are two different words. */
export function describeSlip(given: string, expected: string): Slip | undefined {
  const [got, want] = [given.toLowerCase(), expected.toLowerCase()];
  if (got === want) {
    const remark = given === got ? 'Il manque la majuscule.' : 'Il y a une majuscule en trop.';
    return { kind: 'capital', remark };
  }
  if (stripAccents(got) === stripAccents(want)) return accentSlip(got, want);

  const isJoining = got.replace(JOINERS, '') === want.replace(JOINERS, '');
  const remark = isJoining ? joiningRemark(got, want) : lettersRemark(got, want);
  return remark ? { kind: isJoining ? 'joining' : 'letters', remark } : undefined;
}

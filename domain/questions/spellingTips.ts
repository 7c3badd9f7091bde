import type { Marked, TextRange } from '@/types/content';
import { stripAccents } from '../common/text';
import { differenceOf, type Difference } from './slips';

/** Each set holds the spellings of one sound. */
const SAME_SOUNDS = [
  'an en am em',
  'in ain ein im un',
  'on om',
  'o au eau ô',
  'è ê ai ei é',
  'eu œu',
  'i y',
  'f ph',
  's ss c ç',
  's z',
  'c qu k',
  'g j',
].map((spellings) => spellings.split(' '));

const isVowel = (letter = ''): boolean => /[aeiouy]/.test(stripAccents(letter));

/** The first that fits is given. */
const TIPS: [fits: (difference: Difference) => boolean, tip: Marked][] = [
  [
    ({ lead, want, rest }) => lead.length > 3 && `${lead.at(-1)}${want}${rest}` === 'ment',
    'Cette fin s’écrit presque toujours -ment, comme dans « lentement ».',
  ],
  [
    ({ lead, want, rest }) => `${lead.at(-1)}${want}${rest}` === 'age',
    'Cette fin s’écrit -age, comme dans « nuage » et « village ».',
  ],
  [
    ({ got, want, rest }) => want === got.replace(/n$/, 'm') && /^[mbp]/.test(rest),
    'Devant _m_, _b_ ou _p_, le _n_ devient _m_.',
  ],
  [
    ({ got, want }) => want === 'ç' && got === 'c',
    'Devant _a_, _o_ ou _u_, elle garde le son /s/.',
  ],
  [
    ({ got, want }) => stripAccents(got) === stripAccents(want),
    'Un accent s’apprend avec son mot : nomme-le en épelant.',
  ],
  [
    ({ lead, got, want, rest }) => got + want === 'sss' && isVowel(lead.at(-1)) && isVowel(rest[0]),
    'Entre deux voyelles, un seul _s_ fait le son /z/.',
  ],
  [
    ({ got, want }) => got === want + want || want === got + got,
    'Simple ou double, ça ne s’entend pas : épelle le mot pour le retenir.',
  ],
  [
    ({ got, want }) => SAME_SOUNDS.some((sound) => sound.includes(got) && sound.includes(want)),
    'Ce son a plusieurs écritures : épelle le mot pour retenir la sienne.',
  ],
];

/** For one letter too few or too many at the very end. */
function endingTip({ lead, got, want, rest }: Difference): Marked | undefined {
  if (rest !== '' || (got !== '' && want !== '')) return undefined;

  const afterVowel = isVowel(lead.at(-1)) && !/[gq]u$/.test(lead);
  if (want === 'e' && afterVowel)
    return 'Après une voyelle, il est muet, comme dans « rue » ou « vie ».';
  if (want === 'e') return 'Une consonne qu’on entend à la fin est souvent suivie d’un _e_ muet.';
  if (got === 'e' && /[^aou]ir$/.test(lead))
    return 'Ce mot finit par -ir, sans _e_, comme « finir » et « plaisir ».';
  if (got === 'e' && /[cflr]$/.test(lead))
    return 'À la fin, _c_, _f_, _l_ et _r_ peuvent s’entendre sans _e_.';
  if (got === 'e' && /[dpstx]$/.test(lead)) return 'Avec un _e_, on entendrait la lettre d’avant.';
  if (got === 's') return 'On ajoute un _s_ pour marquer un pluriel : ici, il n’en faut pas.';
  if (/^[dpstx]$/.test(want))
    return 'Un mot de la même famille fait souvent entendre la lettre muette.';
  return /^[edptx]$/.test(got)
    ? 'Ce mot n’a pas cette lettre muette : épelle-le pour le retenir.'
    : undefined;
}

const REREAD = 'Relis ton mot syllabe par syllabe : chaque son doit être à sa place.';

/** A tip for a slip that lies outside a word's hard spot, to which the word's own reason would not speak. */
export function tipOutside(
  [from, to]: TextRange,
  given: string,
  expected: string,
): Marked | undefined {
  const difference = differenceOf(given, expected);
  const start = difference.lead.length;
  const end = start + difference.want.length;
  const isOnSpot = start === end ? from <= start && start <= to : start < to && from < end;
  if (isOnSpot) return undefined;
  return TIPS.find(([fits]) => fits(difference))?.[1] ?? endingTip(difference) ?? REREAD;
}

import type { Period } from '@/types/content';

/** Whole words that a CP child knows by sight, before their spellings are taught. */
const SIGHT_WORDS: [Period, string[]][] = [
  [1, ['le', 'la', 'les', 'un', 'une', 'il', 'elle', 'est', 'et']],
  [2, ['des', 'mes', 'mon', 'ton', 'son', 'dans', 'avec', 'sur', 'pour', 'qui', 'où']],
];

const VOWEL = '[aeiouyéèêëàâîïôûùœ]';
const CONSONANT = '[bcçdfghjklmnpqrstvwxz]';
/** An n or m that ends its syllable makes the vowel before it nasal. */
const NASAL = `(?!${VOWEL}|[nm])`;
/** Words whose final -er is sounded, and whose ill is read as l. */
const SOUNDED_ER = '(?<!^(?:m|v|f|ch|hi|hiv|am|fi|sup))';
const PLAIN_ILL = '(?<!^(?:v|m|tranqu))';

/** The spellings that each period brings, latest first. What matches none is known from period 1. */
const SPELLINGS: [Period, string[]][] = [
  [
    5,
    [
      'w|[ëïü]|œ|gn|ph|tion|ez$|^x|x(?=.)',
      `${PLAIN_ILL}ill|${VOWEL}ils?$|${VOWEL}y|y${VOWEL}`,
      // Borrowed and irregular words.
      'oo|ee|sh|ck|ch[lr]|^(?:chorale?|écho|orchestre)s?$|ums?$|^(?:femmes?|monsieur|second|sept|fils|[sd]ix|ao[uû]t|[fp]aon|lynx|index|box|max|alex|rex|félix)$',
    ],
  ],
  [
    4,
    [
      `[aeiouy]m${NASAL}|emm|eau|ien${NASAL}|(?<!c)h|g[eéèêiîy]`,
      `${VOWEL}s${VOWEL}|.${SOUNDED_ER}ers?$|.ets?$|${VOWEL}.*ent$`,
    ],
  ],
  [
    3,
    [
      `[kqzç]|g(?!$)|^g|[aeiouy]n${NASAL}|au|[ae][iî]|e[uû]|c[eéèêiîy]`,
      // The e of « mer », « sel », « terre » and « ses ».
      `e(?![bcdfgptv][lr]|ch)${CONSONANT}{2}|e(?!s)${CONSONANT}$|^${CONSONANT}?es$`,
    ],
  ],
  [2, [`[fjdpbcgèêàâîôûù]|^t|t(?!s?$)|o[iî]|(${CONSONANT})\\1`]],
];

const PATTERNS = SPELLINGS.map(([period, parts]) => ({
  period,
  pattern: new RegExp(parts.join('|'), 'u'),
}));

/** The period from which a CP child can sound out these letters: a word, a syllable or a lone letter. */
export function periodOfLetters(letters: string): Period {
  const lowerCase = letters.toLowerCase();
  return PATTERNS.find(({ pattern }) => pattern.test(lowerCase))?.period ?? 1;
}

/** The period from which a CP child can read a word, by sight or by sounding it out. */
export function periodOfWord(word: string): Period {
  const bySight = SIGHT_WORDS.find(([, words]) => words.includes(word.toLowerCase()))?.[0] ?? 5;
  return Math.min(bySight, periodOfLetters(word)) as Period;
}

export const BLANK = '___';
export const NBSP = '\u00a0';

/** For codes that people copy out: no 0, O, 1, I or L. */
export const CLEAR_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const quote = (text: string): string => `«${NBSP}${text}${NBSP}»`;

export const stripAccents = (text: string): string =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

export const curlApostrophes = (text: string): string => text.replace(/['‘ʼʹ′`´＇]/g, '’');

/** Removes the differences that come from a keyboard rather than from spelling. Case and accents stay. */
export function foldTyping(text: string): string {
  return curlApostrophes(text.normalize('NFC'))
    .replace(/[‐‑–]/g, '-')
    .replace(/œ/g, 'oe')
    .replace(/Œ/g, 'Oe')
    .replace(/\s+/g, ' ')
    .replace(/ ?([’-]) ?/g, '$1')
    .trim();
}

/** The blank with the letters that touch it. */
export const BLANK_WORD = /\p{L}*___\p{L}*/u;

/** Sets a blank's filling in its whole word, so that « d » reads « dallon ». Punctuation stays alone. */
export function wordAround(text: string, filling: string): string {
  const word = /\p{L}/u.test(filling) ? text.match(BLANK_WORD)?.[0] : undefined;
  return word ? word.replace(BLANK, () => filling) : filling;
}

export interface Token {
  before: string;
  word: string;
  after: string;
}

/** Cuts a sentence into words, each with the punctuation around it. An elided « l’ » stays with its word. */
export function tokenize(sentence: string): Token[] {
  const pattern =
    /([«(—\u00a0]*)([\p{L}\p{N}](?:[\p{L}\p{N}’-]*[\p{L}\p{N}’])?)([^\p{L}\p{N} ]*)/gu;
  return Array.from(sentence.matchAll(pattern), ([, before, word, after]) => ({
    before,
    word,
    after,
  }));
}

export const wordsOf = (sentence: string): string[] =>
  tokenize(sentence).map((token) => token.word);

/** Lengths of the start and of the end that two strings or lists share, without overlap. */
export function sharedEnds(
  a: ArrayLike<string>,
  b: ArrayLike<string>,
): { start: number; end: number } {
  const shortest = Math.min(a.length, b.length);
  let start = 0;
  while (start < shortest && a[start] === b[start]) start++;
  let end = 0;
  while (end < shortest - start && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
  return { start, end };
}

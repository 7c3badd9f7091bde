import type { Marked } from '@/types/content';
import { piecesOf, type Piece } from './markup';
import { withoutPictures } from './pictures';
import { KEY_WORDS } from './sounds';

/** Voices name a plain letter by themselves, but not these. */
const LETTER_NAMES: Record<string, string | undefined> = {
  à: 'a accent grave',
  â: 'a accent circonflexe',
  ç: 'c cédille',
  é: 'e accent aigu',
  è: 'e accent grave',
  ê: 'e accent circonflexe',
  ë: 'e tréma',
  î: 'i accent circonflexe',
  ï: 'i tréma',
  ô: 'o accent circonflexe',
  ù: 'u accent grave',
  û: 'u accent circonflexe',
  ü: 'u tréma',
  œ: 'e dans l’o',
  y: 'i grec',
  '’': 'apostrophe',
  '-': 'trait d’union',
  ' ': 'espace',
};

const MARK_NAMES: Record<string, string | undefined> = {
  '.': 'point',
  ',': 'virgule',
  '?': 'point d’interrogation',
  '!': 'point d’exclamation',
  ':': 'deux-points',
};

/** A lone letter that is no word, consonants alone, or a word cut at its apostrophe. */
const NOT_A_WORD = /^(?:[^\P{L}aày]|[bcçdfghjklmnpqrstvwxz]+|(?:qu|\p{L})’)$/iu;

/** Says letters by their names. */
function spelled(letters: string): string {
  const bare = letters.toLowerCase().replace(/^-(?=.)|(?<=.)-$/g, '');
  return [...bare].map((letter) => LETTER_NAMES[letter] ?? letter).join(', ');
}

/** Says a word as it is, and by its name anything that a voice would skip or garble. */
export function named(text: string): string {
  return MARK_NAMES[text] ?? (NOT_A_WORD.test(text) ? spelled(text) : text);
}

/** Adds a sound to what was said, through its key word: « le son /s/ » becomes « le premier son du mot soleil ». */
function withSound(said: string, sound: string): string {
  const keyWord = KEY_WORDS[sound.toLowerCase()];
  if (!keyWord?.place) return said + sound;

  const description = `${keyWord.place === 'start' ? 'premier' : 'dernier'} son du mot ${keyWord.word}`;
  if (/(?:^|\s)son $/.test(said)) return said.replace(/son $/, description);
  return `${said.replace(/les sons $/i, '')}le ${description}`;
}

function withPiece(said: string, { text, kind, bold }: Piece, next: string): string {
  const isInWord = /[\p{L}’]$/u.test(said) || /^\p{L}/u.test(next);
  const isCited = (kind !== 'prose' || bold) && !isInWord;
  if (kind === 'sound') return withSound(said, text);
  if (!isCited) return said + text;

  const spokenForm = kind === 'letters' ? spelled(text) : named(text);
  // A breath keeps the last letter apart from the word that follows it.
  return said + spokenForm + (spokenForm !== text && /^ \p{L}/u.test(next) ? ',' : '');
}

/** Drops what a voice would name or stumble on. */
export function speakable(text: string): string {
  return withoutPictures(text)
    .replace(/[*·«»]/g, '')
    .replace(/\s*→/g, ',')
    .replace(/ \+ /g, ' plus ')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[.,])/g, '')
    .trim();
}

/** A marked text in real words only: letters by their names, sounds through their key words. */
export function spoken(marked: Marked): string {
  const pieces = piecesOf(marked);
  return speakable(
    pieces.reduce((said, piece, i) => withPiece(said, piece, pieces[i + 1]?.text ?? ''), ''),
  );
}

/** Joins what is said in turn, with a full stop wherever a part lacks its own. */
export function inTurn(parts: (string | undefined)[]): string {
  return parts
    .filter((part): part is string => !!part)
    .map((part) => (/[.?!…:]$/.test(part) ? part : `${part}.`))
    .join(' ');
}

import type { Marked } from '@/types/content';
import { quote } from '../common/text';

/** What a piece of a marked text is: prose, or something that the prose cites. */
export type PieceKind = 'prose' | 'words' | 'letters' | 'sound';

export interface Piece {
  text: string;
  kind: PieceKind;
  bold: boolean;
}

const MARK = new RegExp(
  [
    String.raw`«\s?([^«»]+?)\s?»`,
    String.raw`\*\*([^*]+)\*\*`,
    String.raw`(?<![\p{L}_])_([^_]+)_(?![\p{L}_])`,
    String.raw`(?<!\p{L})/(\p{L}{1,3})/(?!\p{L})`,
    // An ending or a prefix: -ent, re-.
    String.raw`((?<![\p{L}\p{N}*»_])-\p{L}+-?|(?<![\p{L}*-])\p{L}+-(?![\p{L}*«_]))`,
    // A word in syllables: la·va·bo.
    String.raw`(\p{L}+(?:·\p{L}+)+)`,
  ].join('|'),
  'gu',
);

function cut(marked: Marked, around: Omit<Piece, 'text'>): Piece[] {
  const pieces: Piece[] = [];
  let from = 0;

  for (const match of marked.matchAll(MARK)) {
    const [whole, words, bold, letters, sound, affix, syllables] = match;
    pieces.push({ ...around, text: marked.slice(from, match.index) });
    from = match.index + whole.length;

    if (words) pieces.push(...cut(words, { ...around, kind: 'words' }));
    else if (bold) pieces.push(...cut(bold, { ...around, bold: true }));
    else if (sound) pieces.push({ ...around, kind: 'sound', text: sound });
    else if (syllables) pieces.push({ ...around, kind: 'words', text: syllables });
    else pieces.push({ ...around, kind: 'letters', text: letters ?? affix });
  }

  pieces.push({ ...around, text: marked.slice(from) });
  return pieces.filter((piece) => piece.text !== '');
}

/** Cuts a marked text into its prose and its citations: « words », _letters_, /sound/ and **bold**. */
export const piecesOf = (marked: Marked): Piece[] => cut(marked, { kind: 'prose', bold: false });

/** The text as it reads on screen, where colour stands in for the marks. */
export const plainText = (marked: Marked): string =>
  piecesOf(marked)
    .map((piece) => piece.text)
    .join('');

/** The text with its citations in guillemets, for places that have no colour. */
export const quotedText = (marked: Marked): string =>
  piecesOf(marked)
    .map(({ text, kind }) => (kind === 'prose' ? text : quote(text)))
    .join('');

export const citationsOf = (marked: Marked): Piece[] =>
  piecesOf(marked).filter((piece) => piece.kind !== 'prose');

export const citeLetters = (letters: string): Marked => `_${letters}_`;

import { BLANK } from '@/domain/common/text';
import { splitPicture } from '@/domain/questions/pictures';
import type { TextRange } from '@/types/content';
import { refuse } from './fault';
import { typeset } from './typography';

export interface Option {
  text: string;
  /** After `=`. */
  note?: string;
  /** After `==`. */
  reason?: string;
}

/** The parts of a question's line, whatever its type. */
export interface Line {
  picture?: string;
  hint?: string;
  /** The sentence, with its marks: a blank, `*target*` and `<fragment>`. */
  marked: string;
  /** What follows `->`, with a blank for its square brackets. */
  detached?: string;
  /** The right answer, then the wrong ones. */
  options: Option[];
  fields: string[];
}

const BRACKETS = /\[([^[\]]*)\]/g;

/** Splits on the bars that are outside square brackets. */
export const splitFields = (body: string): string[] =>
  body.split(/\|(?![^[]*\])/).map((field) => field.trim());

function readOption(option: string): Option {
  const [, text, signs, comment] = option.trim().match(/^([^=]*?) ?(?:(==?) ?(.*))?$/)!;
  if (!text) refuse('a choice is empty');
  return { text: typeset(text), [signs === '==' ? 'reason' : 'note']: comment || undefined };
}

export function readQuestionLine(body: string): Line {
  const [main, ...fields] = splitFields(body);
  const { picture, words } = splitPicture(main);
  const groups = [...words.matchAll(BRACKETS)];
  const blanked = words.replace(BRACKETS, BLANK);
  const [sentence, detached, ...extra] = blanked.split('->').map((part) => part.trim());
  if (extra.length) refuse('a line has one "->" at most');
  if (groups.length > 1) refuse('a line has one pair of square brackets at most');
  if (/[[\]]/.test(blanked)) refuse('a square bracket is not closed');

  const hint = sentence.match(/ \(([^()]+)\)$/);
  return {
    picture,
    hint: hint ? typeset(hint[1]) : undefined,
    marked: typeset(sentence.slice(0, hint?.index)),
    detached,
    options: groups[0]?.[1].split('|').map(readOption) ?? [],
    fields,
  };
}

export const unmark = (marked: string): string => marked.replace(/[*<>]/g, '');

/** Puts a word in the blank. Punctuation that needs a space before it gets one. */
export const fillBlank = (marked: string, word: string): string =>
  typeset(unmark(marked).replace(BLANK, () => word));

/** The part between `<` and `>`, or else the whole sentence, without its full stop. */
export const fragmentOf = (marked: string): string =>
  (marked.match(/<([^<>]+)>/)?.[1] ?? marked).replace(/(?<=\S)\.$/, '');

function spanOf(parts: string[], fault: string): TextRange | undefined {
  if (parts.length === 1) return undefined;
  if (parts.length !== 3) refuse(fault);
  return [parts[0].length, parts[0].length + parts[1].length];
}

export const targetOf = (marked: string): TextRange | undefined =>
  spanOf(
    marked.replace(/[<>]/g, '').split('*'),
    'a line has one *target* at most, between two stars',
  );

export const hardSpotOf = (answer: string): TextRange | undefined =>
  spanOf(answer.split(/[<>]/), 'an answer has one <hard spot> at most');

import { BLANK } from '@/domain/common/text';
import { refuse } from './fault';
import { typeset } from './typography';

export interface Option {
  text: string;
  note?: string;
}

/** The parts of a question's line, whatever its type. */
export interface Line {
  picture?: string;
  hint?: string;
  /** The sentence, with its marks: a blank, `*target*` and `<fragment>`. */
  marked: string;
  /** What follows `->`. */
  detached?: string;
  /** The right answer, then the wrong ones. */
  options: Option[];
  fields: string[];
}

const BRACKETS = /\[([^[\]]*)\]/g;
const PICTURE =
  /^(?:(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|[\d#]\ufe0f?\u20e3|[\u200d\ufe0f]) ?)+/u;

/** Splits on the bars that are outside square brackets. */
export const splitFields = (body: string): string[] =>
  body.split(/\|(?![^[]*\])/).map((field) => field.trim());

function readOptions(inside: string): Option[] {
  return inside.split('|').map((option) => {
    const [text, ...note] = option.split('=').map((part) => part.trim());
    if (!text) refuse('a choice is empty');
    return { text: typeset(text), note: note.join('=') || undefined };
  });
}

export function readQuestionLine(body: string): Line {
  const [main, ...fields] = splitFields(body);
  const picture = main.match(PICTURE)?.[0];
  const [shown, detached, ...extra] = main
    .slice(picture?.length ?? 0)
    .split('->')
    .map((part) => part.trim());
  if (extra.length) refuse('a line has one "->" at most');
  const groups = [...main.matchAll(BRACKETS)];
  if (groups.length > 1) refuse('a line has one pair of square brackets at most');
  if (/[[\]]/.test(main.replace(BRACKETS, ''))) refuse('a square bracket is not closed');
  const sentence = shown.replace(BRACKETS, BLANK);
  const hint = sentence.match(/ \(([^()]+)\)$/);
  return {
    picture: picture?.trim(),
    hint: hint ? typeset(hint[1]) : undefined,
    marked: typeset(sentence.slice(0, hint?.index)),
    detached,
    options: groups.length ? readOptions(groups[0][1]) : [],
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

export function targetOf(marked: string): [number, number] | undefined {
  const parts = marked.replace(/[<>]/g, '').split('*');
  if (parts.length === 1) return undefined;
  if (parts.length !== 3) refuse('a line has one *target* at most, between two stars');
  return [parts[0].length, parts[0].length + parts[1].length];
}

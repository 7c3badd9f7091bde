import { diffArrays } from 'diff';
import type { Given, Marked, Question, QuestionOf, TextRange, WordClass } from '@/types/content';
import { BLANK, BLANK_WORD, wordAround } from '../common/text';
import { misplacedCards, type Verdict } from './marking';
import { citationsOf } from './markup';
import { describeSlip, spellingsOf } from './slips';
import { wordMeant } from './wordMeant';

/** A run of characters that the card sets alike. */
export interface Stretch {
  text: string;
  /** `answer`: the right form, or the child's. `cited`: words that the reason or the instruction cites. */
  role?: 'answer' | 'cited';
  /** The letters that differ from the other form, or a word's hard spot. */
  spot?: boolean;
}

export interface MisplacedCard {
  face: string;
  bin: WordClass;
  givenBin?: WordClass;
  reason: Marked;
}

/** What the card shows above its reason. */
export interface CardContent {
  /** The question's own text, where the answer is no part of it. */
  asked: Stretch[];
  /** The corrected sentence, or the right answer alone. */
  solution: Stretch[];
  /** The child's form of what `solution` marks. */
  given: Stretch[];
  /** For a sort, in place of `solution` and `given`. */
  misplaced: MisplacedCard[];
}

interface Marks {
  answer?: TextRange[];
  cited?: TextRange[];
  spots?: TextRange[];
}

const whole = (text: string): TextRange => [0, text.length];
const shifted = (spans: TextRange[], by: number): TextRange[] =>
  spans.map(([start, end]) => [start + by, end + by]);

function stretchesOf(text: string, { answer = [], cited = [], spots = [] }: Marks): Stretch[] {
  const cuts = [...new Set([0, text.length, ...[...answer, ...cited, ...spots].flat()])].sort(
    (a, b) => a - b,
  );
  return cuts.slice(1).map((end, i) => {
    const within = (spans: TextRange[]): boolean =>
      spans.some(([from, to]) => from <= cuts[i] && end <= to);
    const role = within(answer) ? 'answer' : within(cited) ? 'cited' : undefined;
    return { text: text.slice(cuts[i], end), role, spot: within(spots) };
  });
}

/** Every place where whole words stand in a text, whatever their case. */
function findWords(text: string, words: string): TextRange[] {
  const [haystack, needle] = [text.toLowerCase(), words.toLowerCase()];
  const isLetter = (at: number): boolean => /\p{L}/u.test(haystack[at] ?? '');
  const found: TextRange[] = [];
  for (
    let at = haystack.indexOf(needle);
    needle && at >= 0;
    at = haystack.indexOf(needle, at + 1)
  ) {
    const end = at + needle.length;
    if (!isLetter(at - 1) && !(isLetter(end) && isLetter(end - 1))) found.push([at, end]);
  }
  return found;
}

const gapBetween = (a: TextRange, b: TextRange): number => Math.max(0, a[0] - b[1], b[0] - a[1]);

/** « Léa avait un » tries a stand-in in the answer's place: only the words on each side of it are in the text. */
function aroundStandIn(text: string, cited: string, answer: TextRange): TextRange[] {
  const words = cited.split(' ');
  const beside = (kept: string[], touches: (span: TextRange) => boolean): TextRange[] =>
    findWords(text, kept.join(' ')).filter(touches);
  const before = words.map((_, i) => beside(words.slice(0, i), ([, end]) => end === answer[0] - 1));
  const after = words.map((_, i) =>
    beside(words.slice(i + 1), ([start]) => start === answer[1] + 1),
  );
  return [...before, ...after].flat();
}

/** Where the reason's citations stand in the text. A word that comes twice is the one nearest to `focus`. */
function citedIn(text: string, reason: Marked, focus?: TextRange): TextRange[] {
  return citationsOf(reason)
    .filter(({ kind }) => kind === 'words')
    .flatMap(({ text: cited }) => {
      const found = findWords(text, cited);
      // With nothing to tell two places apart, colouring one could teach the wrong word.
      if (!focus) return found.length === 1 ? found : [];
      if (found.length === 0) return aroundStandIn(text, cited, focus);
      return found.sort((a, b) => gapBetween(a, focus) - gapBetween(b, focus)).slice(0, 1);
    });
}

/** The spellings of `word` that `other` lacks. Two different words have none worth marking. */
function differingSpots(word: string, other: string, exactCase: boolean): TextRange[] {
  if (!describeSlip(other, word)) return [];
  const cut = (text: string): string[] => spellingsOf(exactCase ? text : text.toLowerCase());
  const spots: TextRange[] = [];
  let at = 0;
  for (const { value, added, removed } of diffArrays(cut(other), cut(word))) {
    if (removed) continue;
    const end = at + value.join('').length;
    if (added) spots.push([at, end]);
    at = end;
  }
  return spots;
}

const NOTHING: CardContent = { asked: [], solution: [], given: [], misplaced: [] };

function askedText({ text, target }: Question, reason: Marked): Stretch[] {
  return stretchesOf(text, {
    cited: [...(target ? [target] : []), ...citedIn(text, reason, target)],
  });
}

/** A card on which `right` stands in `sentence` from `start`, and the child gave `wrong`. */
function wordCard(
  question: Question,
  reason: Marked,
  sentence: string,
  start: number,
  [right, wrong]: [string, string],
): CardContent {
  const exactCase = question.type !== 'type' || !!question.exactCase;
  const isFirstSpelling = question.type === 'type' && right.includes(question.answer[0]);
  const hardSpot =
    isFirstSpelling && question.hardSpot
      ? shifted([question.hardSpot], right.indexOf(question.answer[0]))
      : [];
  const spots = [...differingSpots(right, wrong, exactCase), ...hardSpot];
  return {
    ...NOTHING,
    solution: stretchesOf(sentence, {
      answer: shifted([whole(right)], start),
      cited: citedIn(sentence, reason, [start, start + right.length]),
      spots: shifted(spots, start),
    }),
    given: stretchesOf(wrong, {
      answer: [whole(wrong)],
      spots: differingSpots(wrong, right, exactCase),
    }),
  };
}

function blankCard(
  question: QuestionOf<'mcq' | 'type'>,
  { given, expected, explanation }: Verdict,
): CardContent {
  const { text } = question;
  const wrong =
    question.type === 'type' ? wordMeant(text, given, expected) : wordAround(text, given);
  if (!text.includes(BLANK))
    return {
      ...wordCard(question, explanation, expected, 0, [expected, wrong]),
      asked: askedText(question, explanation),
    };

  // Punctuation may bring a space with it, which only the solution has.
  const isWord = /\p{L}/u.test(expected);
  const sentence = isWord ? text.replace(BLANK, () => expected) : question.solution;
  const start = isWord
    ? text.search(BLANK_WORD)
    : sentence.indexOf(expected, text.indexOf(BLANK) - 1);
  return wordCard(question, explanation, sentence, start, [wordAround(text, expected), wrong]);
}

function huntCard(question: QuestionOf<'findError'>, { explanation }: Verdict): CardContent {
  const { text, solution, answer, repair } = question;
  const start = findWords(text, answer).at(0)?.[0] ?? solution.indexOf(repair);
  return wordCard(question, explanation, solution, start, [repair, answer]);
}

/** Where the tiles stand that are not in the same place in the other order. */
function tilesAstray(tiles: string[], others: string[], separator: string): TextRange[] {
  let start = 0;
  return tiles.flatMap((tile, i): TextRange[] => {
    const span: TextRange = [start, start + tile.length];
    start = span[1] + separator.length;
    return tile === others[i] ? [] : [span];
  });
}

function puzzleCard(
  question: QuestionOf<'order'>,
  tiles: string[],
  { given, expected, explanation }: Verdict,
): CardContent {
  const { answer, otherOrders, separator } = question;
  const right = otherOrders.find((order) => order.join(separator) === expected) ?? answer;
  const misplaced = tilesAstray(tiles, right, separator);
  const corrected = tilesAstray(right, tiles, separator);
  return {
    ...NOTHING,
    asked: askedText(question, ''),
    solution: stretchesOf(expected, {
      answer: corrected,
      cited: citedIn(expected, explanation, corrected[0]),
    }),
    given: stretchesOf(given, { answer: misplaced }),
  };
}

function sortCard(
  question: QuestionOf<'sort'>,
  bins: string[],
  { explanation }: Verdict,
): CardContent {
  const misplaced = misplacedCards(question, bins).map((i) => ({
    face: question.choices[i],
    bin: question.answer[i],
    givenBin: bins[i] as WordClass | undefined,
    reason: question.reasons[i],
  }));
  return { ...NOTHING, asked: askedText(question, explanation), misplaced };
}

/** The corrected sentence with its right form and the reason's citations marked, and the child's own form. */
export function cardOf(question: Question, given: Given, verdict: Verdict): CardContent {
  switch (question.type) {
    case 'mcq':
    case 'type':
      return blankCard(question, verdict);
    case 'findError':
      return huntCard(question, verdict);
    case 'order':
      return puzzleCard(question, [given].flat(), verdict);
    case 'sort':
      return sortCard(question, [given].flat(), verdict);
  }
}

import { diffChars, diffWordsWithSpace } from 'diff';
import type { Question } from '@/types/content';
import type { Verdict } from './marking';
import { describeSlip } from './slips';
import { wordAround, wordMeant } from '../common/text';

export interface Stretch {
  text: string;
  differs: boolean;
}

export interface Comparison {
  given: Stretch[];
  expected: Stretch[];
}

/** Marks the words that do not stand where they do in the other sentence. */
function byPlace(other: string, sentence: string): Stretch[] {
  const others = other.split(/( )/);
  return sentence
    .split(/( )/)
    .map((text, i) => ({ text, differs: text !== ' ' && text !== others[i] }));
}

/** The child's answer beside the right one. Two spellings of a word are compared by letter, anything else by word. */
export function compare(question: Question, verdict: Verdict): Comparison {
  const given =
    question.type === 'type'
      ? wordMeant(question.text, verdict.given, verdict.expected)
      : wordAround(question.text, verdict.given);
  const expected = wordAround(question.text, verdict.expected);
  if (question.type === 'order' && question.separator)
    return { given: byPlace(expected, given), expected: byPlace(given, expected) };
  const isSpelling =
    question.type === 'order' || (question.type !== 'sort' && !!describeSlip(given, expected));
  const ignoreCase = question.type === 'type' && !question.exactCase;
  const side = (from: string, to: string): Stretch[] =>
    (isSpelling
      ? diffChars(from, to, { ignoreCase })
      : diffWordsWithSpace(from, to, { ignoreCase })
    )
      .filter((change) => !change.removed)
      .map((change) => ({ text: change.value, differs: change.added }));
  return { given: side(expected, given), expected: side(given, expected) };
}

import { wordsOf } from '@/domain/common/text';
import { explanationLimit, mark } from '@/domain/questions/marking';
import { plainText } from '@/domain/questions/markup';
import type { Question } from '@/types/content';
import { mistakesOf } from './mistakes';
import { rightText } from './texts';

const MEDIAN_WORDS = 15;
const LONG_WORDS = 25;
const SHORTEST_SENTENCE = 3;

const spacedWords = (text: string): string => ` ${wordsOf(text).join(' ').toLowerCase()} `;

/** Each mistake gets a reason of its own that fits the card, and doesn't repeat the sentence above it. */
export function* checkReasons(question: Question): Generator<string> {
  const reasons = mistakesOf(question).map((given) => plainText(mark(question, given).explanation));
  const limit = explanationLimit(question.grade);
  const longest = reasons.reduce(
    (text, reason) => (reason.length > text.length ? reason : text),
    '',
  );
  if (longest.length > limit)
    yield `a reason is ${longest.length - limit} characters over the limit of ${limit}: ${longest}`;

  if (question.type === 'mcq' && new Set(reasons).size < reasons.length)
    yield 'each wrong choice needs its own remark: add an "if" rule or a note';

  const sentence = rightText(question);
  const repeating = reasons.find((reason) => spacedWords(reason).includes(spacedWords(sentence)));
  if (repeating && wordsOf(sentence).length >= SHORTEST_SENTENCE)
    yield `a reason repeats the whole sentence: ${repeating}`;
}

/** The length in words of the reason for one wrong answer a question: the median, and the 95th percentile. */
export function reasonLengths(questions: Question[]): { median: number; long: number } {
  const lengths = questions
    .map(
      (question) => wordsOf(plainText(mark(question, mistakesOf(question)[0]).explanation)).length,
    )
    .sort((a, b) => a - b);
  const at = (share: number): number => lengths[Math.floor(share * lengths.length)];
  return { median: at(0.5), long: at(0.95) };
}

export function* checkReasonLengths(questions: Question[]): Generator<string> {
  const { median, long } = reasonLengths(questions);
  if (median > MEDIAN_WORDS) yield `the median reason has ${median} words, over ${MEDIAN_WORDS}`;
  if (long > LONG_WORDS)
    yield `the 95th percentile of reasons has ${long} words, over ${LONG_WORDS}`;
}

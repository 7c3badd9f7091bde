import type { QuestionType } from '@/types/content';

/** What a guess depends on. A question fits, and so does its exported form. */
interface Guessable {
  type: QuestionType;
  prompt: string;
  choices?: string[];
  answer: string | string[];
}

/** A word or letters between guillemets or underscores, or an ending such as -ée. */
const OPTION = String.raw`(?:«[^»]+»|_[^_]+_|(?<!\p{L})-\p{L}+)`;
const LIST_OF_OPTIONS = new RegExp(
  String.raw`(?:${OPTION},\s)*${OPTION},?\sou\s(?:bien\s|en\s|avec\s|par\s)?${OPTION}`,
  'u',
);

const OPENS_SENTENCE = /^\p{Lu}/u;
const CLOSES_SENTENCE = /[.!?…]$/;

const factorial = (n: number): number => (n < 2 ? 1 : n * factorial(n - 1));

/** Nothing is counted as easier to guess than a choice of two. */
const oneIn = (options: number): number => 1 / Math.max(2, options);

function typingChance(prompt: string): number {
  const options = LIST_OF_OPTIONS.exec(prompt)?.[0].match(new RegExp(OPTION, 'gu'));
  return options ? oneIn(options.length) : 0;
}

/** With a spare tile, the puzzle is a choice between forms. Otherwise the capital and the full stop place two tiles. */
function puzzleChance(tiles: string[], inOrder: string[]): number {
  const spare = tiles.length - inOrder.length;
  if (spare > 0) return oneIn(spare + 1);

  const placed =
    Number(OPENS_SENTENCE.test(inOrder[0])) +
    Number(CLOSES_SENTENCE.test(inOrder[inOrder.length - 1]));
  return oneIn(factorial(inOrder.length - placed));
}

/** The chance of a right answer from a child who lacks the notion. */
export function guessChance({ type, prompt, choices = [], answer }: Guessable): number {
  switch (type) {
    case 'mcq':
    case 'findError':
      return oneIn(choices.length);
    case 'type':
      return typingChance(prompt);
    case 'order':
      return puzzleChance(choices, [answer].flat());
    case 'sort':
      return 3 ** -choices.length;
  }
}

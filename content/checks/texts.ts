import { isRudeWord } from '@/domain/family/rudeWords';
import { BLANK, stripAccents, wordsOf } from '@/domain/common/text';
import { plainText } from '@/domain/questions/markup';
import { withoutPictures } from '@/domain/questions/pictures';
import type { Grade, Marked, Notion, Question } from '@/types/content';

const MOST_STEPS = 3;
const LONGEST_SENTENCE: Record<Grade, number> = { CP: 6, CE1: 8, CE2: 10, CM1: 12, CM2: 15 };

/** Everyday words that the nickname filter refuses. */
const HARMLESS = new Set(['pedale', 'pedales', 'baiser', 'baisers', 'chatte', 'chattes']);

const TYPOGRAPHY: [RegExp, string][] = [
  [/["“”]/, 'use « » for quotation marks'],
  [/[[\]{}<>|=@]|->/, 'a mark of the source format is left in the text'],
  [/\S \.(?!\u00a0»)|\p{L} ,|’ (?!\p{Ll}{1,3}\u00a0«)\p{L}/u, 'a space is out of place'],
  [/\p{L}\.\.|\p{L},\p{L}|\p{Ll}\.\p{Lu}/u, 'a space is missing, or a full stop is doubled'],
];

/** The right sentence of a question, or its right word. */
export function rightText(question: Question): string {
  const inSentence =
    question.type === 'findError' || question.type === 'order' || question.text.includes(BLANK);
  return inSentence ? question.solution : question.text;
}

/** Whatever explains a question to the child. */
export function explanationsOf(question: Question): Marked[] {
  if (question.type === 'sort') return question.reasons;
  if (question.type === 'findError') return [question.explanation];
  return [question.explanation, ...Object.values({ ...question.remarks, ...question.ownReasons })];
}

export const lessonTexts = ({
  title,
  worked,
  tables,
  ruleText,
  check,
  examples,
}: Notion): Marked[] => [
  title,
  worked.example,
  ...worked.steps,
  ...tables.flatMap((table) => [table.title, ...table.rows]),
  ...ruleText.split('\n\n'),
  check,
  ...examples,
];

function* checkMarks(text: Marked): Generator<string> {
  if (/[*_]/.test(plainText(text).replaceAll(BLANK, ''))) yield `a * or _ is not closed: ${text}`;
}

export function* checkText(text: string): Generator<string> {
  for (const [pattern, message] of TYPOGRAPHY) if (pattern.test(text)) yield `${message}: ${text}`;
  if (text.split('«').length !== text.split('»').length) yield `a guillemet is not closed: ${text}`;
  const rude = (
    stripAccents(text)
      .toLowerCase()
      .match(/[\p{L}-]+/gu) ?? []
  ).find((word) => isRudeWord(word) && !HARMLESS.has(word));
  if (rude) yield `rude word "${rude}"`;
}

export function* checkQuestionTexts(question: Question): Generator<string> {
  const choices = question.type === 'mcq' ? question.choices : [];
  const inPlace = question.text.includes(BLANK)
    ? choices.map((choice) => question.text.replace(BLANK, choice).replace(/ (?=[.,])/g, ''))
    : [question.text, ...choices];
  for (const text of [question.prompt, question.solution, ...inPlace, ...explanationsOf(question)])
    yield* checkText(text);
  for (const text of [question.prompt, ...explanationsOf(question)]) {
    yield* checkMarks(text);
    if (
      !/^[\p{Lu}\d«_/*-]|^\p{L}+·/u.test(text) ||
      !/[.?!…]$/.test(withoutPictures(plainText(text)).trim())
    )
      yield `needs a capital and an end mark: ${text}`;
  }
  const longest = LONGEST_SENTENCE[question.grade];
  if (
    rightText(question)
      .split(/[.?!:]/)
      .some((sentence) => wordsOf(sentence).length > longest)
  )
    yield `a sentence has more than ${longest} words`;
}

export function* checkLessonTexts(notion: Notion): Generator<string> {
  const { example, steps } = notion.worked;
  if (!example || steps.length < 1 || steps.length > MOST_STEPS)
    yield `a lesson has a "worked:" example and 1 to ${MOST_STEPS} "step:" lines`;
  for (const text of lessonTexts(notion)) {
    yield* checkText(text);
    yield* checkMarks(text);
  }
}

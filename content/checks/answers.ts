import { isTypable, TYPED_LIMIT } from '@/domain/questions/keyboard';
import { explanationLimit, keyOf, mark } from '@/domain/questions/marking';
import { wordAround } from '@/domain/common/text';
import type { Question } from '@/types/content';
import { acceptedSpellings } from '../pipeline/spellings';
import { mistakesOf } from './mistakes';

function* checkDoublets(question: Question): Generator<string> {
  if (question.type === 'findError' && acceptedSpellings(question.repair).includes(question.answer))
    yield `"${question.answer}" is a correct spelling`;
  if (question.type !== 'mcq' && question.type !== 'type') return;
  const filled = (choice: string): string => wordAround(question.text, choice);
  const right = question.type === 'mcq' ? question.answer : question.answer[0];
  const others = acceptedSpellings(filled(right)).slice(1);
  if (question.type === 'type') {
    if (others.some((spelling) => !question.answer.map(filled).includes(spelling)))
      yield `"${filled(right)}" has two correct spellings: make the whole word the blank`;
  } else if (question.choices.some((choice) => others.includes(filled(choice))))
    yield 'a wrong choice is a correct spelling';
}

/** The key passes, every mistake fails, and each gets an explanation that fits the card. */
export function* checkAnswers(question: Question): Generator<string> {
  if (!mark(question, keyOf(question)).correct) yield 'the key is marked wrong';
  const verdicts = mistakesOf(question).map((given) => mark(question, given));
  if (verdicts.some((verdict) => verdict.correct)) yield 'a wrong answer is marked right';
  const limit = explanationLimit(question.grade);
  const longest = verdicts.reduce(
    (text, { explanation }) => (explanation.length > text.length ? explanation : text),
    question.explanation,
  );
  if (longest.length > limit)
    yield `an explanation is ${longest.length - limit} characters over the limit of ${limit}: ${longest}`;
  if (
    question.type === 'mcq' &&
    new Set(verdicts.map((verdict) => verdict.explanation)).size < verdicts.length
  ) {
    yield 'each wrong choice needs its own remark: add an "if" rule or a note';
  }
  if (question.type === 'type' && question.answer.some((spelling) => spelling.length > TYPED_LIMIT))
    yield `a typed answer has ${TYPED_LIMIT} characters at most`;
  if (question.type === 'type' && !isTypable(question.answer[0]))
    yield 'the answer cannot be typed on the letter keys';
  yield* checkDoublets(question);
}

import { isTypable, TYPED_LIMIT } from '@/domain/questions/keyboard';
import { rightAnswerOf, mark } from '@/domain/questions/marking';
import { wordAround } from '@/domain/common/text';
import type { Question, Subject } from '@/types/content';
import { acceptedSpellings } from '../pipeline/spellings';
import { mistakesOf } from './mistakes';

const NEEDS_A_SPARE: Subject[] = ['conjugation', 'agreement', 'homophones'];

function* checkDoublets(question: Question): Generator<string> {
  if (question.type === 'findError' && acceptedSpellings(question.repair).includes(question.answer))
    yield `"${question.answer}" is a correct spelling`;
  if (question.type === 'order' && question.spare) {
    const rightForms = acceptedSpellings(question.spare.rightTile);
    if (question.spare.tiles.some((tile) => rightForms.includes(tile)))
      yield 'a spare tile is a correct spelling';
  }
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

/** The key passes and can be given, and every mistake fails. */
export function* checkAnswers(question: Question): Generator<string> {
  if (!mark(question, rightAnswerOf(question)).correct) yield 'the key is marked wrong';
  const verdicts = mistakesOf(question).map((given) => mark(question, given));
  if (verdicts.some((verdict) => verdict.correct)) yield 'a wrong answer is marked right';
  if (question.type === 'order' && !question.spare && NEEDS_A_SPARE.includes(question.subject))
    yield 'a puzzle in this subject needs a spare tile, or the ear alone solves it';
  if (question.type === 'type' && question.answer.some((spelling) => spelling.length > TYPED_LIMIT))
    yield `a typed answer has ${TYPED_LIMIT} characters at most`;
  if (question.type === 'type' && !isTypable(question.answer[0]))
    yield 'the answer cannot be typed on the letter keys';
  yield* checkDoublets(question);
}

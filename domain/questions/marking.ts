import type { Given, Grade, Question, QuestionOf } from '@/types/content';
import { describeSlip } from './slips';
import { foldTyping, quote, sharedEnds, wordAround, wordMeant } from '../common/text';

export interface Verdict {
  correct: boolean;
  /** What the child reads: a word on this very mistake, then the teacher's check. */
  explanation: string;
  /** The part of the answer that went wrong, beside its right form. Both are the right form after a right answer. */
  given: string;
  expected: string;
}

/** Characters in an explanation, at most. */
export const explanationLimit = (grade: Grade): number => (grade === 'CP' ? 120 : 220);

const sentences = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

const right = (question: Question, form: string): Verdict => ({
  correct: true,
  explanation: question.explanation,
  given: form,
  expected: form,
});

function wrong(
  question: Question,
  remark: string | null | undefined,
  given: string,
  expected: string,
): Verdict {
  return { correct: false, explanation: sentences(remark, question.explanation), given, expected };
}

function markChoice(question: QuestionOf<'mcq'>, given: string): Verdict {
  const picked = question.choices.find((choice) => foldTyping(choice) === foldTyping(given));
  if (picked === question.answer) return right(question, picked);
  return wrong(question, picked && question.remarks[picked], picked ?? given, question.answer);
}

function missingPlural(
  question: QuestionOf<'type'>,
  typed: string,
  expected: string,
): string | null {
  const mark = expected.slice(typed.length);
  const fromSingular = question.hint === typed || `${question.hint}e` === typed;
  const isPlural =
    question.subject === 'agreement' &&
    fromSingular &&
    expected.startsWith(typed) &&
    /^[sx]$/.test(mark);
  return isPlural ? `Il manque le ${quote(mark)} du pluriel.` : null;
}

function markTyped(question: QuestionOf<'type'>, given: string): Verdict {
  const fold = (text: string): string =>
    question.exactCase ? foldTyping(text) : foldTyping(text).toLowerCase();
  const typed = fold(given);
  const whole = (filling: string): string => fold(wordAround(question.text, filling));
  // Where only some letters are missing, a child who writes out the whole word is right too.
  const match = question.answer.find(
    (spelling) => fold(spelling) === typed || whole(spelling) === typed,
  );
  if (match) return right(question, match);

  const likeness = (spelling: string): number => {
    const { start, end } = sharedEnds(typed, fold(spelling));
    return start + end;
  };
  const nearest = question.answer.reduce((best, spelling) =>
    likeness(spelling) > likeness(best) + 1 ? spelling : best,
  );
  const foreseen = Object.keys(question.remarks).find((mistake) => fold(mistake) === typed);
  const slip = describeSlip(fold(wordMeant(question.text, typed, nearest)), whole(nearest));
  // A child who has every letter right is told so, whatever else the writer foresaw.
  const onlyMarks = slip?.startsWith('Il manque seulement') ? slip : null;
  const remark =
    onlyMarks ??
    (foreseen && question.remarks[foreseen]) ??
    missingPlural(question, typed, fold(nearest)) ??
    slip;
  return wrong(question, remark, given.normalize('NFC').trim(), nearest);
}

function markHunt(question: QuestionOf<'findError'>, given: string): Verdict {
  if (foldTyping(given) === foldTyping(question.answer)) return right(question, question.repair);
  const repair = `Il faut ${quote(question.repair)}, pas ${quote(question.answer)}.`;
  const cleared = sentences(`${quote(given)} est bien écrit.`, repair);
  const fits = sentences(cleared, question.explanation).length <= explanationLimit(question.grade);
  return wrong(question, fits ? cleared : repair, question.answer, question.repair);
}

function markOrder(question: QuestionOf<'order'>, given: string[]): Verdict {
  const tilesInPlace = (order: string[]): number => {
    const astray = order.findIndex((tile, i) => foldTyping(tile) !== foldTyping(given[i] ?? ''));
    return astray < 0 ? order.length : astray;
  };
  const nearest = question.otherOrders.reduce(
    (best, order) => (tilesInPlace(order) > tilesInPlace(best) ? order : best),
    question.answer,
  );
  const at = tilesInPlace(nearest);
  const expected = nearest.join(question.separator);
  if (at === nearest.length && given.length === at) return right(question, expected);
  const tile = nearest[at] && quote(nearest[at].replace(/[.,]$/, ''));
  const remark =
    tile &&
    (at === 0
      ? `Commence par ${tile}.`
      : `Après ${quote(nearest[at - 1].replace(/,$/, ''))}, place ${tile}.`);
  return wrong(question, remark, given.join(question.separator), expected);
}

function markSort(question: QuestionOf<'sort'>, given: string[]): Verdict {
  const astray = question.answer.flatMap((bin, i) => (bin === given[i] ? [] : [i]));
  if (astray.length === 0)
    return {
      ...right(question, question.solution),
      correct: given.length === question.answer.length,
    };
  const explanation = astray
    .map((i) => question.reasons[i])
    .reduce((text, reason) =>
      sentences(text, reason).length <= explanationLimit(question.grade)
        ? sentences(text, reason)
        : text,
    );
  const placed = (bins: string[]): string =>
    astray.map((i) => `${question.choices[i]} → ${bins[i] ?? '?'}`).join('\n');
  return { correct: false, explanation, given: placed(given), expected: placed(question.answer) };
}

/** The one judge of every answer, in the app, the simulator and `content:mark`. */
export function mark(question: Question, given: Given): Verdict {
  const one = typeof given === 'string' ? given : '';
  const many = typeof given === 'string' ? [] : given;
  switch (question.type) {
    case 'mcq':
      return markChoice(question, one);
    case 'type':
      return markTyped(question, one);
    case 'findError':
      return markHunt(question, one);
    case 'order':
      return markOrder(question, many);
    case 'sort':
      return markSort(question, many);
  }
}

export const canSubmitTyped = (typed: string): boolean => typed.trim() !== '';

/** An answer that `mark` accepts. */
export const keyOf = (question: Question): Given =>
  question.type === 'type' ? question.answer[0] : question.answer;

import type { Given, Grade, Marked, Question, QuestionOf, Replies } from '@/types/content';
import { BLANK, foldTyping, sharedEnds, wordAround } from '../common/text';
import { citeLetters } from './markup';
import { orderHelp } from './orderHelp';
import { describeSlip } from './slips';
import { wordMeant } from './wordMeant';
import { tipOutside } from './spellingTips';

export interface Verdict {
  correct: boolean;
  /** The card's reason: a word on this very mistake, then the teacher's check. */
  explanation: Marked;
  /** The part of the answer that went wrong, beside its right form. Both are the right form after a right answer. */
  given: string;
  expected: string;
}

/** Characters in a reason, at most. A sort has one reason for each misplaced word. */
export const explanationLimit = (grade: Grade): number => (grade === 'CP' ? 120 : 220);

const sentences = (...parts: (Marked | undefined)[]): Marked => parts.filter(Boolean).join(' ');

const right = (question: Question, form: string): Verdict => ({
  correct: true,
  explanation: question.explanation,
  given: form,
  expected: form,
});

const wrong = (explanation: Marked, given: string, expected: string): Verdict => ({
  correct: false,
  explanation,
  given,
  expected,
});

/** The reason for a wrong answer that the writer foresaw. */
function replyTo(question: Question & Replies, mistake: string): Marked {
  return (
    question.ownReasons?.[mistake] ?? sentences(question.remarks[mistake], question.explanation)
  );
}

export const foreseenMistakes = ({ remarks, ownReasons }: Replies): string[] =>
  Object.keys({ ...remarks, ...ownReasons });

function markChoice(question: QuestionOf<'mcq'>, given: string): Verdict {
  const picked = question.choices.find((choice) => foldTyping(choice) === foldTyping(given));
  if (picked === question.answer) return right(question, picked);
  const reason = picked ? replyTo(question, picked) : question.explanation;
  return wrong(reason, picked ?? given, question.answer);
}

function missingPlural(
  question: QuestionOf<'type'>,
  typed: string,
  expected: string,
): Marked | undefined {
  const mark = expected.slice(typed.length);
  const fromSingular = question.hint === typed || `${question.hint}e` === typed;
  const isPlural =
    question.subject === 'agreement' &&
    fromSingular &&
    expected.startsWith(typed) &&
    /^[sx]$/.test(mark);
  return isPlural ? `Il manque le ${citeLetters(mark)} du pluriel.` : undefined;
}

/** A child may write just what is missing, its whole word, or that word with those hyphenated to it. */
function waysToWrite(text: string, filling: string): string[] {
  const compound = text.match(/[\p{L}’-]*___[\p{L}’-]*/u)?.[0].replace(BLANK, () => filling);
  return [filling, wordAround(text, filling), compound ?? filling];
}

/** Drops the pronoun or article that a child copied from just before the blank: « tu donnes », « l’oiseau ». */
function withoutLeadingWord(text: string, written: string): string {
  const leading = text.match(/\p{L}+[ ’](?=\p{L}*___)/u)?.[0].toLowerCase() ?? '';
  const folded = foldTyping(written);
  return leading && folded.toLowerCase().startsWith(leading)
    ? folded.slice(leading.length)
    : written;
}

function markTyped(question: QuestionOf<'type'>, given: string): Verdict {
  const fold = (text: string): string =>
    question.exactCase ? foldTyping(text) : foldTyping(text).toLowerCase();
  const written = withoutLeadingWord(question.text, given.normalize('NFC').trim());
  const typed = fold(written);
  const match = question.answer.find((spelling) =>
    waysToWrite(question.text, spelling).some((way) => [typed, fold(given)].includes(fold(way))),
  );
  if (match) return right(question, match);

  const likeness = (spelling: string): number => {
    const { start, end } = sharedEnds(typed, fold(spelling));
    return start + end;
  };
  const nearest = question.answer.reduce((best, spelling) =>
    likeness(spelling) > likeness(best) + 1 ? spelling : best,
  );
  const slip = describeSlip(
    fold(wordMeant(question.text, typed, nearest)),
    fold(wordAround(question.text, nearest)),
  );

  // A child who has every letter right is told so, whatever else the writer foresaw.
  const foreseen = foreseenMistakes(question).find((mistake) => fold(mistake) === typed);
  if (foreseen && slip?.kind !== 'marks')
    return wrong(replyTo(question, foreseen), written, nearest);

  const remark = missingPlural(question, typed, fold(nearest)) ?? slip?.remark;
  const { hardSpot, answer } = question;
  const tip =
    slip &&
    slip.kind !== 'joining' &&
    hardSpot &&
    tipOutside(hardSpot, typed, answer[0].toLowerCase());
  return wrong(sentences(remark, tip || question.explanation), written, nearest);
}

function markHunt(question: QuestionOf<'findError'>, given: string): Verdict {
  if (foldTyping(given) === foldTyping(question.answer)) return right(question, question.repair);
  return wrong(question.explanation, question.answer, question.repair);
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
  const expected = nearest.join(question.separator);
  if (tilesInPlace(nearest) === nearest.length && given.length === nearest.length)
    return right(question, expected);

  const placed = given.map(foldTyping);
  const spare = question.spare?.tiles.find((tile) => placed.includes(foldTyping(tile)));
  const built = given.join(question.separator);
  if (spare) return wrong(replyTo(question, spare), built, expected);
  // The usual explanation speaks of the spare tile if there is one, and never of the place where the child went astray.
  const namesThePlace = question.spare || question.orderReason || !question.separator;
  const reason = namesThePlace
    ? orderHelp(question, nearest, given, tilesInPlace(nearest))
    : question.explanation;
  return wrong(reason, built, expected);
}

/** The places, in a sort's cards, of those that are not in their bin. */
export const misplacedCards = (question: QuestionOf<'sort'>, bins: string[]): number[] =>
  question.answer.flatMap((bin, i) => (bin === bins[i] ? [] : i));

/** Some of a sort's cards, each beside its bin: « chat → nom ». */
export const cardsInBins = (
  question: QuestionOf<'sort'>,
  cards: number[],
  bins: string[],
): string[] => cards.map((card) => `${question.choices[card]} → ${bins[card] ?? '?'}`);

function markSort(question: QuestionOf<'sort'>, given: string[]): Verdict {
  const astray = misplacedCards(question, given);
  if (astray.length === 0)
    return {
      ...right(question, question.solution),
      correct: given.length === question.answer.length,
    };

  const placed = (bins: string[]): string => cardsInBins(question, astray, bins).join('\n');
  const reasons = astray.map((i) => question.reasons[i]);
  return wrong(sentences(...reasons), placed(given), placed(question.answer));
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
export const rightAnswerOf = (question: Question): Given =>
  question.type === 'type' ? question.answer[0] : question.answer;

import type { Question, QuestionBody } from '@/types/content';
import { BLANK, BLANK_WORD } from '../common/text';
import type { Verdict } from './marking';
import { splitPicture } from './pictures';
import { inTurn, named, speakable, spoken } from './spoken';

/** The sentence with a pause for its blank, then the hint. A blank for punctuation takes no word with it. */
function withPause({ text, hint, solution }: QuestionBody): string {
  const at = text.indexOf(BLANK);
  const filling = solution.slice(at, solution.length - (text.length - at - BLANK.length));
  const sentence = text.replace(/\p{L}/u.test(filling) ? BLANK_WORD : BLANK, ' … ');
  return inTurn([speakable(sentence), hint && spoken(hint)]);
}

/** What the voice says between the instruction and the choices. */
export function heardPart(question: QuestionBody): string {
  return spoken(question.heard ?? '')
    .replace('{solution}', () => speakable(question.solution))
    .replace('{text}', () => withPause(question));
}

/** A choice, tile or card as the voice says it. Nothing where reading it is the task. */
export function spokenChoice(question: QuestionBody, choice: string): string | undefined {
  if (!question.readsChoices) return undefined;
  return question.pictureNames?.[choice] ?? speakable(named(splitPicture(choice).words));
}

export function spokenChoices(question: QuestionBody): string[] {
  if (question.type === 'type') return [];
  return question.choices.flatMap((choice) => spokenChoice(question, choice) ?? []);
}

/** All that the voice says before the answer. */
export const spokenQuestion = (question: QuestionBody): string =>
  inTurn([spoken(question.prompt), heardPart(question), ...spokenChoices(question)]);

/** The right sentence or word. */
export const spokenAnswer = ({ saidAnswer, solution }: QuestionBody): string =>
  saidAnswer === undefined ? speakable(named(solution)) : spoken(saidAnswer);

/** The card: the right form, then the reason. The child's own spelling is never said. */
export const spokenCard = (question: Question, verdict: Verdict): string =>
  inTurn([spokenAnswer(question), spoken(verdict.explanation)]);
export { speakable } from './spoken';

import { BINS } from '@/constants/modes';
import {
  WORD_CLASSES,
  type Grade,
  type Question,
  type QuestionBody,
  type WordClass,
} from '@/types/content';
import { BLANK, BLANK_WORD } from '../common/text';
import type { Verdict } from './marking';
import { splitPicture } from './pictures';
import { inTurn, named, speakable, spoken } from './spoken';

/** The voice carries this child through every screen. */
export const isLearningToRead = (grade: Grade): boolean => grade === 'CP';

/** Cards and lessons are read to this child unasked. */
export const needsReadingAloud = (child: { grade: Grade; easyReading: boolean }): boolean =>
  child.easyReading || isLearningToRead(child.grade);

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

export const spokenBin = (bin: WordClass): string =>
  speakable(`${BINS[bin].name} : ${BINS[bin].question}`);

/** All that the voice says before the answer: the question, then each choice and each bin as a line of its own. */
export function spokenLines(question: Question): string[] {
  const bins =
    question.type === 'sort' && isLearningToRead(question.grade) ? WORD_CLASSES.map(spokenBin) : [];
  const items = [...spokenChoices(question), ...bins].map((item) => inTurn([item]));
  return [inTurn([spoken(question.prompt), heardPart(question)]), ...items];
}

export const spokenQuestion = (question: Question): string => spokenLines(question).join(' ');

/** The right sentence or word. */
export const spokenAnswer = ({ saidAnswer, solution }: QuestionBody): string =>
  saidAnswer === undefined ? speakable(named(solution)) : spoken(saidAnswer);

/** The card: the right form, then the reason. The child's own spelling is never said. */
export function spokenCard(question: Question, verdict: Verdict): string {
  if (question.type !== 'sort' || !isLearningToRead(question.grade) || verdict.correct)
    return inTurn([spokenAnswer(question), spoken(verdict.explanation)]);

  // A beginner knows a bin by its colour.
  return inTurn(
    question.reasons.flatMap((reason, i) =>
      verdict.explanation.includes(reason) ? [spoken(reason), BINS[question.answer[i]].name] : [],
    ),
  );
}

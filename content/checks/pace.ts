import { mark } from '@/domain/questions/marking';
import { wordsOf } from '@/domain/common/text';
import type { Grade, Question } from '@/types/content';
import { mistakesOf } from './mistakes';

/** Words a minute: the usual end-of-year fluency targets, and a mid-year pace for CP. */
const READING_SPEED: Record<Grade, number> = { CP: 35, CE1: 70, CE2: 90, CM1: 110, CM2: 120 };
const SPEECH_SPEED = 130;
const SECONDS = { think: 3, tap: 1, letter: 1, verdict: 1 };
/** The share of answers that are wrong, and whose explanation is then read. */
const MISSED = 0.25;

function gestures(question: Question): number {
  if (question.type === 'type') return question.answer[0].length * SECONDS.letter + SECONDS.tap;
  if (question.type === 'order') return (question.choices.length + 1) * SECONDS.tap;
  return question.type === 'sort' ? (2 * question.choices.length + 1) * SECONDS.tap : SECONDS.tap;
}

const secondsToRead = (text: string, wordsAMinute: number): number =>
  (wordsOf(text).length * 60) / wordsAMinute;

/** A round's length, estimated from word counts. An instruction is read once a round. In CP, instructions and explanations are heard. */
export function secondsFor(round: Question[]): number {
  const speed = READING_SPEED[round[0].grade];
  const told = (text: string): number =>
    secondsToRead(text, round[0].grade === 'CP' ? SPEECH_SPEED : speed);
  const answering = round.map((question) => {
    const choices =
      question.type === 'type' || question.type === 'findError' ? [] : question.choices;
    const card = mark(question, mistakesOf(question)[0]).explanation;
    return (
      secondsToRead([question.text, question.hint, ...choices].join(' '), speed) +
      SECONDS.think +
      gestures(question) +
      SECONDS.verdict +
      MISSED * told(card)
    );
  });
  return [...answering, ...[...new Set(round.map((question) => question.prompt))].map(told)].reduce(
    (sum, seconds) => sum + seconds,
  );
}

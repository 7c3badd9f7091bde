import { mark, type Verdict } from '@/domain/questions/marking';
import { plainText } from '@/domain/questions/markup';
import {
  isLearningToRead,
  spokenAnswer,
  spokenCard,
  spokenQuestion,
} from '@/domain/questions/reading';
import { wordsOf } from '@/domain/common/text';
import type { Grade, Question } from '@/types/content';
import { readUnaided } from '../pipeline/beginners';
import { mistakesOf } from './mistakes';

/** Words a minute: the usual end-of-year fluency targets, and a mid-year pace for CP. */
const READING_SPEED: Record<Grade, number> = { CP: 35, CE1: 70, CE2: 90, CM1: 110, CM2: 120 };
const SPEECH_SPEED = 130;
const SECONDS = { think: 3, tap: 1, letter: 1, verdict: 1 };
/** The share of answers that are wrong, and whose explanation is then read. */
const MISSED = 0.25;

function gestures(question: Question): number {
  if (question.type === 'type') return question.answer[0].length * SECONDS.letter + SECONDS.tap;
  if (question.type === 'order') return (question.answer.length + 1) * SECONDS.tap;
  return question.type === 'sort' ? (2 * question.choices.length + 1) * SECONDS.tap : SECONDS.tap;
}

const secondsToRead = (text: string, wordsAMinute: number): number =>
  (wordsOf(text).length * 60) / wordsAMinute;

const secondsToHear = (text: string): number => secondsToRead(text, SPEECH_SPEED);

const cardFor = (question: Question): Verdict => mark(question, mistakesOf(question)[0]);

/** A beginner hears each question out, reads what the voice leaves unsaid, and hears the right answer or the card. */
function beginnerSeconds(question: Question): number {
  const unaided = readUnaided(question).map(({ text }) => text);
  return (
    secondsToHear(spokenQuestion(question)) +
    secondsToRead(unaided.join(' '), READING_SPEED.CP) +
    (1 - MISSED) * secondsToHear(spokenAnswer(question)) +
    MISSED * secondsToHear(spokenCard(question, cardFor(question)))
  );
}

function readerSeconds(question: Question): number {
  const speed = READING_SPEED[question.grade];
  const choices = question.type === 'type' || question.type === 'findError' ? [] : question.choices;
  const shown = [question.text, question.hint, ...choices].join(' ');
  return (
    secondsToRead(shown, speed) +
    MISSED * secondsToRead(plainText(cardFor(question).explanation), speed)
  );
}

/** A round's length, estimated from word counts. A child who reads does so once a round for each instruction. */
export function secondsFor(round: Question[]): number {
  const { grade } = round[0];
  const isBeginner = isLearningToRead(grade);
  const answering = round.map(
    (question) =>
      (isBeginner ? beginnerSeconds : readerSeconds)(question) +
      SECONDS.think +
      gestures(question) +
      SECONDS.verdict,
  );
  const instructions = isBeginner
    ? []
    : [...new Set(round.map((question) => plainText(question.prompt)))];
  return answering.reduce(
    (sum, seconds) => sum + seconds,
    secondsToRead(instructions.join(' '), READING_SPEED[grade]),
  );
}

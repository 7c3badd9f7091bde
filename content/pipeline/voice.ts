import { BLANK, wordsOf } from '@/domain/common/text';
import { plainText } from '@/domain/questions/markup';
import { splitPicture } from '@/domain/questions/pictures';
import type { QuestionBody, Subject } from '@/types/content';
import { refuse } from './fault';
import { nameOf, pictureName } from './pictures';
import type { Context } from './present';
import { render, type Values } from './template';

/** The app fills these two itself, which keeps each sentence once in the bundle. */
const LEFT_TO_THE_APP = /(\{solution\}|\{text\})/;
const CHOICES = '{choices}';
const NOTHING = /^[-–—]$/;

/** Where a blank is about how a word is written, hearing the word gives nothing away. */
const SAID_WHOLE: Subject[] = ['spelling', 'homophones'];
const CHOICES_READ: Subject[] = ['grammar', 'vocabulary'];

const choicesOf = (question: QuestionBody): string[] =>
  question.type === 'type' ? [] : question.choices;

const isPicture = (choice: string): boolean => splitPicture(choice).words === '';

function usualSaying(question: QuestionBody, { notion: { subject }, exercise }: Context): string {
  const { type, text, hint, solution } = question;
  const hasBlank = text.includes(BLANK);
  const mustBeHeard = exercise.flags.some((flag) => flag !== 'capitals');
  const isWhole = type === 'findError' || mustBeHeard || (hasBlank && SAID_WHOLE.includes(subject));
  const readsChoices =
    type === 'sort' ||
    choicesOf(question).some(isPicture) ||
    (type === 'mcq' && !hasBlank && !mustBeHeard && CHOICES_READ.includes(subject));

  const name = pictureName(question.picture);
  const namesPicture =
    name && !(isWhole ? solution : text).toLowerCase().includes(name.toLowerCase());
  const sentence = isWhole ? '{solution}' : text || hint ? '{text}' : '';
  return [namesPicture && '{picture}.', sentence, readsChoices && CHOICES]
    .filter(Boolean)
    .join(' ');
}

function heardFrom(saying: string, values: Values): string | undefined {
  const words = saying.replace(CHOICES, '').trim();
  if (words === '' || NOTHING.test(words)) return undefined;
  return words
    .split(LEFT_TO_THE_APP)
    .map((part) => (LEFT_TO_THE_APP.test(part) ? part : render(part, values)))
    .join(' ')
    .replace(/ (?=[.,])/g, '')
    .replace(/ +/g, ' ')
    .trim();
}

function saidAnswerOf(
  question: QuestionBody,
  values: Values,
  { wording }: Context,
): string | undefined {
  if (wording.then) return NOTHING.test(wording.then) ? '' : render(wording.then, values);
  if (question.type === 'sort') return '';
  return isPicture(question.solution) ? nameOf(question.solution) : undefined;
}

function glimpseOf(question: QuestionBody, heard: string | undefined, values: Values): string {
  if (!heard) refuse('a heard question needs something to say');
  if (question.type === 'type') return values.named.word!;
  return plainText(heard).replace('{solution}', question.solution).replace('{text}', question.text);
}

/** A heard word that the picture names can be known without hearing it. */
function isPictured({ picture }: QuestionBody, words: string): boolean {
  const [last, ...before] = wordsOf(words.toLowerCase()).reverse();
  return before.length <= 1 && last?.replace(/^l’/, '') === pictureName(picture);
}

/** Adds what the voice says of a question, from its `say:` and `then:` lines or by default. */
export function voiced(question: QuestionBody, values: Values, context: Context): QuestionBody {
  const { flags } = context.exercise;
  const saying = context.wording.say ?? usualSaying(question, context);
  const heard = heardFrom(saying, values);
  const pictures = choicesOf(question).filter(isPicture);
  const dictation = flags.includes('dictation') || undefined;
  if (dictation && question.type !== 'type') refuse('only a typed word is a dictation');
  const glimpse =
    dictation || flags.includes('heard') ? glimpseOf(question, heard, values) : undefined;

  return {
    ...question,
    heard,
    readsChoices: saying.includes(CHOICES) || undefined,
    pictureNames: pictures.length
      ? Object.fromEntries(pictures.map((picture) => [picture, nameOf(picture)]))
      : undefined,
    saidAnswer: saidAnswerOf(question, values, context),
    glimpse: glimpse && (dictation || !isPictured(question, glimpse)) ? glimpse : undefined,
    dictation,
  };
}

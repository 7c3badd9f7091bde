import { seededRandom, shuffled } from '@/domain/common/random';
import { BLANK, wordAround } from '@/domain/common/text';
import { foreseenMistakes } from '@/domain/questions/marking';
import { citationsOf } from '@/domain/questions/markup';
import { heardPart } from '@/domain/questions/reading';
import type { Period, QuestionBody } from '@/types/content';
import { periodOfLetters, periodOfWord } from './decoding';

const MOST_NEEDED_LETTERS = 8;
const FEWEST_TILES = 6;
const MOST_TILES = 10;
const EXTRA_TILES = 2;
const ALPHABET = [...'aeioéulmnrvsfjdtpbc'];

export interface UnaidedText {
  text: string;
  period: Period;
}

const splitWords = (text: string): string[] => text.match(/\p{L}+/gu) ?? [];

const asWords = (text: string): UnaidedText[] =>
  splitWords(text).map((word) => ({ text: word, period: periodOfWord(word) }));

/** A syllable that spells a sight word, as in mou·ton, must still be sounded out. */
const asLetters = (text: string): UnaidedText[] =>
  splitWords(text).map((letters) => ({ text: letters, period: periodOfLetters(letters) }));

function inputReadings(question: QuestionBody): UnaidedText[] {
  const asFilling = (filling: string): UnaidedText[] =>
    wordAround(question.text, filling) === filling ? asWords(filling) : asLetters(filling);

  switch (question.type) {
    case 'type':
      return asFilling(question.answer[0]);
    case 'mcq':
      return question.readsChoices ? [] : question.choices.flatMap(asFilling);
    case 'order':
      return question.readsChoices
        ? []
        : question.choices.flatMap(question.separator ? asWords : asLetters);
    case 'sort':
      return question.readsChoices ? [] : question.choices.flatMap(asWords);
    case 'findError':
      // Hearing the sentence doesn't find the faulty word in print.
      return [...question.choices, question.repair].flatMap(asWords);
  }
}

/** What the child must read or write with no help from the voice, hardest first. */
export function readUnaided(question: QuestionBody): UnaidedText[] {
  const heard = new Set(splitWords(heardPart(question).toLowerCase()));
  const sentence = question.text.includes(BLANK) ? question.solution : question.text;
  const unheard = asWords(`${sentence} ${question.hint ?? ''}`).filter(
    ({ text }) => !heard.has(text.toLowerCase()),
  );
  return [...unheard, ...inputReadings(question)].sort((a, b) => b.period - a.period);
}

/** The letters that the answer needs, those of its likely mistakes, then others that the child knows. */
function letterTilesFor(
  question: Extract<QuestionBody, { type: 'type' }>,
  period: Period,
): string[] | undefined {
  const [answer] = question.answer;
  const needed = new Set([...(question.exactCase ? answer : ''), ...answer.toLowerCase()]);
  if (needed.size > MOST_NEEDED_LETTERS) return undefined;

  const random = seededRandom(question.id);
  const offered = citationsOf(question.prompt).filter(({ kind }) => kind === 'letters');
  const tempting = [...offered.map(({ text }) => text), ...foreseenMistakes(question)]
    .join('')
    .toLowerCase();
  const known = shuffled(
    ALPHABET.filter((letter) => periodOfLetters(letter) <= period),
    random,
  );

  const wanted = new Set([...needed, ...(tempting.match(/\p{L}/gu) ?? [])]);
  const count = Math.min(
    MOST_TILES,
    Math.max(FEWEST_TILES, wanted.size, needed.size + EXTRA_TILES),
  );
  return shuffled([...new Set([...wanted, ...known])].slice(0, count), random);
}

/** Gives a CP question the period from which it can be read, and letter tiles if it is typed. */
export function forBeginners(question: QuestionBody, notionPeriod: Period): QuestionBody {
  const period = Math.max(notionPeriod, readUnaided(question)[0]?.period ?? 1) as Period;
  if (question.type !== 'type') return { ...question, period };
  return { ...question, period, letterTiles: letterTilesFor(question, period) };
}

import { seededRandom, shuffled } from '@/domain/common/random';
import { withoutPictures } from '@/domain/questions/pictures';
import { WORD_CLASSES, type Marked, type QuestionBody, type WordClass } from '@/types/content';
import { refuse } from './fault';
import { splitFields } from './line';
import { nameOf } from './pictures';
import type { Context } from './present';
import type { Wording } from './source';
import { findRule, render } from './template';
import { typeset } from './typography';
import { voiced } from './voice';

interface SortCard {
  /** The word, after its picture if it has one. */
  face: string;
  word: string;
  bin: WordClass;
  reason: Marked;
}

function readCard(entry: string, bin: WordClass, wording: Wording): SortCard {
  const [, face] =
    entry.match(/^[^[\]]*\[([^[\]]+)\][^[\]]*$/) ??
    refuse(`"${entry.trim()}" needs one [card] in square brackets`);
  const why = findRule(wording.why, bin) ?? refuse(`no "why ${bin}:" is given`);
  const word = nameOf(face);
  const proof = withoutPictures(entry.replace(`[${face}]`, word)).trim();
  return { face, word, bin, reason: render(why.template, { named: { word, proof } }) };
}

function solutionOf(cards: SortCard[]): string {
  const bins = WORD_CLASSES.flatMap((bin) => {
    const words = cards.filter((card) => card.bin === bin).map((card) => card.word);
    return words.length ? `${bin} : ${words.join(', ')}` : [];
  });
  return typeset(bins.join(' ; '));
}

/** Reads `nouns | verbs | adjectives`, after a sentence and `->` if there is one. Each [card] stands in the phrase that proves its class. */
export function readSort(body: string, context: Context): QuestionBody {
  const { id, wording } = context;
  const [columns, text = ''] = body.split('->').reverse();
  const bins = splitFields(columns);
  if (bins.length !== WORD_CLASSES.length) refuse('expected "nouns | verbs | adjectives"');

  const cards = WORD_CLASSES.flatMap((bin, i) =>
    bins[i]
      .split(',')
      .filter((entry) => entry.trim())
      .map((entry) => readCard(entry, bin, wording)),
  );
  if (cards.length < 3 || cards.length > 6) refuse('expected 3 to 6 cards');
  if (new Set(cards.map((card) => card.word)).size < cards.length) refuse('a card is listed twice');
  const absent =
    text && cards.find((card) => !text.toLowerCase().includes(card.word.toLowerCase()));
  if (absent) refuse(`"${absent.word}" is not in the sentence`);

  const dealt = shuffled(cards, seededRandom(id));
  const question: QuestionBody = {
    id,
    type: 'sort',
    prompt: typeset(wording.prompt ?? refuse('the exercise has no "prompt:"')),
    text: typeset(text),
    choices: dealt.map((card) => card.face),
    answer: dealt.map((card) => card.bin),
    reasons: dealt.map((card) => card.reason),
    explanation: dealt[0].reason,
    solution: solutionOf(cards),
  };
  return voiced(question, { named: {} }, context);
}

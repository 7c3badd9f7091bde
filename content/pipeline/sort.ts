import { explanationLimit } from '@/domain/questions/marking';
import { seededRandom, shuffled } from '@/domain/common/random';
import { WORD_CLASSES, type QuestionBody } from '@/types/content';
import { refuse } from './fault';
import { splitFields } from './line';
import type { Context } from './questions';
import { findRule, render } from './template';
import { typeset } from './typography';

/** Reads `nouns | verbs | adjectives`, after a sentence and `->` if there is one. Each [card] stands in the phrase that proves its class. */
export function readSort(body: string, { id, notion, wording }: Context): QuestionBody {
  const [columns, text = ''] = body.split('->').reverse();
  const bins = splitFields(columns);
  if (bins.length !== WORD_CLASSES.length) refuse('expected "nouns | verbs | adjectives"');
  const cards = WORD_CLASSES.flatMap((bin, i) =>
    bins[i]
      .split(',')
      .filter((entry) => entry.trim())
      .map((entry) => {
        const [, word] =
          entry.match(/^[^[\]]*\[([^[\]]+)\][^[\]]*$/) ??
          refuse(`"${entry.trim()}" needs one [card] in square brackets`);
        const why = findRule(wording.why, bin) ?? refuse(`no "why ${bin}:" is given`);
        return {
          word,
          bin,
          reason: render(why.template, {
            named: { word, proof: entry.replace(/[[\]]/g, '').trim() },
          }),
        };
      }),
  );
  if (cards.length < 3 || cards.length > 6) refuse('expected 3 to 6 cards');
  if (new Set(cards.map((card) => card.word)).size < cards.length) refuse('a card is listed twice');
  const absent =
    text && cards.find((card) => !text.toLowerCase().includes(card.word.toLowerCase()));
  if (absent) refuse(`"${absent.word}" is not in the sentence`);

  const wordsIn = (bin: string): string =>
    cards
      .filter((card) => card.bin === bin)
      .map((card) => card.word)
      .join(', ');
  const dealt = shuffled(cards, seededRandom(id));
  const reasons = dealt.map((card) => card.reason);
  const explanation = reasons.reduce((all, reason) =>
    all.length + reason.length < explanationLimit(notion.grade) ? `${all} ${reason}` : all,
  );
  return {
    id,
    type: 'sort',
    prompt: typeset(wording.prompt ?? refuse('the exercise has no "prompt:"')),
    text: typeset(text),
    choices: dealt.map((card) => card.word),
    answer: dealt.map((card) => card.bin),
    reasons,
    explanation,
    solution: typeset(
      WORD_CLASSES.filter((bin) => wordsIn(bin))
        .map((bin) => `${bin} : ${wordsIn(bin)}`)
        .join(' ; '),
    ),
  };
}

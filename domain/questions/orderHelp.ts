import type { Marked, QuestionOf } from '@/types/content';
import { quote } from '../common/text';
import { citeLetters } from './markup';
import { isLearningToRead } from './reading';
import { spellingsOf } from './slips';

const END_MARK = /\s?[.?!]$/;

const ARTICLE = /^(?:le|la|les|une?|des|[mts](?:on|a|es))$/i;

const citeTile = (tile: string): Marked => quote(tile.replace(END_MARK, '').replace(/,$/, ''));

const hasCapital = (tile = ''): boolean => tile[0] !== tile[0]?.toLowerCase();

/**
 * The reason for the right tiles in a wrong order.
 * `at` is the first place where `given` leaves `order`.
 */
export function orderHelp(
  { grade, separator, orderReason }: QuestionOf<'order'>,
  order: string[],
  given: string[],
  at: number,
): Marked {
  const tile = order[Math.min(at, order.length - 1)];
  const last = order[order.length - 1];

  if (!separator) {
    const place = at === 0 ? 'au début' : `après ${citeLetters(order[at - 1])}`;
    const isInLetters = order.every((piece) => spellingsOf(piece).length === 1);
    return `Dis lentement ${quote(order.join(isInLetters ? '' : '·'))} : ${place}, tu entends ${citeLetters(tile)}.`;
  }
  if (hasCapital(order[0]) && END_MARK.test(last)) {
    if (!hasCapital(given[0]))
      return `Une phrase commence par une majuscule : pose d’abord ${citeTile(order[0])}.`;
    if (given.at(-1) !== last)
      return `Le point ferme la phrase : l’étiquette ${citeTile(last)} vient en dernier.`;
  }

  // In later grades, « le » may be a pronoun.
  const article = [at, at - 1].find(
    (place) => ARTICLE.test(order[place] ?? '') && order[place + 1],
  );
  if (isLearningToRead(grade) && article !== undefined)
    return `Le petit mot ${citeTile(order[article])} annonce ce dont on parle : pose-le devant ${citeTile(order[article + 1])}.`;

  const place =
    at === 0
      ? `Commence par ${citeTile(tile)}.`
      : `Après ${citeTile(order[at - 1])}, pose l’étiquette ${citeTile(tile)}.`;
  return `${place} ${orderReason ?? 'Relis à voix basse : on doit pouvoir le dire ainsi.'}`;
}

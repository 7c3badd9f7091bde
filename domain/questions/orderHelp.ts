import type { Marked, QuestionOf } from '@/types/content';
import { quote } from '../common/text';
import { citeLetters } from './markup';

const END_MARK = /\s?[.?!]$/;

const citeTile = (tile: string): Marked => quote(tile.replace(END_MARK, '').replace(/,$/, ''));

const hasCapital = (tile = ''): boolean => tile[0] !== tile[0]?.toLowerCase();

/**
 * The reason for a puzzle whose spare tiles were rightly left out, and whose order is wrong.
 * `at` is the first place where `given` leaves `order`.
 */
export function orderHelp(
  { separator, orderReason }: QuestionOf<'order'>,
  order: string[],
  given: string[],
  at: number,
): Marked {
  const tile = order[Math.min(at, order.length - 1)];
  const last = order[order.length - 1];

  if (!separator) {
    const place = at === 0 ? 'au début' : `après ${citeLetters(order[at - 1])}`;
    return `Dis le mot lentement : ${place}, tu entends ${citeLetters(tile)}.`;
  }
  if (hasCapital(order[0]) && END_MARK.test(last)) {
    if (!hasCapital(given[0]))
      return `Une phrase commence par une majuscule : pose d’abord ${citeTile(order[0])}.`;
    if (given.at(-1) !== last)
      return `Le point ferme la phrase : l’étiquette ${citeTile(last)} vient en dernier.`;
  }

  const place =
    at === 0
      ? `Commence par ${citeTile(tile)}.`
      : `Après ${citeTile(order[at - 1])} vient ${citeTile(tile)}.`;
  return `${place} ${orderReason ?? 'Relis à voix basse : on doit pouvoir le dire ainsi.'}`;
}

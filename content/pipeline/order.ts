import { seededRandom } from '@/domain/common/random';
import { BLANK } from '@/domain/common/text';
import { dealUntil, givesAway } from '@/domain/questions/reshuffle';
import type { QuestionBody } from '@/types/content';
import { refuse } from './fault';
import { fillBlank, readQuestionLine, unmark } from './line';
import { optionsOf, present, repliesTo, valuesOf, withValues, type Context } from './present';
import { render, type Values } from './template';
import { typeset } from './typography';
import { voiced } from './voice';

const SPARE_NOTICES = ['', ' Une étiquette est en trop.', ' Deux étiquettes sont en trop.'];

function cutTiles(order: string): string[] {
  const separator = ['+', '/'].find((sign) => order.includes(sign)) ?? ' ';
  return typeset(order)
    .split(separator)
    .map((tile) => tile.trim());
}

function checkOrders(answer: string[], otherOrders: string[][]): void {
  if (answer.length < 2 || answer.length > 8 || answer.some((tile) => !/\p{L}/u.test(tile)))
    refuse('expected 2 to 8 tiles, each with letters');
  if (otherOrders.some((order) => [...order].sort().join() !== [...answer].sort().join()))
    refuse('each order after "=" must use exactly the same tiles');
}

function tileValues(answer: string[]): Values['named'] {
  const bare = answer.map((tile) => tile.replace(/(?:\u00a0[?!]|[.,])$/, ''));
  return {
    ...Object.fromEntries(bare.map((tile, i) => [`tile${i + 1}`, tile])),
    last: bare.at(-1),
  };
}

/** Shuffles the tiles until they give no right order away. */
function deal(tiles: string[], rightOrders: string[][], id: string): string[] {
  const dealt = dealUntil(tiles, (order) => !givesAway(order, rightOrders), seededRandom(id));
  return dealt ?? refuse('every order of these tiles is right');
}

export function readOrder(body: string, context: Context): QuestionBody {
  const read = readQuestionLine(body);
  const line = read.detached === undefined ? { ...read, marked: '' } : read;
  const written = read.detached ?? read.marked;
  const [first, ...others] = written.split('=').map(cutTiles);
  const withBlank = first.find((tile) => tile.includes(BLANK));
  if (read.options.length && !withBlank)
    refuse('the square brackets belong in the first order of tiles');
  const [right, ...wrong] = withBlank ? optionsOf(read, 2, 3) : [];

  const answer = first.map((tile) => fillBlank(tile, right?.text ?? ''));
  const otherOrders = others.map((order) => order.map(unmark));
  checkOrders(answer, otherOrders);

  const asTile = (form: string): string => fillBlank(withBlank!, form);
  const spareTiles = wrong.map((option) => asTile(option.text));
  if (spareTiles.some((tile) => answer.includes(tile))) refuse('a spare tile is also a right tile');

  const separator = written.includes('+') ? '' : ' ';
  const solution = answer.join(separator);
  const asked = right?.text ?? solution;
  const values = withValues(valuesOf(line, asked, first.join(separator)), tileValues(answer));
  const shown = present(line, asked, values, context);

  const question: QuestionBody = {
    ...shown,
    ...repliesTo(wrong, values, context.wording, asTile),
    type: 'order',
    prompt: shown.prompt + SPARE_NOTICES[spareTiles.length],
    solution,
    choices: deal([...answer, ...spareTiles], [answer, ...otherOrders], context.id),
    answer,
    otherOrders,
    separator,
    orderReason: context.wording.misordered && render(context.wording.misordered, values),
    spare: right && { tiles: spareTiles, rightTile: asTile(right.text) },
  };
  return voiced(question, values, context);
}

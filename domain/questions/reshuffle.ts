import type { Question } from '@/types/content';
import { shuffled, type Random } from '../common/random';

const DEALS_TRIED = 40;

/** Numbers to choose from stay in counting order. */
export const areNumbers = (choices: string[]): boolean =>
  choices.every((choice) => /^\d$/.test(choice));

/** True when a puzzle's tiles, spare ones aside, lie in a right order. */
export function givesAway(tiles: string[], rightOrders: string[][]): boolean {
  const kept = tiles.filter((tile) => rightOrders[0].includes(tile)).join();
  return rightOrders.some((order) => order.join() === kept);
}

/** Shuffles until `isFit` accepts. Gives nothing if no deal is. */
export function dealUntil<T>(
  items: T[],
  isFit: (dealt: T[]) => boolean,
  random: Random,
): T[] | undefined {
  for (let tries = 0; tries < DEALS_TRIED; tries++) {
    const dealt = shuffled(items, random);
    if (isFit(dealt)) return dealt;
  }
  return undefined;
}

/** The same question dealt anew, so that remembering a place is not enough. */
export function reshuffled(question: Question, random: Random): Question {
  switch (question.type) {
    case 'mcq': {
      const { choices } = question;
      return areNumbers(choices) ? question : { ...question, choices: shuffled(choices, random) };
    }
    case 'order': {
      const { choices, answer, otherOrders } = question;
      const isNew = (tiles: string[]): boolean =>
        tiles.join() !== choices.join() && !givesAway(tiles, [answer, ...otherOrders]);
      return { ...question, choices: dealUntil(choices, isNew, random) ?? choices };
    }
    case 'sort': {
      const places = shuffled([...question.choices.keys()], random);
      const dealt = <T>(items: T[]): T[] => places.map((place) => items[place]);
      return {
        ...question,
        choices: dealt(question.choices),
        answer: dealt(question.answer),
        reasons: dealt(question.reasons),
      };
    }
    case 'findError':
    case 'type':
      return question;
  }
}

import { SLOTS, WARDROBE, type Item, type Look, type Slot } from '../../constants/wardrobe';
import { hashText } from '../common/random';
import type { Child } from '../saves';

export const itemsOf = (slot: Slot): Item[] => Object.keys(WARDROBE[slot]) as Item[];

export const priceOf = (slot: Slot, item: Item): number =>
  (WARDROBE[slot] as Record<string, number>)[item];

export const owns = (child: Child, slot: Slot, item: Item): boolean =>
  priceOf(slot, item) === 0 || child.avatarItems.includes(item);

/** Fills every slot, with the default where the item is missing or unknown to this release. */
export function lookOf(equipped: Record<string, string>): Look {
  return Object.fromEntries(
    SLOTS.map((slot) => [
      slot,
      itemsOf(slot).find((item) => item === equipped[slot]) ?? itemsOf(slot)[0],
    ]),
  ) as Look;
}

/** The hair colour follows the id, so that classmates seldom start alike. */
export function defaultLook(id: string, crown: Child['crown']): Look {
  return lookOf({
    skin: 'honey',
    hair: crown === 'queen' ? 'long' : 'short',
    hairColor: itemsOf('hairColor')[hashText(id) % 5],
  });
}

/** What a new child may start with, where a sibling already has their default. */
const STARTING_HAIR: Record<Child['crown'], Look['hair'][]> = {
  queen: ['long', 'braids', 'bun'],
  king: ['short', 'curly', 'shaved'],
};

/** Gives a new child a hairstyle and a hair colour that no sibling wears. */
export function unlikeSiblings(child: Child, siblings: Child[]): Child {
  const unworn = (slot: Slot, choices: string[]): string =>
    choices.find((item) => siblings.every(({ equipped }) => equipped[slot] !== item)) ?? choices[0];

  const hair = unworn('hair', STARTING_HAIR[child.crown]);
  const hairColor = unworn('hairColor', [child.equipped.hairColor, 'ginger', 'black', 'blond']);
  return { ...child, equipped: { ...child.equipped, hair, hairColor } };
}

/** Puts an item on, buying it first if need be. A child who cannot afford it is left unchanged. */
export function wear(child: Child, slot: Slot, item: Item): Child {
  const equipped = { ...child.equipped, [slot]: item };
  if (owns(child, slot, item)) return { ...child, equipped };
  const coins = child.coins - priceOf(slot, item);
  return coins >= 0
    ? { ...child, equipped, coins, avatarItems: [...child.avatarItems, item] }
    : child;
}

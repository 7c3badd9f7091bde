/** Each slot's items, with their prices in coins. The first is worn by default. Whatever makes a child look like themselves is free. */
export const WARDROBE = {
  skin: { peach: 0, ivory: 0, honey: 0, amber: 0, cocoa: 0, ebony: 0 },
  hair: { short: 0, long: 0, bob: 0, curly: 0, braids: 0, bun: 0, shaved: 0, scarf: 0 },
  hairColor: { brown: 0, black: 0, chestnut: 0, blond: 0, ginger: 0, silver: 0 },
  face: { bare: 0, glasses: 0, freckles: 0, hearingAid: 0 },
  hat: {
    noHat: 0,
    cap: 40,
    beret: 60,
    flowers: 90,
    pirate: 150,
    wizard: 220,
    helmet: 300,
    crown: 500,
  },
  outfit: { tee: 0, sailor: 40, football: 70, dungarees: 100, hero: 180, armour: 280, royal: 450 },
  pet: { noPet: 0, chick: 50, cat: 90, rabbit: 130, fox: 200, owl: 280, unicorn: 400, dragon: 600 },
  backdrop: { meadow: 0, sky: 30, sunset: 60, sea: 110, night: 170, rainbow: 260 },
} as const;

export type Slot = keyof typeof WARDROBE;
export type ItemOf<S extends Slot> = keyof (typeof WARDROBE)[S];
export type Item = { [S in Slot]: ItemOf<S> }[Slot];
export type Look = { [S in Slot]: ItemOf<S> };

export const SLOTS = Object.keys(WARDROBE) as Slot[];

import { ads } from './ads';
import { classes } from './classes';
import { common } from './common';
import { duels } from './duels';
import { explore } from './explore';
import { home } from './home';
import { parent } from './parent';
import { plans } from './plans';
import { play } from './play';
import { safety } from './safety';
import { setup } from './setup';
import { year } from './year';

export type Language = 'fr' | 'en';

/** French says « tu » to the child and « vous » to the parent. Type plain spaces: no-break ones are set on display. */
export const wordingIn = (language: Language) => ({
  common: common[language],
  setup: setup[language],
  home: home[language],
  play: play[language],
  explore: explore[language],
  parent: parent[language],
  duels: duels[language],
  classes: classes[language],
  safety: safety[language],
  year: year[language],
  plans: plans[language],
  ads: ads[language],
});

type Paths<T> = {
  [K in keyof T & (string | number)]: T[K] extends string | { other: string }
    ? `${K}`
    : `${K}.${Paths<T[K]>}`;
}[keyof T & (string | number)];

export type WordingKey = Paths<ReturnType<typeof wordingIn>>;

import type { ColorName } from './theme';

export interface BundledAd {
  id: string;
  headline: string;
  body: string;
  color: ColorName;
  /** The emoji at the heart of the poster. */
  picture: string;
  /** Three short words on the cards that fan out under it. */
  cards: [string, string, string];
}

/** The ads that ship in the app, shown in turn. Children read them: no price, no link, no urging to buy or to ask a parent. */
export const BUNDLED_ADS: BundledAd[] = [
  {
    id: 'road',
    color: 'indigo',
    picture: '🏰',
    cards: ['étoile', 'dragon', 'trésor'],
    headline: 'La route du royaume',
    body: 'Cent étapes et vingt gardiens mènent au château.',
  },
  {
    id: 'bedtime',
    color: 'purple',
    picture: '📖',
    cards: ['il était', 'une', 'fois'],
    headline: 'Une histoire ce soir',
    body: 'Quelques pages avant de dormir, et les rêves commencent.',
  },
  {
    id: 'hunt',
    color: 'teal',
    picture: '🔍',
    cards: ['cherche', 'trouve', 'corrige'],
    headline: 'La chasse aux erreurs',
    body: 'Une erreur se cache dans chaque phrase. Ouvre l’œil\u00a0!',
  },
  {
    id: 'library',
    color: 'blue',
    picture: '📚',
    cards: ['contes', 'poèmes', 'albums'],
    headline: 'À la bibliothèque',
    body: 'Des pirates, des volcans, des licornes\u00a0: il y a un livre pour chacun.',
  },
  {
    id: 'puzzle',
    color: 'orange',
    picture: '🧩',
    cards: ['Le', 'chat', 'rêve.'],
    headline: 'La phrase puzzle',
    body: 'Les mots sont tout mélangés. Chacun cherche sa place.',
  },
  {
    id: 'aloud',
    color: 'pink',
    picture: '🧸',
    cards: ['lire', 'rire', 'grandir'],
    headline: 'Lis à voix haute',
    body: 'Ton doudou aussi aime les belles histoires.',
  },
];

export interface KeyWord {
  word: string;
  picture: string;
  /** Where the sound is heard in the word. A vowel that is its own letter's name needs none. */
  place?: 'start' | 'end';
}

/** The sounds that a text may cite, each with the word that stands for it. */
export const KEY_WORDS: Record<string, KeyWord | undefined> = {
  a: { word: 'ananas', picture: '🍍' },
  e: { word: 'cheval', picture: '🐴' },
  i: { word: 'lit', picture: '🛏️' },
  o: { word: 'moto', picture: '🏍️' },
  u: { word: 'lune', picture: '🌙' },
  é: { word: 'éléphant', picture: '🐘', place: 'start' },
  è: { word: 'aigle', picture: '🦅', place: 'start' },
  ou: { word: 'loup', picture: '🐺', place: 'end' },
  oi: { word: 'oiseau', picture: '🐦', place: 'start' },
  on: { word: 'cochon', picture: '🐷', place: 'end' },
  an: { word: 'serpent', picture: '🐍', place: 'end' },
  in: { word: 'lapin', picture: '🐰', place: 'end' },
  eu: { word: 'feu', picture: '🔥', place: 'end' },
  oin: { word: 'poing', picture: '✊', place: 'end' },
  b: { word: 'ballon', picture: '🎈', place: 'start' },
  ch: { word: 'chat', picture: '🐱', place: 'start' },
  d: { word: 'dé', picture: '🎲', place: 'start' },
  f: { word: 'fusée', picture: '🚀', place: 'start' },
  g: { word: 'gâteau', picture: '🎂', place: 'start' },
  gn: { word: 'montagne', picture: '⛰️', place: 'end' },
  ill: { word: 'abeille', picture: '🐝', place: 'end' },
  j: { word: 'journal', picture: '📰', place: 'start' },
  k: { word: 'canard', picture: '🦆', place: 'start' },
  l: { word: 'lion', picture: '🦁', place: 'start' },
  m: { word: 'maison', picture: '🏠', place: 'start' },
  n: { word: 'nez', picture: '👃', place: 'start' },
  p: { word: 'pomme', picture: '🍎', place: 'start' },
  r: { word: 'robe', picture: '👗', place: 'start' },
  s: { word: 'soleil', picture: '☀️', place: 'start' },
  t: { word: 'tortue', picture: '🐢', place: 'start' },
  v: { word: 'vélo', picture: '🚲', place: 'start' },
  z: { word: 'rose', picture: '🌹', place: 'end' },
};

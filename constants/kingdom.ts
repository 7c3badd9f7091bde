/** The guardian of every fifth stage. Their names are French in both languages. */
export const BOSSES = [
  { name: 'Bavouille l’escargot', picture: '🐌' },
  { name: 'Coasse la grenouille', picture: '🐸' },
  { name: 'Picot le cactus', picture: '🌵' },
  { name: 'Filou le renard', picture: '🦊' },
  { name: 'Rature le rat', picture: '🐀' },
  { name: 'Virgule la chauve-souris', picture: '🦇' },
  { name: 'Grognon le sanglier', picture: '🐗' },
  { name: 'Jacasse le dindon', picture: '🦃' },
  { name: 'Cédille la couleuvre', picture: '🐍' },
  { name: 'Hurlemots le loup', picture: '🐺' },
  { name: 'Pincette le crabe', picture: '🦀' },
  { name: 'Encrine la pieuvre', picture: '🐙' },
  { name: 'Croquelettre le crocodile', picture: '🐊' },
  { name: 'Tréma le hibou', picture: '🦉' },
  { name: 'Brouillon l’ours', picture: '🐻' },
  { name: 'Muet le fantôme', picture: '👻' },
  { name: 'Circonflexe l’aigle', picture: '🦅' },
  { name: 'Pluriel le lion', picture: '🦁' },
  { name: 'Grimoire l’ogre', picture: '👹' },
  { name: 'Charabia le dragon', picture: '🐉' },
];

/** The medallion of each of the ten ranks. */
export const RANK_PICTURES = ['🌱', '✉️', '✒️', '🛡️', '🐎', '🎖️', '🏰', '💎', '⚜️', '👑'];

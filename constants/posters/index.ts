import { HABITS } from './habits';
import { PASTIMES } from './pastimes';
import type { Poster } from './poster';

export type { Poster };

/** One of each kind in turn, and enough for three children to play out a day and see none twice. */
export const POSTERS: Poster[] = [...PASTIMES.entries(), ...HABITS.entries()]
  .sort(([a], [b]) => a - b)
  .map(([, poster]) => poster);

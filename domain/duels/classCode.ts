import type { Random } from '../common/random';
import { CLEAR_ALPHABET } from '../common/text';

export const CLASS_CODE_LENGTH = 6;
export const CLASS_SIZE = 40;
/** In one class. */
export const MEMBERS_PER_ACCOUNT = 3;

export const drawClassCode = (random: Random): string =>
  Array.from(
    { length: CLASS_CODE_LENGTH },
    () => CLEAR_ALPHABET[Math.floor(random() * CLEAR_ALPHABET.length)],
  ).join('');

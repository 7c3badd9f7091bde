import type { Random } from './random';

export const CLASS_CODE_LENGTH = 6;
export const CLASS_SIZE = 40;

/** No 0, O, 1, I or L, which are misread from a blackboard. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const drawClassCode = (random: Random): string => Array.from({ length: CLASS_CODE_LENGTH }, () => ALPHABET[Math.floor(random() * ALPHABET.length)]).join('');

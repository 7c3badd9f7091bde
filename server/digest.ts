import { createHash } from 'node:crypto';

/** A token is too random to guess, so a fast hash is enough to make a stolen table useless. */
export const digest = (token: string): string => createHash('sha256').update(token).digest('hex');

import type { Device } from '../saves';
import { CLEAR_ALPHABET } from '../common/text';

export const PARENT_CODE_DIGITS = 4;
const LOCK_SECONDS = 60;
const TRIES_BEFORE_LOCK = 3;

export const RECOVERY_KEY_LENGTH = 12;

type Gate = Device['gate'];

/** Setting the clock back neither lifts the lock at once nor makes it last for ever. */
export function lockSecondsLeft({ lockedAt }: Gate, now: number): number {
  const elapsed = lockedAt ? (now - Date.parse(lockedAt)) / 1000 : Infinity;
  return Math.abs(elapsed) < LOCK_SECONDS ? Math.ceil(LOCK_SECONDS - elapsed) : 0;
}

export const triesLeft = (gate: Gate): number => TRIES_BEFORE_LOCK - gate.wrongTries;

export function afterTry(gate: Gate, right: boolean, now: number): Gate {
  if (right) return { wrongTries: 0 };
  return triesLeft(gate) > 1
    ? { wrongTries: gate.wrongTries + 1 }
    : { wrongTries: 0, lockedAt: new Date(now).toISOString() };
}

/** Spells random bytes as `ABCD-EFGH-JKMN`. */
export function spellRecoveryKey(bytes: Uint8Array): string {
  const letters = Array.from(bytes, (byte) => CLEAR_ALPHABET[byte % CLEAR_ALPHABET.length]).join(
    '',
  );
  return letters.replace(/(.{4})(?=.)/g, '$1-');
}

/** A code or key as typed, without regard to case, spaces or dashes. */
export const foldSecret = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, '');

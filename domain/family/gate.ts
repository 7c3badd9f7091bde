import type { Device } from '../saves';
import { CLEAR_ALPHABET } from '../common/text';

export const PARENT_CODE_DIGITS = 4;
const LOCK_SECONDS = 60;
const TRIES_BEFORE_LOCK = 3;
/** The open gate closes after this long without a touch or a key. */
export const GATE_IDLE_MS = 5 * 60_000;

export const RECOVERY_KEY_LENGTH = 12;

type Gate = Device['gate'];

/** By the date. A clock set back before the lock leaves the whole of it to run, and no more. */
export function lockSecondsLeft({ lockedAt }: Gate, now: number): number {
  if (!lockedAt) return 0;
  const elapsed = Math.max(0, now - Date.parse(lockedAt)) / 1000;
  return Math.max(0, Math.ceil(LOCK_SECONDS - elapsed));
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

import { randomUUID } from 'expo-crypto';
import { deviceFrom } from '@/domain/family/device';
import { afterTry, lockSecondsLeft } from '@/domain/family/gate';
import type { Device } from '@/domain/saves';
import { tick } from '@/lib/clock';
import { hashSecret } from '@/lib/secrets';
import {
  confirmDevice,
  currentDevice,
  saveDevice,
  updateDevice,
  useFamily,
  writer,
} from './family';

export type SecretName = 'parentCodeHash' | 'recoveryKeyHash';

/** Ends the first launch, and starts the trial. */
export async function installDevice(
  code: string,
  recoveryKey: string,
  language: Device['language'],
): Promise<void> {
  const salt = randomUUID();
  const [parentCodeHash, recoveryKeyHash] = await Promise.all([
    hashSecret(salt, code),
    hashSecret(salt, recoveryKey),
  ]);
  const { deviceRemains, children } = useFamily.getState();
  const known = { ...deviceRemains, salt, parentCodeHash, recoveryKeyHash, language };
  saveDevice(deviceFrom(known, children, Date.now()));
}

/** When each lock ends on the clock that cannot be set, counted from when it was first seen. */
const lockEnds = new WeakMap<Device['gate'], number>();

/** A lock ends once both the date and the running time say so. */
export function secondsLocked(gate: Device['gate']): number {
  const byDate = lockSecondsLeft(gate, Date.now());
  if (!lockEnds.has(gate)) lockEnds.set(gate, tick() + 1000 * byDate);
  const byRunningTime = Math.ceil(Math.round(lockEnds.get(gate)! - tick()) / 1000);

  // A date before the lock is wrong, and might take years to reach its end.
  const dateIsWrong = !!gate.lockedAt && Date.now() < Date.parse(gate.lockedAt);
  return Math.max(0, byRunningTime, dateIsWrong ? 0 : byDate);
}

/**
 * Tries the code or the recovery key. They share one lock, and the try is stored before its result
 * is known to the caller.
 */
export async function trySecret(name: SecretName, typed: string): Promise<boolean> {
  const hash = await hashSecret(currentDevice().salt, typed);
  if (secondsLocked(currentDevice().gate) > 0) return false;

  const right = hash === currentDevice()[name];
  updateDevice(({ gate }) => ({ gate: afterTry(gate, right, Date.now()) }));
  // Starts the count, if this try locked the gate.
  secondsLocked(currentDevice().gate);
  await writer.flush();
  return right;
}

/** Says whether the new secret was stored. If not, the old one still holds. */
export async function replaceSecret(name: SecretName, secret: string): Promise<boolean> {
  const hash = await hashSecret(currentDevice().salt, secret);
  const previous = currentDevice()[name];
  updateDevice(() => ({ [name]: hash }));
  if (await confirmDevice()) return true;

  updateDevice(() => ({ [name]: previous }));
  return false;
}

import { randomUUID } from 'expo-crypto';
import { trialEnd } from '@/domain/family/access';
import { afterTry, lockSecondsLeft } from '@/domain/family/gate';
import { deviceSave, type Device } from '@/domain/saves';
import { hashSecret } from '@/lib/secrets';
import { saveDevice, updateDevice, useFamily, writer } from './family';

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
  const now = Date.now();
  saveDevice({
    version: deviceSave.version,
    salt,
    parentCodeHash,
    recoveryKeyHash,
    gate: { wrongTries: 0 },
    installDate: new Date(now).toISOString(),
    trialEndsAt: trialEnd(now),
    entitlement: { plan: 'none' },
    language,
    unsentRemovals: [],
  });
}

/** Tries the code or the recovery key. They share one lock, and the try is stored before its result is known to the caller. */
export async function trySecret(name: SecretName, typed: string): Promise<boolean> {
  const hash = await hashSecret(useFamily.getState().device!.salt, typed);
  const device = useFamily.getState().device!;
  if (lockSecondsLeft(device.gate, Date.now()) > 0) return false;
  const right = hash === device[name];
  updateDevice(({ gate }) => ({ gate: afterTry(gate, right, Date.now()) }));
  await writer.flush();
  return right;
}

export async function replaceSecret(name: SecretName, secret: string): Promise<void> {
  const hash = await hashSecret(useFamily.getState().device!.salt, secret);
  updateDevice(() => ({ [name]: hash }));
}

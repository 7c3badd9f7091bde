import { deviceSave, type Child, type Device } from '../saves';
import { trialEnd } from './trial';

export type Secrets = Pick<Device, 'salt' | 'parentCodeHash' | 'recoveryKeyHash'>;

/**
 * A device's record, from its secrets and whatever else is known of it. The trial runs from the
 * earliest trace of the app, so that losing the record does not start another.
 */
export function deviceFrom(
  known: Secrets & Partial<Device>,
  children: Child[],
  now: number,
): Device {
  const installDate = known.installDate ?? children[0]?.createdAt ?? new Date(now).toISOString();
  return {
    gate: { wrongTries: 0 },
    installDate,
    trialEndsAt: trialEnd(Date.parse(installDate)),
    entitlement: { plan: 'none' },
    language: 'fr',
    unsentRemovals: [],
    ...known,
    version: deviceSave.version,
  };
}

/**
 * Rebuilds a damaged record, provided that the code or the recovery key can still open the gate.
 * The one that is lost is left empty, which nothing typed can match.
 */
export function mendedDevice(
  remains: Partial<Device>,
  children: Child[],
  now: number,
): Device | undefined {
  const { salt, parentCodeHash = '', recoveryKeyHash = '' } = remains;
  if (!salt || !(parentCodeHash || recoveryKeyHash)) return undefined;
  return deviceFrom({ ...remains, salt, parentCodeHash, recoveryKeyHash }, children, now);
}

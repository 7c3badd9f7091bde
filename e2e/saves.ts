import { createHash } from 'node:crypto';
import { newChild } from '@/domain/family/child';

export const CODE = '2468';
export const RECOVERY_KEY = 'ABCD-EFGH-JKMN';
const DAY_MS = 86_400_000;

const hash = (secret) => createHash('sha256').update(`salt:${secret}`).digest('hex');

export const childId = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

/** A child's save. Give each child of one device its own `n`. */
export function child({ n = 1, nickname = 'Léa', grade = 'CE2', learner = {}, ...rest } = {}) {
  const fresh = newChild(
    childId(n),
    { nickname, grade, crown: 'queen', easyReading: false },
    Date.parse('2026-01-01') + n,
  );
  return { ...fresh, learner: { ...fresh.learner, ...learner }, ...rest };
}

/** The device's save, installed `age` days before `now`: the trial is over from 7. */
export function device({ now = Date.now(), age = 0, ...rest } = {}) {
  const installed = new Date(now).getTime() - age * DAY_MS;
  return {
    version: 1,
    salt: 'salt',
    parentCodeHash: hash(CODE),
    recoveryKeyHash: hash(RECOVERY_KEY.replaceAll('-', '')),
    gate: { wrongTries: 0 },
    installDate: new Date(installed).toISOString(),
    trialEndsAt: new Date(installed + 7 * DAY_MS).toISOString(),
    entitlement: { plan: 'none' },
    language: 'fr',
    unsentRemovals: [],
    ...rest,
  };
}

/** The storage's keys and values for a device and its children, the first of whom is playing. */
export function storageOf(deviceSave, children) {
  const records = [
    ['royaume.device', { activeChildId: children[0]?.id, ...deviceSave }],
    ...children.map((save) => [`royaume.child.${save.id}`, save]),
  ];
  return Object.fromEntries(records.map(([key, value]) => [key, JSON.stringify(value)]));
}

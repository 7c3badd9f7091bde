import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { Item, Slot } from '@/constants/wardrobe';
import { MOST_CHILDREN, newChild, withProfile, type Profile } from '@/domain/family/child';
import { mendedDevice } from '@/domain/family/device';
import { needsTrialRestart } from '@/domain/family/trial';
import { unlikeSiblings, wear } from '@/domain/rewards/avatar';
import type { Child, Device, SaveProblem } from '@/domain/saves';
import { onForegroundChange } from '@/lib/foreground';
import { logError } from '@/lib/log';
import { readFamilySaves } from '@/lib/familySaves';
import { claimSaves } from '@/lib/soleWindow';
import { baseKeyOf, KEYS, storedKeys, type LeftAside } from '@/lib/storage';
import { createWriter } from '@/lib/writer';

interface Family {
  /** `elsewhere`: another browser tab has taken the saves. */
  status: 'loading' | 'ready' | 'failed' | 'elsewhere';
  /** Missing until the first launch is complete. */
  device?: Device;
  /** What is left of a device record that lost both its secrets, until a new code is chosen. */
  deviceRemains?: Partial<Device>;
  deviceStorageKey: string;
  /** Oldest first. */
  children: Child[];
  /** Why each stored record that could not be opened was left aside, by storage key. */
  leftAside: Record<string, SaveProblem>;
  saveFailed: boolean;
}

export const useFamily = create<Family>(() => ({
  status: 'loading',
  deviceStorageKey: KEYS.device,
  children: [],
  leftAside: {},
  saveFailed: false,
}));

export const writer = createWriter((saved) => {
  if (useFamily.getState().saveFailed === saved) useFamily.setState({ saveFailed: !saved });
});

onForegroundChange(() => void writer.flush());

export const activeChildOf = ({ children, device }: Family): Child | undefined =>
  children.find((child) => child.id === device?.activeChildId);

export const findChild = (id: string): Child | undefined =>
  useFamily.getState().children.find((child) => child.id === id);

/** For code that runs only after the first launch. */
export const currentDevice = (): Device => useFamily.getState().device!;

export function saveDevice(device: Device): void {
  useFamily.setState({ device });
  writer.put(useFamily.getState().deviceStorageKey, device);
  writer.put(KEYS.deviceCopy, device);
}

export function updateDevice(change: (device: Device) => Partial<Device>): void {
  const { device } = useFamily.getState();
  if (device) saveDevice({ ...device, ...change(device) });
}

/** Whether the device's record, as it now stands, has reached the storage. */
export const confirmDevice = (): Promise<boolean> =>
  writer.confirm(useFamily.getState().deviceStorageKey);

export function updateChild(id: string, change: (child: Child) => Child): void {
  const before = findChild(id);
  const after = before && change(before);
  if (!after || after === before) return;
  useFamily.setState(({ children }) => ({
    children: children.map((child) => (child === before ? after : child)),
  }));
  writer.put(KEYS.child + id, after);
}

/** Gives nothing when the device already has its three children. */
export function addChild(profile: Profile): Child | undefined {
  const { children } = useFamily.getState();
  if (children.length >= MOST_CHILDREN) return undefined;
  const child = unlikeSiblings(newChild(randomUUID(), profile, Date.now()), children);
  useFamily.setState({ children: [...children, child] });
  writer.put(KEYS.child + child.id, child);
  return child;
}

export const chooseChild = (id: string): void => updateDevice(() => ({ activeChildId: id }));

export const editProfile = (id: string, profile: Profile): void =>
  updateChild(id, (child) => withProfile(child, profile));

/** Buys the item first if the child does not own it. */
export const wearItem = (id: string, slot: Slot, item: Item): void =>
  updateChild(id, (child) => wear(child, slot, item));

export function restartTrialIfMisdated(): void {
  const { device } = useFamily.getState();
  if (device && needsTrialRestart(device, Date.now()))
    updateDevice(() => ({ trialRestartedAt: new Date().toISOString() }));
}

export function noteLeftAside(records: LeftAside[]): void {
  const problems = Object.fromEntries(records.map(({ key, problem }) => [key, problem]));
  if (records.length > 0)
    useFamily.setState(({ leftAside }) => ({ leftAside: { ...leftAside, ...problems } }));
}

/** The histories whose child is gone, which a deletion removes last. */
export const orphansAmong = (keys: readonly string[]): string[] =>
  keys.filter(
    (key) =>
      key.startsWith(KEYS.history) &&
      !keys.includes(baseKeyOf(key).replace(KEYS.history, KEYS.child)),
  );

function stepAside(): void {
  writer.close();
  useFamily.setState({ status: 'elsewhere' });
}

export async function loadFamily(): Promise<void> {
  try {
    await claimSaves(stepAside);
    const keys = await storedKeys();
    const { device, deviceRemains, children, leftAside } = await readFamilySaves(keys);
    useFamily.setState({
      device: device.value,
      deviceRemains,
      deviceStorageKey: device.key,
      children,
    });
    noteLeftAside(leftAside);

    // Saving the device also makes its copy, which the first release's saves lack.
    const usable = device.value ?? mendedDevice(deviceRemains, children, Date.now());
    if (usable && (!device.value || !keys.includes(KEYS.deviceCopy))) saveDevice(usable);
    restartTrialIfMisdated();
    for (const key of orphansAmong(keys)) writer.put(key, null);
    useFamily.setState({ status: 'ready' });
  } catch (error) {
    logError('saves.load', error);
    useFamily.setState({ status: 'failed' });
  }
}

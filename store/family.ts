import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { MOST_CHILDREN, newChild, type Profile } from '@/domain/family/child';
import { childSave, deviceSave, type Child, type Device, type SaveProblem } from '@/domain/saves';
import { streakOn } from '@/domain/rewards/streak';
import { currentMoment } from '@/lib/clock';
import { onForegroundChange } from '@/lib/foreground';
import { claimSaves } from '@/lib/soleWindow';
import { KEYS, openRecord, readRecord, storedKeys } from '@/lib/storage';
import { createWriter } from '@/lib/writer';

interface Family {
  /** `elsewhere`: another browser tab has taken the saves. */
  status: 'loading' | 'ready' | 'failed' | 'elsewhere';
  /** Missing until the first launch is complete. */
  device?: Device;
  deviceKey: string;
  /** Oldest first. */
  children: Child[];
  /** Why each stored record that could not be opened was left aside, by key. */
  leftAside: Record<string, SaveProblem>;
  saveFailed: boolean;
}

export const useFamily = create<Family>(() => ({
  status: 'loading',
  deviceKey: KEYS.device,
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

export function saveDevice(device: Device): void {
  useFamily.setState({ device });
  writer.put(useFamily.getState().deviceKey, device);
}

export function updateDevice(change: (device: Device) => Partial<Device>): void {
  const { device } = useFamily.getState();
  if (device) saveDevice({ ...device, ...change(device) });
}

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
  const child = newChild(randomUUID(), profile, Date.now());
  useFamily.setState({ children: [...children, child] });
  writer.put(KEYS.child + child.id, child);
  return child;
}

export const chooseChild = (id: string): void => updateDevice(() => ({ activeChildId: id }));

/** A history whose child is gone is what an interrupted deletion leaves behind. */
function removeOrphans(keys: readonly string[]): void {
  for (const key of keys.filter((name) => name.startsWith(KEYS.history))) {
    if (!keys.includes(key.replace(KEYS.history, KEYS.child).replace(/\+*$/, '')))
      writer.put(key, null);
  }
}

/** The removal of the child's own key is the deletion: before it nothing is lost, and after it the next launch finishes the job. */
export async function deleteChild(id: string): Promise<void> {
  const classCode = findChild(id)?.classCode;
  updateDevice(({ unsentRemovals, activeChildId }) => ({
    unsentRemovals: classCode ? [...unsentRemovals, { classCode, memberId: id }] : unsentRemovals,
    activeChildId: activeChildId === id ? undefined : activeChildId,
  }));
  useFamily.setState(({ children }) => ({ children: children.filter((child) => child.id !== id) }));
  writer.put(KEYS.child + id, null);
  await writer.flush();
  removeOrphans(await storedKeys());
  await writer.flush();
}

function stepAside(): void {
  writer.close();
  useFamily.setState({ status: 'elsewhere' });
}

export async function loadFamily(): Promise<void> {
  try {
    await claimSaves(stepAside);
    const keys = await storedKeys();
    const device = await openRecord(KEYS.device, deviceSave);
    const records = await Promise.all(
      keys.filter((key) => key.startsWith(KEYS.child)).map((key) => readRecord(key, childSave)),
    );
    const children = records
      .flatMap(({ value }) => value ?? [])
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    const leftAside = Object.fromEntries(
      [device, ...records].flatMap(({ key, fault }) => (fault ? [[key, fault]] : [])),
    );
    useFamily.setState({
      status: 'ready',
      device: device.value,
      deviceKey: device.key,
      children,
      leftAside,
    });
    removeOrphans(keys);
    const { date } = currentMoment();
    for (const { id } of children)
      updateChild(id, (child) =>
        streakOn(child, date) === child.streak ? child : { ...child, streak: 0 },
      );
  } catch {
    useFamily.setState({ status: 'failed' });
  }
}

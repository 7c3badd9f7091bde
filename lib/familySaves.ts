import { childSave, deviceSave, soundFieldsOf, type Child, type Device } from '@/domain/saves';
import { KEYS, openRecord, readRecord, type LeftAside, type Opened } from './storage';

export interface FamilySaves {
  device: Opened<Device>;
  /** If the device's record cannot be opened: each field that is sound in it, or else in its copy. */
  deviceRemains: Partial<Device>;
  /** Oldest first. */
  children: Child[];
  leftAside: LeftAside[];
}

async function remainsOf(device: Opened<Device>): Promise<Partial<Device>> {
  const copy = await readRecord(KEYS.deviceCopy, deviceSave);
  const damaged = [...copy.leftAside, ...device.leftAside.slice(-1)];
  return Object.assign({}, copy.value, ...damaged.map(({ text }) => soundFieldsOf(text)));
}

/** Reads all that the first screen needs, and writes nothing. */
export async function readFamilySaves(keys: readonly string[]): Promise<FamilySaves> {
  const [device, ...children] = await Promise.all([
    openRecord(KEYS.device, deviceSave),
    ...keys.filter((key) => key.startsWith(KEYS.child)).map((key) => readRecord(key, childSave)),
  ]);
  return {
    device,
    deviceRemains: device.value ? {} : await remainsOf(device),
    children: children
      .flatMap(({ value }) => value ?? [])
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    leftAside: [device, ...children].flatMap(({ leftAside }) => leftAside),
  };
}

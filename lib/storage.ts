import AsyncStorage from '@react-native-async-storage/async-storage';
import { readSave, type SaveProblem, type SaveFormat } from '@/domain/saves';
import { logError } from './log';

export const KEYS = {
  device: 'royaume.device',
  /** A second copy of the device's record, read only if the first is damaged. */
  deviceCopy: 'royaume.copy.device',
  child: 'royaume.child.',
  history: 'royaume.history.',
  receipts: 'royaume.receipts',
  lastAd: 'royaume.lastAd',
  adLog: 'royaume.adLog',
  reportedPosters: 'royaume.reportedPosters',
};

/** A stored record that cannot be opened. It stays as it is until the parent discards it. */
export interface LeftAside {
  key: string;
  problem: SaveProblem;
  text: string;
}

export interface Opened<T> {
  /** Where the record is, or may be written. */
  key: string;
  value?: T;
  leftAside: LeftAside[];
}

export const storedKeys = (): Promise<readonly string[]> => AsyncStorage.getAllKeys();

/** A record that takes over from a damaged one has the same key, with `+` added. */
export const baseKeyOf = (key: string): string => key.replace(/\++$/, '');

export async function readRecord<T>(key: string, format: SaveFormat<T>): Promise<Opened<T>> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return { key, leftAside: [] };

  const reading = readSave(format, text);
  if ('value' in reading) return { key, value: reading.value, leftAside: [] };
  logError(`saves.${reading.fault}`, new Error());
  return { key, leftAside: [{ key, problem: reading.fault, text }] };
}

/** Opens a record that the app cannot do without, or finds it a key beside the damaged ones. */
export async function openRecord<T>(baseKey: string, format: SaveFormat<T>): Promise<Opened<T>> {
  const keys = (await storedKeys()).filter((key) => baseKeyOf(key) === baseKey).sort();
  const leftAside: LeftAside[] = [];
  for (const key of keys) {
    const record = await readRecord(key, format);
    if (record.value) return { ...record, leftAside };
    leftAside.push(...record.leftAside);
  }
  return { key: keys.length > 0 ? `${keys.at(-1)}+` : baseKey, leftAside };
}

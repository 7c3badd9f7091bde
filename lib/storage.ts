import AsyncStorage from '@react-native-async-storage/async-storage';
import { readSave, type SaveProblem, type SaveFormat } from '@/domain/saves';

export const KEYS = {
  device: 'royaume.device',
  child: 'royaume.child.',
  history: 'royaume.history.',
  receipts: 'royaume.receipts',
  lastAd: 'royaume.lastAd',
};

export interface Opened<T> {
  /** Where the record is, or may be written. */
  key: string;
  value?: T;
  /** Why a stored record was left aside. */
  fault?: SaveProblem;
}

export const storedKeys = (): Promise<readonly string[]> => AsyncStorage.getAllKeys();

export async function readRecord<T>(key: string, format: SaveFormat<T>): Promise<Opened<T>> {
  const text = await AsyncStorage.getItem(key);
  return { key, ...(text === null ? {} : readSave(format, text)) };
}

/** Opens a record that the app cannot do without. One that it cannot read stays untouched, and the next key along is used. */
export async function openRecord<T>(key: string, format: SaveFormat<T>): Promise<Opened<T>> {
  const opened = await readRecord(key, format);
  return opened.fault ? { ...(await openRecord(`${key}+`, format)), fault: opened.fault } : opened;
}

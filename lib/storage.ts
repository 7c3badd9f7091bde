import AsyncStorage from '@react-native-async-storage/async-storage';
import { readSave, type SaveFault, type SaveSchema } from '@/domain/save';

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
  fault?: SaveFault;
}

export const storedKeys = (): Promise<readonly string[]> => AsyncStorage.getAllKeys();

export async function readRecord<T>(key: string, schema: SaveSchema<T>): Promise<Opened<T>> {
  const text = await AsyncStorage.getItem(key);
  return { key, ...(text === null ? {} : readSave(schema, text)) };
}

/** Opens a record that the app cannot do without. One that it cannot read stays untouched, and the next key along is used. */
export async function openRecord<T>(key: string, schema: SaveSchema<T>): Promise<Opened<T>> {
  const opened = await readRecord(key, schema);
  return opened.fault ? { ...(await openRecord(`${key}+`, schema)), fault: opened.fault } : opened;
}

import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'royaume.token';
/** Kept out of backups, so that it never reaches another phone. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => getItemAsync(KEY, OPTIONS);

export const writeToken = (token: string | null): Promise<void> =>
  token ? setItemAsync(KEY, token, OPTIONS) : deleteItemAsync(KEY, OPTIONS);

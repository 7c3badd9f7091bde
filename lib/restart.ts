import { reloadAppAsync } from 'expo';

/** Starts the app afresh, native modules included, at the profile picker. */
export const restartApp = (): Promise<void> => reloadAppAsync();

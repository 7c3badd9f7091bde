import Constants from 'expo-constants';

/** The title is set in `app.json` alone. */
export const APP_TITLE: string = Constants.expoConfig?.name ?? '';

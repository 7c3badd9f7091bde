import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { create } from 'zustand';
import { logError } from './log';

/** True once the typeface and the icons have arrived, or have failed to. */
export const useFontsSettled = create(() => false);

export async function loadFonts(): Promise<void> {
  try {
    await loadAsync({ Nunito_600SemiBold, Nunito_800ExtraBold, ...Ionicons.font });
  } catch (error) {
    logError('fonts.load', error);
  }
  useFontsSettled.setState(true, true);
}

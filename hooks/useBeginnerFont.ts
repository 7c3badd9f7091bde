import regular from '@expo-google-fonts/andika/Andika_400Regular.ttf';
import bold from '@expo-google-fonts/andika/Andika_700Bold.ttf';
import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { BEGINNER_FONTS } from '@/constants/theme';
import { logError } from '@/lib/log';

/** Loads the beginners' typeface if it is wanted. True once it can be used. */
export function useBeginnerFont(wanted: boolean): boolean {
  const [loaded, setLoaded] = useState(() => isLoaded(BEGINNER_FONTS.bold));
  useEffect(() => {
    if (!wanted || loaded) return;
    loadAsync({ [BEGINNER_FONTS.regular]: regular, [BEGINNER_FONTS.bold]: bold }).then(
      () => setLoaded(true),
      (error) => logError('fonts.beginner', error),
    );
  }, [wanted, loaded]);
  return wanted && loaded;
}

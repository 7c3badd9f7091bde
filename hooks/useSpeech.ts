import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';
import { onForegroundChange } from '@/lib/foreground';
import { findFrenchVoice, hush, speak } from '@/lib/speech';

/** The French voice's identifier, once one is found. */
export const useVoice = create<string | undefined>(() => undefined);

findFrenchVoice().then(
  (voice) => useVoice.setState(voice, true),
  () => undefined,
);

/** Gives the function that reads `text` aloud, or nothing without a French voice. Speech stops when the text or the screen changes. */
export function useSpeech(text: string, unasked?: string): (() => void) | undefined {
  const voice = useVoice();
  useFocusEffect(
    useCallback(() => {
      if (!voice || !text) return undefined;
      if (unasked) speak(unasked, voice);
      const stopWatching = onForegroundChange(hush);
      return () => {
        stopWatching();
        hush();
      };
    }, [voice, text, unasked]),
  );
  return voice ? () => speak(text, voice) : undefined;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onForegroundChange } from '@/lib/foreground';
import { hush, speak } from '@/lib/speech';
import { useVoice } from '@/store/voice';

/** Gives the function that says a text, or nothing without a French voice. */
export function useSay(): ((text: string) => void) | undefined {
  const voice = useVoice();
  return voice ? (text) => speak(text, voice) : undefined;
}

/**
 * Gives the function that reads `text` aloud, or nothing without a French voice, and says `unasked` at once.
 * Speech stops when the text or the screen changes.
 */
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

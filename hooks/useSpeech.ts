import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { inTurn } from '@/domain/questions/spoken';
import { onForegroundChange } from '@/lib/foreground';
import { say, stopSaying, useLineSaid, useVoice } from '@/store/voice';

/** Gives the function that says a text, or nothing without a French voice. */
export function useSay(): ((text: string) => void) | undefined {
  return useVoice() ? say : undefined;
}

/** True while the voice says these words, as a line of their own. */
export const useIsBeingSaid = (words: string | undefined): boolean =>
  useLineSaid((line) => !!words && !!line && line === inTurn([words]));

/**
 * Gives the function that reads `text` aloud, or nothing without a French voice, and says `unasked` at once.
 * Speech stops when the text or the screen changes.
 */
export function useSpeech(text: string, unasked?: string): (() => void) | undefined {
  const voice = useVoice();
  useFocusEffect(
    useCallback(() => {
      if (!voice || !text) return undefined;
      if (unasked) say(unasked);
      const stopWatching = onForegroundChange(stopSaying);
      return () => {
        stopWatching();
        stopSaying();
      };
    }, [voice, text, unasked]),
  );
  return voice ? () => say(text) : undefined;
}

import { create } from 'zustand';
import { onForegroundChange } from '@/lib/foreground';
import { logError } from '@/lib/log';
import { findFrenchVoice, hush, speak } from '@/lib/speech';

/** The French voice's identifier, once one is found. */
export const useVoice = create<string | undefined>(() => undefined);

/** The line that the voice is saying, so that the choice that it names can light up. */
export const useLineSaid = create<string | undefined>(() => undefined);

export function say(text: string): void {
  const voice = useVoice.getState();
  if (voice) speak(text, voice, (line) => useLineSaid.setState(line, true));
}

export function stopSaying(): void {
  hush();
  useLineSaid.setState(undefined, true);
}

function lookForVoice(): void {
  findFrenchVoice().then(
    (voice) => useVoice.setState(voice, true),
    (error) => logError('speech.voices', error),
  );
}

/** Looks now, and on each return to the app: a parent may have just installed one. Gives the function that stops. */
export function watchForVoice(): () => void {
  lookForVoice();
  return onForegroundChange((inForeground) => inForeground && lookForVoice());
}

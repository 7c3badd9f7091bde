import { create } from 'zustand';
import { onForegroundChange } from '@/lib/foreground';
import { logError } from '@/lib/log';
import { findFrenchVoice } from '@/lib/speech';

/** The French voice's identifier, once one is found. */
export const useVoice = create<string | undefined>(() => undefined);

function lookForVoice(): void {
  findFrenchVoice().then(
    (voice) => useVoice.setState(voice, true),
    (error) => logError('speech.voices', error),
  );
}

lookForVoice();
// A parent may have just installed one in the phone's settings.
onForegroundChange((inForeground) => inForeground && lookForVoice());

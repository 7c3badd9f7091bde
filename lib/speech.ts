import * as Speech from 'expo-speech';

type Voice = Speech.Voice & { localService?: boolean };

const needsNetwork = (voice: Voice): boolean =>
  voice.localService === false || /network/i.test(voice.identifier);

/** The best French voice: on the device before all, then from France. With no voice installed, this may never resolve. */
export async function findFrenchVoice(): Promise<string | undefined> {
  const voices: Voice[] = await Speech.getAvailableVoicesAsync();
  const merit = (voice: Voice): number =>
    (needsNetwork(voice) ? 0 : 2) + (/^fr[-_]FR/i.test(voice.language) ? 1 : 0);
  return voices
    .filter((voice) => /^fra?\b|^fr_/i.test(voice.language))
    .sort((a, b) => merit(b) - merit(a))[0]?.identifier;
}

export function hush(): void {
  Speech.stop().catch(() => undefined);
}

export function speak(text: string, voice: string): void {
  hush();
  // With its own audio session, speech is heard even when an iPhone's silent switch is on.
  Speech.speak(text, { language: 'fr-FR', voice, rate: 0.9, useApplicationAudioSession: false });
}

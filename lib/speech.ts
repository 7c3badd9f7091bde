import * as Speech from 'expo-speech';
import { logError } from './log';

type Voice = Speech.Voice & { localService?: boolean; isDefault?: boolean };

/** Apple's robotic and joke voices, such as "Grandma", which iOS lists first. Browsers give only their names. */
const NOVELTY =
  /^com\.apple\.(eloquence|speech\.synthesis)\.|^(Eddy|Flo|Grandma|Grandpa|Jacques|Reed|Rocko|Sandy|Shelley)\b/;

/** What makes a voice better, most important first. */
const MERITS: ((voice: Voice) => boolean)[] = [
  ({ localService, identifier }) => localService !== false && !/network/i.test(identifier),
  ({ identifier }) => !NOVELTY.test(identifier),
  ({ language }) => /^fr[-_]FR/i.test(language),
  // expo-speech reports Apple's best voices as of default quality.
  ({ identifier }) => identifier.includes('.premium.'),
  ({ quality }) => quality === Speech.VoiceQuality.Enhanced,
  // The system's own choice, as browsers, iOS and Android mark it.
  ({ isDefault, identifier }) => !!isDefault || /\.compact\.|-language$/.test(identifier),
];

function bestFirst(a: Voice, b: Voice): number {
  const deciding = MERITS.find((has) => has(a) !== has(b));
  if (!deciding) return 0;
  return deciding(a) ? -1 : 1;
}

/** The best French voice. With no voice installed, this may never resolve. */
export async function findFrenchVoice(): Promise<string | undefined> {
  const voices: Voice[] = await Speech.getAvailableVoicesAsync();
  const french = voices.filter((voice) => /^fra?\b|^fr_/i.test(voice.language));
  return french.sort(bestFirst)[0]?.identifier;
}

export function hush(): void {
  Speech.stop().catch((error) => logError('speech.stop', error));
}

/** Says each line of a text in turn, in place of whatever was being said. `onLine` gets nothing as a line ends. */
export function speak(text: string, voice: string, onLine?: (line?: string) => void): void {
  hush();
  for (const line of text.split('\n')) {
    Speech.speak(line, {
      language: 'fr-FR',
      voice,
      rate: 0.9,
      // With its own audio session, speech is heard even when an iPhone's silent switch is on.
      useApplicationAudioSession: false,
      onStart: () => onLine?.(line),
      onDone: () => onLine?.(),
    });
  }
}

import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import chime from '@/assets/right.wav';
import { afterPaint } from './afterPaint';
import { logError } from './log';

let player: AudioPlayer | undefined;

/** Runs after the frame being drawn, and never lets a failure interrupt play. */
function quietly(where: string, act: () => Promise<unknown>): void {
  afterPaint(() => act().catch((error) => logError(where, error)));
}

/** Loads the chime. It mixes with the voice and with other apps, and obeys the silent switch. */
export function prepareSounds(): void {
  if (player) return;
  quietly('feedback.prepare', async () => {
    player ??= createAudioPlayer(chime, { keepAudioSessionActive: true });
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  });
}

/** A vibration for every verdict, and a chime for a right answer. */
export function signalVerdict({ correct, muted }: { correct: boolean; muted: boolean }): void {
  const { Success, Error } = NotificationFeedbackType;
  quietly('feedback.haptics', () => notificationAsync(correct ? Success : Error));
  if (!correct || muted) return;
  quietly('feedback.chime', async () => {
    await player?.seekTo(0);
    player?.play();
  });
}

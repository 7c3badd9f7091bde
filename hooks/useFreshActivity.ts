import { useEffect } from 'react';
import { Platform } from 'react-native';
import { isInForeground, onForegroundChange } from '@/lib/foreground';
import { logError } from '@/lib/log';
import { restartApp } from '@/lib/restart';
import { writer } from '@/store/family';

let hasMounted = false;

function inForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (isInForeground()) return resolve();
    const stopWatching = onForegroundChange((isBack) => {
      if (!isBack) return;
      stopWatching();
      resolve();
    });
  });
}

async function restartOnceSaved(): Promise<void> {
  // The restart goes through the new activity, which Expo knows only once it has resumed.
  await inForeground();
  // Silence is better than losing what the storage refused.
  if (await writer.flush()) await restartApp();
}

/**
 * For the root component. Android replaces the app's activity, after a change of font size for one,
 * and mounts the root again in the same JavaScript. expo-speech shut its engine down with the old
 * activity and never starts another, so only a restart brings speech back.
 */
export function useFreshActivity(): void {
  useEffect(() => {
    if (hasMounted && Platform.OS === 'android')
      restartOnceSaved().catch((error) => logError('activity.restart', error));
    hasMounted = true;
  }, []);
}

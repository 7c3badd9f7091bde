import { AppState } from 'react-native';

/** iOS is `inactive` under a call or a system sheet, which is as good as away. */
export const isInForeground = (): boolean =>
  AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

/** Unlike `onForegroundChange`, it ignores a system sheet, such as Face ID filling in a password. */
export function onBackground(listener: () => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'background' && listener(),
  );
  return () => subscription?.remove();
}

/** Calls back whenever the app leaves or regains the screen. Gives the function that stops listening. */
export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription?.remove();
}

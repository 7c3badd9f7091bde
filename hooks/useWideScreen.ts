import { useWindowDimensions } from 'react-native';

const LOW_SCREEN = 480;

/** True on a phone held sideways, where a question and its controls stand side by side. */
export function useWideScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < LOW_SCREEN;
}

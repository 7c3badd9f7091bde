import type { ReactElement } from 'react';
import { Image } from 'react-native';

/** The app's icon. */
export function Crest({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      alt=""
      source={require('@/assets/crest.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}

import type { ReactElement } from 'react';
import { TapShield } from '@/components/ui';
import { useShownAd } from '@/services/ads/bundled';
import { usePlay } from '@/store/play';
import { Poster } from './Poster';

/** Lies over every screen: it takes no touch from leaving a round until the gap is over, and draws the bundled ad if there is one. */
export function AdCurtain(): ReactElement {
  const inGap = usePlay(({ session }) => session.phase === 'adBreak');
  const shown = useShownAd();
  return (
    <>
      {inGap && <TapShield held />}
      {shown && <Poster {...shown} />}
    </>
  );
}

import type { ReactElement } from 'react';
import { TapShield } from '@/components/ui';
import { useShownAd } from '@/services/ads/bundled';
import { usePlay } from '@/store/play';
import { Poster } from './Poster';

/** Lies over every screen: it takes no touch from leaving a round until the gap is over, and draws the bundled ad if there is one. */
export function AdCurtain(): ReactElement {
  const gaps = usePlay((play) => play.gaps);
  const inGap = usePlay((play) => play.inGap);
  const shown = useShownAd();
  return (
    <>
      {gaps > 0 && <TapShield key={`${gaps} ${inGap}`} held={inGap} />}
      {shown && <Poster {...shown} />}
    </>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Message, Screen, TapShield } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { useShownPoster } from '@/services/ads/bundled';
import { useAdBreak } from '@/store/adBreak';
import { usePlay } from '@/store/play';
import { PosterScreen } from './PosterScreen';

/** It lies under a network's ad, so the child sees it only if that ad left without saying so. */
function WayOut({ onPress }: { onPress: () => void }): ReactElement {
  const t = useWording();
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <Screen
        testID="ad-way-out"
        footer={<Button icon="arrow-forward" label={t('ads.carryOn')} onPress={onPress} />}
      >
        <Message picture="🏰" title={t('ads.over')} />
      </Screen>
      <TapShield />
    </View>
  );
}

/** Lies over every screen, and takes every touch from leaving Results until the ad break is over. */
export function AdCurtain(): ReactElement {
  const inBreak = usePlay(({ session }) => session.phase === 'adBreak');
  const wayOut = useAdBreak((adBreak) => adBreak.wayOut);
  const shown = useShownPoster();
  return (
    <>
      {inBreak && <TapShield held />}
      {shown ? <PosterScreen {...shown} /> : wayOut && <WayOut onPress={wayOut} />}
    </>
  );
}

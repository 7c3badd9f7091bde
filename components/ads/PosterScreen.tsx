import { useEffect, useState, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { Button, COLUMN, Emoji, SecondTapGuard, TapShield, Txt } from '@/components/ui';
import type { Poster } from '@/constants/posters';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { withNoBreaks } from '@/lib/wording';
import type { ShownPoster } from '@/services/ads/bundled';

const WAIT_SECONDS = 3;
const SPARKLES = [
  [30, 50, 1],
  [232, 34, 1.3],
  [244, 140, 0.8],
  [14, 150, 0.7],
  [190, 8, 0.6],
];

function Artwork({ picture, cards }: Poster): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View aria-hidden style={tw`items-center`}>
      <View style={tw`h-52 w-65 items-center justify-center`}>
        <Svg width={260} height={208} style={tw`absolute`}>
          <Circle cx={130} cy={104} r={100} fill={colors.white} opacity={0.14} />
          <Circle cx={130} cy={104} r={78} fill={colors.white} opacity={0.92} />
          {SPARKLES.map(([x, y, scale]) => (
            <Path
              key={x}
              d="M0-12L3-3L12 0L3 3L0 12L-3 3L-12 0L-3-3Z"
              fill={colors.gold}
              transform={`translate(${x} ${y}) scale(${scale})`}
            />
          ))}
        </Svg>
        <View>
          <Emoji size={88}>{picture}</Emoji>
        </View>
      </View>
      <View style={tw`-mt-6 flex-row gap-1`}>
        {cards.map((word, i) => (
          <View
            key={i}
            style={[
              tw`rounded-lg bg-gold px-3 py-1`,
              { transform: [{ rotate: `${(1 - i) * 9}deg` }, { translateY: i === 1 ? 8 : 0 }] },
            ]}
          >
            <Txt kind="strong" color="night" allowFontScaling={false}>
              {word}
            </Txt>
          </View>
        ))}
      </View>
    </View>
  );
}

export function PosterScreen({ poster, close }: ShownPoster): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const [wait, setWait] = useState(WAIT_SECONDS);
  useEffect(() => {
    const timers = Array.from({ length: WAIT_SECONDS }, (_, i) =>
      setTimeout(() => setWait(WAIT_SECONDS - i - 1), (i + 1) * 1000),
    );
    return () => timers.forEach(clearTimeout);
  }, []);

  return (
    <Modal
      statusBarTranslucent
      aria-label={t('ads.label')}
      onRequestClose={() => wait === 0 && close()}
    >
      <View
        testID="ad"
        style={[
          tw.style('flex-1', `bg-${poster.color}`),
          { paddingTop: top + 16, paddingBottom: bottom + 16 },
        ]}
      >
        <Txt
          kind="heading"
          role="heading"
          color="white"
          style={tw`self-center rounded-lg border-2 border-white px-4 py-1`}
        >
          {t('ads.label')}
        </Txt>
        <ScrollView contentContainerStyle={[COLUMN, tw`grow justify-center gap-3 px-6 py-3`]}>
          <Artwork {...poster} />
          <Txt kind="title" color="white" centered french style={tw`mt-4`}>
            {withNoBreaks(poster.headline)}
          </Txt>
          <Txt kind="reading" color="white" centered french>
            {withNoBreaks(poster.body)}
          </Txt>
        </ScrollView>
        <View aria-live="polite" style={[COLUMN, tw`px-6`]}>
          {wait > 0 ? (
            <View
              accessible
              role="timer"
              aria-label={t('play.adWait', { count: wait })}
              style={tw`h-16 w-16 items-center justify-center self-center rounded-full border-4 border-white`}
            >
              <Txt kind="title" color="white" allowFontScaling={false}>
                {wait}
              </Txt>
            </View>
          ) : (
            <Button
              look="gold"
              icon="close"
              label={t('play.adClose')}
              onPress={close}
              style={tw`min-h-16`}
            />
          )}
          {wait === 0 && <TapShield />}
        </View>
        <SecondTapGuard />
      </View>
    </Modal>
  );
}

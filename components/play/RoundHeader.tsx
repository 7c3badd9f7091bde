import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { COLUMN, Meter, RoundButton, Txt } from '@/components/ui';
import { MODE_RULES, TIMED_MS } from '@/domain/round/modes';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { advance, timedMsLeft, type Session } from '@/store/play';

const HURRY_SECONDS = 10;

function Gauge({
  title,
  reading,
  ...meter
}: { title: string; reading: string } & Parameters<typeof Meter>[0]): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 gap-2`}>
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Txt kind="strong" numberOfLines={1} maxFontSizeMultiplier={1.3} style={tw`shrink`}>
          {title}
        </Txt>
        <Txt kind="strong" color="soft" testID="gauge" maxFontSizeMultiplier={1.3}>
          {reading}
        </Txt>
      </View>
      <Meter {...meter} />
    </View>
  );
}

const secondsLeft = (): number => Math.ceil(timedMsLeft() / 1000);

function Countdown({ title, asking }: { title: string; asking: boolean }): ReactElement {
  const t = useWording();
  const [seconds, setSeconds] = useState(secondsLeft);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(secondsLeft()), 100);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => {
    if (seconds === 0 && asking) advance();
  }, [seconds, asking]);
  return (
    <Gauge
      title={title}
      reading={t('play.seconds', { count: seconds })}
      value={(seconds * 1000) / TIMED_MS}
      label={t('play.timeLeft')}
      color={seconds <= HURRY_SECONDS ? 'orange' : 'brand'}
    />
  );
}

export function RoundHeader({
  session: { round, index, answer },
  onQuit,
}: {
  session: Session;
  onQuit: () => void;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { length } = MODE_RULES[round.mode];
  const title = round.stage
    ? t('explore.stage', { stage: round.stage })
    : t(`home.modes.${round.mode}.name`);
  return (
    <View style={[COLUMN, tw`flex-row items-center gap-3 px-4 py-2`]}>
      <RoundButton icon="close" label={t('play.quit')} onPress={onQuit} />
      {round.mode === 'timed' ? (
        <Countdown title={title} asking={!answer} />
      ) : (
        <Gauge
          title={title}
          reading={`${index + 1} / ${length}`}
          value={round.attempts.length / length}
          label={t('play.progress')}
        />
      )}
    </View>
  );
}

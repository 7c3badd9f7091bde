import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReactingAvatar } from '@/components/avatar/ReactingAvatar';
import type { Mood } from '@/components/avatar/mouths';
import { COLUMN, Meter, RoundButton, Txt } from '@/components/ui';
import { MODE_RULES } from '@/domain/round/modes';
import { answerIn, holdsBack, type RunningSession, type SessionIn } from '@/domain/round/session';
import { msLeft } from '@/domain/round/timing';
import { useFirstFrame } from '@/hooks/useFirstFrame';
import { useWording } from '@/hooks/useWording';
import { tick } from '@/lib/clock';
import { goBack } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { useFamily } from '@/store/family';
import { stepBack, toggleMute, usePlay } from '@/store/play';
import type { QuestionSession } from './RoundScreen';
import { VerdictBanner } from './VerdictFlash';

const HURRY_SECONDS = 10;
const CLOCK_REFRESH_MS = 100;
const AVATAR_SIZE = 44;

type GaugeProps = { title: string; reading: string } & Parameters<typeof Meter>[0];

function Gauge({ title, reading, ...meter }: GaugeProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 gap-1.5 pl-1`}>
      <View style={tw`flex-row items-center justify-between gap-1`}>
        <Txt kind="small" numberOfLines={1} maxFontSizeMultiplier={1.3} style={tw`shrink`}>
          {title}
        </Txt>
        <Txt kind="strong" testID="gauge" maxFontSizeMultiplier={1.3}>
          {reading}
        </Txt>
      </View>
      <Meter {...meter} />
    </View>
  );
}

function Countdown({
  title,
  session,
  limitMs,
}: {
  title: string;
  session: RunningSession;
  limitMs: number;
}): ReactElement {
  const t = useWording();
  const [seconds, setSeconds] = useState(limitMs / 1000);
  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(Math.ceil(msLeft(session, tick()) / 1000)),
      CLOCK_REFRESH_MS,
    );
    return () => clearInterval(timer);
  }, [session]);
  return (
    <Gauge
      title={title}
      reading={t('play.seconds', { count: seconds })}
      value={(seconds * 1000) / limitMs}
      label={t('play.timeLeft')}
      color={seconds <= HURRY_SECONDS ? 'orange' : 'brand'}
    />
  );
}

function RoundGauge({ session }: { session: RunningSession }): ReactElement {
  const t = useWording();
  const { round, index } = session;
  const { length, timeLimitMs } = MODE_RULES[round.mode];
  const title = round.stage
    ? t('explore.stage', { stage: round.stage })
    : t(`home.modes.${round.mode}.name`);
  if (timeLimitMs) return <Countdown title={title} session={session} limitMs={timeLimitMs} />;
  return (
    <Gauge
      title={title}
      reading={`${index + 1} / ${length}`}
      value={index / length}
      label={t('play.progress')}
    />
  );
}

function CorrectionGauge({
  session: { outcome, toCorrect, answer },
}: {
  session: SessionIn<'correcting'>;
}): ReactElement {
  const t = useWording();
  const mistakes = outcome.total - outcome.correct;
  const done = mistakes - toCorrect.length;
  const place = answer?.verdict.correct ? done : done + 1;
  return (
    <Gauge
      title={t('play.correcting')}
      reading={`${place} / ${mistakes}`}
      value={done / mistakes}
      label={t('play.progress')}
    />
  );
}

function MuteButton(): ReactElement {
  const t = useWording();
  const muted = useFamily(({ device }) => !!device?.muted);
  return (
    <RoundButton
      icon={muted ? 'notifications-off-outline' : 'notifications-outline'}
      label={t(muted ? 'play.unmute' : 'play.mute')}
      onPress={toggleMute}
    />
  );
}

/** The avatar follows the question and its verdict by a frame, so as to delay neither. */
function Onlooker({ mood }: { mood?: Mood }): ReactElement {
  const shownMood = useDeferredValue(mood);
  if (useFirstFrame()) return <View style={{ width: AVATAR_SIZE }} />;
  return <ReactingAvatar size={AVATAR_SIZE} mood={shownMood} />;
}

function close(): void {
  if (holdsBack(usePlay.getState().session)) stepBack();
  else goBack();
}

/** The way out, the progress and the child's avatar. The verdict covers the progress while it shows. */
export function RoundHeader({ session }: { session: QuestionSession }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const answer = answerIn(session);
  const isCorrecting = session.phase === 'correcting';
  return (
    <View style={[COLUMN, tw`flex-row items-center gap-2 px-3 py-1`]}>
      <RoundButton
        icon="close"
        label={t(isCorrecting ? 'play.stopCorrecting' : 'play.quit')}
        onPress={close}
      />
      <View style={tw`flex-1 flex-row items-center gap-2`}>
        {isCorrecting ? <CorrectionGauge session={session} /> : <RoundGauge session={session} />}
        <MuteButton />
        {answer && (
          <VerdictBanner answer={answer} round={isCorrecting ? undefined : session.round} />
        )}
      </View>
      <Onlooker mood={answer && (answer.verdict.correct ? 'delighted' : 'thoughtful')} />
    </View>
  );
}

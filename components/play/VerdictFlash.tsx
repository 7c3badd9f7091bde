import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Txt, useAnnouncement } from '@/components/ui';
import { runOf } from '@/domain/round/round';
import type { Answer } from '@/domain/round/session';
import type { Round } from '@/domain/saves';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

const CHEERS = [0, 1, 2, 3, 4, 5] as const;
const SHORTEST_RUN = 3;

/** A green or red glow behind the top of the screen. */
export function VerdictWash({ correct }: { correct: boolean }): ReactElement {
  const { tw, colors } = useTheme();
  const hue = colors[correct ? 'greenflash' : 'redflash'];
  return (
    <LinearGradient
      colors={[`${hue}66`, `${hue}00`]}
      style={tw`absolute left-0 right-0 top-0 h-1/3`}
    />
  );
}

/** The verdict in an icon and a word, then any run of right answers or level gained. A correction has no `round`. */
export function VerdictBanner({
  answer: { verdict, newLevel },
  round,
}: {
  answer: Answer;
  round?: Round;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const tone = verdict.correct ? 'good' : 'bad';
  const run = round ? runOf(round) : 0;

  const cheer = round
    ? t(`play.cheers.${CHEERS[(round.attempts.length - 1) % CHEERS.length]}`)
    : t('play.corrected');
  const word = verdict.correct ? cheer : t('play.wrong');
  const news = [
    run >= SHORTEST_RUN && t('play.run', { count: run }),
    newLevel && t('play.newLevel', { level: newLevel }),
  ]
    .filter(Boolean)
    .join(' · ');
  useAnnouncement(`${word} ${news}`);

  return (
    <View
      testID={verdict.correct ? 'flash-right' : 'flash-wrong'}
      role="alert"
      style={tw.style(
        'absolute inset-0 flex-row items-center justify-center gap-2 rounded-2xl border-2 px-2',
        `border-${tone} bg-${tone}tint`,
      )}
    >
      <Icon name={verdict.correct ? 'checkmark-circle' : 'close-circle'} color={tone} size={28} />
      <View style={tw`shrink`}>
        <Txt kind="heading" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {word}
        </Txt>
        {news ? (
          <Txt
            kind="small"
            color="warm"
            testID="run"
            numberOfLines={1}
            allowFontScaling={false}
            style={tw`-mt-1`}
          >
            {news}
          </Txt>
        ) : null}
      </View>
    </View>
  );
}

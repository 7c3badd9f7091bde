import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReactingAvatar } from '@/components/avatar/ReactingAvatar';
import { ScreenVoice } from '@/components/play/SpeakerButton';
import { Notice, Pill, Screen, Stars, TapShield, Txt } from '@/components/ui';
import { isAllCorrected } from '@/domain/round/correcting';
import type { SessionIn } from '@/domain/round/session';
import { useChild } from '@/hooks/useChild';
import { useBank } from '@/hooks/useLoaded';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import type { Translate } from '@/lib/wording';
import { Celebration } from './Celebration';
import { Exits } from './Exits';
import { Mistakes } from './Mistakes';
import { News } from './News';
import { NotionNews } from './NotionNews';
import { TallyArc } from './TallyArc';

type Results = SessionIn<'results'>;

const PRAISE = ['play.praise.0', 'play.praise.1', 'play.praise.2', 'play.praise.3'] as const;
/** Results may come by itself, under a finger that was still answering. */
const SETTLE_MS = 700;

function spokenResults(session: Results, say: Translate): (string | undefined)[] {
  const { correct, total, stars, coins, newRank, isNewBest } = session.outcome;
  return [
    say(PRAISE[stars]),
    correct ? say('play.saidScore', { count: correct, total }) : undefined,
    coins ? say('play.saidCoins', { count: coins }) : undefined,
    newRank ? say('play.newRank') : undefined,
    isNewBest ? say('play.newBest') : undefined,
    session.toCorrect.length ? say('play.saidCorrect') : undefined,
  ];
}

export function ResultsScreen({ session }: { session: Results }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const short = useShortScreen();
  // The score is drawn first, and what lies under it right after.
  const isSettled = useDeferredValue(true, false);
  const { round, outcome } = session;
  const { correct, total, stars, coins, newStreak } = outcome;
  const hasNews = outcome.newRank !== undefined || outcome.isNewBest || outcome.acquired.length > 0;
  const bank = useBank(useChild().grade);
  const allCorrected = !!bank && isAllCorrected(session, bank);
  const isFestive = stars >= 2 || hasNews || allCorrected;

  return (
    <>
      <Screen testID="results" footer={<Exits session={session} />}>
        <View style={tw`flex-row items-center gap-3 pt-1`}>
          <ReactingAvatar size={48} mood={isFestive ? 'delighted' : undefined} />
          <Txt kind="title" role="heading" style={tw`flex-1`}>
            {t(PRAISE[stars])}
          </Txt>
          <ScreenVoice
            lines={(say) =>
              allCorrected ? [say('play.allCorrected')] : spokenResults(session, say)
            }
          />
        </View>
        <View style={tw`items-center gap-2`}>
          <TallyArc correct={correct} total={total} size={short ? 150 : 220} />
          <View style={tw`-mt-5`}>
            <Stars count={stars} size={44} label={t('common.starsOutOf', { count: stars })} />
          </View>
          <View style={tw`flex-row flex-wrap justify-center gap-2`}>
            <Pill tone="warm" icon="disc" label={t('play.coinsWon', { count: coins })} />
            {newStreak !== undefined && (
              <Pill tone="bad" icon="flame" label={t('home.streak', { count: newStreak })} />
            )}
          </View>
        </View>
        {allCorrected && <Notice tone="good">{t('play.allCorrected')}</Notice>}
        <News round={round} outcome={outcome} />
        {isSettled && <NotionNews outcome={outcome} />}
        {isSettled && <Mistakes round={round} toCorrect={session.toCorrect} />}
      </Screen>
      {isFestive && isSettled && <Celebration />}
      <TapShield ms={SETTLE_MS} />
    </>
  );
}

import { router, useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect, useState } from 'react';
import { refusalOf, type Refusal } from '@/domain/family/access';
import { isBoss } from '@/domain/rewards/road';
import { loadForPlay, useLibrary } from '@/store/library';
import { leaveRound, startRound, usePlay, type Session } from '@/store/play';
import type { RoundRequest } from '@/types/play';
import { useChild, useDevice } from './useChild';
import { useClock } from './useClock';
import { useLoad } from './useLoaded';

export interface RoundControls {
  /** Null before the round starts, and after leaving it. */
  session: Session | null;
  /** True while the round is about to start by itself. */
  pending: boolean;
  refusal: Refusal | null;
  start: () => void;
  /** Leaves Results for another round. After an ad, it waits for the child on the start card. */
  playAgain: (nextStage?: number) => Promise<void>;
}

/** The timed mode's clock waits for the child, and a boss is introduced. */
const startsAtOnce = ({ mode, stage }: RoundRequest): boolean =>
  mode !== 'timed' && !(stage && isBoss(stage));

/** Joins the play screen to the round engine. However the screen is left, the round is left with it. */
export function useRound({ mode, stage, duelId }: RoundRequest): RoundControls {
  const child = useChild();
  const device = useDevice();
  const navigation = useNavigation();
  const session = usePlay((play) => play.session);
  const ready = useLibrary(({ banks, histories }) => !!banks[child.grade] && !!histories[child.id]);
  const refusal = useClock((moment) => refusalOf({ mode, stage, duelId }, child, device, moment));
  // A reload or a direct link always waits on the start card.
  const [wanted, setWanted] = useState(
    () => navigation.canGoBack() && startsAtOnce({ mode, stage }),
  );
  const [leaving, setLeaving] = useState(false);

  useLoad(ready, () => loadForPlay(child));
  useLayoutEffect(() => {
    if (!wanted || !ready) return;
    startRound({ mode, stage, duelId });
    setWanted(false);
  }, [wanted, ready, mode, stage, duelId]);
  useEffect(() => () => void leaveRound(), []);

  async function playAgain(nextStage = stage): Promise<void> {
    if (!usePlay.getState().session) return;
    setLeaving(true);
    if (nextStage !== stage) router.setParams({ stage: nextStage });
    const sawAd = await leaveRound();
    setWanted(!sawAd && startsAtOnce({ mode, stage: nextStage }));
    setLeaving(false);
  }

  return { session, pending: wanted || leaving, refusal, start: () => setWanted(true), playAgain };
}

import { useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect, useState } from 'react';
import { refusalOf, type Refusal } from '@/domain/access';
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
  playAgain: () => Promise<void>;
}

/** Joins the play screen to the round engine. However the screen is left, the round is left with it. */
export function useRound({ mode, stage, duelId }: RoundRequest): RoundControls {
  const child = useChild();
  const device = useDevice();
  const navigation = useNavigation();
  const session = usePlay((play) => play.session);
  const ready = useLibrary(({ banks, histories }) => !!banks[child.grade] && !!histories[child.id]);
  const refusal = useClock((moment) => refusalOf({ mode, stage, duelId }, child, device, moment));
  // A reload or a direct link waits on the start card, and so does the timed mode, whose clock would be running.
  const [wanted, setWanted] = useState(() => navigation.canGoBack() && mode !== 'timed');
  const [leaving, setLeaving] = useState(false);

  useLoad(ready, () => loadForPlay(child));
  useLayoutEffect(() => {
    if (!wanted || !ready) return;
    startRound({ mode, stage, duelId });
    setWanted(false);
  }, [wanted, ready, mode, stage, duelId]);
  useEffect(() => () => void leaveRound(), []);

  async function playAgain(): Promise<void> {
    if (!usePlay.getState().session) return;
    setLeaving(true);
    const sawAd = await leaveRound();
    setWanted(!sawAd && mode !== 'timed');
    setLeaving(false);
  }

  return { session, pending: wanted || leaving, refusal, start: () => setWanted(true), playAgain };
}

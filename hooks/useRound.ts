import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { refusalOf, type Refusal } from '@/domain/family/access';
import { isBoss } from '@/domain/rewards/road';
import { switchStage } from '@/lib/navigation';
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
export function useRound({ mode, stage, duelId, notionId }: RoundRequest): RoundControls {
  const child = useChild();
  const device = useDevice();
  const navigation = useNavigation();
  const session = usePlay((play) => play.session);
  const ready = useLibrary(({ banks, histories }) => !!banks[child.grade] && !!histories[child.id]);
  const refusal = useClock((moment) =>
    refusalOf({ mode, stage, duelId, notionId }, child, device, moment),
  );
  // A reload or a direct link always waits on the start card.
  const [wanted, setWanted] = useState(
    () => navigation.canGoBack() && startsAtOnce({ mode, stage }),
  );
  const [leaving, setLeaving] = useState(false);

  useLoad(ready, () => loadForPlay(child));
  useLayoutEffect(() => {
    if (!wanted || !ready) return;
    startRound({ mode, stage, duelId, notionId });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- a wish is granted or refused once
    setWanted(false);
  }, [wanted, ready, mode, stage, duelId, notionId]);
  useEffect(() => () => void leaveRound(), []);

  async function playAgain(nextStage?: number): Promise<void> {
    if (!usePlay.getState().session) return;
    setLeaving(true);
    if (nextStage) switchStage(nextStage);
    const sawAd = await leaveRound();
    setWanted(!sawAd && startsAtOnce({ mode, stage: nextStage ?? stage }));
    setLeaving(false);
  }

  return { session, pending: wanted || leaving, refusal, start: () => setWanted(true), playAgain };
}

import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import {
  holdsBack,
  isFinished,
  isRunning,
  isSameRequest,
  targetOf,
  type Session,
} from '@/domain/round/session';
import { loadForPlay, useLibrary } from '@/store/library';
import { leaveRound, requestRound, setRoundCovered, stepBack, usePlay } from '@/store/play';
import type { RoundRequest } from '@/types/play';
import type { RootRoutes } from '@/types/routes';
import { useChild } from './useChild';
import { useGuardedBack } from './useGuardedBack';
import { useLoad } from './useLoaded';

/** Each navigation to the play screen brings a new `request`, and asks for that round. */
function useRequest(request: RoundRequest, ready: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!ready) return;
    const { session } = usePlay.getState();
    const isUnderWay = isSameRequest(request, targetOf(session)) && !isFinished(session);
    // A reload or a direct link has nothing to go back to, and waits on the start card.
    if (!isUnderWay) requestRound(request, !navigation.canGoBack());
  }, [request, ready, navigation]);
}

/** Keeps the address on the round in hand, as when the child goes on to the next stage. */
function useAddress(request: RoundRequest, session: Session): void {
  const navigation = useNavigation<NavigationProp<RootRoutes, 'Play'>>();
  const follow = useEffectEvent(() => {
    const target = targetOf(usePlay.getState().session);
    if (!target || isSameRequest(target, request)) return;
    const { mode, stage, duelId, notionId } = target;
    navigation.setParams({ mode, stage, duel: duelId, notion: notionId });
  });
  useEffect(() => follow(), [session]);
}

/** Buttons, the system's back and the browser's all leave by this event. A round under way asks first. */
function leaveOrStay(removal: { preventDefault: () => void }): void {
  const { session } = usePlay.getState();
  const wasAsked = isRunning(session) && !!session.quitting;
  if (!holdsBack(session) || wasAsked) return leaveRound();
  removal.preventDefault();
  stepBack();
}

/** Joins the play screen to the round's reducer. */
export function useRound(request: RoundRequest): Session {
  const child = useChild();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const session = usePlay((play) => play.session);
  const ready = useLibrary(({ banks, histories }) => !!banks[child.grade] && !!histories[child.id]);

  useLoad(ready, () => loadForPlay(child));
  useLayoutEffect(() => setRoundCovered(!focused), [focused]);
  useRequest(request, ready);
  useAddress(request, session);
  useGuardedBack(holdsBack(session) ? stepBack : undefined);
  useEffect(() => navigation.addListener('beforeRemove', leaveOrStay), [navigation]);

  return session;
}

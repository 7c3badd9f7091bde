import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { boardOf, type Board } from '@/domain/duels/duelBoard';
import type { Child } from '@/domain/saves';
import { failureOf, type Failure } from '@/lib/http';
import { openDuel } from '@/lib/navigation';
import { challenge, fetchClassNews, takeUp } from '@/store/accountDuels';
import { useFamily } from '@/store/family';
import { sendRemovals, sendScores } from '@/store/outbox';
import type { ClassMember, Duel } from '@/types/api';
import { useBank } from './useLoaded';

const REFRESH_MS = 20_000;

// On iOS, expo-network stops watching for good when its last listener leaves, so one stays.
addNetworkStateListener(() => undefined);

/** As the system says: nothing is sent to find out. */
export function useIsOffline(): boolean {
  const { isConnected, isInternetReachable } = useNetworkState();
  return isConnected === false || isInternetReachable === false;
}

/** A classmate to challenge, or a duel to play. */
export type Choice = ClassMember | Duel;

export interface DuelControls {
  /** Missing while it loads. */
  board?: Board;
  failure?: Failure;
  refreshing: boolean;
  refresh: () => void;
  start: (choice: Choice) => void;
  /** The choice that is waiting for the server. */
  starting?: Choice;
  lastPlayedId?: string;
}

/** Sends a score as the last answer is given, while the round still covers this screen, and forgets the board that had the duel unplayed. */
function useScoreUpload(childId: string): void {
  const client = useQueryClient();
  useEffect(() => {
    const waiting = (children: Child[]): number =>
      children.find(({ id }) => id === childId)?.unsentScores.length ?? 0;
    return useFamily.subscribe((now, before) => {
      if (waiting(now.children) <= waiting(before.children)) return;
      void client.resetQueries();
      sendScores(childId).catch(() => undefined);
    });
  }, [childId, client]);
}

/** The board is fetched whenever the screen comes into view, and kept fresh while it stays there. */
export function useDuels(
  child: Child,
  classCode: string,
  onRefused: (failure: Failure) => void,
): DuelControls {
  const bank = useBank(child.grade);
  const news = useQuery({
    queryKey: ['news', child.id, classCode],
    queryFn: () => fetchClassNews(child.id, classCode),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  const move = useMutation({
    mutationFn: (choice: Choice) =>
      'nickname' in choice ? challenge(child.id, choice, bank!) : takeUp(child.id, choice),
  });
  useScoreUpload(child.id);
  useEffect(() => void sendRemovals(), []);

  function start(choice: Choice): void {
    if (move.isPending) return;
    move.mutate(choice, {
      onSuccess: ({ id }) => openDuel(id),
      onError(error) {
        onRefused(failureOf(error));
        void news.refetch();
      },
    });
  }

  const failure = news.error ? failureOf(news.error) : undefined;
  return {
    board: news.data && bank && boardOf(news.data, child, bank),
    // One refresh that does not get through leaves a loaded board in place.
    failure: failure === 'unreachable' && news.data ? undefined : failure,
    refreshing: news.isFetching,
    refresh: () => void news.refetch(),
    start,
    starting: move.isPending ? move.variables : undefined,
    lastPlayedId: move.data?.id,
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { addNetworkStateListener, useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { lobbyOf, type Lobby } from '@/domain/duels/lobby';
import type { Child } from '@/domain/saves';
import { failureOf, type Failure } from '@/lib/http';
import { logError } from '@/lib/log';
import { openDuel } from '@/lib/navigation';
import { UNCERTAIN } from '@/store/accountClasses';
import { actOnNews, challenge, fetchClassNews, takeUp } from '@/store/accountDuels';
import { sendScores } from '@/store/outbox';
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
  lobby?: Lobby;
  failure?: Failure;
  refreshing: boolean;
  refresh: () => void;
  start: (choice: Choice) => void;
  /** The choice that is waiting for the server. */
  starting?: Choice;
  lastPlayedId?: string;
}

/** The lobby is fetched whenever the screen comes into view, and kept fresh while it stays there. */
export function useDuels(
  child: Child,
  classCode: string,
  onRefused: (failure: Failure) => void,
): DuelControls {
  const bank = useBank(child.grade);
  const news = useQuery({
    // A score that is queued or sent outdates the news, which had its duel unplayed.
    queryKey: ['news', child.id, classCode, child.unsentScores.length],
    queryFn: () => fetchClassNews(child.id),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  const move = useMutation({
    mutationFn: (choice: Choice) =>
      'nickname' in choice ? challenge(child.id, choice, bank!) : takeUp(child.id, choice),
  });
  const { mutate: followUp } = useMutation({
    mutationFn: actOnNews,
    onSuccess: (closedSome) => closedSome && news.refetch(),
    onError: (error) => logError('duels.followUp', error),
  });
  const { mutate: retryScores } = useMutation({ mutationFn: sendScores });

  const { data, dataUpdatedAt } = news;
  useEffect(() => retryScores(), [retryScores, dataUpdatedAt]);
  useEffect(() => data && followUp(data), [followUp, data, dataUpdatedAt]);

  function start(choice: Choice): void {
    if (move.isPending) return;
    move.mutate(choice, {
      onSuccess: ({ id }) => openDuel(id),
      onError(error) {
        logError('duels.start', error);
        onRefused(failureOf(error));
        void news.refetch();
      },
    });
  }

  const failure = news.error ? failureOf(news.error) : undefined;
  return {
    lobby: news.data && bank && lobbyOf(news.data, child, bank),
    // Only a refusal takes a loaded lobby away: the next refresh may get through.
    failure: failure && news.data && UNCERTAIN.includes(failure) ? undefined : failure,
    refreshing: news.isFetching,
    refresh: () => void news.refetch(),
    start,
    starting: move.isPending ? move.variables : undefined,
    lastPlayedId: move.data?.id,
  };
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultsScreen } from '@/components/results/ResultsScreen';
import { LostScreen } from '@/components/shell/Mishaps';
import { Waiting } from '@/components/shell/Waiting';
import { useRound } from '@/hooks/useRound';
import { MODES, type RoundRequest } from '@/types/play';
import { RoundScreen } from './RoundScreen';
import { RefusalCard, StartCard } from './StartCard';

function Play({ request }: { request: RoundRequest }): ReactElement {
  const { session, pending, refusal, start, playAgain } = useRound(request);
  if (session?.onResults)
    return <ResultsScreen round={session.round} outcome={session.outcome!} onAgain={playAgain} />;
  if (session) return <RoundScreen session={session} />;
  if (pending) return <Waiting />;
  return refusal ? (
    <RefusalCard refusal={refusal} />
  ) : (
    <StartCard request={request} onStart={start} />
  );
}

/** One screen for the start card, the round and Results, in every mode. */
export function PlayScreen(): ReactElement {
  const params = useLocalSearchParams<{ mode: string; stage?: string; duel?: string }>();
  const mode = MODES.find((name) => name === params.mode);
  return mode ? (
    <Play
      key={mode}
      request={{
        mode,
        stage: mode === 'road' ? Number(params.stage) : undefined,
        duelId: params.duel,
      }}
    />
  ) : (
    <LostScreen />
  );
}

import type { ReactElement } from 'react';
import { ResultsScreen } from '@/components/results/ResultsScreen';
import { Waiting } from '@/components/shell/Waiting';
import { useRound } from '@/hooks/useRound';
import type { RoundRequest } from '@/types/play';
import { RoundScreen } from './RoundScreen';
import { RefusalCard, StartCard } from './StartCard';

/** One screen for the start card, the round and Results, in every mode. */
export function PlayScreen({ request }: { request: RoundRequest }): ReactElement {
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

import type { ReactElement } from 'react';
import { ResultsScreen } from '@/components/results/ResultsScreen';
import { Waiting } from '@/components/shell/Waiting';
import { useRound } from '@/hooks/useRound';
import type { RoundRequest } from '@/types/play';
import { RoundScreen } from './RoundScreen';
import { StartCard } from './StartCard';

/** One screen for every phase of a round, in every mode. */
export function PlayScreen({ request }: { request: RoundRequest }): ReactElement {
  const session = useRound(request);
  switch (session.phase) {
    case 'closed':
    case 'adBreak':
      return <Waiting />;
    case 'startCard':
      return <StartCard request={session.request} />;
    case 'example':
    case 'asking':
    case 'verdict':
    case 'correcting':
      return <RoundScreen session={session} />;
    case 'results':
      return <ResultsScreen session={session} />;
  }
}

import type { ReactElement } from 'react';
import { ResultsScreen } from '@/components/results/ResultsScreen';
import { Waiting } from '@/components/shell/Waiting';
import { useChild } from '@/hooks/useChild';
import { useBank } from '@/hooks/useLoaded';
import { useRound } from '@/hooks/useRound';
import type { RoundRequest } from '@/types/play';
import { RoundScreen } from './RoundScreen';
import { StartCard } from './StartCard';

/** One screen for every phase of a round, in every mode. */
export function PlayScreen({ request }: { request: RoundRequest }): ReactElement | null {
  const session = useRound(request);
  const bank = useBank(useChild().grade);
  switch (session.phase) {
    case 'closed':
      // With the bank at hand, the round opens before this is painted.
      return bank ? null : <Waiting />;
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

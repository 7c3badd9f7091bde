import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { PlayScreen } from '@/components/play/PlayScreen';
import { LostScreen } from '@/components/shell/Mishaps';
import { MODE_RULES } from '@/domain/round/modes';
import { ALL_MODES, type RoundRequest } from '@/types/play';
import type { RootRoutes } from '@/types/routes';

/** The round that an address asks for, if any. A parameter that its mode does not use is dropped. */
function requestOf(params: RootRoutes['Play']): RoundRequest | undefined {
  const mode = ALL_MODES.find((name) => name === params.mode);
  if (!mode) return undefined;
  switch (MODE_RULES[mode].about) {
    case 'stage':
      return { mode, stage: params.stage };
    case 'duel':
      return { mode, duelId: params.duel };
    case 'notion':
      return params.notion ? { mode, notionId: params.notion } : undefined;
    case undefined:
      return { mode };
  }
}

export function PlayRoute(): ReactElement {
  const { params } = useRoute<RouteProp<RootRoutes, 'Play'>>();
  // One request for each navigation here, since a new one asks for a round.
  const request = useMemo(() => requestOf(params), [params]);
  if (!request) return <LostScreen />;
  return <PlayScreen request={request} />;
}

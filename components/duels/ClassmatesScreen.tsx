import type { ReactElement } from 'react';
import { TopBar } from '@/components/shell/TopBar';
import { Waiting } from '@/components/shell/Waiting';
import { Screen } from '@/components/ui';
import { useAccountStatus } from '@/hooks/useAccount';
import { useChild } from '@/hooks/useChild';
import { useIsOffline } from '@/hooks/useDuels';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { DuelLobby } from './DuelLobby';
import { Obstacle } from './Obstacle';
import { ServerData } from './ServerData';

function Content(): ReactElement {
  const { classCode } = useChild();
  const offline = useIsOffline();
  const account = useAccountStatus();
  if (offline) return <Obstacle kind="noConnection" />;
  if (!classCode) return <Obstacle kind="noClass" />;
  if (account === 'unknown') return <Waiting />;
  return account === 'signedIn' ? (
    <DuelLobby classCode={classCode} />
  ) : (
    <Obstacle kind="signedOut" />
  );
}

export function ClassmatesScreen(): ReactElement {
  const t = useWording();
  return (
    <Screen testID="duels" header={<TopBar title={t('home.modes.duel.name')} back={goBack} />}>
      <ServerData>
        <Content />
      </ServerData>
    </Screen>
  );
}

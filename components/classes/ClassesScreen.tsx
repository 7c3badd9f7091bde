import type { ReactElement } from 'react';
import { ServerData } from '@/components/duels/ServerData';
import { TopBar } from '@/components/shell/TopBar';
import { Waiting } from '@/components/shell/Waiting';
import { Screen, Section } from '@/components/ui';
import { useAccountStatus } from '@/hooks/useAccount';
import { useWording } from '@/hooks/useWording';
import { backToParentHome } from '@/lib/navigation';
import { useFamily } from '@/store/family';
import { AccountActions } from './AccountActions';
import { ChildClass } from './ChildClass';
import { NewClass } from './NewClass';
import { SignInForm } from './SignInForm';

function SignedIn(): ReactElement {
  const t = useWording();
  const children = useFamily((family) => family.children);
  return (
    <>
      {children.length > 0 && (
        <Section title={t('parent.children')}>
          {children.map((child) => (
            <ChildClass key={child.id} child={child} />
          ))}
        </Section>
      )}
      <NewClass />
      <AccountActions />
    </>
  );
}

export function ClassesScreen(): ReactElement {
  const t = useWording();
  const status = useAccountStatus();
  return (
    <ServerData>
      <Screen
        key={status}
        testID="classes"
        header={<TopBar title={t('duels.parentTitle')} back={backToParentHome} />}
      >
        {status === 'unknown' ? (
          <Waiting />
        ) : status === 'signedIn' ? (
          <SignedIn />
        ) : (
          <SignInForm lapsed={status === 'lapsed'} />
        )}
      </Screen>
    </ServerData>
  );
}

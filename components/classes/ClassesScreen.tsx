import type { ReactElement } from 'react';
import { ServerData } from '@/components/duels/ServerData';
import { TopBar } from '@/components/shell/TopBar';
import { Waiting } from '@/components/shell/Waiting';
import { Button, Notice, Screen, Section } from '@/components/ui';
import type { Child } from '@/domain/saves';
import { useAccount, useAccountStatus } from '@/hooks/useAccount';
import { useDevice } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { backToParentHome } from '@/lib/navigation';
import { useFamily } from '@/store/family';
import { isSame } from '@/store/removalQueue';
import type { ClassMember } from '@/types/api';
import { AccountActions } from './AccountActions';
import { ChildClass } from './ChildClass';
import { failureText } from './failureText';
import { OtherMembers } from './OtherMembers';
import { OwnClasses } from './OwnClasses';
import { SignInForm } from './SignInForm';
import { WaitingRemovals } from './WaitingRemovals';

const standsFor = (member: ClassMember, child: Child): boolean =>
  member.memberId === child.id && member.classCode === child.classCode;

function SignedIn(): ReactElement {
  const t = useWording();
  const children = useFamily((family) => family.children);
  const { account, upToDate, failure, refresh } = useAccount();
  const members = account?.members ?? [];
  const leaving = useDevice().unsentRemovals;
  const otherMembers = members.filter(
    (member) =>
      !children.some((child) => standsFor(member, child)) &&
      !leaving.some((removal) => isSame(removal, member)),
  );

  return (
    <>
      {failure && (
        <>
          <Notice tone="warm">{failureText(t, failure)}</Notice>
          <Button look="outlined" icon="refresh" label={t('common.retry')} onPress={refresh} />
        </>
      )}
      {children.length > 0 && (
        <Section title={t('parent.children')}>
          {children.map((child) => (
            <ChildClass
              key={child.id}
              child={child}
              lost={upToDate && !members.some((member) => standsFor(member, child))}
            />
          ))}
        </Section>
      )}
      {otherMembers.length > 0 && <OtherMembers members={otherMembers} />}
      <OwnClasses classes={account?.classes ?? []} />
      <AccountActions email={account?.email} />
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
        <WaitingRemovals />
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

import type { ReactElement } from 'react';
import { MemberRow } from '@/components/duels/MemberRow';
import { ConfirmedButton } from '@/components/parent/ConfirmedButton';
import { Notice, Section, Txt } from '@/components/ui';
import { numberedName } from '@/domain/family/names';
import { useAction } from '@/hooks/useAccount';
import { useWording } from '@/hooks/useWording';
import { removeMember } from '@/store/accountClasses';
import type { ClassMember } from '@/types/api';
import { failureText } from './failureText';

function OtherMember({ member }: { member: ClassMember }): ReactElement {
  const t = useWording();
  const { run, busy, failure } = useAction(removeMember);
  const names = { name: member.nickname, code: member.classCode };
  return (
    <>
      <MemberRow
        testID="other-member"
        member={member}
        detail={t('classes.otherMembers.inClass', names)}
      >
        <ConfirmedButton
          look="danger"
          label={t('classes.otherMembers.remove')}
          aria-label={t('classes.otherMembers.removeName', names)}
          busy={busy}
          question={t('classes.class.leaveTitle')}
          consequence={t('classes.class.leaveBody', names)}
          onConfirmed={() => run(member)}
        />
      </MemberRow>
      {failure && <Notice tone="bad">{failureText(t, failure)}</Notice>}
    </>
  );
}

/** The account's members that no child of this device stands for. */
export function OtherMembers({ members }: { members: ClassMember[] }): ReactElement {
  const t = useWording();
  return (
    <Section title={t('classes.otherMembers.title')}>
      <Txt color="soft">{t('classes.otherMembers.body')}</Txt>
      {members.map((member) => (
        <OtherMember
          key={member.memberId}
          member={{ ...member, nickname: numberedName(member, members) }}
        />
      ))}
    </Section>
  );
}

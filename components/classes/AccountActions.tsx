import type { ReactElement } from 'react';
import { ConfirmedButton } from '@/components/parent/ConfirmedButton';
import { Button, Notice, Section, Txt } from '@/components/ui';
import { useAction } from '@/hooks/useAccount';
import { useWording } from '@/hooks/useWording';
import { signOut } from '@/store/account';
import { deleteAccount, UNCERTAIN } from '@/store/accountClasses';
import { failureText } from './failureText';

export function AccountActions({ email }: { email?: string }): ReactElement {
  const t = useWording();
  const { run, busy, failure } = useAction(deleteAccount);

  return (
    <Section title={t('classes.account.title')}>
      {email && <Txt selectable>{t('classes.account.signedInAs', { email })}</Txt>}
      <Button
        look="outlined"
        label={t('classes.account.signOut')}
        disabled={busy}
        onPress={() => void signOut()}
      />
      {failure && (
        <Notice tone="bad">
          {UNCERTAIN.includes(failure)
            ? t('classes.account.deletionUnconfirmed')
            : failureText(t, failure)}
        </Notice>
      )}
      <ConfirmedButton
        look="danger"
        label={t('classes.account.delete')}
        busy={busy}
        question={t('classes.account.deleteTitle')}
        consequence={t('classes.account.deleteBody')}
        onConfirmed={() => run()}
      />
    </Section>
  );
}

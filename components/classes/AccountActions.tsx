import { useState, type ReactElement } from 'react';
import { CodeDialog } from '@/components/parent/CodePrompt';
import { tell } from '@/components/shell/toast';
import { Button, Notice, Section } from '@/components/ui';
import { useAction } from '@/hooks/useAccount';
import { useWording } from '@/hooks/useWording';
import { signOut } from '@/store/account';
import { deleteAccount } from '@/store/accountClasses';
import { failureText } from './failureText';

export function AccountActions(): ReactElement {
  const t = useWording();
  const [asking, setAsking] = useState(false);
  const { run, busy, failure } = useAction(() =>
    deleteAccount().then(() => tell('success', t('duels.account.deleted'))),
  );

  function confirm(): void {
    setAsking(false);
    run();
  }

  return (
    <Section title={t('duels.account.title')}>
      <Button
        look="outlined"
        label={t('duels.account.signOut')}
        disabled={busy}
        onPress={() => void signOut()}
      />
      {failure && <Notice tone="bad">{failureText(t, failure)}</Notice>}
      <Button
        look="danger"
        label={t('duels.account.delete')}
        busy={busy}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <CodeDialog
          title={t('duels.account.deleteTitle')}
          body={t('duels.account.deleteBody')}
          onPass={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </Section>
  );
}

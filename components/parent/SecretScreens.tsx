import { useState, type ReactElement } from 'react';
import { RecoveryKey } from '@/components/setup/RecoveryKey';
import { TopBar } from '@/components/shell/TopBar';
import { tell } from '@/components/shell/toast';
import { Button, Screen } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { backToParentHome } from '@/lib/navigation';
import { newRecoveryKey } from '@/lib/secrets';
import { replaceSecret } from '@/store/parent';
import { ChangeCode } from './CodeRecovery';

export const ChangeCodeScreen = (): ReactElement => (
  <ChangeCode onBack={backToParentHome} onChanged={backToParentHome} />
);

/** The old key holds until the parent says that the new one is noted. */
export function RenewKeyScreen(): ReactElement {
  const t = useWording();
  const [recoveryKey] = useState(newRecoveryKey);
  async function adopt(): Promise<void> {
    if (!(await replaceSecret('recoveryKeyHash', recoveryKey)))
      return tell('error', t('safety.recoveryKeyKept'));
    tell('success', t('parent.keyRenewed'));
    backToParentHome();
  }
  return (
    <Screen
      header={<TopBar title={t('parent.recoveryKey')} back={backToParentHome} />}
      footer={<Button label={t('setup.keyNoted')} onPress={adopt} />}
    >
      <RecoveryKey value={recoveryKey} />
    </Screen>
  );
}

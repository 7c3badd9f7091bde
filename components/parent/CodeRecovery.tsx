import { useState, type ReactElement } from 'react';
import { NewCode } from '@/components/setup/NewCode';
import { TopBar } from '@/components/shell/TopBar';
import { tell } from '@/components/shell/toast';
import { Button, Field, Screen, Section, Txt } from '@/components/ui';
import { foldSecret, RECOVERY_KEY_LENGTH } from '@/domain/family/gate';
import { useAutoLock } from '@/hooks/useAutoLock';
import { useGate } from '@/hooks/useGate';
import { useWording } from '@/hooks/useWording';
import { replaceSecret } from '@/store/parent';

export function ChangeCode({
  onBack,
  onChanged,
}: {
  onBack: () => void;
  onChanged: () => void;
}): ReactElement {
  const t = useWording();
  async function change(code: string): Promise<void> {
    if (!(await replaceSecret('parentCodeHash', code))) return tell('error', t('safety.codeKept'));
    tell('success', t('parent.codeChanged'));
    onChanged();
  }
  return (
    <Screen header={<TopBar title={t('parent.changeCode')} back={onBack} />}>
      <NewCode onChosen={change} />
    </Screen>
  );
}

/** The recovery key, then a new code. */
export function CodeRecovery({
  onBack,
  onPass,
}: {
  onBack: () => void;
  onPass: () => void;
}): ReactElement {
  const t = useWording();
  const [typed, setTyped] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const [accepted, setAccepted] = useState(false);
  const { locked, message, attempt } = useGate('recoveryKeyHash', () => setAccepted(true));
  // Leaving the app before choosing the new code asks for the key again.
  useAutoLock(accepted, onBack);

  function submit(): void {
    const whole = foldSecret(typed).length === RECOVERY_KEY_LENGTH;
    setIncomplete(!whole);
    if (whole) void attempt(typed);
  }

  if (accepted) return <ChangeCode onBack={onBack} onChanged={onPass} />;
  return (
    <Screen
      header={<TopBar title={t('parent.forgot')} back={onBack} />}
      footer={<Button label={t('common.next')} disabled={locked} onPress={submit} />}
    >
      <Txt color="soft">{t('parent.recoveryBody')}</Txt>
      <Field
        label={t('parent.recoveryKey')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus
        error={incomplete ? t('parent.keyLength', { count: RECOVERY_KEY_LENGTH }) : message}
      />
      <Section title={t('safety.noKeyTitle')}>
        <Txt color="soft">{t('safety.noKeyBody')}</Txt>
      </Section>
    </Screen>
  );
}

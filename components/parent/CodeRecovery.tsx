import { useEffect, useState, type ReactElement } from 'react';
import { NewCode } from '@/components/setup/NewCode';
import { TopBar } from '@/components/shell/TopBar';
import { tell } from '@/components/shell/toast';
import { Button, Field, Screen, Txt } from '@/components/ui';
import { foldSecret, RECOVERY_KEY_LENGTH } from '@/domain/family/gate';
import { useGate } from '@/hooks/useGate';
import { useWording } from '@/hooks/useWording';
import { onBackground } from '@/lib/foreground';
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
    await replaceSecret('parentCodeHash', code);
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
  const [key, setKey] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const [accepted, setAccepted] = useState(false);
  const { locked, message, attempt } = useGate('recoveryKeyHash', () => setAccepted(true));
  // Leaving the app before choosing the new code asks for the key again.
  useEffect(() => (accepted ? onBackground(onBack) : undefined), [accepted, onBack]);

  function submit(): void {
    const whole = foldSecret(key).length === RECOVERY_KEY_LENGTH;
    setIncomplete(!whole);
    if (whole) void attempt(key);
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
        value={key}
        onChangeText={setKey}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus
        error={incomplete ? t('parent.keyLength', { count: RECOVERY_KEY_LENGTH }) : message}
      />
    </Screen>
  );
}

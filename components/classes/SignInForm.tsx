import { useState, type ReactElement } from 'react';
import { Button, Field, Notice, Options, Toggle, Txt } from '@/components/ui';
import { emailInput, PASSWORD_LENGTH, passwordInput, readInput } from '@/domain/duels/classInputs';
import { useSignIn } from '@/hooks/useAccount';
import { useWording } from '@/hooks/useWording';
import type { Door } from '@/services/backend';
import { failureText } from './failureText';

const DOORS: Door[] = ['signup', 'login'];

export function SignInForm({ lapsed }: { lapsed: boolean }): ReactElement {
  const t = useWording();
  const [door, setDoor] = useState<Door>(lapsed ? 'login' : 'signup');
  const [typed, setTyped] = useState({ email: '', password: '' });
  const [revealed, setRevealed] = useState(false);
  const [tried, setTried] = useState(false);
  const { run, busy, failure, clear } = useSignIn(door);
  const email = readInput(emailInput, typed.email);
  const password = readInput(passwordInput, typed.password);
  const emailFault = failure === 'emailTaken' ? failure : tried && email.fault;

  function type(change: Partial<typeof typed>): void {
    clear();
    setTyped((before) => ({ ...before, ...change }));
  }

  function choose(other: Door): void {
    clear();
    setDoor(other);
  }

  function submit(): void {
    setTried(true);
    if (!email.fault && !password.fault) run({ email: email.value, password: password.value });
  }

  return (
    <>
      {lapsed ? (
        <Notice tone="warm">{t('duels.failures.signedOut')}</Notice>
      ) : (
        <Txt color="soft">{t('duels.account.why')}</Txt>
      )}
      <Options
        bare
        label={t('duels.account.title')}
        options={DOORS.map((value) => ({ value, label: t(`duels.account.doors.${value}`) }))}
        value={door}
        onChange={choose}
      />
      <Field
        label={t('duels.account.email')}
        value={typed.email}
        onChangeText={(text) => type({ email: text })}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        error={emailFault ? failureText(t, emailFault) : undefined}
      />
      <Field
        label={t('duels.account.password')}
        value={typed.password}
        onChangeText={(text) => type({ password: text })}
        onSubmitEditing={submit}
        secureTextEntry={!revealed}
        autoComplete={door === 'signup' ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        error={tried && password.fault ? failureText(t, password.fault) : undefined}
      />
      <Toggle
        label={t('duels.account.reveal')}
        detail={t('duels.account.passwordAdvice', PASSWORD_LENGTH)}
        value={revealed}
        onChange={setRevealed}
      />
      {failure && failure !== 'emailTaken' && <Notice tone="bad">{failureText(t, failure)}</Notice>}
      <Button label={t(`duels.account.submit.${door}`)} busy={busy} onPress={submit} />
    </>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { Button, Field, Notice, Options, Toggle, Txt } from '@/components/ui';
import { emailInput, PASSWORD_LENGTH, passwordInput, readInput } from '@/domain/duels/classInputs';
import { useSignIn } from '@/hooks/useAccount';
import { useWording } from '@/hooks/useWording';
import type { Door } from '@/services/backend';
import { noticeDeletion, useAccountDeleted } from '@/store/account';
import { failureText } from './failureText';

const DOORS: Door[] = ['signup', 'login'];

export function SignInForm({ lapsed }: { lapsed: boolean }): ReactElement {
  const t = useWording();
  const [door, setDoor] = useState<Door>(lapsed ? 'login' : 'signup');
  const [typed, setTyped] = useState({ email: '', password: '' });
  const [revealed, setRevealed] = useState(false);
  const [tried, setTried] = useState(false);
  const { run, busy, failure, clear } = useSignIn(door);
  const deleted = useAccountDeleted();
  // A session also ends when its account is deleted.
  useEffect(() => void noticeDeletion(), []);

  const email = readInput(emailInput, typed.email);
  const password = readInput(passwordInput, typed.password);
  const emailError = failure === 'emailTaken' ? failure : tried && email.errorCode;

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
    if (!email.errorCode && !password.errorCode)
      run({ email: email.value, password: password.value });
  }

  return (
    <>
      {deleted && <Notice tone="good">{t('classes.account.deleted')}</Notice>}
      {lapsed ? (
        <Notice tone="warm">{t('classes.failures.signedOut')}</Notice>
      ) : (
        <Txt color="soft">{t('classes.account.why')}</Txt>
      )}
      <Options
        bare
        label={t('classes.account.title')}
        options={DOORS.map((value) => ({ value, label: t(`classes.account.doors.${value}`) }))}
        value={door}
        onChange={choose}
      />
      <Field
        label={t('classes.account.email')}
        value={typed.email}
        onChangeText={(text) => type({ email: text })}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        error={emailError ? failureText(t, emailError) : undefined}
      />
      <Field
        label={t('classes.account.password')}
        value={typed.password}
        onChangeText={(text) => type({ password: text })}
        onSubmitEditing={submit}
        secureTextEntry={!revealed}
        autoComplete={door === 'signup' ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        error={tried && password.errorCode ? failureText(t, password.errorCode) : undefined}
      />
      <Toggle
        label={t('classes.account.reveal')}
        detail={t('classes.account.passwordAdvice', PASSWORD_LENGTH)}
        value={revealed}
        onChange={setRevealed}
      />
      {failure && failure !== 'emailTaken' && <Notice tone="bad">{failureText(t, failure)}</Notice>}
      <Button label={t(`classes.account.submit.${door}`)} busy={busy} onPress={submit} />
    </>
  );
}

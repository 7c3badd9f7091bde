import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Redirect } from '@/components/shell/Redirect';
import { TopBar } from '@/components/shell/TopBar';
import { Button, Concealable, Emoji, Screen, Txt } from '@/components/ui';
import { useHardwareBack } from '@/hooks/useGuardedBack';
import { useWording } from '@/hooks/useWording';
import { onBackground } from '@/lib/foreground';
import { backToProfiles } from '@/lib/navigation';
import { useFamily } from '@/store/family';
import { CodePrompt } from './CodePrompt';
import { CodeRecovery } from './CodeRecovery';

function Gate({ onPass }: { onPass: () => void }): ReactElement {
  const t = useWording();
  const [forgotten, setForgotten] = useState(false);
  // Android's back button must not reach the screens that the gate hides.
  useHardwareBack(forgotten ? () => setForgotten(false) : backToProfiles);
  if (forgotten) return <CodeRecovery onBack={() => setForgotten(false)} onPass={onPass} />;
  return (
    <Screen testID="gate" header={<TopBar title={t('parent.title')} back={backToProfiles} />}>
      <Emoji size={48}>🔐</Emoji>
      <Txt kind="heading" centered>
        {t('parent.gateTitle')}
      </Txt>
      <CodePrompt onPass={onPass} />
      <Button look="plain" label={t('parent.forgot')} onPress={() => setForgotten(true)} />
    </Screen>
  );
}

/** The layout of every parent screen. It closes on leaving or on backgrounding; a screen already open is hidden, so that what was typed survives. */
export function ParentGate({ children }: { children: ReactNode }): ReactElement {
  const installed = useFamily((family) => !!family.device);
  const [gate, setGate] = useState<'neverOpened' | 'open' | 'closed'>('neverOpened');
  useFocusEffect(useCallback(() => () => setGate('neverOpened'), []));
  useEffect(() => {
    if (gate !== 'open') return undefined;
    return onBackground(() => {
      // A hidden field would keep the keyboard, and what is typed on it.
      Keyboard.dismiss();
      setGate('closed');
    });
  }, [gate]);
  if (!installed) return <Redirect to={backToProfiles} />;
  return (
    <>
      {gate !== 'neverOpened' && (
        <Concealable concealed={gate === 'closed'}>{children}</Concealable>
      )}
      {gate !== 'open' && <Gate onPass={() => setGate('open')} />}
    </>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Redirect } from '@/components/shell/Redirect';
import { TopBar } from '@/components/shell/TopBar';
import { Button, Concealable, Emoji, Screen, Txt } from '@/components/ui';
import { useAutoLock } from '@/hooks/useAutoLock';
import { useDevice } from '@/hooks/useChild';
import { useHardwareBack } from '@/hooks/useGuardedBack';
import { useWording } from '@/hooks/useWording';
import { backToProfiles } from '@/lib/navigation';
import { useFamily } from '@/store/family';
import { CodePrompt } from './CodePrompt';
import { CodeRecovery } from './CodeRecovery';

function Gate({ onPass }: { onPass: () => void }): ReactElement {
  const t = useWording();
  // A damaged record can have lost the code and kept the recovery key.
  const codeIsLost = !useDevice().parentCodeHash;
  const [forgotten, setForgotten] = useState(codeIsLost);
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

/**
 * The layout of every parent screen. It closes on leaving, on backgrounding and when left alone. A
 * screen already open is hidden, so that what was typed survives, and its dialogs are dismissed.
 */
export function ParentGate({ children }: { children: ReactNode }): ReactElement {
  const installed = useFamily((family) => !!family.device);
  const [gate, setGate] = useState<'neverOpened' | 'open' | 'closed'>('neverOpened');
  useFocusEffect(useCallback(() => () => setGate('neverOpened'), []));
  const noteActivity = useAutoLock(gate === 'open', () => {
    // A hidden field would keep the keyboard, and what is typed on it.
    Keyboard.dismiss();
    setGate('closed');
  });
  // The last three are a browser's.
  const signsOfLife = {
    onTouchStart: noteActivity,
    onPointerDown: noteActivity,
    onKeyUp: noteActivity,
    onWheel: noteActivity,
  };

  if (!installed) return <Redirect to={backToProfiles} />;
  return (
    <>
      {gate !== 'neverOpened' && (
        <Concealable concealed={gate === 'closed'}>
          <View style={StyleSheet.absoluteFill} {...signsOfLife}>
            {children}
          </View>
        </Concealable>
      )}
      {gate !== 'open' && <Gate onPass={() => setGate('open')} />}
    </>
  );
}

import { Redirect, router, Stack, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TopBar } from '@/components/shell/TopBar';
import { Button, Emoji, Screen, Txt } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { onBackground } from '@/lib/foreground';
import { useTheme } from '@/lib/theme';
import { useFamily } from '@/store/family';
import { CodePrompt } from './CodePrompt';
import { CodeRecovery } from './CodeRecovery';

function Gate({ onPass }: { onPass: () => void }): ReactElement {
  const t = useWording();
  const [forgotten, setForgotten] = useState(false);
  if (forgotten) return <CodeRecovery onBack={() => setForgotten(false)} onPass={onPass} />;
  return (
    <Screen
      testID="gate"
      header={<TopBar title={t('parent.title')} back={() => router.dismissTo('/')} />}
    >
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
export function ParentGate(): ReactElement {
  const { tw } = useTheme();
  const installed = useFamily((family) => !!family.device);
  const [gate, setGate] = useState<'neverOpened' | 'open' | 'closed'>('neverOpened');
  useFocusEffect(
    useCallback(() => {
      const stopWatching = onBackground(() =>
        setGate((state) => (state === 'open' ? 'closed' : state)),
      );
      return () => {
        stopWatching();
        setGate('neverOpened');
      };
    }, []),
  );
  if (!installed) return <Redirect href="/" />;
  return (
    <>
      {gate !== 'neverOpened' && (
        <View style={gate === 'open' ? tw`flex-1` : tw`hidden`}>
          <Stack screenOptions={{ headerShown: false }} />
        </View>
      )}
      {gate !== 'open' && <Gate onPass={() => setGate('open')} />}
    </>
  );
}

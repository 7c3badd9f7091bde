import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, COLUMN, Message, Notice, Screen } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { backToHome } from '@/lib/navigation';
import { restartApp } from '@/lib/restart';
import { useTheme } from '@/lib/theme';
import { loadFamily, useFamily } from '@/store/family';

/** Stands in for a screen that threw. */
export function CrashScreen({ retry }: { retry: () => void }): ReactElement {
  const t = useWording();
  function leave(): void {
    backToHome();
    retry();
  }
  return (
    <Screen
      footer={
        <>
          <Button label={t('common.backHome')} icon="home" onPress={leave} />
          <Button look="outlined" label={t('common.retry')} onPress={retry} />
        </>
      }
    >
      <Message picture="🙈" title={t('common.crashTitle')} body={t('common.crashBody')} />
    </Screen>
  );
}

export function LostScreen(): ReactElement {
  const t = useWording();
  return (
    <Screen footer={<Button label={t('common.backHome')} icon="home" onPress={backToHome} />}>
      <Message picture="🗺️" title={t('common.lostTitle')} />
    </Screen>
  );
}

export function ElsewhereScreen(): ReactElement {
  const t = useWording();
  return (
    <Screen footer={<Button label={t('common.playHere')} onPress={restartApp} />}>
      <Message picture="🚪" title={t('common.elsewhereTitle')} body={t('common.elsewhereBody')} />
    </Screen>
  );
}

export function NoStorageScreen(): ReactElement {
  const t = useWording();
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={loadFamily} />}>
      <Message
        picture="🔒"
        title={t('common.storageTitle')}
        body={t(globalThis.isSecureContext === false ? 'common.needsHttps' : 'common.storageBody')}
      />
    </Screen>
  );
}

/** Stays above every screen for as long as the storage refuses to save. */
export function SaveFailure(): ReactElement | null {
  const { tw } = useTheme();
  const t = useWording();
  const { top } = useSafeAreaInsets();
  const failed = useFamily((family) => family.saveFailed);
  return failed ? (
    <View style={[COLUMN, tw`px-2`, { paddingTop: top + 8 }]}>
      <Notice tone="bad">{t('common.saveFailed')}</Notice>
    </View>
  ) : null;
}

/** Says that some saves could not be opened. The parent area offers to discard them. */
export function LeftAside(): ReactElement {
  const t = useWording();
  const faults = useFamily((family) => family.leftAside);
  return (
    <>
      {[...new Set(Object.values(faults))].map((fault) => (
        <Notice key={fault} tone="warm">
          {t(`common.${fault}`)}
        </Notice>
      ))}
    </>
  );
}

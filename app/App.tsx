import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ElsewhereScreen, NoStorageScreen, SaveFailure } from '@/components/shell/Mishaps';
import { GUARDS_TAPS, InterfaceIsFrench, SecondTapGuard } from '@/components/ui';
import { useLanguage } from '@/hooks/useWording';
import { afterPaint } from '@/lib/afterPaint';
import { useFontsSettled } from '@/lib/fonts';
import { navigation } from '@/lib/navigation';
import { ColorScheme, useSystemScheme, useTheme } from '@/lib/theme';
import { useFamily } from '@/store/family';
import { loadForPlay } from '@/store/library';
import { watchForVoice } from '@/store/voice';
import { ADDRESSES } from './addresses';
import { loadScreens, useScreens } from './deferred';
import { RootStack } from './RootStack';

function preload(): void {
  void Promise.allSettled([loadScreens(), ...useFamily.getState().children.map(loadForPlay)]);
}

/** Fetches, after the first paint, all that play needs. A screen that finds something missing asks again and reports the failure. */
function usePreload(ready: boolean): void {
  const pupils = useFamily(({ children }) => children.map(({ id, grade }) => id + grade).join());
  useEffect(() => (ready ? afterPaint(preload) : undefined), [ready, pupils]);
}

function Shell(): ReactElement | null {
  const { tw, colors, dark } = useTheme();
  const language = useLanguage();
  const status = useFamily((family) => family.status);
  const screens = useScreens();
  const ready = useFontsSettled() && status !== 'loading';

  usePreload(ready);
  useEffect(() => watchForVoice(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [ready, language]);

  if (!ready) return null;
  if (status === 'elsewhere') return <ElsewhereScreen />;
  if (status === 'failed') return <NoStorageScreen />;
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigation}
      linking={ADDRESSES}
      documentTitle={{ enabled: false }}
      theme={{
        ...base,
        colors: { ...base.colors, background: colors.page, card: colors.card, border: colors.line },
      }}
    >
      <View {...GUARDS_TAPS} style={tw`flex-1 bg-page`}>
        <StatusBar style="auto" />
        <SaveFailure />
        <InterfaceIsFrench value={language === 'fr'}>
          <RootStack />
        </InterfaceIsFrench>
        {screens && <screens.Background />}
        <SecondTapGuard />
      </View>
    </NavigationContainer>
  );
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <ColorScheme value={useSystemScheme()}>
        <Shell />
      </ColorScheme>
    </SafeAreaProvider>
  );
}

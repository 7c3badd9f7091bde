import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useLanguage } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { loadFamily, useFamily } from '@/store/family';
import { loadForPlay } from '@/store/library';
import { loadScreens, useScreens } from './deferred';
import { ElsewhereScreen, NoStorageScreen, SaveFailure } from './Mishaps';

void SplashScreen.preventAutoHideAsync();
void loadFamily();

/** Fetches, after the first paint, all that play needs. A screen that finds something missing asks again and reports the failure. */
function usePreload(ready: boolean): void {
  const pupils = useFamily(({ children }) => children.map(({ id, grade }) => id + grade).join());
  useEffect(() => {
    if (!ready) return undefined;
    const frame = requestAnimationFrame(() =>
      setTimeout(
        () =>
          void Promise.allSettled([
            loadScreens(),
            ...useFamily.getState().children.map(loadForPlay),
          ]),
      ),
    );
    return () => cancelAnimationFrame(frame);
  }, [ready, pupils]);
}

export function Root(): ReactElement | null {
  const { tw, colors, dark } = useTheme();
  const language = useLanguage();
  const status = useFamily((family) => family.status);
  const Background = useScreens((screens) => screens?.Background);
  const [fontsLoaded, fontError] = useFonts({ Nunito_600SemiBold, Nunito_800ExtraBold });
  // A browser swaps the font in when it arrives; a phone must have it first.
  const ready = status !== 'loading' && (fontsLoaded || !!fontError || Platform.OS === 'web');

  usePreload(ready);
  useEffect(() => {
    if (ready) SplashScreen.hide();
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [ready, language]);

  if (!ready) return null;
  if (status === 'elsewhere') return <ElsewhereScreen />;
  if (status === 'failed') return <NoStorageScreen />;
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{
        ...base,
        colors: { ...base.colors, background: colors.page, card: colors.card, border: colors.line },
      }}
    >
      <View style={tw`flex-1 bg-page`}>
        <StatusBar style="auto" />
        <SaveFailure />
        <Stack screenOptions={{ headerShown: false }} />
        {Background && <Background />}
      </View>
    </ThemeProvider>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's back button calls it and iOS's back swipe is off. */
export function useGuardedBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const guarded = useIsFocused() && !!onBack && Platform.OS !== 'web';
  const latest = useRef(onBack);
  useEffect(() => {
    latest.current = onBack;
  });
  useEffect(() => {
    if (!guarded) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current?.();
      return true;
    });
    return () => {
      listener.remove();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [navigation, guarded]);
}

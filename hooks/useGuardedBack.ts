import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given and the screen is in view, Android's back button calls it. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const listening = useIsFocused() && !!onBack && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!listening) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => listener.remove();
  }, [listening]);
}

/** While `onBack` is given, Android's back button calls it and iOS's back swipe is off. */
export function useGuardedBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const guarded = !!onBack && Platform.OS === 'ios';
  useHardwareBack(onBack);
  useEffect(() => {
    if (!guarded) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, guarded]);
}

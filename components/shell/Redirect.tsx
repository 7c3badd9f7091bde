import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { BareRoute, Routes } from '@/types/routes';

/** Stands in for a screen that cannot be shown, and leaves it for another route. */
export function Redirect({ to }: { to: BareRoute<Routes> }): null {
  // The functions of lib/navigation work only once the first screen has mounted.
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) navigation.dispatch(StackActions.popTo(to));
  }, [navigation, focused, to]);
  return null;
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/** Stands in for a screen that cannot be shown, and leaves it by one of lib/navigation's moves. */
export function Redirect({ to }: { to: () => void }): null {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    // A navigator that mounts with this screen sets its state after this effect, and would undo the move.
    const timer = setTimeout(to);
    return () => clearTimeout(timer);
  }, [focused, to]);
  return null;
}

import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SWALLOWS_TAPS } from '@/lib/taps';

/** About the time that a child needs to see that the screen has changed. */
const NOTICE_MS = 250;

interface TapShieldProps {
  held?: boolean;
  ms?: number;
}

/** For a screen that appears by itself: swallows the taps that were meant for the one before, and any while `held`. */
export function TapShield({ held, ms = NOTICE_MS }: TapShieldProps): ReactElement | null {
  const [fresh, setFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setFresh(false), ms);
    return () => clearTimeout(timer);
  }, [ms]);

  if (!fresh && !held) return null;
  return <View {...SWALLOWS_TAPS} testID="tap-shield" style={StyleSheet.absoluteFill} />;
}

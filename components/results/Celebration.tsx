import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';

/** Fires once, and not at all with reduced motion. */
export const Celebration = memo(function Celebration(): ReactElement | null {
  const { width } = useWindowDimensions();
  if (useReducedMotion()) return null;
  return (
    <View
      testID="confetti"
      aria-hidden
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none', overflow: 'hidden' }]}
    >
      <ConfettiCannon count={40} origin={{ x: width / 2, y: -20 }} fallSpeed={2200} fadeOut />
    </View>
  );
});

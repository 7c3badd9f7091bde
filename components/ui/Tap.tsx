import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED: ViewStyle = { opacity: 0.8, transform: [{ scale: 0.97 }] };

/** Whatever can be tapped: a button by default, which sinks under the finger. */
export function Tap({ style, ...rest }: TapProps): ReactElement {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && PRESSED]} {...rest} />;
}

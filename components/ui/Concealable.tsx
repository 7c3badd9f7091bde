import { createContext, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** True inside content that is concealed. A dialog, which is drawn outside it, hides with it. */
export const IsConcealed = createContext(false);

/** On a phone, `display: 'none'` would unmount the native views, and a native stack with them. */
const OUT_OF_SIGHT: ViewStyle = Platform.OS === 'web' ? { display: 'none' } : { opacity: 0 };

/** Fills its parent. While `concealed`, its content keeps its state but cannot be seen, touched or read aloud. */
export function Concealable({
  concealed,
  children,
}: {
  concealed: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={concealed}
      style={[StyleSheet.absoluteFill, concealed && [OUT_OF_SIGHT, { pointerEvents: 'none' }]]}
    >
      <IsConcealed value={concealed}>{children}</IsConcealed>
    </View>
  );
}

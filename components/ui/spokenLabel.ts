import { Platform, type AccessibilityProps } from 'react-native';

/** Names a `Switch` or an `ActivityIndicator`. On a phone these two, unlike `View`, ignore `aria-label`. */
export const spokenLabel = (label: string): AccessibilityProps =>
  Platform.OS === 'web' ? { 'aria-label': label } : { accessibilityLabel: label };

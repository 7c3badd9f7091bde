import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { COLUMN, Notice } from '@/components/ui';

const SHOWN_MS = 5000;

function notice(tone: 'good' | 'bad'): (toast: { text1?: string }) => ReactElement {
  return function ToastNotice({ text1 = '' }) {
    return <View role="status" style={[COLUMN, { paddingHorizontal: 16 }]}><Notice tone={tone}>{text1}</Notice></View>;
  };
}

const LOOKS = { success: notice('good'), error: notice('bad') };

export function Toasts(): ReactElement {
  return <ToastManager config={LOOKS} useModal={false} position="bottom" bottomOffset={useSafeAreaInsets().bottom + 88} duration={SHOWN_MS} />;
}

/** A short message over the screen. */
export const tell = (type: keyof typeof LOOKS, text: string): void => Toast.show({ type, text1: text, position: 'bottom', useModal: false, visibilityTime: SHOWN_MS });

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { COLUMN, Notice, useAnnouncement } from '@/components/ui';

const SHOWN_MS = 5000;

function Bubble({ tone, text = '' }: { tone: 'good' | 'bad'; text?: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View role="status" style={[COLUMN, { paddingHorizontal: 16 }]}>
      <Notice tone={tone}>{text}</Notice>
    </View>
  );
}

const LOOKS = {
  success: ({ text1 }: { text1?: string }) => <Bubble tone="good" text={text1} />,
  error: ({ text1 }: { text1?: string }) => <Bubble tone="bad" text={text1} />,
};

export function Toasts(): ReactElement {
  return (
    <ToastManager
      config={LOOKS}
      useModal={false}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + 88}
      duration={SHOWN_MS}
    />
  );
}

/** A short message over the screen. */
export const tell = (type: keyof typeof LOOKS, text: string): void =>
  Toast.show({ type, text1: text, position: 'bottom', useModal: false, visibilityTime: SHOWN_MS });

export const clearToast = (): void => Toast.hide();

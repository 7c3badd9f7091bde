import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, View } from 'react-native';
import { useTheme } from '@/lib/theme';
import { Txt } from './Txt';

/** A question over the screen. Render it only while it is asked. */
export function Dialog({
  title,
  body,
  onDismiss,
  children,
}: {
  title: string;
  body?: string;
  onDismiss: () => void;
  children: ReactNode;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={tw`flex-1 bg-black/50`}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`grow items-center justify-center p-4`}
        >
          <View style={tw`w-full max-w-sm gap-3 rounded-3xl border border-edge bg-card p-6`}>
            <Txt kind="title" role="heading" centered>
              {title}
            </Txt>
            {body ? (
              <Txt kind="reading" color="soft" centered>
                {body}
              </Txt>
            ) : null}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

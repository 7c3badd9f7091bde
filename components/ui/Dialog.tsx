import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, View } from 'react-native';
import { useTheme } from '@/lib/theme';
import { IsConcealed } from './Concealable';
import { Headline } from './Headline';
import { SecondTapGuard } from './SecondTapGuard';

/** False inside a dialog whose window is not up yet. On Android, a field focused that early gets no keyboard. */
export const CanTakeFocus = createContext(true);

interface DialogProps {
  title: string;
  body?: string;
  onDismiss: () => void;
  children: ReactNode;
}

function DialogWindow({ title, body, onDismiss, children }: DialogProps): ReactElement {
  const { tw } = useTheme();
  const [shown, setShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onShow={() => setShown(true)}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={tw`flex-1 bg-black/50`}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`grow items-center justify-center p-4`}
        >
          <View style={tw`w-full max-w-sm gap-3 rounded-3xl border border-edge bg-card p-6`}>
            <Headline title={title} body={body} />
            <CanTakeFocus value={shown}>{children}</CanTakeFocus>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      <SecondTapGuard />
    </Modal>
  );
}

/** A question over the screen. Render it only while it is asked. Concealing its screen dismisses it. */
export function Dialog(props: DialogProps): ReactElement | null {
  const { onDismiss } = props;
  const concealed = useContext(IsConcealed);
  useEffect(() => {
    if (concealed) onDismiss();
  }, [concealed, onDismiss]);

  return concealed ? null : <DialogWindow {...props} />;
}

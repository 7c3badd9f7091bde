import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Dialog, DigitBoxes, FieldError, Notice } from '@/components/ui';
import { PARENT_CODE_DIGITS } from '@/domain/family/gate';
import { useGate } from '@/hooks/useGate';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

export function CodePrompt({ onPass }: { onPass: () => void }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { locked, message, attempt } = useGate('parentCodeHash', onPass);
  if (locked) return <Notice tone="warm">{message!}</Notice>;
  return (
    <View style={tw`items-center gap-3`}>
      <DigitBoxes length={PARENT_CODE_DIGITS} label={t('setup.codeLabel')} onComplete={attempt} />
      <FieldError error={message} />
    </View>
  );
}

/** Asks for the code again before a purchase, a restore or a deletion. */
export function CodeDialog({
  title,
  body,
  onPass,
  onCancel,
}: {
  title: string;
  body?: string;
  onPass: () => void;
  onCancel: () => void;
}): ReactElement {
  const t = useWording();
  return (
    <Dialog
      title={title}
      body={[body, t('parent.confirm')].filter(Boolean).join(' ')}
      onDismiss={onCancel}
    >
      <CodePrompt onPass={onPass} />
      <Button look="outlined" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DigitBoxes, FieldError, LiveText, Txt } from '@/components/ui';
import { PARENT_CODE_DIGITS } from '@/domain/family/gate';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

/** Asks for a new parent code, twice. */
export function NewCode({ onChosen }: { onChosen: (code: string) => void }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const [first, setFirst] = useState<string>();
  const [mismatch, setMismatch] = useState(false);

  function enter(code: string): void {
    if (code === first) return onChosen(code);
    setMismatch(first !== undefined);
    setFirst(first === undefined ? code : undefined);
  }

  return (
    <View style={tw`items-center gap-4`}>
      <LiveText kind="title" role="heading" centered>
        {t(first === undefined ? 'setup.codeTitle' : 'setup.confirmTitle')}
      </LiveText>
      <DigitBoxes length={PARENT_CODE_DIGITS} label={t('setup.codeLabel')} onComplete={enter} />
      <FieldError error={mismatch ? t('setup.mismatch') : undefined} />
      <Txt color="soft" centered>
        {t('setup.codeBody')}
      </Txt>
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RoundButton, Txt } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

interface TopBarProps {
  title?: string;
  /** Adds a back button, which calls it. */
  back?: () => void;
  children?: ReactNode;
}

export function TopBar({ title, back, children }: TopBarProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  return (
    <View style={tw`min-h-12 flex-row items-center gap-3`}>
      {back && <RoundButton icon="arrow-back" label={t('common.back')} onPress={back} />}
      {title ? (
        <Txt kind="title" role="heading" maxFontSizeMultiplier={1.5} style={tw`flex-1`}>
          {title}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { COLUMN, KEYBOARD_SCROLLS } from '@/components/ui';
import { useTheme } from '@/lib/theme';

/** The question, which scrolls if it must, over the controls that stay in reach. */
export function InputLayout({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <ScrollView
        testID="board"
        {...KEYBOARD_SCROLLS}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[COLUMN, tw`grow gap-3 px-4 pb-3 pt-1`]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[COLUMN, tw`px-4 pb-3 pt-1`]}>{footer}</View> : null}
    </>
  );
}

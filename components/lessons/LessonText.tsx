import type { ReactElement } from 'react';
import Markdown from 'react-native-markdown-display';
import { useTextStyle, useWordSpacing } from '@/components/ui';
import { FONTS } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

/** Bundled markdown only: the parser is not meant for text from outside. */
export function LessonText({ children }: { children: string }): ReactElement {
  const { colors } = useTheme();
  const body = useTextStyle('reading', 'ink', true);
  const strong = { fontFamily: FONTS.bold, fontWeight: 'normal', color: colors.good } as const;
  return (
    <Markdown style={{ body, strong, paragraph: { marginTop: 4, marginBottom: 4 } }}>
      {useWordSpacing()(children)}
    </Markdown>
  );
}

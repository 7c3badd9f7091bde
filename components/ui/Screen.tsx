import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/constants/theme';
import { sharedStyle } from '@/lib/styles';
import { useTheme } from '@/lib/theme';
import { Headline } from './Headline';
import { Emoji } from './Icon';
import { spokenLabel } from './spokenLabel';

export const COLUMN = sharedStyle<ViewStyle>({
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
});

/** Lets a browser's keyboard reach a scroll view. */
export const KEYBOARD_SCROLLS = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

interface ScreenProps {
  header?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. */
  fixed?: boolean;
  /** The tab bar already clears the home bar. */
  aboveTabs?: boolean;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  fixed,
  aboveTabs,
  testID,
  children,
}: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={tw`flex-1 bg-page`}
    >
      <View style={[tw`flex-1`, { paddingTop: top, paddingBottom: aboveTabs ? 0 : bottom }]}>
        {header && <View style={[COLUMN, tw`px-4 py-2`]}>{header}</View>}
        {fixed ? (
          <View style={[COLUMN, tw`flex-1`]}>{children}</View>
        ) : (
          <ScrollView
            {...KEYBOARD_SCROLLS}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[COLUMN, tw`grow gap-3 px-4 pb-4 pt-2`]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[COLUMN, tw`gap-2 px-4 pb-3 pt-2`]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A picture and a few words in the middle of a screen. */
export function Message({
  picture,
  title,
  body,
  children,
}: {
  picture: string | ReactElement;
  title: string;
  body?: string;
  children?: ReactNode;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-3 px-2`}>
      {typeof picture === 'string' ? <Emoji size={64}>{picture}</Emoji> : picture}
      <Headline title={title} body={body} />
      {children}
    </View>
  );
}

export function Spinner({ label }: { label: string }): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      {...spokenLabel(label)}
      size="large"
      color={colors.brand}
      style={tw`flex-1 bg-page p-6`}
    />
  );
}

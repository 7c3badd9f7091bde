import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { COLUMN, KEYBOARD_SCROLLS, MOST_SQUEEZE, Squeeze } from '@/components/ui';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useWideScreen } from '@/hooks/useWideScreen';
import { useTheme } from '@/lib/theme';
import type { Question } from '@/types/content';

/** On a small phone, a question of more characters than this starts a step smaller. */
const LONG_QUESTION = 90;

const SCROLLS: ScrollViewProps = {
  ...KEYBOARD_SCROLLS,
  keyboardShouldPersistTaps: 'always',
  // A scroll view that bounces would take a sliding finger away from its button.
  alwaysBounceVertical: false,
};

/** Sets the question a step smaller for as long as it overflows. Once it is touched, nothing moves under the finger. */
function useSqueezeToFit({ prompt, text, hint = '' }: Question): {
  squeeze: number;
  watching: ScrollViewProps;
} {
  const isLong = (prompt + text + hint).length > LONG_QUESTION;
  const [squeeze, setSqueeze] = useState(useShortScreen() && isLong ? 1 : 0);
  const room = useRef({ visible: Infinity, needed: 0, touched: false });

  function squeezeIf(overflows: boolean): void {
    if (overflows && !room.current.touched) setSqueeze(Math.min(squeeze + 1, MOST_SQUEEZE));
  }

  return {
    squeeze,
    watching: {
      onLayout({ nativeEvent: { layout } }) {
        const { visible, needed } = room.current;
        room.current.visible = layout.height;
        // Content that had only stretched to the old height is about to be measured again.
        squeezeIf(needed > layout.height + 1 && Math.abs(needed - visible) > 1);
      },
      onContentSizeChange(_, needed) {
        room.current.needed = needed;
        squeezeIf(needed > room.current.visible + 1);
      },
      onTouchStart() {
        room.current.touched = true;
      },
    },
  };
}

interface InputLayoutProps {
  question: Question;
  statement: ReactNode;
  /** The tiles, words or bins. */
  children?: ReactNode;
  /** Stays in reach, whatever scrolls. */
  footer?: ReactNode;
  /** The footer can't be used yet, and gives up its room to a question that needs it. */
  footerIsIdle?: boolean;
}

/** The question over its input, or beside it on a phone held sideways. */
export function InputLayout({
  question,
  statement,
  children,
  footer,
  footerIsIdle,
}: InputLayoutProps): ReactElement {
  const { tw } = useTheme();
  const wide = useWideScreen();
  const { squeeze, watching } = useSqueezeToFit(question);
  const content = [
    COLUMN,
    tw.style('grow px-4 pt-1', squeeze > 1 ? 'gap-1.5 pb-1.5' : 'gap-3 pb-3'),
  ];
  const showsFooter = !!footer && !(footerIsIdle && (squeeze > 1 || wide));
  const controls = showsFooter ? <View style={[COLUMN, tw`px-4 pb-2 pt-1`]}>{footer}</View> : null;

  return (
    <Squeeze value={squeeze}>
      <View style={tw.style('flex-1', wide && 'flex-row')}>
        <ScrollView
          testID="board"
          {...SCROLLS}
          {...watching}
          style={tw`flex-1`}
          contentContainerStyle={content}
        >
          {statement}
          {!wide && children}
        </ScrollView>
        {wide ? (
          <View style={tw`w-3/5 justify-end`}>
            {children ? (
              <ScrollView {...SCROLLS} contentContainerStyle={content}>
                {children}
              </ScrollView>
            ) : null}
            {controls}
          </View>
        ) : (
          controls
        )}
      </View>
    </Squeeze>
  );
}

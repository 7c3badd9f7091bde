import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, COLUMN, KEYBOARD_SCROLLS, Squeeze, useAnnouncement } from '@/components/ui';
import { plainText } from '@/domain/questions/markup';
import { needsReadingAloud } from '@/domain/questions/reading';
import type { Answer } from '@/domain/round/session';
import { useChild } from '@/hooks/useChild';
import { useFirstFrame } from '@/hooks/useFirstFrame';
import { usePaging } from '@/hooks/usePaging';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import type { Question } from '@/types/content';
import { Explanation } from './Explanation';

const ROOM_FOR_VERDICT = 58;
/** On a small phone, a card of more characters than this is set a step smaller. */
const LONG_CARD = 120;

interface SheetProps {
  question: Question;
  answer: Answer;
  onNext: () => void;
}

/** Fades the question, so that its sentence is not read twice, or half hidden by the card. */
function Veil(): ReactElement {
  const { tw } = useTheme();
  const top = useSafeAreaInsets().top + ROOM_FOR_VERDICT;
  return (
    <View style={[tw`absolute inset-x-0 bottom-0 bg-page/80`, { top, pointerEvents: 'none' }]} />
  );
}

function Sheet({ question, answer, onNext }: SheetProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - top - ROOM_FOR_VERDICT;
  const isLong = (question.solution + answer.verdict.explanation).length > LONG_CARD;
  const squeeze = useShortScreen() && isLong ? 1 : 0;
  const aloud = needsReadingAloud(useChild());
  const { scrollProps, readOn } = usePaging();
  useAnnouncement(plainText(answer.verdict.explanation));

  return (
    <View
      testID="explanation-card"
      style={[
        tw`absolute inset-x-0 bottom-0 rounded-t-3xl border-2 border-b-0 border-bad bg-badtint`,
        { maxHeight, paddingBottom: bottom + 12, paddingLeft: left, paddingRight: right },
      ]}
    >
      <ScrollView
        {...scrollProps}
        {...KEYBOARD_SCROLLS}
        style={tw`mt-4`}
        contentContainerStyle={[COLUMN, tw`px-4 pb-1`]}
      >
        <Squeeze value={squeeze}>
          <Explanation question={question} answer={answer} aloud={aloud} />
        </Squeeze>
      </ScrollView>
      <View style={[COLUMN, tw`px-4`]}>
        {readOn ? (
          <Button
            testID="read-on"
            look="outlined"
            icon="arrow-down"
            label={t('play.readOn')}
            onPress={readOn}
          />
        ) : (
          <Button
            testID="continue"
            icon="arrow-forward"
            label={t('common.next')}
            onPress={onNext}
          />
        )}
      </View>
    </View>
  );
}

/** Waits for the child: only its button closes it, once its end has been in view. It is drawn just after the verdict, so as not to delay it. */
export function ExplanationSheet(props: SheetProps): ReactElement | null {
  if (useFirstFrame()) return null;
  return (
    <>
      <Veil />
      <Sheet {...props} />
    </>
  );
}

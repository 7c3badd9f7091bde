import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, COLUMN, KEYBOARD_SCROLLS, useAnnouncement } from '@/components/ui';
import type { Verdict } from '@/domain/questions/marking';
import { usePaging } from '@/hooks/usePaging';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import type { Question } from '@/types/content';
import { Explanation } from './Explanation';

const ROOM_FOR_VERDICT = 66;
/** The sheet has no handle, so it must not be announced as a slider. */
const NOT_A_SLIDER = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

/** Waits for the child: only its button closes it, and only once the right form at its end has been in view. */
export function ExplanationSheet({
  question,
  verdict,
  onNext,
}: {
  question: Question;
  verdict: Verdict;
  onNext: () => void;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - top - ROOM_FOR_VERDICT;
  const { scrollProps, readOn } = usePaging();
  useAnnouncement(`${t('play.wrong')}. ${verdict.explanation}`);
  return (
    <BottomSheet
      {...NOT_A_SLIDER}
      handleComponent={null}
      backgroundComponent={null}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      animationConfigs={{ duration: 180 }}
    >
      <BottomSheetView>
        <View
          testID="explanation-card"
          style={[
            tw`rounded-t-3xl border-2 border-b-0 border-bad bg-badtint`,
            { maxHeight, paddingBottom: bottom + 12 },
          ]}
        >
          <ScrollView
            {...scrollProps}
            {...KEYBOARD_SCROLLS}
            style={tw`mt-4`}
            contentContainerStyle={[COLUMN, tw`px-4 pb-3`]}
          >
            <Explanation question={question} verdict={verdict} />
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
      </BottomSheetView>
    </BottomSheet>
  );
}

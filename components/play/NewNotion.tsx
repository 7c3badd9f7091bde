import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { spokenExample, WorkedExample } from '@/components/lessons/WorkedExample';
import { Button, COLUMN, KEYBOARD_SCROLLS, Marked, Pill, TapShield } from '@/components/ui';
import { needsReadingAloud } from '@/domain/questions/reading';
import { inTurn, spoken } from '@/domain/questions/spoken';
import { useChild } from '@/hooks/useChild';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { TRANSLATORS } from '@/lib/wording';
import type { Question } from '@/types/content';
import { SpeakerButton } from './SpeakerButton';

/** The worked example of a notion that has just opened, before its first question. */
export function NewNotion({
  question,
  onDone,
}: {
  question: Question;
  onDone: () => void;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const child = useChild();
  const { title, worked } = useBank(question.grade)!.notionById.get(question.notionId)!;
  const said = inTurn([TRANSLATORS.fr('play.newNotion'), spoken(title), spokenExample(worked)]);

  return (
    <View testID="new-notion" style={tw`flex-1`}>
      <ScrollView
        {...KEYBOARD_SCROLLS}
        contentContainerStyle={[COLUMN, tw`grow justify-center gap-3 px-4 pb-3`]}
      >
        <View style={tw`flex-row items-center gap-3`}>
          <View style={tw`flex-1 items-start gap-2`}>
            <Pill tone="warm" icon="sparkles" label={t('play.newNotion')} />
            <Marked kind="title" role="heading">
              {title}
            </Marked>
          </View>
          <SpeakerButton text={said} unasked={needsReadingAloud(child) ? said : undefined} />
        </View>
        <WorkedExample worked={worked} />
      </ScrollView>
      <View style={[COLUMN, tw`px-4 pb-3 pt-1`]}>
        <Button testID="my-turn" icon="arrow-forward" label={t('play.myTurn')} onPress={onDone} />
      </View>
      <TapShield />
    </View>
  );
}

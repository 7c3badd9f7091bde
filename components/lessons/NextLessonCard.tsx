import type { ReactElement } from 'react';
import { View } from 'react-native';
import { inFrench, ItemSpeaker } from '@/components/play/SpeakerButton';
import { Button, Card, Marked, Txt } from '@/components/ui';
import { nextLesson } from '@/domain/learner/progress';
import { isLearningToRead } from '@/domain/questions/reading';
import { spoken } from '@/domain/questions/spoken';
import { useChild } from '@/hooks/useChild';
import { useToday } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { openLesson } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { useLibrary } from '@/store/library';

/** Offers the next lesson to a child who is ahead. It never makes a screen wait for the bank. */
export function NextLessonCard(): ReactElement | null {
  const { tw } = useTheme();
  const t = useWording();
  const today = useToday();
  const { learner, grade } = useChild();
  const bank = useLibrary((library) => library.banks[grade]);
  const notion = bank && nextLesson(learner, bank.notions, today);
  if (!notion) return null;

  return (
    <Card tone="info" testID="next-lesson">
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <Txt kind="strong" role="heading" color="info">
            {t('year.lessons.ahead')}
          </Txt>
          <Marked kind="heading">{notion.title}</Marked>
        </View>
        {isLearningToRead(grade) && (
          <ItemSpeaker
            text={inFrench((say) => [
              say('year.lessons.ahead'),
              say('year.lessons.discover'),
              spoken(notion.title),
            ])}
          />
        )}
      </View>
      <Button
        look="outlined"
        icon="book"
        label={t('year.lessons.discover')}
        onPress={() => openLesson(notion.id)}
      />
    </Card>
  );
}

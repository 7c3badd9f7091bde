import type { ReactElement } from 'react';
import { Button, Card, Txt } from '@/components/ui';
import { nextLesson } from '@/domain/learner/progress';
import { quotedText } from '@/domain/questions/markup';
import { useChild } from '@/hooks/useChild';
import { useToday } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { openLesson } from '@/lib/navigation';
import { useLibrary } from '@/store/library';

/** Offers the next lesson to a child who is ahead. It never makes a screen wait for the bank. */
export function NextLessonCard(): ReactElement | null {
  const t = useWording();
  const today = useToday();
  const { learner, grade } = useChild();
  const bank = useLibrary((library) => library.banks[grade]);
  const notion = bank && nextLesson(learner, bank.notions, today);
  if (!notion) return null;

  return (
    <Card tone="info" testID="next-lesson">
      <Txt kind="strong" role="heading" color="info">
        {t('year.lessons.ahead')}
      </Txt>
      <Txt kind="heading" french>
        {quotedText(notion.title)}
      </Txt>
      <Button
        look="outlined"
        icon="book"
        label={t('year.lessons.discover')}
        onPress={() => openLesson(notion.id)}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { GradeChange } from '@/components/setup/GradeChange';
import { Button, Card, Txt } from '@/components/ui';
import { levelNotice } from '@/domain/learner/advice';
import { nextGradeToOffer } from '@/domain/learner/schoolYear';
import type { Child } from '@/domain/saves';
import { useToday } from '@/hooks/useClock';
import { useChildName } from '@/hooks/useChildName';
import { useWording } from '@/hooks/useWording';
import { openChildEditor } from '@/lib/navigation';
import { acceptNextGrade, declineNextGrade } from '@/store/schoolYear';

/** From 1 September, until the parent answers. */
export function NextGradeOffer({ child }: { child: Child }): ReactElement | null {
  const t = useWording();
  const name = useChildName(child);
  const grade = nextGradeToOffer(child, useToday());
  if (!grade) return null;

  return (
    <Card tone="info" testID="next-grade">
      <Txt kind="heading" role="heading" color="info">
        {t('year.september.title', { name, grade })}
      </Txt>
      <GradeChange child={child} grade={grade} />
      <Txt>{t('year.september.ifStays', { grade: child.grade })}</Txt>
      <Button
        label={t('year.september.move', { grade })}
        onPress={() => acceptNextGrade(child.id)}
      />
      <Button
        look="outlined"
        label={t('year.september.stay', { grade: child.grade })}
        onPress={() => declineNextGrade(child.id)}
      />
    </Card>
  );
}

export function LevelNotice({ child }: { child: Child }): ReactElement | null {
  const t = useWording();
  const name = useChildName(child);
  const notice = levelNotice(child, useToday());
  if (!notice) return null;

  return (
    <Card tone="warm" testID="level-notice">
      <Txt kind="strong" color="warm">
        {t(`year.level.${notice.edge}`, { name })}
      </Txt>
      <Txt>{t(`year.level.remedies.${notice.remedy}`)}</Txt>
      {notice.remedy !== 'nothingHarder' && (
        <Button
          look="outlined"
          label={t('year.level.openProfile')}
          onPress={() => openChildEditor(child.id)}
        />
      )}
    </Card>
  );
}

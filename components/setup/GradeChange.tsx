import type { ReactElement } from 'react';
import { Txt } from '@/components/ui';
import { hasPlayed } from '@/domain/family/child';
import type { Child } from '@/domain/saves';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import type { Grade } from '@/types/content';

/** What moving the child to that grade starts again. A grade already played gets its scores back. */
export function GradeChange({ child, grade }: { child: Child; grade: Grade }): ReactElement | null {
  const t = useWording();
  const bank = useBank(grade);
  if (!bank) return null;

  const change = hasPlayed(child, bank.notions) ? 'gradeReturn' : 'gradeChange';
  return <Txt>{`${t(`year.form.${change}`, { grade })} ${t('year.form.gradeKeeps')}`}</Txt>;
}

import type { ReactElement } from 'react';
import { Waiting } from '@/components/shell/Waiting';
import { closureOf } from '@/domain/learner/openNotions';
import { notionState } from '@/domain/learner/progress';
import { needsReadingAloud } from '@/domain/questions/reading';
import { useChild } from '@/hooks/useChild';
import { useToday } from '@/hooks/useClock';
import { useLessonTime } from '@/hooks/useLessonTime';
import { useBank } from '@/hooks/useLoaded';
import { openPractice } from '@/lib/navigation';
import { noteExampleShown } from '@/store/schoolYear';
import { NotionStatus } from './NotionBadge';
import { RuleScreen } from './RuleScreen';

/** A lesson as the child reads it. Rounds keep to the child's grade, so another grade's lesson is only read. */
export function ChildLesson({ id, onBack }: { id: string; onBack: () => void }): ReactElement {
  const child = useChild();
  const today = useToday();
  const bank = useBank(child.grade);
  useLessonTime(child.id);
  if (!bank) return <Waiting />;

  function practise(): void {
    // The lesson has just shown the worked example.
    noteExampleShown(child.id, id);
    openPractice(id);
  }

  const isOwn = bank.notionById.has(id);
  return (
    <RuleScreen
      id={id}
      onBack={onBack}
      onPractise={isOwn ? practise : undefined}
      readsAloud={needsReadingAloud(child)}
    >
      {isOwn && (
        <NotionStatus
          state={notionState(child.learner, id)}
          closure={closureOf(child.learner, bank, id, today)}
        />
      )}
    </RuleScreen>
  );
}

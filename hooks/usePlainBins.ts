import { isOpen } from '@/domain/learner/openNotions';
import { isLearningToRead } from '@/domain/questions/reading';
import { currentMoment } from '@/lib/clock';
import { activeChildOf, useFamily } from '@/store/family';
import { useLibrary } from '@/store/library';
import type { Question } from '@/types/content';

/** True while a sort's bins ask plain questions, because the child hasn't met the three terms. */
export function usePlainBins({ grade, notionId }: Question): boolean {
  const bank = useLibrary(({ banks }) => banks[grade]);
  const teachesTerms = bank?.notionById.get(notionId)?.termsTaughtBy;
  const knowsTerms = useFamily((family) => {
    const child = activeChildOf(family);
    return (
      !bank ||
      !teachesTerms ||
      !child ||
      isOpen(child.learner, bank, teachesTerms, currentMoment().date)
    );
  });
  return isLearningToRead(grade) || !knowsTerms;
}

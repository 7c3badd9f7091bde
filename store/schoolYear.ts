import { withProfile } from '@/domain/family/child';
import { withExampleShown, withoutPutAside, withPutAside } from '@/domain/learner/openNotions';
import { withLessonTime } from '@/domain/learner/report';
import { nextGradeToOffer, stayInGrade } from '@/domain/learner/schoolYear';
import { currentMoment } from '@/lib/clock';
import { updateChild } from './family';

const today = (): string => currentMoment().date;

export const putAside = (childId: string, notionId: string): void =>
  updateChild(childId, (child) => ({
    ...child,
    learner: withPutAside(child.learner, notionId, today()),
  }));

export const bringBack = (childId: string, notionId: string): void =>
  updateChild(childId, (child) => ({
    ...child,
    learner: withoutPutAside(child.learner, notionId),
  }));

export const acceptNextGrade = (childId: string): void =>
  updateChild(childId, (child) => {
    const { nickname, crown, easyReading } = child;
    const date = today();
    const grade = nextGradeToOffer(child, date);
    return grade
      ? withProfile(child, { nickname, crown, easyReading, grade, placement: { date } })
      : child;
  });

export const declineNextGrade = (childId: string): void =>
  updateChild(childId, (child) => stayInGrade(child, today()));

export const noteExampleShown = (childId: string, notionId: string): void =>
  updateChild(childId, (child) => withExampleShown(child, notionId));

export const addLessonTime = (childId: string, ms: number): void =>
  updateChild(childId, (child) => withLessonTime(child, today(), ms));

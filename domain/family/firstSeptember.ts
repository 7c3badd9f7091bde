import { GRADES, type Grade } from '@/types/content';
import { isSummer, schoolYearOf, withPlacement, withSchooling } from '../learner/schoolYear';
import type { Learner } from '../saves';

// In summer a child's grade is the one just finished. A child about to enter CP has none.

export const mayAwaitSchool = (grade: Grade | undefined, date: string): boolean =>
  grade === GRADES[0] && isSummer(date);

/** Keeps to period 1 until September, when the year starts in this grade and no other is offered. */
export function awaitingSchool(learner: Learner, date: string): Learner {
  const year = schoolYearOf(date) + 1;
  return withSchooling(withPlacement(learner, { date, period: 1 }), {
    year,
    startedOn: `${year}-09-01`,
  });
}

export const isAwaitingSchool = ({ schooling }: Learner, date: string): boolean =>
  isSummer(date) && schooling?.year === schoolYearOf(date) + 1;

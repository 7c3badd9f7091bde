import { dateOfDay, dayNumber } from '@/domain/common/calendar';
import { seededRandom } from '@/domain/common/random';
import { notionsOpenAt } from '@/domain/learner/openNotions';
import { pointOfDate, schoolYearOf } from '@/domain/learner/schoolYear';
import type { Notion } from '@/types/content';

const DAYS_A_PERIOD = 61;
/** The share of later notions that a class teaches a period early, and the share that it teaches a period late. */
const OFF_CALENDAR = 1 / 5;

/** The day of the run on which a class teaches each notion, by id. It is negative for those taught before the run. */
export type Syllabus = Map<string, number>;

/** The days on which the app opens the notions, in the school year of `start`. */
export function calendarSyllabus(notions: Notion[], start: string): Syllabus {
  const syllabus: Syllabus = new Map();
  const september = dayNumber(`${schoolYearOf(start)}-09-01`);
  for (let day = september; syllabus.size < notions.length; day++) {
    for (const { id } of notionsOpenAt(notions, pointOfDate(dateOfDay(day)))) {
      if (!syllabus.has(id)) syllabus.set(id, day - dayNumber(start));
    }
  }
  return syllabus;
}

/** One class's own order: period 1 is known from the start, and two later notions in five are off the calendar. */
export function classSyllabus(seed: number, notions: Notion[], calendar: Syllabus): Syllabus {
  const random = seededRandom(`class ${seed}`);
  return new Map(
    notions.map(({ id, period }) => {
      const draw = random();
      const periodsLate = Number(draw >= 1 - OFF_CALENDAR) - Number(draw < OFF_CALENDAR);
      return [id, calendar.get(id)! + (period > 1 ? periodsLate * DAYS_A_PERIOD : 0)];
    }),
  );
}

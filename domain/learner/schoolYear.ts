import { GRADES, PERIODS, type Grade, type Period } from '@/types/content';
import type { Child, Learner, Schooling } from '../saves';

const SEPTEMBER = 9;
const MONTHS_A_PERIOD = 2;
const LAST_PERIOD = PERIODS[PERIODS.length - 1];
/** Primary school lasts five years, so a longer gap is a wrong clock and not a child who stayed. */
const MOST_YEARS_IN_A_GRADE = 4;

/** What the child's form says of the school year: the day it was filled in, and the period if the parent set one. */
export interface Placement {
  date: string;
  period?: Period;
}

/** How far the class has gone. */
export interface YearPoint {
  period: Period;
  /** The share of the period that has passed. At 1, all of its notions are open. */
  elapsed: number;
}

const END_OF_YEAR: YearPoint = { period: LAST_PERIOD, elapsed: 1 };

const monthOf = (date: string): number => Number(date.slice(5, 7));

/** The year of the last 1 September. */
export const schoolYearOf = (date: string): number =>
  Number(date.slice(0, 4)) - (monthOf(date) < SEPTEMBER ? 1 : 0);

/** The school year in six stretches of two months, from 1: the five periods, then the summer. */
const stretchOf = (date: string): number =>
  Math.floor(((monthOf(date) - SEPTEMBER + 12) % 12) / MONTHS_A_PERIOD) + 1;

export const isSummer = (date: string): boolean => stretchOf(date) > LAST_PERIOD;

function elapsedInStretch(date: string): number {
  const firstDay = (stretch: number): number =>
    Date.UTC(schoolYearOf(date), SEPTEMBER - 1 + (stretch - 1) * MONTHS_A_PERIOD);
  const stretch = stretchOf(date);
  return (Date.parse(date) - firstDay(stretch)) / (firstDay(stretch + 1) - firstDay(stretch));
}

/** Where a class is on that date, if it is so many periods ahead of the calendar. */
export function pointOfDate(date: string, periodsAhead: number = 0): YearPoint {
  const stretch = Math.max(1, stretchOf(date) + periodsAhead);
  if (stretch > LAST_PERIOD) return END_OF_YEAR;
  return { period: PERIODS[stretch - 1], elapsed: elapsedInStretch(date) };
}

export const inSamePeriod = (date: string, other: string): boolean =>
  schoolYearOf(date) === schoolYearOf(other) &&
  pointOfDate(date).period === pointOfDate(other).period;

const isBelievable = (year: number | undefined, date: string): year is number =>
  year !== undefined && Math.abs(schoolYearOf(date) - year) <= MOST_YEARS_IN_A_GRADE;

/** True when a September has passed since that school year began, on a clock that can be believed. */
const hasEnded = (year: number | undefined, date: string): boolean =>
  isBelievable(year, date) && year < schoolYearOf(date);

/** Where the child is. Nothing here is stored as time passes, so correcting the clock corrects it. */
export function pointOf({ year, chosen }: Schooling = {}, date: string): YearPoint {
  if (chosen && schoolYearOf(chosen.on) === schoolYearOf(date)) {
    const point = pointOfDate(date, chosen.period - stretchOf(chosen.on));
    return point.period === chosen.period ? { ...point, elapsed: 1 } : point;
  }
  return hasEnded(year, date) ? END_OF_YEAR : pointOfDate(date);
}

export const periodOf = (learner: Learner, date: string): Period =>
  pointOf(learner.schooling, date).period;

export const startSchooling = ({ date, period }: Placement): Schooling => ({
  year: schoolYearOf(date),
  startedOn: date,
  chosen: period && { period, on: date },
});

/** Gives a school year to a child who has none, as in the first release's saves, or one that only a wrong clock explains. */
export function anchored(schooling: Schooling | undefined, date: string): Schooling {
  return schooling && isBelievable(schooling.year, date)
    ? schooling
    : { ...schooling, year: schoolYearOf(date) };
}

export const withSchooling = (learner: Learner, change: Schooling): Learner => ({
  ...learner,
  schooling: { ...learner.schooling, ...change },
});

/** Sets the period, if the parent chose one. A later period brings back the notions put aside. */
export function withPlacement(learner: Learner, { date, period }: Placement): Learner {
  if (!period) return learner;
  return withSchooling(
    { ...learner, levelDays: undefined },
    {
      ...anchored(learner.schooling, date),
      chosen: { period, on: date },
      putAside: period > periodOf(learner, date) ? undefined : learner.schooling?.putAside,
    },
  );
}

/** The date on which the child started the grade in the app. */
export const startDateOf = ({ learner, createdAt }: Child): string =>
  learner.schooling?.startedOn ?? createdAt.slice(0, 10);

/** The grade to offer the parent, from 1 September until they answer. */
export function nextGradeToOffer(child: Child, date: string): Grade | undefined {
  const { staysIn, year } = child.learner.schooling ?? {};
  const lastAnswered = [staysIn, schoolYearOf(startDateOf(child)), year].find((known) =>
    isBelievable(known, date),
  );
  return hasEnded(lastAnswered, date) ? GRADES[GRADES.indexOf(child.grade) + 1] : undefined;
}

/** The parent declines the next grade, and everything stays open. */
export function stayInGrade(child: Child, date: string): Child {
  const thisYear = schoolYearOf(date);
  return {
    ...child,
    learner: withSchooling(child.learner, { year: thisYear - 1, staysIn: thisYear }),
  };
}

import type { Notion, Question } from '@/types/content';
import type { Bank } from '../questions/bank';
import type { Child, Learner } from '../saves';
import {
  inSamePeriod,
  pointOf,
  pointOfDate,
  startDateOf,
  withSchooling,
  type YearPoint,
} from './schoolYear';

/** Period 1's notions open at once. A later period's open one at a time, evenly spread, in teaching order. */
export function notionsOpenAt(notions: Notion[], { period, elapsed }: YearPoint): Notion[] {
  const current = notions.filter((notion) => notion.period === period);
  const opened =
    period === 1 ? current : current.slice(0, Math.floor(elapsed * current.length) + 1);
  return notions.filter((notion) => notion.period < period || opened.includes(notion));
}

/** What a class that follows the calendar can be asked on that date, whatever any child has done. */
export function questionsOpenOn(bank: Bank, date: string): Question[] {
  const point = pointOfDate(date);
  const open = new Set(notionsOpenAt(bank.notions, point).map(({ id }) => id));
  return bank.questions.filter(
    (question) => open.has(question.notionId) && question.period <= point.period,
  );
}

export function isPutAside({ schooling }: Learner, notionId: string, date: string): boolean {
  const since = schooling?.putAside?.[notionId];
  return since !== undefined && inSamePeriod(since, date);
}

/** The notions that rounds may ask this child, in teaching order. */
export function openNotions(learner: Learner, notions: Notion[], date: string): Notion[] {
  const reached = notionsOpenAt(notions, pointOf(learner.schooling, date));
  return notions.filter(
    (notion) =>
      (reached.includes(notion) || learner.schooling?.practised?.includes(notion.id)) &&
      !isPutAside(learner, notion.id, date),
  );
}

export const isOpen = (learner: Learner, bank: Bank, notionId: string, date: string): boolean =>
  openNotions(learner, bank.notions, date).some(({ id }) => id === notionId);

/** « Pas encore vu en classe »: closes the notion until the next period, or until it is practised. */
export const withPutAside = (learner: Learner, notionId: string, date: string): Learner =>
  withSchooling(learner, { putAside: { ...learner.schooling?.putAside, [notionId]: date } });

export function withoutPutAside(learner: Learner, notionId: string): Learner {
  const { [notionId]: _since, ...putAside } = learner.schooling?.putAside ?? {};
  return withSchooling(learner, { putAside });
}

const including = (ids: string[] | undefined, id: string): string[] => [
  ...new Set([...(ids ?? []), id]),
];

/** Practising a notion opens it for good. */
export const withPractised = (learner: Learner, notionId: string): Learner =>
  withSchooling(withoutPutAside(learner, notionId), {
    practised: including(learner.schooling?.practised, notionId),
  });

function wasOpenAtStart(child: Child, bank: Bank, notionId: string): boolean {
  const start = startDateOf(child);
  const chosen = child.learner.schooling?.chosen;
  const point = pointOf({ chosen: chosen?.on === start ? chosen : undefined }, start);
  return notionsOpenAt(bank.notions, point).some(({ id }) => id === notionId);
}

/** A notion that opened after the child started the grade shows its worked example once, before its first question. */
export function isExampleDue(child: Child, bank: Bank, notionId: string): boolean {
  const { mastery, schooling } = child.learner;
  if (mastery[notionId] || schooling?.introduced?.includes(notionId)) return false;
  return !wasOpenAtStart(child, bank, notionId);
}

export const withExampleShown = (child: Child, notionId: string): Child => ({
  ...child,
  learner: withSchooling(child.learner, {
    introduced: including(child.learner.schooling?.introduced, notionId),
  }),
});

/** Why rounds don't ask a notion, if they don't. */
export type Closure = 'later' | 'putAside';

export function closureOf(
  learner: Learner,
  bank: Bank,
  notionId: string,
  date: string,
): Closure | undefined {
  if (isPutAside(learner, notionId, date)) return 'putAside';
  return isOpen(learner, bank, notionId, date) ? undefined : 'later';
}

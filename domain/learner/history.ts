import { dateOfDay, dayNumber } from '../common/calendar';
import { historySave, type Child, type History } from '../saves';

const SEEN_BEFORE_FOLD = 150;
/** More than the 30 days that the parent's report reads. */
const DAYS_KEPT = 40;

export const emptyHistory = (): History => ({ version: historySave.version, seen: {}, days: {} });

export const needsFold = (child: Child): boolean =>
  Object.keys(child.learner.seen).length >= SEEN_BEFORE_FOLD;

/**
 * Moves old records from the child to the history. Save the history first: it only assigns values,
 * so folding again after an interruption changes nothing.
 */
export function fold(child: Child, history: History): { child: Child; history: History } {
  const days = Object.entries(child.days).sort(([a], [b]) => (a < b ? -1 : 1));
  return {
    history: {
      ...history,
      seen: { ...history.seen, ...child.learner.seen },
      days: { ...history.days, ...Object.fromEntries(days.slice(0, -DAYS_KEPT)) },
    },
    child: {
      ...child,
      learner: { ...child.learner, seen: {} },
      days: Object.fromEntries(days.slice(-DAYS_KEPT)),
    },
  };
}

/**
 * Brings the days up to `today` back from the history. They are there only if days played under a
 * clock set ahead pushed them out, and the report and the daily limit read the child's own.
 */
export function withRecentDays(child: Child, history: History, today: string): Child {
  const missing = Array.from({ length: DAYS_KEPT }, (_, ago) => dateOfDay(dayNumber(today) - ago))
    .filter((date) => date in history.days && !(date in child.days))
    .map((date) => [date, history.days[date]]);
  if (missing.length === 0) return child;
  return { ...child, days: { ...child.days, ...Object.fromEntries(missing) } };
}

import { SUBJECTS, type Notion, type Subject } from '@/types/content';
import { dateOfDay, dayNumber } from '../common/calendar';
import { scoreOf, weakNotions } from './learner';
import { addToDay } from '../round/round';
import type { Child } from '../saves';

const WEAKEST_SHOWN = 5;
/** A lesson left open for longer is not being read. */
const LONGEST_LESSON_MS = 300_000;

export interface Activity {
  /** Oldest first, ending today. */
  days: { date: string; ms: number; rounds: number }[];
  minutes: number;
  rounds: number;
}

/** To the nearest minute, except that any play at all is one. */
export const wholeMinutes = (ms: number): number =>
  ms > 0 ? Math.max(1, Math.round(ms / 60_000)) : 0;

export const withLessonTime = (child: Child, date: string, ms: number): Child =>
  addToDay(child, date, { ms: Math.round(Math.min(ms, LONGEST_LESSON_MS)) });

export function activityOver(child: Child, today: string, length: number): Activity {
  const days = Array.from({ length }, (_, i) => {
    const date = dateOfDay(dayNumber(today) - length + 1 + i);
    return { date, ms: child.days[date]?.ms ?? 0, rounds: child.days[date]?.rounds ?? 0 };
  });
  const ms = days.reduce((sum, day) => sum + day.ms, 0);
  return {
    days,
    minutes: wholeMinutes(ms),
    rounds: days.reduce((sum, day) => sum + day.rounds, 0),
  };
}

/** `absent`: the grade does not have the subject. */
export type SubjectMastery = { subject: Subject; mastery: number | 'absent' | 'unpractised' };

const practised = (child: Child, notions: Notion[]): Notion[] =>
  notions.filter(({ id }) => id in child.learner.mastery);

export function masteryBySubject(child: Child, notions: Notion[]): SubjectMastery[] {
  return SUBJECTS.map((subject) => {
    const own = notions.filter((notion) => notion.subject === subject);
    const scores = practised(child, own).map(({ id }) => scoreOf(child.learner, id));
    if (!own.length) return { subject, mastery: 'absent' };
    return {
      subject,
      mastery: scores.length
        ? scores.reduce((sum, score) => sum + score) / scores.length
        : 'unpractised',
    };
  });
}

export const weakestNotions = (child: Child, notions: Notion[]): Notion[] =>
  weakNotions(child.learner, notions).slice(0, WEAKEST_SHOWN);

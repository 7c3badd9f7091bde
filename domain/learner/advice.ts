import { GRADES, type Notion } from '@/types/content';
import type { Child, Learner } from '../saves';
import { ATTEMPTS_BEFORE_WEAK, scoreOf, weakNotions } from './learner';
import { weekAtEdge, type LevelEdge } from './levelWeek';
import { openNotions } from './openNotions';
import { ACQUIRED_FROM, nextLesson } from './progress';
import { pointOf } from './schoolYear';

/** How much the lack of a weak point says: nothing with `tooFew`, when most open notions are unjudged. */
export interface Evidence {
  /** Open notions with too few answers to be weak. */
  unjudged: number;
  tooFew: boolean;
}

export function evidenceOf(learner: Learner, notions: Notion[], date: string): Evidence {
  const open = openNotions(learner, notions, date);
  const unjudged = open.filter(
    ({ id }) => (learner.mastery[id]?.attempts ?? 0) < ATTEMPTS_BEFORE_WEAK,
  ).length;
  return { unjudged, tooFew: unjudged > open.length / 2 };
}

/** The notion, when there is one, is the one to practise. */
export type Advice =
  | { kind: 'review' | 'tooFew' | 'strengthen' | 'discover'; notion: Notion }
  | { kind: 'start' | 'keepUp'; notion?: undefined };

/** A notion that is put aside, or that the class has not reached, is never the one to review. */
export function adviceFor(learner: Learner, notions: Notion[], date: string): Advice {
  const open = openNotions(learner, notions, date);
  const [weakest] = weakNotions(learner, open);
  const [lowest] = open
    .filter(({ id }) => id in learner.mastery)
    .sort((a, b) => scoreOf(learner, a.id) - scoreOf(learner, b.id));

  if (weakest) return { kind: 'review', notion: weakest };
  if (!lowest) return { kind: 'start' };
  if (evidenceOf(learner, notions, date).tooFew) return { kind: 'tooFew', notion: lowest };
  if (scoreOf(learner, lowest.id) < ACQUIRED_FROM) return { kind: 'strengthen', notion: lowest };

  const next =
    open.find(({ id }) => !(id in learner.mastery)) ?? nextLesson(learner, notions, date);
  return next ? { kind: 'discover', notion: next } : { kind: 'keepUp' };
}

export type Remedy =
  | 'earlierPeriod'
  | 'earlierGrade'
  | 'playTogether'
  | 'laterPeriod'
  | 'laterGrade'
  | 'nothingHarder';

function remedyFor({ learner, grade }: Child, edge: LevelEdge, date: string): Remedy {
  const point = pointOf(learner.schooling, date);
  if (edge === 'lowest') {
    if (point.period > 1) return 'earlierPeriod';
    return grade === GRADES[0] ? 'playTogether' : 'earlierGrade';
  }
  if (point.period < 5 || point.elapsed < 1) return 'laterPeriod';
  return grade === GRADES[GRADES.length - 1] ? 'nothingHarder' : 'laterGrade';
}

/** What to tell the parent of a child who has spent a week at the lowest or the highest level. */
export function levelNotice(
  child: Child,
  date: string,
): { edge: LevelEdge; remedy: Remedy } | undefined {
  const edge = weekAtEdge(child.learner, date);
  return edge && { edge, remedy: remedyFor(child, edge, date) };
}

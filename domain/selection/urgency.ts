import type { QuestionType, Subject } from '@/types/content';
import { abilityOf, confidence, suspicion } from '../learner/ability';
import { daysDue, isStuck, isWeak, wouldFallOnMiss } from '../learner/learner';
import type { Learner, Mastery } from '../saves';
import type { Pool } from './pools';

/** What the choice of a notion and of an input depends on. */
export interface RoundContext {
  learner: Learner;
  today: number;
  /** The round spreads over subjects and input types. */
  mixed: boolean;
  /** Those of this round's questions so far. */
  subjects: Subject[];
  types: QuestionType[];
}

/** Set with the simulator. docs/adaptation.md says what each is for. */
const POINTS = {
  untried: 44,
  /** For each place down the teaching order, while untried. */
  later: -0.35,
  /** Times the square root of the answers given since it was last asked. */
  waited: 1.7,
  /** For each level of ability above `COMFORTABLE`. */
  known: -20,
  missed: 10,
  /** For each day that a review has been due, up to `LONGEST_OVERDUE`. */
  review: 2,
  suspect: 14,
  /** For each level of the child's above `MIDDLE_LEVEL`. */
  unfairFlag: -5,
  justFlagged: -40,
  /** For each level of ability. Nothing else counts while the child is stuck. */
  relief: 11,
  /** For each question of its subject in this round. */
  sameSubject: -1,
};

const COMFORTABLE = 3.5;
const MIDDLE_LEVEL = 3;
const LONGEST_OVERDUE = 5;

export const countOf = <T>(items: T[], item: T): number =>
  items.reduce((total, other) => total + Number(other === item), 0);

/** Every notion comes back in the end, the well known ones later and a missed one sooner. */
function practice(mastery: Mastery, { learner, today }: RoundContext): number {
  const waited = Math.max(0, learner.answered - mastery.askedAt);
  return (
    POINTS.waited * Math.sqrt(waited) +
    POINTS.known * Math.max(0, abilityOf(mastery).level - COMFORTABLE) +
    POINTS.review * Math.min(LONGEST_OVERDUE, daysDue(mastery, today))
  );
}

/** One right answer just after the explanation would often lift the flag before Results could show it. */
const isFirstFlaggedInRound = (
  { firstWeakAt = -Infinity }: Mastery,
  { learner, subjects }: RoundContext,
): boolean => learner.answered - firstWeakAt < subjects.length;

/** Hard questions bring a weak notion to light, but they would also flag one that the child knows. */
function diagnosis(mastery: Mastery, context: RoundContext): number {
  const { learner } = context;
  if (isWeak(mastery)) return isFirstFlaggedInRound(mastery, context) ? POINTS.justFlagged : 0;

  const hardness = learner.level - MIDDLE_LEVEL;
  return (
    (mastery.run === 0 ? POINTS.missed : 0) +
    POINTS.suspect * suspicion(mastery) +
    (wouldFallOnMiss(mastery) ? POINTS.unfairFlag * confidence(mastery) * hardness : 0)
  );
}

/** How much the child needs a question on this notion now, in points. */
export function urgency({ notion, position }: Pool, context: RoundContext): number {
  const { learner, subjects } = context;
  const mastery: Mastery | undefined = learner.mastery[notion.id];
  if (isStuck(learner)) return POINTS.relief * abilityOf(mastery).level;

  const need = mastery
    ? practice(mastery, context) + diagnosis(mastery, context)
    : POINTS.untried + POINTS.later * position;
  return need + POINTS.sameSubject * countOf(subjects, notion.subject);
}

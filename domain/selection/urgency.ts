import type { QuestionType, Subject } from '@/types/content';
import { abilityOf, confidence, suspicion } from '../learner/ability';
import { daysDue, isStuck, isWeak, wouldFallOnMiss } from '../learner/learner';
import type { Pool } from './pools';
import type { Learner, Mastery } from '../saves';

/** What the choice of a notion and of an input depends on. */
export interface RoundContext {
  learner: Learner;
  today: number;
  /** True in the modes that can ask any question of the grade. */
  mixed: boolean;
  /** Those of this round's questions so far. */
  subjects: Subject[];
  types: QuestionType[];
}

/** Set with the simulator. docs/adaptation.md says what each is for. */
const POINTS = {
  untried: 44,
  /** For each place down the teaching order. A CP child must meet the first sounds before the rest. */
  laterInCP: -0.35,
  later: -0.03,
  waitedLog: 2.5,
  waitedEach: 0.05,
  justAsked: -8,
  /** For each level of ability above `COMFORTABLE`. */
  known: -8,
  /** For each level between the child's level and their ability in the notion. */
  mismatch: -4.5,
  missed: 10,
  /** For each day that a review has been due, up to `LONGEST_OVERDUE`. */
  review: 2,
  suspect: 14,
  /** Both for each level of the child's above `MIDDLE_LEVEL`. */
  suspectWhenHard: 3,
  unfairFlag: -5,
  justFlagged: -40,
  /** For each level of ability, while the child is stuck. */
  relief: 11,
  subjectJustAsked: -1.5,
  subjectInRound: -0.3,
};

const COMFORTABLE = 3;
const MIDDLE_LEVEL = 3;
const LONGEST_OVERDUE = 5;
/** Other questions before a notion should come back. */
const SHORTEST_GAP = 2;

export const countOf = <T>(items: T[], item: T): number =>
  items.reduce((total, other) => total + Number(other === item), 0);

/** Every notion comes back in the end, the well known ones later, and each when the child's level suits it. */
function practice(mastery: Mastery, { learner, today }: RoundContext): number {
  const waited = Math.max(0, learner.answered - mastery.askedAt);
  const { level } = abilityOf(mastery);
  return (
    POINTS.waitedLog * Math.log1p(waited) +
    POINTS.waitedEach * waited +
    (waited < SHORTEST_GAP ? POINTS.justAsked : 0) +
    POINTS.known * Math.max(0, level - COMFORTABLE) +
    POINTS.mismatch * Math.abs(level - learner.level) * (1 - suspicion(mastery)) +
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
  if (isStuck(learner)) return 0;
  const hardness = learner.level - MIDDLE_LEVEL;
  return (
    (mastery.run === 0 ? POINTS.missed : 0) +
    suspicion(mastery) * (POINTS.suspect + POINTS.suspectWhenHard * hardness) +
    (wouldFallOnMiss(mastery) ? POINTS.unfairFlag * confidence(mastery) * hardness : 0)
  );
}

/** How much the child needs a question on this notion now, in points. */
export function urgency({ notion, position }: Pool, context: RoundContext): number {
  const { learner, subjects } = context;
  const mastery: Mastery | undefined = learner.mastery[notion.id];
  const need = mastery
    ? practice(mastery, context) + diagnosis(mastery, context)
    : POINTS.untried + position * (notion.grade === 'CP' ? POINTS.laterInCP : POINTS.later);
  return (
    need +
    (isStuck(learner) ? POINTS.relief * abilityOf(mastery).level : 0) +
    (subjects[subjects.length - 1] === notion.subject ? POINTS.subjectJustAsked : 0) +
    POINTS.subjectInRound * countOf(subjects, notion.subject)
  );
}

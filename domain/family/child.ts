import type { Grade, Notion } from '@/types/content';
import { defaultLook } from '../rewards/avatar';
import { inNewGrade, newLearner } from '../learner/learner';
import {
  startSchooling,
  withPlacement,
  withSchooling,
  type Placement,
} from '../learner/schoolYear';
import { awaitingSchool, isAwaitingSchool, mayAwaitSchool } from './firstSeptember';
import { cleanNickname } from './nickname';
import { childSave, type Child, type Learner } from '../saves';

export const MOST_CHILDREN = 3;

/** `awaitsSchool`: it is summer, and the child enters CP in September. */
export type FormPlacement = Placement & { awaitsSchool?: boolean };

/** What the parent sets on the child's form. */
export type Profile = Pick<Child, 'nickname' | 'grade' | 'crown' | 'easyReading'> & {
  placement?: FormPlacement;
};

function placed(learner: Learner, grade: Grade, placement: FormPlacement): Learner {
  const { date, awaitsSchool } = placement;
  const changes = awaitsSchool !== undefined && awaitsSchool !== isAwaitingSchool(learner, date);
  if (!changes || !mayAwaitSchool(grade, date)) return withPlacement(learner, placement);
  return awaitsSchool
    ? awaitingSchool(learner, date)
    : withSchooling(learner, startSchooling(placement));
}

/** The learner that the form saves, for a new child or for `child`. */
export function learnerFrom(
  { grade, placement }: Pick<Profile, 'grade' | 'placement'>,
  child?: Child,
): Learner {
  let learner = child?.learner ?? newLearner(grade, placement);
  if (child && child.grade !== grade) learner = inNewGrade(learner, grade, placement);
  return placement ? placed(learner, grade, placement) : learner;
}

/** True if the child has scores from an earlier time in the grade that has these notions. */
export const hasPlayed = ({ learner }: Child, notions: Notion[]): boolean =>
  notions.some(({ id }) => id in learner.mastery);

export function newChild(id: string, { placement, ...profile }: Profile, now: number): Child {
  return {
    ...profile,
    version: childSave.version,
    id,
    createdAt: new Date(now).toISOString(),
    nickname: cleanNickname(profile.nickname),
    avatarItems: [],
    equipped: defaultLook(id, profile.crown),
    coins: 0,
    stars: 0,
    xp: 0,
    streak: 0,
    roadStars: [],
    learner: learnerFrom({ grade: profile.grade, placement }),
    days: {},
    unfinished: [],
    unsentScores: [],
  };
}

/** A new grade keeps rewards and history, resets the level and the school year, and drops the rounds started in the old one. */
export function withProfile(child: Child, { placement, ...profile }: Profile): Child {
  return {
    ...child,
    ...profile,
    nickname: cleanNickname(profile.nickname),
    learner: learnerFrom({ grade: profile.grade, placement }, child),
    unfinished: profile.grade === child.grade ? child.unfinished : [],
  };
}

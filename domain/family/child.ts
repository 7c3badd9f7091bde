import { defaultLook } from '../rewards/avatar';
import { inNewGrade, newLearner } from '../learner/learner';
import { withPlacement, type Placement } from '../learner/schoolYear';
import { cleanNickname } from './nickname';
import { childSave, type Child } from '../saves';

export const MOST_CHILDREN = 3;

/** What the parent sets on the child's form. */
export type Profile = Pick<Child, 'nickname' | 'grade' | 'crown' | 'easyReading'> & {
  placement?: Placement;
};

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
    learner: newLearner(profile.grade, placement),
    days: {},
    unfinished: [],
    unsentScores: [],
  };
}

/** A new grade keeps rewards and history, resets the level and the school year, and drops the rounds started in the old one. */
export function withProfile(child: Child, { placement, ...profile }: Profile): Child {
  const edited = { ...child, ...profile, nickname: cleanNickname(profile.nickname) };
  if (profile.grade === child.grade)
    return placement ? { ...edited, learner: withPlacement(child.learner, placement) } : edited;
  return {
    ...edited,
    learner: inNewGrade(child.learner, profile.grade, placement),
    unfinished: [],
  };
}

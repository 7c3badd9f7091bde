import { defaultLook } from '../rewards/avatar';
import { newLearner, startingLevel } from '../learner/learner';
import { cleanNickname } from './nickname';
import { childSave, type Child } from '../saves';

export const MOST_CHILDREN = 3;

/** What the parent sets on the child's form. */
export type Profile = Pick<Child, 'nickname' | 'grade' | 'crown' | 'easyReading'>;

export function newChild(id: string, profile: Profile, now: number): Child {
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
    learner: newLearner(profile.grade),
    days: {},
    unfinished: [],
    unsentScores: [],
  };
}

/** A new grade keeps rewards and history, resets the level, and drops the rounds started in the old one. */
export function withProfile(child: Child, profile: Profile): Child {
  const edited = { ...child, ...profile, nickname: cleanNickname(profile.nickname) };
  if (profile.grade === child.grade) return edited;
  return {
    ...edited,
    learner: { ...child.learner, ...startingLevel(profile.grade) },
    unfinished: [],
  };
}

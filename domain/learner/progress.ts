import type { Notion } from '@/types/content';
import type { Learner, Mastery } from '../saves';
import { isWeak } from './learner';
import { isPutAside, openNotions } from './openNotions';
import { daysPractised } from './record';

export const ACQUIRED_FROM = 0.8;
const ATTEMPTS_BEFORE_ACQUIRED = 5;
const DAYS_BEFORE_ACQUIRED = 2;
/** A child is ahead with four open notions in five acquired. */
const AHEAD = { acquired: 4, outOf: 5 };

export const NOTION_STATES = ['toDiscover', 'inProgress', 'toReview', 'acquired'] as const;
export type NotionState = (typeof NOTION_STATES)[number];

const isAcquired = (mastery: Mastery): boolean =>
  mastery.score >= ACQUIRED_FROM &&
  mastery.attempts >= ATTEMPTS_BEFORE_ACQUIRED &&
  daysPractised(mastery) >= DAYS_BEFORE_ACQUIRED;

export function notionState(learner: Learner, notionId: string): NotionState {
  const mastery: Mastery | undefined = learner.mastery[notionId];
  if (!mastery) return 'toDiscover';
  if (isWeak(mastery)) return 'toReview';
  return isAcquired(mastery) ? 'acquired' : 'inProgress';
}

export const countInState = (learner: Learner, notions: Notion[], state: NotionState): number =>
  notions.filter(({ id }) => notionState(learner, id) === state).length;

/** The lesson to offer a child who is ahead: the first that is not open yet, unless the parent put it aside. */
export function nextLesson(learner: Learner, notions: Notion[], date: string): Notion | undefined {
  const open = openNotions(learner, notions, date);
  const acquired = countInState(learner, open, 'acquired');
  if (!acquired || acquired * AHEAD.outOf < open.length * AHEAD.acquired) return undefined;
  return notions.find((notion) => !open.includes(notion) && !isPutAside(learner, notion.id, date));
}

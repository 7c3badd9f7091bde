import type { Question } from '@/types/content';
import { daysSince, isStuck, REVIEW_AFTER_DAYS } from '../learner/learner';
import type { Pool } from './pools';
import type { Situation } from './situation';

/** No word is brought back once a round has dictated this many, so that they don't take it over. */
const MOST_IN_A_ROUND = 2;

/** The dictated word that has waited longest since its miss, two days or more. A child who is stuck is spared. */
export function dueWord(pools: Pool[], situation: Situation): Question | undefined {
  const { bank, learner, asked, notionId, today } = situation;
  const dictated = asked.filter((id) => bank.questionById.get(id)?.dictation).length;
  if (isStuck(learner) || (!notionId && dictated >= MOST_IN_A_ROUND)) return undefined;

  const isInPools = (word: Question): boolean =>
    pools.some(({ notion, questions }) => notion.id === word.notionId && questions.includes(word));
  return Object.entries(learner.missedWords ?? {})
    .filter(
      ([id, missedOn]) => daysSince(missedOn, today) >= REVIEW_AFTER_DAYS && !asked.includes(id),
    )
    .sort(([, a], [, b]) => a - b)
    .flatMap(([id]) => bank.questionById.get(id) ?? [])
    .find(isInPools);
}

import { PERIODS } from '@/types/content';
import { MODES, type Mode } from '@/types/play';
import { dateOfDay } from '../common/calendar';
import { isWeak } from '../learner/learner';
import { openNotions } from '../learner/openNotions';
import { periodOf } from '../learner/schoolYear';
import type { Bank } from '../questions/bank';
import type { Learner } from '../saves';
import { poolsOf, type Pool } from './pools';
import type { Situation } from './situation';

/** Two questions in every five come from weak notions. */
export const WEAK_CYCLE = [true, false, true, false, false];

const hasQuestionLeft = ({ questions }: Pool, asked: string[]): boolean =>
  questions.some(({ id }) => !asked.includes(id));

/** A practice round takes a later period's questions when it has nothing earlier to ask. */
function practicePools({ bank, learner, mode, notionId, asked, today }: Situation): Pool[] {
  for (const period of PERIODS.slice(periodOf(learner, dateOfDay(today)) - 1)) {
    const pool = poolsOf(bank, mode, period).find(({ notion }) => notion.id === notionId);
    if (pool && hasQuestionLeft(pool, asked)) return [pool];
  }
  return [];
}

/** A game whose notions are all put aside keeps its first, and so stays playable. */
function poolsFor(learner: Learner, bank: Bank, mode: Mode, date: string): Pool[] {
  const notions = openNotions(learner, bank.notions, date);
  const all = poolsOf(bank, mode, periodOf(learner, date));
  const open = all.filter(({ notion }) => notions.includes(notion));
  return open.length ? open : all.slice(0, 1);
}

export const isKeptByAGame = (
  learner: Learner,
  bank: Bank,
  notionId: string,
  date: string,
): boolean =>
  MODES.some((mode) =>
    poolsFor(learner, bank, mode, date).some(({ notion }) => notion.id === notionId),
  );

/** The pools that are open to the child and that this round has not used up. */
export function openPools(situation: Situation): Pool[] {
  if (situation.notionId) return practicePools(situation);

  const { bank, learner, mode, asked, today } = situation;
  return poolsFor(learner, bank, mode, dateOfDay(today)).filter((pool) =>
    hasQuestionLeft(pool, asked),
  );
}

/** The weak notions' pools when it is their turn, and the others' when it is not. */
export function takeTurn(
  pools: Pool[],
  { learner, notionId }: Situation,
): { pools: Pool[]; inWeakCycle: boolean } {
  const weak = pools.filter(({ notion }) => isWeak(learner.mastery[notion.id]));
  const others = pools.filter((pool) => !weak.includes(pool));
  const isWeakTurn = weak.length > 0 && WEAK_CYCLE[learner.weakTurn];
  return {
    pools: isWeakTurn || !others.length ? weak : others,
    inWeakCycle: weak.length > 0 && !notionId,
  };
}

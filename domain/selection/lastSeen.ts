import { daysSince } from '../learner/learner';
import type { Bank } from '../questions/bank';
import type { History } from '../saves';
import type { Situation } from './situation';

const NEVER = -Infinity;
export const IN_THIS_ROUND = Infinity;

interface Ledger {
  placeById: Map<string, number>;
  /** A history is replaced, never edited, so each is read once. */
  byHistory: WeakMap<History['seen'], Float64Array>;
}

const ledgers = new WeakMap<Bank, Ledger>();

function ledgerOf(bank: Bank): Ledger {
  const ledger = ledgers.get(bank) ?? {
    placeById: new Map(bank.questions.map(({ id }, place) => [id, place])),
    byHistory: new WeakMap(),
  };
  ledgers.set(bank, ledger);
  return ledger;
}

/** The day on which each of the bank's questions was last answered, by index: far quicker to scan than the saved records. */
export function lastSeenDays({ bank, history, learner, asked, today }: Situation): Float64Array {
  const { placeById, byHistory } = ledgerOf(bank);
  const note = (days: Float64Array, id: string, day: number): void => {
    const place = placeById.get(id);
    if (place !== undefined) days[place] = day;
  };

  let folded = byHistory.get(history.seen);
  if (!folded) {
    folded = new Float64Array(bank.questions.length);
    for (const [id, place] of placeById) folded[place] = history.seen[id] ?? NEVER;
    byHistory.set(history.seen, folded);
  }
  const days = folded.slice();
  for (const id of Object.keys(learner.seen)) note(days, id, learner.seen[id]);
  for (let place = 0; place < days.length; place++) {
    if (daysSince(days[place], today) === Infinity) days[place] = NEVER;
  }
  for (const id of asked) note(days, id, IN_THIS_ROUND);
  return days;
}

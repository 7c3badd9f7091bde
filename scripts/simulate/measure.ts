import { isWeak } from '@/domain/learner/learner';
import type { Played } from './play';
import type { ModelPupil } from './pupils';

const MASTERED_FROM = 0.8;
const TRULY_WEAK_BELOW = 0.35;
const NOTIONS_TO_MASTER = 0.8;

/** What one pupil's course showed. Counts that need the pupil's true knowledge stay at 0 without it. */
export interface Tally {
  rounds: number;
  answers: number;
  right: number;
  firstRepeatDay?: number;
  /** Times that a notion became weak. */
  flags: number;
  /** The round after which 80% of the notions were mastered at once. */
  masteredAt?: number;
  /** Notions truly weak at the start, and the rounds that they spent so without a flag. */
  trulyWeak: number;
  waited: number;
  /** Those flagged before they stopped being truly weak, and the sum of the rounds that it took. */
  caught: number;
  caughtAfter: number;
  /** Flags raised on a mastered notion. */
  falseFlags: number;
  /** Mastered notions, and those of them shown as weak, summed over the ends of rounds. */
  mastered: number;
  masteredShownWeak: number;
}

export function measure(
  course: Iterable<Played>,
  notionIds: string[],
  knows?: ModelPupil['knows'],
): Tally {
  const hidden = new Set(notionIds.filter((id) => knows && knows(id, 0) < TRULY_WEAK_BELOW));
  const tally: Tally = {
    rounds: 0,
    answers: 0,
    right: 0,
    flags: 0,
    trulyWeak: hidden.size,
    waited: 0,
    caught: 0,
    caughtAfter: 0,
    falseFlags: 0,
    mastered: 0,
    masteredShownWeak: 0,
  };
  const seen = new Set<string>();
  let flagged: string[] = [];

  for (const { child, round, slot } of course) {
    tally.rounds++;
    for (const { questionId, correct } of round.attempts) {
      tally.answers++;
      if (correct) tally.right++;
      if (seen.has(questionId)) tally.firstRepeatDay ??= slot.day;
      seen.add(questionId);
    }
    const before = flagged;
    flagged = notionIds.filter((id) => isWeak(child.learner.mastery[id]));
    const raised = flagged.filter((id) => !before.includes(id));
    tally.flags += raised.length;
    if (!knows) continue;

    const mastered = notionIds.filter((id) => knows(id, slot.day) >= MASTERED_FROM);
    if (mastered.length >= NOTIONS_TO_MASTER * notionIds.length) tally.masteredAt ??= tally.rounds;
    tally.mastered += mastered.length;
    tally.masteredShownWeak += flagged.filter((id) => mastered.includes(id)).length;
    tally.falseFlags += raised.filter((id) => mastered.includes(id)).length;
    tally.waited += hidden.size;
    for (const id of hidden) {
      if (flagged.includes(id)) {
        tally.caught++;
        tally.caughtAfter += tally.rounds;
      }
      if (flagged.includes(id) || knows(id, slot.day) >= TRULY_WEAK_BELOW) hidden.delete(id);
    }
  }
  return tally;
}

export interface Summary {
  /** A pupil who never gets there counts for the whole course. */
  roundsToMaster: number;
  reachedMastery: number;
  /** The mean over the truly weak notions that were flagged, and their share. */
  roundsToFlag: number;
  caught: number;
  /** Stricter: the rounds waited by the notions never flagged count too. */
  roundsWaitedPerFlag: number;
  success: number;
  flagsPer100Rounds: number;
  falseFlagsPer100Rounds: number;
  masteredShownWeak: number;
  /** The share of pupils with no repeat in that many days. */
  noRepeat: (days: number) => number;
}

export function summarise(tallies: Tally[]): Summary {
  const sum = (read: (tally: Tally) => number | boolean): number =>
    tallies.reduce((total, tally) => total + Number(read(tally)), 0);
  const rounds = sum((tally) => tally.rounds);
  return {
    roundsToMaster: sum((tally) => tally.masteredAt ?? tally.rounds) / tallies.length,
    reachedMastery: sum((tally) => tally.masteredAt !== undefined) / tallies.length,
    roundsToFlag: sum((tally) => tally.caughtAfter) / sum((tally) => tally.caught),
    caught: sum((tally) => tally.caught) / sum((tally) => tally.trulyWeak),
    roundsWaitedPerFlag: sum((tally) => tally.waited) / sum((tally) => tally.caught),
    success: sum((tally) => tally.right) / sum((tally) => tally.answers),
    flagsPer100Rounds: (100 * sum((tally) => tally.flags)) / rounds,
    falseFlagsPer100Rounds: (100 * sum((tally) => tally.falseFlags)) / rounds,
    masteredShownWeak: sum((tally) => tally.masteredShownWeak) / sum((tally) => tally.mastered),
    noRepeat: (days) => sum((tally) => (tally.firstRepeatDay ?? Infinity) >= days) / tallies.length,
  };
}

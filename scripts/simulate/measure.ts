import { isWeak } from '@/domain/learner/learner';
import { pointOfDate } from '@/domain/learner/schoolYear';
import { FRESH_AFTER_DAYS } from '@/domain/selection/shortlist';
import { PERIODS, type Period } from '@/types/content';
import type { Played } from './play';
import type { ModelPupil } from './pupils';

const MASTERED_FROM = 0.8;
const TRULY_WEAK_BELOW = 0.35;
const NOTIONS_TO_MASTER = 0.8;

/** The answers of one period of the calendar. */
export interface Counts {
  answers: number;
  right: number;
  /** On a notion that the pupil's class had not taught. */
  untaught: number;
  /** To a question of the last 60 days, other than a missed word brought back on purpose. */
  repeats: number;
}

/** What one pupil's course showed. Counts that need the pupil's true knowledge stay at 0 without it. */
export interface Tally {
  rounds: number;
  byPeriod: Record<Period, Counts>;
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

const noCounts = (): Counts => ({ answers: 0, right: 0, untaught: 0, repeats: 0 });

export function measure(
  course: Iterable<Played>,
  notionIds: string[],
  truth?: Pick<ModelPupil, 'knows' | 'isTaught'>,
  untilMastered: boolean = false,
): Tally {
  const knows = truth?.knows;
  const hidden = new Set(notionIds.filter((id) => knows && knows(id, 0) < TRULY_WEAK_BELOW));
  const tally: Tally = {
    rounds: 0,
    byPeriod: { 1: noCounts(), 2: noCounts(), 3: noCounts(), 4: noCounts(), 5: noCounts() },
    flags: 0,
    trulyWeak: hidden.size,
    waited: 0,
    caught: 0,
    caughtAfter: 0,
    falseFlags: 0,
    mastered: 0,
    masteredShownWeak: 0,
  };
  const seenOn = new Map<string, number>();
  let missedWords: Record<string, number> = {};
  let flagged: string[] = [];

  for (const { child, round, slot } of course) {
    tally.rounds++;
    const counts = tally.byPeriod[pointOfDate(round.date).period];
    for (const { questionId, notionId, correct } of round.attempts) {
      const isRecent = slot.day - (seenOn.get(questionId) ?? -Infinity) < FRESH_AFTER_DAYS;
      counts.answers++;
      if (correct) counts.right++;
      if (truth && !truth.isTaught(notionId, slot.day)) counts.untaught++;
      if (isRecent && !(questionId in missedWords)) counts.repeats++;
      seenOn.set(questionId, slot.day);
    }
    missedWords = child.learner.missedWords ?? {};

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
    if (untilMastered && tally.masteredAt) break;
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
  flagsPer100Rounds: number;
  falseFlagsPer100Rounds: number;
  masteredShownWeak: number;
  /** A count's share of the answers, over those periods or the whole run. */
  share: (count: keyof Counts, periods?: readonly Period[]) => number;
}

export function summarise(tallies: Tally[]): Summary {
  const sum = (read: (tally: Tally) => number | boolean): number =>
    tallies.reduce((total, tally) => total + Number(read(tally)), 0);
  const total = (count: keyof Counts, periods: readonly Period[]): number =>
    sum(({ byPeriod }) => periods.reduce((all, period) => all + byPeriod[period][count], 0));
  const rounds = sum((tally) => tally.rounds);
  return {
    roundsToMaster: sum((tally) => tally.masteredAt ?? tally.rounds) / tallies.length,
    reachedMastery: sum((tally) => tally.masteredAt !== undefined) / tallies.length,
    roundsToFlag: sum((tally) => tally.caughtAfter) / sum((tally) => tally.caught),
    caught: sum((tally) => tally.caught) / sum((tally) => tally.trulyWeak),
    roundsWaitedPerFlag: sum((tally) => tally.waited) / sum((tally) => tally.caught),
    flagsPer100Rounds: (100 * sum((tally) => tally.flags)) / rounds,
    falseFlagsPer100Rounds: (100 * sum((tally) => tally.falseFlags)) / rounds,
    masteredShownWeak: sum((tally) => tally.masteredShownWeak) / sum((tally) => tally.mastered),
    share: (count, periods = PERIODS) => total(count, periods) / total('answers', periods),
  };
}

import type { Notion, QuestionType } from '@/types/content';
import { abilityOf, suspicion } from '../learner/ability';
import { isStuck } from '../learner/learner';
import type { Learner, Mastery } from '../saves';
import type { Pool, Shelf } from './pools';
import type { Shortlist } from './shortlist';
import { countOf, type RoundContext } from './urgency';

/** What a notion would ask, and the points that this takes off its urgency. */
export interface Proposal {
  shelf: Shelf;
  /** Never negative. */
  cost: number;
}

/** Set with the simulator. docs/adaptation.md says what each is for. */
const COSTS = {
  /** Times the square of the distance between the question's difficulty and the child's ability in the notion. */
  misfit: 3,
  /** Times the chance of a guess, for a notion in doubt. */
  guessable: 13,
  /** For each question of that type in this round. */
  sameInput: 0.5,
  /** Each in full with no fresh question of that type left, and nothing from `AMPLE` up. */
  scarceInGame: 70,
  scarceInMixedRound: 8,
};

/** A weak notion must supply two questions in five even if they are repeats, so every notion keeps some in hand. */
const AMPLE = { inGame: 60, inMixedRound: 25 };

/** A new child starts on multiple choice, and meets the keyboard after a first round, or two in CP. */
const GENTLE_START = { choicesOnly: 3, noTyping: 10, noTypingInCP: 18 };
/** More than any notion's urgency, so that only the fixed rules come before it. */
const UNKIND = 1000;

/** A new child is eased in, and one who is stuck gets a multiple choice. */
function unkindness(type: QuestionType, { grade }: Notion, learner: Learner): number {
  const noTyping = grade === 'CP' ? GENTLE_START.noTypingInCP : GENTLE_START.noTyping;
  const needsChoices = learner.answered < GENTLE_START.choicesOnly || isStuck(learner);
  return (
    Number(needsChoices && type !== 'mcq') + Number(learner.answered < noTyping && type === 'type')
  );
}

const scarcity = (left: number, ample: number): number => Math.max(0, 1 - left / ample);

/** Mixed rounds spare the inputs that a game is made of, and none is made of typing. A game spares its small pools. */
function sparingCost(type: QuestionType, { reserve }: Shortlist, { mixed }: RoundContext): number {
  if (mixed)
    return type === 'type'
      ? 0
      : COSTS.scarceInMixedRound * scarcity(reserve[type], AMPLE.inMixedRound);

  const left = Object.values(reserve).reduce((total, count) => total + count);
  return COSTS.scarceInGame * scarcity(left, AMPLE.inGame);
}

/** A question teaches most near the child's ability, and tells most when it is hard to guess. */
function wasteCost(
  { difficulty, guess }: Shelf,
  mastery: Mastery | undefined,
  learner: Learner,
): number {
  if (!mastery || isStuck(learner)) return COSTS.misfit * (difficulty - learner.level) ** 2;
  return (
    COSTS.misfit * (difficulty - abilityOf(mastery).level) ** 2 +
    COSTS.guessable * guess * suspicion(mastery)
  );
}

/** The cheapest of the shelves that the fixed rules rank first. */
export function proposalOf({ notion }: Pool, list: Shortlist, context: RoundContext): Proposal {
  const { learner, types } = context;
  const costs = list.shelves.map(
    (shelf) =>
      UNKIND * unkindness(shelf.type, notion, learner) +
      wasteCost(shelf, learner.mastery[notion.id], learner) +
      sparingCost(shelf.type, list, context) +
      COSTS.sameInput * countOf(types, shelf.type),
  );
  const cost = Math.min(...costs);
  return { shelf: list.shelves[costs.indexOf(cost)], cost };
}

import type { Notion, QuestionType } from '@/types/content';
import { abilityOf, confidence, suspicion } from '../learner/ability';
import { NEVER } from './lastSeen';
import { isStuck } from '../learner/learner';
import type { Pool, Shelf } from './pools';
import { countOf, type RoundContext } from './urgency';
import type { Learner, Mastery } from '../saves';
import type { Shortlist } from './shortlist';

/** What a notion would ask, and the points that this takes off its urgency. */
export interface Proposal {
  shelf: Shelf;
  cost: number;
}

/** These only break ties between one notion's shelves. */
const SHELF_COSTS = {
  /** Both times the chance of a guess. */
  guessable: 1,
  guessableSuspect: 14,
  /** Times the chance of a guess short of one in two. */
  unguessableKnown: 4,
  noChoicesWhenStuck: 15,
  stepUpWhenBehind: 1,
  typeJustAsked: 0.7,
  typeInRound: 0.25,
  scarce: 5,
};

const NOTION_COSTS = {
  /** Times the square of the distance from the child's level. */
  offLevel: 1.5,
  /** Times the chance of a guess, in the modes that have other inputs to offer. */
  guessableSuspect: 13,
  seenBefore: 3,
  scarce: 70,
  scarceInMixed: 7,
};

/** How much the single-type modes depend on each type. No mode is made of typed questions. */
const DEMAND: Record<QuestionType, number> = {
  findError: 1.5,
  order: 1.2,
  sort: 1.2,
  mcq: 1,
  type: 0,
};

/** A weak notion must supply two questions in five even if they are repeats, so every notion keeps some in hand. */
const AMPLE_RESERVE = 60;
const AMPLE_RESERVE_IN_MIXED = 25;

/** A new child starts on multiple choice, and meets the keyboard after a first round, or two in CP. */
const GENTLE_START = { choicesOnly: 3, noTyping: 10, noTypingInCP: 18 };
/** More than any notion's urgency, so that only the fixed rules come before it. */
const ROUGH_START_COST = 1000;

function roughStartCost(type: QuestionType, { grade }: Notion, { answered }: Learner): number {
  const noTyping = grade === 'CP' ? GENTLE_START.noTypingInCP : GENTLE_START.noTyping;
  const drawbacks =
    Number(answered < GENTLE_START.choicesOnly && type !== 'mcq') +
    Number(answered < noTyping && type === 'type');
  return drawbacks * ROUGH_START_COST;
}

const scarcity = (left: number, ample: number): number => Math.max(0, 1 - left / ample);

/** A notion in doubt is checked with inputs that are hard to guess. Choices go to known notions and to a child who is stuck. */
function inputCost(
  { type, guess }: Shelf,
  mastery: Mastery | undefined,
  { learner }: RoundContext,
): number {
  if (isStuck(learner)) return type === 'mcq' ? 0 : SHELF_COSTS.noChoicesWhenStuck;
  if (learner.answered < GENTLE_START.noTyping) return 0;
  return (
    guess * (SHELF_COSTS.guessable + SHELF_COSTS.guessableSuspect * suspicion(mastery)) +
    (0.5 - guess) * SHELF_COSTS.unguessableKnown * confidence(mastery)
  );
}

function shelfCost(
  shelf: Shelf,
  notion: Notion,
  { reserve }: Shortlist,
  context: RoundContext,
): number {
  const { learner, types } = context;
  const { type, difficulty } = shelf;
  const mastery: Mastery | undefined = learner.mastery[notion.id];
  return (
    inputCost(shelf, mastery, context) +
    roughStartCost(type, notion, learner) +
    (difficulty > learner.level && abilityOf(mastery).level < learner.level
      ? SHELF_COSTS.stepUpWhenBehind
      : 0) +
    (types[types.length - 1] === type ? SHELF_COSTS.typeJustAsked : 0) +
    SHELF_COSTS.typeInRound * countOf(types, type) +
    SHELF_COSTS.scarce * DEMAND[type] * scarcity(reserve[type], AMPLE_RESERVE_IN_MIXED)
  );
}

/** The cost is never negative. */
export function proposalOf({ notion }: Pool, list: Shortlist, context: RoundContext): Proposal {
  const costs = list.shelves.map((shelf) => shelfCost(shelf, notion, list, context));
  const shelf = list.shelves[costs.indexOf(Math.min(...costs))];
  const left = list.reserve[shelf.type];
  const sparing = context.mixed
    ? NOTION_COSTS.scarceInMixed * DEMAND[shelf.type] * scarcity(left, AMPLE_RESERVE_IN_MIXED)
    : NOTION_COSTS.scarce * scarcity(left, AMPLE_RESERVE);
  const guessing =
    context.mixed && !isStuck(context.learner)
      ? NOTION_COSTS.guessableSuspect * shelf.guess * suspicion(context.learner.mastery[notion.id])
      : 0;
  return {
    shelf,
    cost:
      NOTION_COSTS.offLevel * list.distance ** 2 +
      guessing +
      roughStartCost(shelf.type, notion, context.learner) +
      (list.seenOn === NEVER ? 0 : NOTION_COSTS.seenBefore) +
      sparing,
  };
}

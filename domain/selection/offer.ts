import type { Notion, QuestionType } from '@/types/content';
import { abilityOf, confidence, suspicion } from '../learner/ability';
import { NEVER } from './lastSeen';
import { isStuck } from '../learner/learner';
import type { Pool, Shelf } from './pools';
import { countOf, type Scene } from './priority';
import type { Mastery } from '../saves';
import { FRESH_AFTER_DAYS, type Shortlist } from './shortlist';

/** What a notion would ask, and the points that this takes off its urgency. */
export interface Offer {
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
  typingForBeginner: 15,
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
  /** Times the logarithm of how many times too soon the question comes back. */
  seenRecently: 3,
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

/** The keyboard is avoided until a CP child has given this many answers. */
const BEGINNER_ANSWERS = 16;

const scarcity = (left: number, ample: number): number => Math.max(0, 1 - left / ample);

/** A notion in doubt is checked with inputs that are hard to guess. Choices go to known notions and to a child who is stuck. */
function inputCost(
  { type, guess }: Shelf,
  mastery: Mastery | undefined,
  { learner }: Scene,
): number {
  if (isStuck(learner)) return type === 'mcq' ? 0 : SHELF_COSTS.noChoicesWhenStuck;
  return (
    guess * (SHELF_COSTS.guessable + SHELF_COSTS.guessableSuspect * suspicion(mastery)) +
    (0.5 - guess) * SHELF_COSTS.unguessableKnown * confidence(mastery)
  );
}

function shelfCost(shelf: Shelf, notion: Notion, { reserve }: Shortlist, scene: Scene): number {
  const { learner, types } = scene;
  const { type, difficulty } = shelf;
  const mastery: Mastery | undefined = learner.mastery[notion.id];
  const isBeginner = notion.grade === 'CP' && learner.answered < BEGINNER_ANSWERS;
  return (
    inputCost(shelf, mastery, scene) +
    (isBeginner && type === 'type' ? SHELF_COSTS.typingForBeginner : 0) +
    (difficulty > learner.level && abilityOf(mastery).level < learner.level
      ? SHELF_COSTS.stepUpWhenBehind
      : 0) +
    (types[types.length - 1] === type ? SHELF_COSTS.typeJustAsked : 0) +
    SHELF_COSTS.typeInRound * countOf(types, type) +
    SHELF_COSTS.scarce * DEMAND[type] * scarcity(reserve[type], AMPLE_RESERVE_IN_MIXED)
  );
}

function repeatCost(seenOn: number, today: number): number {
  if (seenOn === NEVER) return 0;
  const tooSoon = FRESH_AFTER_DAYS / Math.max(1, today - seenOn + 1);
  return NOTION_COSTS.seenBefore + NOTION_COSTS.seenRecently * Math.log(Math.max(1, tooSoon));
}

/** The cost is never negative. */
export function offerOf({ notion }: Pool, list: Shortlist, scene: Scene): Offer {
  const costs = list.shelves.map((shelf) => shelfCost(shelf, notion, list, scene));
  const shelf = list.shelves[costs.indexOf(Math.min(...costs))];
  const left = list.reserve[shelf.type];
  const sparing = scene.mixed
    ? NOTION_COSTS.scarceInMixed * DEMAND[shelf.type] * scarcity(left, AMPLE_RESERVE_IN_MIXED)
    : NOTION_COSTS.scarce * scarcity(left, AMPLE_RESERVE);
  const guessing =
    scene.mixed && !isStuck(scene.learner)
      ? NOTION_COSTS.guessableSuspect * shelf.guess * suspicion(scene.learner.mastery[notion.id])
      : 0;
  return {
    shelf,
    cost:
      NOTION_COSTS.offLevel * list.distance ** 2 +
      guessing +
      repeatCost(list.seenOn, scene.today) +
      sparing,
  };
}

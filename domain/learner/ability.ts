import type { Question } from '@/types/content';
import type { Mastery } from '../saves';
import { guessChance } from './guess';

/** The level at which the child knows half of a notion's questions, and the variance of that estimate. */
export type Ability = NonNullable<Mastery['ability']>;

export const UNKNOWN_ABILITY: Ability = { level: 3, doubt: 1.4 };
const LOWEST = 0;
const HIGHEST = 6.5;
/** Log-odds of knowing lost for each level of difficulty. */
const SLOPE = 1.1;
const SLIP = 0.03;
/** Children learn and forget, so the estimate never settles. */
const DOUBT_PER_ANSWER = 0.015;
/** Levels learnt from a question that the child had an even chance of knowing. Easier and harder ones teach less. */
const LESSON_OF_A_QUESTION = 0.05;

/** Where `value` lies between `from` (0) and `to` (1). */
const ramp = (value: number, from: number, to: number): number =>
  Math.min(1, Math.max(0, (value - from) / (to - from)));

export const abilityOf = (mastery: Mastery | undefined): Ability =>
  mastery?.ability ?? UNKNOWN_ABILITY;

/** From 0 to 1: how much a notion looks like a weakness that no flag has shown yet. */
export const suspicion = (mastery: Mastery | undefined): number =>
  mastery?.wasWeak ? 0 : ramp(abilityOf(mastery).level, 4.1, 2.4);

/** From 0 to 1: how much a notion looks known. */
export const confidence = (mastery: Mastery | undefined): number =>
  ramp(abilityOf(mastery).level, 3.1, 4.1);

/** One Kalman step: an answer moves the estimate as far as it is surprising, and less when it may be a guess. */
export function reviseAbility(
  { level, doubt }: Ability,
  question: Question,
  correct: boolean,
): Ability {
  const guess = guessChance(question);
  const known = 1 / (1 + Math.exp(SLOPE * (question.difficulty - level)));
  const expected = guess + (1 - guess - SLIP) * known;
  const sensitivity = (1 - guess - SLIP) * SLOPE * known * (1 - known);
  const gain = (doubt * sensitivity) / (doubt * sensitivity ** 2 + expected * (1 - expected));
  const learnt = LESSON_OF_A_QUESTION * 4 * known * (1 - known);
  const revised = level + gain * (Number(correct) - expected) + learnt;
  return {
    level: Math.min(HIGHEST, Math.max(LOWEST, revised)),
    doubt: Math.min(UNKNOWN_ABILITY.doubt, doubt * (1 - gain * sensitivity) + DOUBT_PER_ANSWER),
  };
}

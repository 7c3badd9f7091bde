import type { ExportedQuestion } from '@/content/pipeline/exported';
import { seededRandom, type Random } from '@/domain/common/random';
import { guessChance } from '@/domain/learner/guess';
import type { Mode } from '@/types/play';
import type { Syllabus } from './classroom';

export interface Turn {
  day: number;
  round: number;
  mode: Mode;
  question: ExportedQuestion;
}

export interface Pupil {
  answer: (turn: Turn) => boolean;
}

/** A built-in pupil, whose true knowledge can be read. */
export interface ModelPupil extends Pupil {
  /** The share of a notion's level-3 questions known without guessing. */
  knows: (notionId: string, day: number) => number;
  isTaught: (notionId: string, day: number) => boolean;
}

/** Mean starting ability: the level at which half of the questions are known. */
export const KINDS = { struggling: 2.2, typical: 3.1, strong: 4 };
/** Levels gained from one question of ideal difficulty. */
export const PACES = { slow: 0.07, fast: 0.14 };

export interface Setting {
  /** Log-odds of knowing lost for each level of difficulty. */
  slope: number;
  /** Standard deviation of a pupil's starting abilities, in levels. */
  spread: number;
  /** The chance of knowing at which a question teaches most. */
  idealChance: number;
  /** Days after which half of what was learnt is forgotten. */
  halfLife: number;
  /** Days added to the half-life by each day on which the notion is practised. */
  spacing: number;
  /** What a question teaches, relative to the one before on the same notion and day. */
  cramming: number;
  /** The chance of missing a known question. */
  slip: number;
}

/** The selector is tuned on the first family only, and its figures are measured on the second. */
export const SETTINGS = {
  tuning: [
    { slope: 1.2, spread: 1, idealChance: 0.5, halfLife: 70, spacing: 0, cramming: 1, slip: 0.04 },
    {
      slope: 1,
      spread: 1.2,
      idealChance: 0.6,
      halfLife: 25,
      spacing: 5,
      cramming: 0.9,
      slip: 0.02,
    },
  ],
  'held-out': [
    {
      slope: 1.5,
      spread: 0.9,
      idealChance: 0.55,
      halfLife: 50,
      spacing: 0,
      cramming: 1,
      slip: 0.05,
    },
    {
      slope: 0.9,
      spread: 1.4,
      idealChance: 0.45,
      halfLife: 100,
      spacing: 1,
      cramming: 0.95,
      slip: 0.03,
    },
    {
      slope: 1.3,
      spread: 1.1,
      idealChance: 0.65,
      halfLife: 15,
      spacing: 8,
      cramming: 0.85,
      slip: 0.03,
    },
  ],
} satisfies Record<string, Setting[]>;

export type Kind = keyof typeof KINDS;
export type Pace = keyof typeof PACES;
export type Family = keyof typeof SETTINGS;

export interface Traits {
  kind: Kind;
  pace: Pace;
  setting: Setting;
}

interface Skill {
  start: number;
  learnt: number;
  halfLife: number;
  lastDay: number;
  askedThatDay: number;
}

/** The traits of the pupil at this place in a class that goes through every kind, pace and setting in turn. */
export function traitsOf(index: number, family: Family, kinds: Kind[]): Traits {
  const paces = Object.keys(PACES) as Pace[];
  const settings = SETTINGS[family];
  const lap = Math.floor(index / kinds.length);
  return {
    kind: kinds[index % kinds.length],
    pace: paces[lap % paces.length],
    setting: settings[Math.floor(lap / paces.length) % settings.length],
  };
}

const normal = (random: Random): number =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

/** 1 at the ideal chance of knowing, falling to 0 for a question that is certain or hopeless. */
const teaching = (chance: number, ideal: number): number =>
  (chance / ideal) ** (2 * ideal) * ((1 - chance) / (1 - ideal)) ** (2 - 2 * ideal);

/** Until the syllabus teaches a notion, the pupil only guesses at it and learns nothing. Without one, all are taught. */
export function modelPupil(
  seed: number,
  notionIds: string[],
  { kind, pace, setting }: Traits,
  syllabus?: Syllabus,
): ModelPupil {
  const random = seededRandom(`pupil ${seed}`);
  const newSkill = (): Skill => ({
    start: KINDS[kind] + setting.spread * normal(random),
    learnt: 0,
    halfLife: setting.halfLife,
    lastDay: -1,
    askedThatDay: 0,
  });
  const skills = new Map(notionIds.map((id) => [id, newSkill()]));
  const retained = (skill: Skill, day: number): number =>
    skill.learnt * 0.5 ** ((day - skill.lastDay) / skill.halfLife);
  const chanceOf = (skill: Skill, day: number, level: number): number =>
    1 / (1 + Math.exp(setting.slope * (level - skill.start - retained(skill, day))));

  const isTaught = (notionId: string, day: number): boolean =>
    day >= (syllabus?.get(notionId) ?? 0);

  return {
    isTaught,
    knows: (notionId, day) =>
      isTaught(notionId, day) ? chanceOf(skills.get(notionId)!, day, 3) : 0,
    answer({ day, question }) {
      if (!isTaught(question.notionId, day)) return random() < guessChance(question);

      const skill = skills.get(question.notionId)!;
      if (day !== skill.lastDay)
        Object.assign(skill, {
          learnt: retained(skill, day),
          halfLife: skill.halfLife + setting.spacing,
          lastDay: day,
          askedThatDay: 0,
        });
      const chance = chanceOf(skill, day, question.difficulty);
      skill.learnt +=
        PACES[pace] *
        teaching(chance, setting.idealChance) *
        setting.cramming ** skill.askedThatDay++;
      return random() < chance * (1 - setting.slip) + (1 - chance) * guessChance(question);
    },
  };
}

import type { Notion, Question, QuestionType } from '@/types/content';
import type { Mode } from '@/types/play';
import { guessChance } from '../learner/ability';
import type { Bank } from '../questions/bank';
import { MODE_RULES } from '../round/modes';

/** A notion's questions of one type and one difficulty. */
export interface Shelf {
  type: QuestionType;
  difficulty: number;
  /** The mean chance of guessing one. */
  guess: number;
  /** Their indexes in the bank's questions. */
  places: number[];
}

/** The questions that one mode can ask about one notion. */
export interface Pool {
  notion: Notion;
  /** The notion's place in the teaching order, from 0. */
  position: number;
  questions: Question[];
  shelves: Shelf[];
}

const indexes = new WeakMap<Bank, Partial<Record<Mode, Pool[]>>>();

function shelve({ questions, shelves }: Pool, question: Question, place: number): void {
  const { type, difficulty } = question;
  let shelf = shelves.find((other) => other.type === type && other.difficulty === difficulty);
  if (!shelf) shelves.push((shelf = { type, difficulty, guess: 0, places: [] }));
  questions.push(question);
  shelf.places.push(place);
  shelf.guess += (guessChance(question) - shelf.guess) / shelf.places.length;
}

function indexMode(bank: Bank, mode: Mode): Pool[] {
  const pools = new Map(
    bank.notions.map((notion, position): [string, Pool] => [
      notion.id,
      { notion, position, questions: [], shelves: [] },
    ]),
  );
  bank.questions.forEach((question, place) => {
    if (MODE_RULES[mode].accepts(question)) shelve(pools.get(question.notionId)!, question, place);
  });
  return [...pools.values()].filter((pool) => pool.questions.length > 0);
}

/** A pool for each notion that the mode can ask about, in teaching order. A bank never changes, so they are built once. */
export function poolsOf(bank: Bank, mode: Mode): Pool[] {
  const index = indexes.get(bank) ?? {};
  indexes.set(bank, index);
  return (index[mode] ??= indexMode(bank, mode));
}

import type { Notion, Period, Question, QuestionType } from '@/types/content';
import type { Mode } from '@/types/play';
import { guessChance } from '../learner/guess';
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

const indexes = new WeakMap<Bank, Map<string, Pool[]>>();

function shelve({ questions, shelves }: Pool, question: Question, place: number): void {
  const { type, difficulty } = question;
  let shelf = shelves.find((other) => other.type === type && other.difficulty === difficulty);
  if (!shelf) shelves.push((shelf = { type, difficulty, guess: 0, places: [] }));
  questions.push(question);
  shelf.places.push(place);
  shelf.guess += (guessChance(question) - shelf.guess) / shelf.places.length;
}

function buildPools(bank: Bank, mode: Mode, period: Period): Pool[] {
  const pools = new Map(
    bank.notions.map((notion, position): [string, Pool] => [
      notion.id,
      { notion, position, questions: [], shelves: [] },
    ]),
  );
  bank.questions.forEach((question, place) => {
    const pool = pools.get(question.notionId)!;
    const waits = question.period > Math.max(period, pool.notion.period);
    if (!waits && MODE_RULES[mode].accepts(question)) shelve(pool, question, place);
  });
  return [...pools.values()].filter((pool) => pool.questions.length > 0);
}

/**
 * A pool for each notion that the mode can ask about, in teaching order, without the questions that
 * wait for a later period. A bank never changes, so they are built once.
 */
export function poolsOf(bank: Bank, mode: Mode, period: Period): Pool[] {
  const index = indexes.get(bank) ?? new Map<string, Pool[]>();
  const name = `${mode} ${period}`;
  const pools = index.get(name) ?? buildPools(bank, mode, period);
  indexes.set(bank, index.set(name, pools));
  return pools;
}

import type { Notion, Question } from '@/types/content';
import type { Mode } from '@/types/play';
import type { Bank } from './bank';
import { MODE_RULES } from './modes';

/** The questions that one mode can ask about one notion. */
export interface Pool {
  notion: Notion;
  /** The notion's place in the teaching order, from 0. */
  position: number;
  questions: Question[];
}

const indexes = new WeakMap<Bank, Partial<Record<Mode, Pool[]>>>();

function indexMode(bank: Bank, mode: Mode): Pool[] {
  const pools = new Map(bank.notions.map((notion, position): [string, Pool] => [notion.id, { notion, position, questions: [] }]));
  for (const question of bank.questions) if (MODE_RULES[mode].accepts(question)) pools.get(question.notionId)!.questions.push(question);
  return [...pools.values()].filter((pool) => pool.questions.length > 0);
}

/** A pool for each notion that the mode can ask about, in teaching order. A bank never changes, so they are built once. */
export function poolsOf(bank: Bank, mode: Mode): Pool[] {
  const index = indexes.get(bank) ?? {};
  indexes.set(bank, index);
  return (index[mode] ??= indexMode(bank, mode));
}

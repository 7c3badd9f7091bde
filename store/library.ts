import { create } from 'zustand';
import type { Bank } from '@/domain/questions/bank';
import { emptyHistory, fold, needsFold } from '@/domain/learner/history';
import { historySave, type Child, type History } from '@/domain/saves';
import { readBank } from '@/lib/banks';
import { KEYS, openRecord } from '@/lib/storage';
import type { Grade } from '@/types/content';
import { updateChild, useFamily, writer } from './family';

/** The large things that play needs and the first screen does not. */
interface Library {
  banks: Partial<Record<Grade, Bank>>;
  histories: Record<string, { key: string; value: History } | undefined>;
}

export const useLibrary = create<Library>(() => ({ banks: {}, histories: {} }));

const loading = new Map<string, Promise<void>>();

function loadOnce(name: string, load: () => Promise<void>): Promise<void> {
  if (!loading.has(name))
    loading.set(
      name,
      load().finally(() => loading.delete(name)),
    );
  return loading.get(name)!;
}

function keepHistory(childId: string, key: string, value: History): void {
  useLibrary.setState(({ histories }) => ({
    histories: { ...histories, [childId]: { key, value } },
  }));
}

export async function loadBank(grade: Grade): Promise<void> {
  if (useLibrary.getState().banks[grade]) return;
  await loadOnce(grade, async () => {
    const bank = await readBank(grade);
    useLibrary.setState(({ banks }) => ({ banks: { ...banks, [grade]: bank } }));
  });
}

async function loadHistory(childId: string): Promise<void> {
  if (useLibrary.getState().histories[childId]) return;
  await loadOnce(childId, async () => {
    const { key, value, fault } = await openRecord(KEYS.history + childId, historySave);
    if (fault)
      useFamily.setState(({ leftAside }) => ({ leftAside: { ...leftAside, [key]: fault } }));
    keepHistory(childId, key, value ?? emptyHistory());
  });
}

export async function loadForPlay({ id, grade }: Pick<Child, 'id' | 'grade'>): Promise<void> {
  await Promise.all([loadBank(grade), loadHistory(id)]);
}

/** Keeps the child's own record small. The history is queued first, so it is stored before the child forgets anything. */
export function foldHistory(childId: string): void {
  const stored = useLibrary.getState().histories[childId];
  updateChild(childId, (before) => {
    if (!stored || !needsFold(before)) return before;
    const { child, history } = fold(before, stored.value);
    keepHistory(childId, stored.key, history);
    writer.put(stored.key, history);
    return child;
  });
}

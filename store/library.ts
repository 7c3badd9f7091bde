import { create } from 'zustand';
import type { Bank } from '@/domain/questions/bank';
import { emptyHistory, fold, needsFold, withRecentDays } from '@/domain/learner/history';
import { historySave, type Child, type History } from '@/domain/saves';
import { readBank } from '@/lib/banks';
import { currentMoment } from '@/lib/clock';
import { KEYS, openRecord } from '@/lib/storage';
import type { Grade } from '@/types/content';
import {
  findChild,
  noteLeftAside,
  restartTrialIfMisdated,
  updateChild,
  useFamily,
  writer,
} from './family';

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

function recallRecentDays(childId: string): void {
  const history = useLibrary.getState().histories[childId]?.value;
  if (history)
    updateChild(childId, (child) => withRecentDays(child, history, currentMoment().date));
}

/** To call whenever the date changes, since that may be a wrong clock being corrected. */
export function followDate(): void {
  restartTrialIfMisdated();
  for (const { id } of useFamily.getState().children) recallRecentDays(id);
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
    const { key, value, leftAside } = await openRecord(KEYS.history + childId, historySave);
    noteLeftAside(leftAside);
    keepHistory(childId, key, value ?? emptyHistory());
    recallRecentDays(childId);
  });
}

export async function loadForPlay({ id, grade }: Pick<Child, 'id' | 'grade'>): Promise<void> {
  await Promise.all([loadBank(grade), loadHistory(id)]);
}

/** Keeps the child's own record small. The child forgets nothing until the history is stored. */
export async function foldHistory(childId: string): Promise<void> {
  const stored = useLibrary.getState().histories[childId];
  const before = findChild(childId);
  if (!stored || !before || !needsFold(before)) return;

  const { child, history } = fold(before, stored.value);
  keepHistory(childId, stored.key, history);
  writer.put(stored.key, history);
  if (!(await writer.confirm(stored.key))) return;

  // A child who has played meanwhile is folded after their next round.
  updateChild(childId, (latest) =>
    latest === before ? withRecentDays(child, history, currentMoment().date) : latest,
  );
}

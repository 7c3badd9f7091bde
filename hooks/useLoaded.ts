import { useEffect, useState } from 'react';
import type { Bank } from '@/domain/questions/bank';
import { loadBank, useLibrary } from '@/store/library';
import type { Grade } from '@/types/content';

/** Runs `load` while `ready` is false. A failure reaches the screen's error boundary, which offers to try again. */
export function useLoad(ready: boolean, load: () => Promise<unknown>): void {
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    if (!ready) load().catch(setFailure);
  }, [ready, load]);
  if (failure) throw failure;
}

export function useBank(grade: Grade): Bank | undefined {
  const bank = useLibrary((library) => library.banks[grade]);
  useLoad(!!bank, () => loadBank(grade));
  return bank;
}

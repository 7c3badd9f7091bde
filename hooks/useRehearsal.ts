import { useEffect } from 'react';
import { afterPaint } from '@/lib/afterPaint';
import { activeChildOf, useFamily } from '@/store/family';
import { useLibrary } from '@/store/library';
import { rehearseRound } from '@/store/play';

/** Rehearses a round for the child who is playing, as soon as their bank and history are there. */
export function useRehearsal(): void {
  const id = useFamily((family) => activeChildOf(family)?.id);
  const grade = useFamily((family) => activeChildOf(family)?.grade);
  const ready = useLibrary(
    ({ banks, histories }) => !!(id && grade && banks[grade] && histories[id]),
  );
  useEffect(() => (ready ? afterPaint(rehearseRound) : undefined), [ready, id, grade]);
}

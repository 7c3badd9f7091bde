import { useSyncExternalStore } from 'react';
import { currentMoment } from '@/lib/clock';
import type { Moment } from '@/types/play';

function everyHalfSecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 500);
  return () => clearInterval(timer);
}

/** Follows a value that depends on the time, and renders again only when it changes. */
export function useClock<T extends string | number | boolean | null>(
  read: (moment: Moment) => T,
): T {
  return useSyncExternalStore(everyHalfSecond, () => read(currentMoment()));
}

export const useToday = (): string => useClock((moment) => moment.date);

import { lightFormat } from 'date-fns/lightFormat';
import type { Moment } from '@/types/play';

export function currentMoment(): Moment {
  const now = Date.now();
  return { now, date: lightFormat(now, 'yyyy-MM-dd') };
}

/** For durations: unlike the date, it never jumps. */
export const tick = (): number => performance.now();

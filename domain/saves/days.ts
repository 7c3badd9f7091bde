import * as z from 'zod/mini';
import { count, date } from './fields';

const dayTotal = z.object({ counted: count, rounds: count, ms: count });
export const days = z.record(date, dayTotal);

export type DayTotal = z.infer<typeof dayTotal>;

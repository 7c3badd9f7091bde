import * as z from 'zod/mini';
import { days } from './days';
import { count } from './fields';
import { saveFormat } from './format';
import { seen } from './learner';

/** What grows with the years, kept apart so that saving an answer never rewrites it. */
const history = z.object({ version: count, seen, days });

export type History = z.infer<typeof history>;

export const historySave = saveFormat(history, []);

import { create } from 'zustand';

/**
 * How many duels each child has to play, by id, as the server last said. It is apart from the
 * calls that fill it, so that Home loads without the HTTP client.
 */
export const useDuelCounts = create<Record<string, number | undefined>>(() => ({}));

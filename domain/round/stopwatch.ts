/** Adds up the stretches during which it runs. Times are milliseconds on a clock that never goes back. */
export interface Stopwatch {
  banked: number;
  since: number | null;
}

export const STOPPED: Stopwatch = { banked: 0, since: null };

export const elapsed = ({ banked, since }: Stopwatch, tick: number): number =>
  banked + (since === null ? 0 : tick - since);

export const setRunning = (watch: Stopwatch, running: boolean, tick: number): Stopwatch => ({
  banked: elapsed(watch, tick),
  since: running ? tick : null,
});

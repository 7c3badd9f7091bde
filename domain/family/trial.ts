import { millisecondsInDay } from 'date-fns/constants';
import type { Device } from '../saves';

const TRIAL_MS = 7 * millisecondsInDay;
/** Before the app existed: a clock that says so has been reset. */
const EARLIEST_TRUE_TIME = Date.parse('2025-01-01');

export type Trial = Pick<Device, 'trialEndsAt' | 'trialRestartedAt'>;

export const trialEnd = (startedAt: number): string => new Date(startedAt + TRIAL_MS).toISOString();

/** Seen from `now`, whether a trial can have begun at `start`. A day's error is not worth mending. */
const isBelievable = (start: number, now: number): boolean =>
  now < EARLIEST_TRUE_TIME || (start >= EARLIEST_TRUE_TIME && start <= now + millisecondsInDay);

const firstStartOf = ({ trialEndsAt }: Trial): number => Date.parse(trialEndsAt) - TRIAL_MS;

/**
 * When the trial ends. The first launch's dates are never rewritten: the clock may be the one that
 * is wrong now, and they hold again once it is corrected.
 */
export function trialEndOf(trial: Trial, now: number): string {
  return trial.trialRestartedAt && !isBelievable(firstStartOf(trial), now)
    ? trialEnd(Date.parse(trial.trialRestartedAt))
    : trial.trialEndsAt;
}

/** More than a whole trial is left: the clock has been reset. */
export const isClockBehind = (trial: Trial, now: number): boolean =>
  Date.parse(trialEndOf(trial, now)) - TRIAL_MS > now + millisecondsInDay;

/** Whether the trial began under a wrong clock, and its seven days should run from `now`. */
export function needsTrialRestart(trial: Trial, now: number): boolean {
  const start = Date.parse(trialEndOf(trial, now)) - TRIAL_MS;
  return !isBelievable(start, now);
}

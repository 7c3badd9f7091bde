import { parseArgs } from 'node:util';
import * as z from 'zod/mini';
import { GRADES, type Grade } from '@/types/content';
import { MODES, type Mode } from '@/types/play';
import { KINDS, SETTINGS, type Family, type Kind } from './pupils';

const SOLO_MODES = MODES.filter((mode) => mode !== 'duel');

export interface Options {
  grades: Grade[];
  pupils: number;
  days: number;
  modes: Mode[];
  /** The first day, on which the child is created. */
  start: string;
  /** Every notion is open and has been taught, and a pupil stops on mastering the grade. */
  wholeGrade: boolean;
  /** The first pupil's seed. The others count up from it. */
  seed: number;
  kinds: Kind[];
  family: Family;
  pupilFile?: string;
  /** A module whose `pickQuestion` is played as one more baseline. */
  selectorFile?: string;
  baselines: boolean;
}

function oneOf<T extends string>(flag: string, text: string, allowed: readonly T[]): T {
  const match = allowed.find((name) => name.toLowerCase() === text.trim().toLowerCase());
  if (!match) throw new Error(`--${flag}: "${text}" is not one of ${allowed.join(', ')}`);
  return match;
}

function someOf<T extends string>(flag: string, text: string, allowed: readonly T[]): T[] {
  return text === 'all' ? [...allowed] : text.split(',').map((part) => oneOf(flag, part, allowed));
}

function wholeNumber(flag: string, text: string, least: number): number {
  if (!/^\d+$/.test(text) || Number(text) < least)
    throw new Error(`--${flag}: "${text}" is not a whole number of ${least} or more`);
  return Number(text);
}

function date(flag: string, text: string): string {
  if (!z.iso.date().safeParse(text).success)
    throw new Error(`--${flag}: "${text}" is not a date such as 2026-09-01`);
  return text;
}

export function readOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: {
      grade: { type: 'string', default: 'CE2' },
      pupils: { type: 'string', default: '36' },
      days: { type: 'string', default: '60' },
      modes: { type: 'string', default: 'daily,road' },
      start: { type: 'string', default: '2026-09-01' },
      'whole-grade': { type: 'boolean', default: false },
      compare: { type: 'string' },
      seed: { type: 'string', default: '0' },
      kinds: { type: 'string', default: 'all' },
      settings: { type: 'string', default: 'held-out' },
      pupil: { type: 'string' },
      'app-only': { type: 'boolean', default: false },
    },
  });
  return {
    grades: someOf('grade', values.grade, GRADES),
    pupils: wholeNumber('pupils', values.pupils, 1),
    days: wholeNumber('days', values.days, 1),
    modes: someOf('modes', values.modes, SOLO_MODES),
    start: date('start', values.start),
    wholeGrade: values['whole-grade'],
    selectorFile: values.compare,
    seed: wholeNumber('seed', values.seed, 0),
    kinds: someOf('kinds', values.kinds, Object.keys(KINDS) as Kind[]),
    family: oneOf('settings', values.settings, Object.keys(SETTINGS) as Family[]),
    pupilFile: values.pupil,
    baselines: !values.pupil && !values['app-only'],
  };
}

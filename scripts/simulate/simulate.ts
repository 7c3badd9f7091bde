import type { Bank } from '@/domain/questions/bank';
import type { Selector } from '@/domain/selection/selection';
import { literalSpec, randomDraw } from './baselines';
import { calendarSyllabus, classSyllabus } from './classroom';
import { measure } from './measure';
import type { Options } from './options';
import { playCourse } from './play';
import { modelPupil, traitsOf, type Pupil } from './pupils';
import type { Run } from './report';

/** The default export of a `--pupil` file. */
export type PupilMaker = (setup: { seed: number; notionIds: string[] }) => Pupil;

/** What `--pupil` and `--compare` bring. */
export interface Guests {
  makePupil?: PupilMaker;
  selector?: Selector;
}

const BASELINES: [string, Selector][] = [
  ['literal spec', literalSpec],
  ['random draw', randomDraw],
];

function checked(pupil: Pupil): Pupil {
  if (typeof pupil?.answer !== 'function')
    throw new Error('--pupil: the default export must return an object with an "answer" function');
  return {
    answer(turn) {
      const right = pupil.answer(turn);
      if (typeof right !== 'boolean')
        throw new Error(`--pupil: "answer" must give true or false, not ${String(right)}`);
      return right;
    },
  };
}

/** Plays the pupils with the app's selector, then the same pupils afresh with each baseline. */
export function simulate(bank: Bank, options: Options, guests: Guests = {}): Run[] {
  const course = { ...options, bank };
  const notionIds = bank.notions.map(({ id }) => id);
  const calendar = calendarSyllabus(bank.notions, options.start);

  function playPupil(index: number, pick?: Selector): Run['pupils'][number] {
    const seed = options.seed + index;
    if (guests.makePupil) {
      const pupil = checked(guests.makePupil({ seed, notionIds: [...notionIds] }));
      return { tally: measure(playCourse(course, pupil, seed, pick), notionIds) };
    }

    const traits = traitsOf(index, options.family, options.kinds);
    const syllabus = options.wholeGrade ? undefined : classSyllabus(seed, bank.notions, calendar);
    const pupil = modelPupil(seed, notionIds, traits, syllabus);
    const rounds = playCourse(course, pupil, seed, pick);
    return { traits, tally: measure(rounds, notionIds, pupil, options.wholeGrade) };
  }

  const run = (name: string, pick?: Selector): Run => ({
    name,
    pupils: Array.from({ length: options.pupils }, (_, index) => playPupil(index, pick)),
  });
  return [
    run('app'),
    ...(guests.selector ? [run('compared', guests.selector)] : []),
    ...(options.baselines ? BASELINES.map(([name, pick]) => run(name, pick)) : []),
  ];
}

import type { Bank } from '@/domain/questions/bank';
import type { Selector } from '@/domain/selection/selection';
import { literalSpec, randomDraw } from './baselines';
import { measure } from './measure';
import type { Options } from './options';
import { playCourse } from './play';
import { modelPupil, traitsOf, type Pupil } from './pupils';
import type { Run } from './report';

/** The default export of a `--pupil` file. */
export type PupilMaker = (setup: { seed: number; notionIds: string[] }) => Pupil;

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

/** Plays one class with the app's selector, then the same class afresh with each baseline. */
export function simulate(bank: Bank, options: Options, makePupil?: PupilMaker): Run[] {
  const course = { bank, days: options.days, modes: options.modes };
  const notionIds = bank.notions.map(({ id }) => id);

  function playPupil(index: number, pick?: Selector): Run['pupils'][number] {
    const seed = options.seed + index;
    if (makePupil)
      return {
        group: 'own',
        tally: measure(
          playCourse(course, checked(makePupil({ seed, notionIds: [...notionIds] })), seed, pick),
          notionIds,
        ),
      };
    const traits = traitsOf(index, options.family, options.kinds);
    const pupil = modelPupil(seed, notionIds, traits);
    return {
      group: `${traits.kind}, ${traits.pace}`,
      tally: measure(playCourse(course, pupil, seed, pick), notionIds, pupil.knows),
    };
  }

  const run = (name: string, pick?: Selector): Run => ({
    name,
    pupils: Array.from({ length: options.pupils }, (_, index) => playPupil(index, pick)),
  });
  return [
    run('app'),
    ...(options.baselines ? BASELINES.map(([name, pick]) => run(name, pick)) : []),
  ];
}

import type { Period } from '@/types/content';
import { summarise, type Summary, type Tally } from './measure';
import type { Options } from './options';
import type { Kind, Traits } from './pupils';

/** One selector's tallies. Only built-in pupils have traits. */
export interface Run {
  name: string;
  pupils: { traits?: Traits; tally: Tally }[];
}

/** A label, and what to print for one run. */
type Row = [string, (run: Run) => string];

const AUTUMN: Period[] = [1, 2];
const LABEL_WIDTH = 48;
const CELL_WIDTH = 14;

const figure = (value: number, digits: number, unit: string = ''): string =>
  Number.isFinite(value) ? value.toFixed(digits) + unit : '-';
const percent = (share: number): string => figure(100 * share, 1, '%');
const line = (label: string, cells: string[]): string =>
  label.padEnd(LABEL_WIDTH) + cells.map((cell) => cell.padStart(CELL_WIDTH)).join('');

const summaryOf = ({ pupils }: Run, kind?: Kind): Summary =>
  summarise(
    pupils.filter(({ traits }) => !kind || traits?.kind === kind).map(({ tally }) => tally),
  );

const ANY_PUPIL_ROWS: Row[] = [
  ['Success rate', (run) => percent(summaryOf(run).share('right'))],
  ['Weak flags in 100 rounds', (run) => figure(summaryOf(run).flagsPer100Rounds, 1)],
  ['Repeats within 60 days, period 1', (run) => percent(summaryOf(run).share('repeats', [1]))],
  [
    'Repeats within 60 days, later periods',
    (run) => percent(summaryOf(run).share('repeats', [2, 3, 4, 5])),
  ],
];

const schoolYearRows = (kinds: Kind[]): Row[] => [
  [
    'Not taught yet, September to December',
    (run) => percent(summaryOf(run).share('untaught', AUTUMN)),
  ],
  ...kinds.map((kind): Row => [
    `Success, September to December, ${kind}`,
    (run) => percent(summaryOf(run, kind).share('right', AUTUMN)),
  ]),
];

function wholeGradeRows(app: Run, kinds: Kind[]): Row[] {
  const speed =
    (measure: 'roundsToMaster' | 'roundsWaitedPerFlag', kind?: Kind) =>
    (run: Run): string =>
      run === app
        ? ''
        : figure(summaryOf(run, kind)[measure] / summaryOf(app, kind)[measure], 2, '×');
  return [
    ['Rounds to master 80% of notions', (run) => figure(summaryOf(run).roundsToMaster, 1)],
    ['Pupils who got there', (run) => percent(summaryOf(run).reachedMastery)],
    ['Rounds to flag a truly weak notion', (run) => figure(summaryOf(run).roundsToFlag, 1)],
    ['Truly weak notions flagged', (run) => percent(summaryOf(run).caught)],
    [
      'Rounds waited per flag, unflagged included',
      (run) => figure(summaryOf(run).roundsWaitedPerFlag, 1),
    ],
    [
      'Flags on a mastered notion in 100 rounds',
      (run) => figure(summaryOf(run).falseFlagsPer100Rounds, 1),
    ],
    ['Mastered notions shown as weak', (run) => percent(summaryOf(run).masteredShownWeak)],
    ['The app’s speed to flag, against', speed('roundsWaitedPerFlag')],
    ['The app’s speed to master, against', speed('roundsToMaster')],
    ...kinds.map((kind): Row => [`  ${kind}`, speed('roundsToMaster', kind)]),
  ];
}

/** These need the pupils' true knowledge, which a pupil from a file does not give. */
function truthRows([app]: Run[], { pupilFile, wholeGrade, kinds }: Options): Row[] {
  if (pupilFile) return [];
  return wholeGrade ? wholeGradeRows(app, kinds) : schoolYearRows(kinds);
}

/** A table with a column for each run, the app's first. */
export function report(grade: string, runs: Run[], options: Options): string {
  const { pupils, days, modes, pupilFile, family, start, wholeGrade } = options;
  const who = `${pupils} simulated pupils (${pupilFile ?? `${family} settings`})`;
  const when = wholeGrade ? 'with the whole grade open' : `from ${start}`;
  const rows: Row[] = [['', (run) => run.name], ...ANY_PUPIL_ROWS, ...truthRows(runs, options)];
  return [
    `${grade}: ${who}, ${days} days of ${modes.join(', ')} ${when}`,
    ...rows.map(([label, show]) => line(label, runs.map(show))),
  ].join('\n');
}

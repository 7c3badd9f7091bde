import { summarise, type Summary, type Tally } from './measure';
import type { Options } from './options';

/** One selector's tallies, with the group of each pupil. */
export interface Run {
  name: string;
  pupils: { group: string; tally: Tally }[];
}

interface Row {
  label: string;
  show: (summary: Summary) => string;
  /** Only the built-in pupils' true knowledge can be read. */
  needsTruth?: true;
}

const REPEAT_SPANS = [60, 90];
const LABEL_WIDTH = 48;
const CELL_WIDTH = 14;

const figure = (value: number, digits: number, unit: string = ''): string =>
  Number.isFinite(value) ? value.toFixed(digits) + unit : '-';
const percent = (share: number): string => figure(100 * share, 1, '%');
const line = (label: string, cells: string[]): string =>
  label.padEnd(LABEL_WIDTH) + cells.map((cell) => cell.padStart(CELL_WIDTH)).join('');

const ROWS: Row[] = [
  {
    label: 'Rounds to master 80% of notions',
    show: (summary) => figure(summary.roundsToMaster, 1),
    needsTruth: true,
  },
  {
    label: 'Pupils who got there',
    show: (summary) => percent(summary.reachedMastery),
    needsTruth: true,
  },
  {
    label: 'Rounds to flag a truly weak notion',
    show: (summary) => figure(summary.roundsToFlag, 1),
    needsTruth: true,
  },
  {
    label: 'Truly weak notions flagged',
    show: (summary) => percent(summary.caught),
    needsTruth: true,
  },
  {
    label: 'Rounds waited per flag, unflagged included',
    show: (summary) => figure(summary.roundsWaitedPerFlag, 1),
    needsTruth: true,
  },
  { label: 'Success rate', show: (summary) => percent(summary.success) },
  { label: 'Weak flags in 100 rounds', show: (summary) => figure(summary.flagsPer100Rounds, 1) },
  {
    label: 'Of which on a mastered notion',
    show: (summary) => figure(summary.falseFlagsPer100Rounds, 1),
    needsTruth: true,
  },
  {
    label: 'Mastered notions shown as weak',
    show: (summary) => percent(summary.masteredShownWeak),
    needsTruth: true,
  },
];

const summaryOf = (run: Run, group?: string): Summary =>
  summarise(
    run.pupils.filter((pupil) => !group || pupil.group === group).map(({ tally }) => tally),
  );

function speedLines([app, ...baselines]: Run[]): string[] {
  const speeds = (
    measure: 'roundsToMaster' | 'roundsToFlag' | 'roundsWaitedPerFlag',
    group?: string,
  ): string[] => [
    '',
    ...baselines.map((run) =>
      figure(summaryOf(run, group)[measure] / summaryOf(app, group)[measure], 2, '×'),
    ),
  ];
  const groups = [...new Set(app.pupils.map(({ group }) => group))].sort();
  return [
    line('The app’s speed to flag, against', speeds('roundsWaitedPerFlag')),
    ...groups.map((group) => line(`  ${group}`, speeds('roundsWaitedPerFlag', group))),
    line('The same, flagged notions only', speeds('roundsToFlag')),
    line('The app’s speed to master, against', speeds('roundsToMaster')),
    ...groups.map((group) => line(`  ${group}`, speeds('roundsToMaster', group))),
  ];
}

/** A table with a column for each run, the app's first. */
export function report(
  grade: string,
  runs: Run[],
  { pupils, days, modes, pupilFile, family }: Options,
): string {
  const summaries = runs.map((run) => summaryOf(run));
  const spans = [...new Set(REPEAT_SPANS.map((span) => Math.min(span, days)))];
  return [
    `${grade}: ${pupils} simulated pupils (${pupilFile ?? `${family} settings`}), ${days} days of ${modes.join(', ')}`,
    line(
      '',
      runs.map((run) => run.name),
    ),
    ...ROWS.filter((row) => !pupilFile || !row.needsTruth).map((row) =>
      line(row.label, summaries.map(row.show)),
    ),
    ...spans.map((span) =>
      line(
        `Pupils with no repeat in ${span} days`,
        summaries.map((summary) => percent(summary.noRepeat(span))),
      ),
    ),
    ...(runs.length > 1 ? speedLines(runs) : []),
  ].join('\n');
}

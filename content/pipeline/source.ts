import { QUESTION_TYPES, type QuestionType } from '@/types/content';
import { attempt, refuse, type Fault, type Place } from './fault';
import { cleanLine } from './typography';

/** A template and the answers it applies to: exact ones, or patterns with `*`. */
export interface Rule {
  answers: string[];
  template: string;
}

const SETTINGS = ['prompt', 'say', 'then', 'needs', 'misordered'] as const;
const RULES = ['why', 'if', 'instead'] as const;
const LESSON_FIELDS = [
  'title',
  'period',
  'position',
  'worked',
  'step',
  'table',
  'rule',
  'check',
  'example',
  'allow',
  'terms',
] as const;
const FLAGS = ['capitals', 'heard', 'dictation'] as const;

type LessonField = (typeof LESSON_FIELDS)[number];

export type Wording = Partial<Record<(typeof SETTINGS)[number], string>> &
  Record<(typeof RULES)[number], Rule[]>;

export interface SourceLine extends Place {
  id?: string;
  body: string;
}

export interface SourceExercise extends SourceLine {
  type: QuestionType;
  difficulty: number;
  flags: (typeof FLAGS)[number][];
  wording: Wording;
  questions: SourceLine[];
}

export interface Source {
  file: string;
  lesson: Record<LessonField, SourceLine[]>;
  /** Wording set before the first exercise, which every exercise falls back on. */
  wording: Wording;
  exercises: SourceExercise[];
}

const ID_SUFFIX = / ?@([a-z0-9]{5})$/;
const FIELD = new RegExp(
  `^(?:(${[...LESSON_FIELDS, ...SETTINGS].join('|')})|(${RULES.join('|')})(?: ([^:]+?))?) ?: ?(.*)$`,
  'i',
);
/** One unaccented word and a colon, which no sentence opens with unless it has a capital and a space. */
const MISSPELT_FIELD = /^(?:[a-z]+ ?|[A-Za-z]+):/;
/** What editors turn `->` into. */
const ARROW = /[→➔➜⇒\uf0e0\uf0e8]|[–—]>|-->/g;

const noWording = (): Wording => ({ why: [], if: [], instead: [] });

const among = <T extends string>(names: readonly T[], word = ''): T | undefined =>
  names.find((name) => name.toLowerCase() === word.toLowerCase());

function readField(source: Source, match: RegExpMatchArray, place: Place): void {
  const [, plainName, ruleName, answers, value] = match;
  const name = plainName ?? ruleName;
  const exercise = source.exercises.at(-1);
  if (!value) refuse(`"${name}:" is empty`);
  if (exercise?.questions.length) refuse(`"${name}:" must come before the exercise's questions`);

  const { wording } = exercise ?? source;
  const [rule, setting] = [among(RULES, name), among(SETTINGS, name)];
  if (rule) wording[rule].push({ answers: answers?.split(/ ?, ?/) ?? ['*'], template: value });
  else if (setting) wording[setting] = value;
  else if (exercise) refuse(`"${name}:" must come before the first exercise`);
  else source.lesson[among(LESSON_FIELDS, name)!].push({ ...place, body: value });
}

function readHeading(line: SourceLine): SourceExercise {
  const [typeName, level, ...words] = line.body.replace(/^## ?/, '').split(' ');
  const type = among(QUESTION_TYPES, typeName);
  const flags = words.flatMap((word) => among(FLAGS, word) ?? []);
  if (!type || !/^[1-5]$/.test(level) || flags.length < words.length)
    refuse(
      `a heading reads "## <${QUESTION_TYPES.join('|')}> <1-5>", then any of ${FLAGS.join(', ')}`,
    );
  return { ...line, type, difficulty: Number(level), flags, wording: noWording(), questions: [] };
}

function readLine(source: Source, text: string, place: Place): void {
  const line = { ...place, id: text.match(ID_SUFFIX)?.[1], body: text.replace(ID_SUFFIX, '') };
  if (text.startsWith('#')) return void source.exercises.push(readHeading(line));

  const isQuestion = !!line.id || text.includes('[');
  const field = isQuestion ? null : text.match(FIELD);
  if (field) return readField(source, field, place);

  const exercise = source.exercises.at(-1);
  if (!exercise) refuse('this is neither a known field nor under an exercise heading');
  if (!isQuestion && MISSPELT_FIELD.test(text))
    refuse(`"${text.split(':')[0]}:" is not a known field`);
  exercise.questions.push({ ...line, body: line.body.replace(ARROW, '->') });
}

/** Reads the outline of one notion's file. Question lines are kept as written. */
export function readSource(file: string, text: string, faults: Fault[]): Source {
  const lesson = Object.fromEntries(LESSON_FIELDS.map((name) => [name, [] as SourceLine[]]));
  const source: Source = {
    file,
    lesson: lesson as Source['lesson'],
    wording: noWording(),
    exercises: [],
  };
  const lines = text.split(/\r\n|\r|\n/).map(cleanLine);

  const garbled = lines.findIndex((line) => /[\ufffd\p{Cc}]/u.test(line));
  if (garbled >= 0) {
    faults.push({
      file,
      line: garbled + 1,
      message: 'the file is not saved as UTF-8: save it again with that encoding',
    });
    return source;
  }

  lines.forEach((line, index) => {
    const place = { file, line: index + 1 };
    if (line !== '' && !line.startsWith('//'))
      attempt(place, faults, () => readLine(source, line, place));
  });
  return source;
}

/** An exercise's own lines come first, then those that stand above the first exercise. */
export function wordingOf({ wording: own }: SourceExercise, { wording: shared }: Source): Wording {
  const rules = RULES.map((name) => [name, [...own[name], ...shared[name]]]);
  return { ...shared, ...own, ...Object.fromEntries(rules) };
}

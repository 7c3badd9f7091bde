import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  GRADES,
  PERIODS,
  SUBJECTS,
  type BankFile,
  type Exercise,
  type Notion,
  type QuestionBody,
  type QuestionType,
} from '@/types/content';
import { attempt, formatFault, refuse, type Fault, type Place } from './fault';
import { readChoice, readHunt, readOrder, readTyped, type Context } from './questions';
import { readSort } from './sort';
import { readSource, type Source, type SourceLine } from './source';
import { typeset } from './typography';

export const SOURCES =
  process.env.CONTENT_SOURCES ?? path.relative(process.cwd(), path.join(__dirname, '../sources'));

const READERS: Record<QuestionType, (body: string, context: Context) => QuestionBody> = {
  mcq: readChoice,
  type: readTyped,
  findError: readHunt,
  order: readOrder,
  sort: readSort,
};

export interface Compiled {
  banks: BankFile[];
  sources: Source[];
  /** Where each notion, exercise and question was written, by id. */
  places: Map<string, Place>;
  faults: Fault[];
}

function readNotion({ file, lesson }: Source): Notion {
  const id = path.basename(file, '.txt');
  const [gradeName, subjectName] = id.split('.');
  const grade = GRADES.find((name) => name.toLowerCase() === gradeName);
  const subject = SUBJECTS.find((name) => name === subjectName);
  if (!grade || !subject) refuse('a file is named <grade>.<subject>.<notion>.txt');
  if (lesson.title.length !== 1 || lesson.check.length !== 1)
    refuse('a lesson has one "title:" and one "check:"');
  if (lesson.position.length !== 1 || !/^\d+$/.test(lesson.position[0].body))
    refuse('a lesson has one "position:", a whole number');
  const period = PERIODS.find((number) => `${number}` === lesson.period[0]?.body);
  if (!period) refuse('a lesson has one "period:", from 1 to 5');
  if (lesson.rule.length < 1 || lesson.example.length < 3)
    refuse('a lesson has a "rule:" and three "example:" lines or more');
  const set = (lines: SourceLine[]): string[] => lines.map((line) => typeset(line.body));
  return {
    id,
    grade,
    subject,
    title: set(lesson.title)[0],
    period,
    ruleText: set(lesson.rule).join('\n\n'),
    check: set(lesson.check)[0],
    examples: set(lesson.example),
  };
}

function readExercises(
  source: Source,
  notion: Notion,
  { places, faults }: Pick<Compiled, 'places' | 'faults'>,
): Exercise[] {
  const claim = (line: SourceLine): string => {
    const id = line.id ?? refuse('no id: run "npm run content:ids"');
    const taken = places.get(id);
    if (taken)
      refuse(
        `the id @${id} is also at ${taken.file}:${taken.line}; remove it from the newer line and run "npm run content:ids"`,
      );
    places.set(id, line);
    return id;
  };
  return source.exercises.flatMap((exercise) => {
    const own = exercise.wording;
    const wording = {
      prompt: own.prompt ?? source.wording.prompt,
      why: [...own.why, ...source.wording.why],
      if: [...own.if, ...source.wording.if],
    };
    const id = attempt(exercise, faults, () =>
      exercise.questions.length ? claim(exercise) : refuse('the exercise has no question'),
    );
    const questions = exercise.questions.flatMap(
      (line) =>
        attempt(line, faults, () =>
          READERS[exercise.type](line.body, { id: claim(line), notion, exercise, wording }),
        ) ?? [],
    );
    return id
      ? [
          {
            id,
            notionId: notion.id,
            type: exercise.type,
            difficulty: exercise.difficulty,
            questions,
          },
        ]
      : [];
  });
}

export function compile(texts: Record<string, string>): Compiled {
  const faults: Fault[] = [];
  const places = new Map<string, Place>();
  const banks = GRADES.map((grade): BankFile => ({ grade, notions: [], exercises: [] }));
  const position = (source: Source): number => Number(source.lesson.position[0]?.body) || 0;
  const sources = Object.entries(texts)
    .map(([file, text]) => readSource(file, text, faults))
    .sort((a, b) => position(a) - position(b));
  for (const source of sources) {
    const top = { file: source.file, line: 1 };
    const notion = attempt(top, faults, () => readNotion(source));
    if (!notion) continue;
    places.set(notion.id, top);
    const bank = banks[GRADES.indexOf(notion.grade)];
    bank.notions.push(notion);
    bank.exercises.push(...readExercises(source, notion, { places, faults }));
  }
  return { banks, sources, places, faults };
}

export function readSourceFiles(folder: string = SOURCES): Record<string, string> {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.txt'))
    .sort();
  return Object.fromEntries(
    names.map((name) => [path.join(folder, name), readFileSync(path.join(folder, name), 'utf8')]),
  );
}

/** The five grades, straight from the sources. Throws on any fault. */
export function compileBanks(): BankFile[] {
  const { banks, faults } = compile(readSourceFiles());
  if (faults.length) throw new Error(faults.map(formatFault).join('\n'));
  return banks;
}

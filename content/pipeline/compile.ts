import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  GRADES,
  type BankFile,
  type Exercise,
  type Notion,
  type Period,
  type QuestionBody,
  type QuestionType,
} from '@/types/content';
import { forBeginners } from './beginners';
import { attempt, formatFault, refuse, type Fault, type Place } from './fault';
import { notionNamed, readNotion } from './notion';
import { readOrder } from './order';
import type { Context } from './present';
import { readChoice, readHunt, readTyped } from './questions';
import { readSort } from './sort';
import { readSource, wordingOf, type Source, type SourceLine } from './source';

export const SOURCES =
  process.env.CONTENT_SOURCES ?? path.relative(process.cwd(), path.join(__dirname, '../sources'));

const READERS: Record<QuestionType, (body: string, context: Context) => QuestionBody> = {
  mcq: readChoice,
  type: readTyped,
  findError: readHunt,
  order: readOrder,
  sort: readSort,
};

const NEEDS = / ~([\w.-]+)$/;

export interface Compiled {
  banks: BankFile[];
  sources: Source[];
  /** Where each notion, exercise and question was written, by id. */
  places: Map<string, Place>;
  faults: Fault[];
}

function claimId(line: SourceLine, places: Compiled['places']): string {
  const id = line.id ?? refuse('no id: run "npm run content:ids"');
  const taken = places.get(id);
  if (taken)
    refuse(
      `the id @${id} is also at ${taken.file}:${taken.line}; remove it from the newer line and run "npm run content:ids"`,
    );
  places.set(id, line);
  return id;
}

function readQuestion(body: string, context: Context, grade: BankFile): QuestionBody {
  const { notion, exercise, wording } = context;
  const needed = [wording.needs, body.match(NEEDS)?.[1]].flatMap((name) =>
    name ? notionNamed(name, grade.notions).period : [],
  );
  const read = READERS[exercise.type](body.replace(NEEDS, ''), context);
  const question = notion.grade === 'CP' ? forBeginners(read, notion.period) : read;

  const period = Math.max(notion.period, question.period ?? 1, ...needed) as Period;
  const { period: _, ...inNotionPeriod } = question;
  return period > notion.period ? { ...question, period } : inNotionPeriod;
}

function readExercises(
  source: Source,
  notion: Notion,
  grade: BankFile,
  { places, faults }: Compiled,
): Exercise[] {
  return source.exercises.flatMap((exercise) => {
    const wording = wordingOf(exercise, source);
    const id = attempt(exercise, faults, () =>
      exercise.questions.length
        ? claimId(exercise, places)
        : refuse('the exercise has no question'),
    );
    const questions = exercise.questions.flatMap((line) => {
      const read = (): QuestionBody =>
        readQuestion(line.body, { id: claimId(line, places), notion, exercise, wording }, grade);
      return attempt(line, faults, read) ?? [];
    });
    const { type, difficulty } = exercise;
    return id ? { id, notionId: notion.id, type, difficulty, questions } : [];
  });
}

const rankOf = ({ lesson }: Source, field: 'period' | 'position'): number =>
  Number(lesson[field][0]?.body) || 0;

export function compile(texts: Record<string, string>): Compiled {
  const faults: Fault[] = [];
  const places = new Map<string, Place>();
  const banks = GRADES.map((grade): BankFile => ({ grade, notions: [], exercises: [] }));
  const sources = Object.entries(texts)
    .map(([file, text]) => readSource(file, text, faults))
    .sort(
      (a, b) =>
        rankOf(a, 'period') - rankOf(b, 'period') || rankOf(a, 'position') - rankOf(b, 'position'),
    );
  const compiled = { banks, sources, places, faults };

  // Every lesson comes first, since a question may name a later notion.
  const lessons = sources.flatMap((source) => {
    const top = { file: source.file, line: 1 };
    const notion = attempt(top, faults, () => readNotion(source));
    if (!notion) return [];
    const grade = banks[GRADES.indexOf(notion.grade)];
    places.set(notion.id, top);
    grade.notions.push(notion);
    return { source, notion, grade };
  });

  for (const { source, notion, grade } of lessons) {
    for (const line of source.lesson.terms)
      notion.termsTaughtBy = attempt(line, faults, () => notionNamed(line.body, grade.notions).id);
    grade.exercises.push(...readExercises(source, notion, grade, compiled));
  }
  return compiled;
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

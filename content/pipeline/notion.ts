import path from 'node:path';
import { GRADES, PERIODS, SUBJECTS, type Conjugation, type Notion } from '@/types/content';
import { refuse } from './fault';
import type { Source, SourceLine } from './source';
import { typeset } from './typography';

const set = (lines: SourceLine[]): string[] => lines.map((line) => typeset(line.body));

function readTable({ body }: SourceLine): Conjugation {
  const [title, ...rows] = body.split('|').map(typeset);
  if (rows.length < 2) refuse('a "table:" has a title, then two forms or more, each after a bar');
  return { title, rows };
}

/** The lesson at the top of a file. */
export function readNotion({ file, lesson }: Source): Notion {
  const id = path.basename(file, '.txt');
  const [gradeName, subjectName] = id.split('.');
  const grade = GRADES.find((name) => name.toLowerCase() === gradeName);
  const subject = SUBJECTS.find((name) => name === subjectName);
  const period = PERIODS.find((number) => `${number}` === lesson.period[0]?.body);

  if (!grade || !subject) refuse('a file is named <grade>.<subject>.<notion>.txt');
  if (lesson.title.length !== 1 || lesson.check.length !== 1)
    refuse('a lesson has one "title:" and one "check:"');
  if (lesson.position.length !== 1 || !/^\d+$/.test(lesson.position[0].body))
    refuse('a lesson has one "position:", a whole number');
  if (!period) refuse('a lesson has one "period:", from 1 to 5');
  if (lesson.rule.length < 1 || lesson.example.length < 3)
    refuse('a lesson has a "rule:" and three "example:" lines or more');

  return {
    id,
    grade,
    subject,
    title: set(lesson.title)[0],
    period,
    worked: { example: set(lesson.worked)[0] ?? '', steps: set(lesson.step) },
    tables: lesson.table.map(readTable),
    ruleText: set(lesson.rule).join('\n\n'),
    check: set(lesson.check)[0],
    examples: set(lesson.example),
  };
}

/** The notion that a file names, by its id or by the end of it. */
export function notionNamed(name: string, notions: Notion[]): Notion {
  const found = notions.filter(({ id }) => `.${id}`.endsWith(`.${name.toLowerCase()}`));
  if (found.length === 0) refuse(`no notion of this grade is named "${name}"`);
  if (found.length > 1) refuse(`"${name}" could be ${found.map(({ id }) => id).join(' or ')}`);
  return found[0];
}

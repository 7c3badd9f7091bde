import { QUESTION_TYPES, type QuestionType } from '@/types/content';
import { attempt, refuse, type Fault, type Place } from './fault';
import { cleanLine } from './typography';

/** A template and the answers it applies to: exact ones, or patterns with `*`. */
export interface Rule {
  keys: string[];
  template: string;
}

export interface Wording {
  prompt?: string;
  why: Rule[];
  if: Rule[];
}

export interface SourceLine extends Place {
  id?: string;
  body: string;
}

export interface SourceExercise extends SourceLine {
  type: QuestionType;
  difficulty: number;
  exactCase: boolean;
  wording: Wording;
  questions: SourceLine[];
}

const LESSON_FIELDS = ['title', 'period', 'position', 'rule', 'check', 'example', 'allow'] as const;
type LessonField = (typeof LESSON_FIELDS)[number];

export interface Source {
  file: string;
  lesson: Record<LessonField, SourceLine[]>;
  /** Wording set before the first exercise, which every exercise falls back on. */
  wording: Wording;
  exercises: SourceExercise[];
}

const ID_SUFFIX = / ?@([a-z0-9]{5})$/;
const FIELD = new RegExp(`^(${LESSON_FIELDS.join('|')}|prompt|why|if)(?: ([^:]+?))? ?: ?(.*)$`);
const HEADING = new RegExp(`^## ?(${QUESTION_TYPES.join('|')}) ([1-5])( capitals)?$`);

function readField(source: Source, [, name, keys, value]: RegExpMatchArray, place: Place): void {
  const exercise = source.exercises.at(-1);
  if (!value) refuse(`"${name}:" is empty`);
  if (exercise?.questions.length) refuse(`"${name}:" must come before the exercise's questions`);
  const { wording } = exercise ?? source;
  if (name === 'why' || name === 'if')
    wording[name].push({ keys: keys?.split(/ ?, ?/) ?? ['*'], template: value });
  else if (keys) refuse(`"${name}:" takes nothing before its colon`);
  else if (name === 'prompt') wording.prompt = value;
  else if (exercise) refuse(`"${name}:" must come before the first exercise`);
  else source.lesson[name as LessonField].push({ ...place, body: value });
}

function readLine(source: Source, text: string, place: Place): void {
  if (/[\ufffd\p{Cc}]/u.test(text)) refuse('the file is not saved as UTF-8');
  const line = { ...place, id: text.match(ID_SUFFIX)?.[1], body: text.replace(ID_SUFFIX, '') };
  const field = text.match(FIELD);
  if (text.startsWith('##')) {
    const [, type, level, capitals] =
      line.body.match(HEADING) ??
      refuse(`a heading reads "## <${QUESTION_TYPES.join('|')}> <1-5>"`);
    const wording = { why: [], if: [] };
    source.exercises.push({
      ...line,
      type: type as QuestionType,
      difficulty: Number(level),
      exactCase: !!capitals,
      wording,
      questions: [],
    });
  } else if (field) readField(source, field, place);
  else
    (
      source.exercises.at(-1) ??
      refuse('this is neither a known field nor under an exercise heading')
    ).questions.push(line);
}

/** Reads the outline of one notion's file. Question lines are kept as written. */
export function readSource(file: string, text: string, faults: Fault[]): Source {
  const source: Source = {
    file,
    lesson: { title: [], period: [], position: [], rule: [], check: [], example: [], allow: [] },
    wording: { why: [], if: [] },
    exercises: [],
  };
  text
    .split(/\r\n|\r|\n/)
    .map(cleanLine)
    .forEach((line, index) => {
      const place = { file, line: index + 1 };
      if (line !== '' && !line.startsWith('//'))
        attempt(place, faults, () => readLine(source, line, place));
    });
  return source;
}

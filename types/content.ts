export const GRADES = ['CP', 'CE1', 'CE2', 'CM1', 'CM2'] as const;
export type Grade = (typeof GRADES)[number];

export const SUBJECTS = [
  'spelling',
  'grammar',
  'conjugation',
  'homophones',
  'agreement',
  'vocabulary',
] as const;
export type Subject = (typeof SUBJECTS)[number];

export const QUESTION_TYPES = ['mcq', 'order', 'findError', 'sort', 'type'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export const WORD_CLASSES = ['nom', 'verbe', 'adjectif'] as const;
export type WordClass = (typeof WORD_CLASSES)[number];

export const LEVELS = [1, 2, 3, 4, 5] as const;

/** The five parts of the school year, from 1 September. */
export const PERIODS = [1, 2, 3, 4, 5] as const;
export type Period = (typeof PERIODS)[number];

/** A text that may cite words, letters and sounds: see `domain/questions/markup.ts`. */
export type Marked = string;

export interface Conjugation {
  title: string;
  /** One form a row, with its ending in bold. */
  rows: Marked[];
}

export interface Notion {
  id: string;
  grade: Grade;
  subject: Subject;
  title: string;
  period: Period;
  /** One sentence or word, and the steps that solve it. */
  worked: { example: Marked; steps: Marked[] };
  tables: Conjugation[];
  /** Paragraphs, with a blank line between them. */
  ruleText: Marked;
  /** The teacher's check. */
  check: Marked;
  examples: Marked[];
  /** For sorts: the notion that teaches the three terms. Until it opens, the bins use plain words. */
  termsTaughtBy?: string;
}

/** Start and end in a string. */
export type TextRange = [number, number];

interface Shown {
  id: string;
  prompt: Marked;
  /** What the child reads, with `___` for a blank. May be empty. */
  text: string;
  /** Emoji drawn above the text. */
  picture?: string;
  /** A cue shown in brackets after the text, such as the verb to conjugate. */
  hint?: string;
  /** The words of `text` that the prompt asks about. */
  target?: TextRange;
  /** Set when the question waits for a later period than its notion's. */
  period?: Period;
  explanation: Marked;
  solution: string;
}

interface Voiced {
  /** What the voice says after the instruction. `{solution}` and `{text}` stand for those fields. */
  heard?: Marked;
  /** The voice goes on to say each choice, tile or card. */
  readsChoices?: true;
  /** The name of each choice that is a picture alone. */
  pictureNames?: Record<string, string>;
  /** What the voice says once the question is answered, when that is not the solution. */
  saidAnswer?: Marked;
  /** Set when the question must be heard: what a child who can't listen sees for a moment. */
  glimpse?: string;
  /** A word heard and written whole. Once missed, it comes back until it is right. */
  dictation?: true;
}

/** What to say about each foreseen wrong answer. */
export interface Replies {
  /** Put before the explanation. */
  remarks: Record<string, Marked>;
  /** Given in place of the explanation. */
  ownReasons?: Record<string, Marked>;
}

interface Choice extends Replies {
  type: 'mcq';
  choices: string[];
  answer: string;
}

interface Typed extends Replies {
  type: 'type';
  answer: string[];
  exactCase?: true;
  /** The letters of the first answer that are easy to get wrong. */
  hardSpot?: TextRange;
  /** The few letters that a beginner gets in place of the keys. */
  letterTiles?: string[];
}

interface Hunt {
  type: 'findError';
  choices: string[];
  answer: string;
  repair: string;
}

interface Puzzle extends Replies {
  type: 'order';
  /** Every tile, spare ones included. */
  choices: string[];
  answer: string[];
  otherOrders: string[][];
  separator: string;
  /** The spare tiles, and the tile whose wrong forms they are. */
  spare?: { tiles: string[]; rightTile: string };
  /** The rule of word order, for a child who has the right tiles and misplaced one. */
  orderReason?: Marked;
}

interface Sort {
  type: 'sort';
  choices: string[];
  answer: WordClass[];
  reasons: Marked[];
}

export type QuestionBody = Shown & Voiced & (Choice | Typed | Hunt | Puzzle | Sort);

export interface Exercise {
  id: string;
  notionId: string;
  type: QuestionType;
  difficulty: number;
  questions: QuestionBody[];
}

export type Question = QuestionBody & {
  exerciseId: string;
  notionId: string;
  grade: Grade;
  subject: Subject;
  difficulty: number;
  period: Period;
};

export type QuestionOf<T extends QuestionType> = Extract<Question, { type: T }>;

/** One grade's bundled JSON. Notions are in teaching order. */
export interface BankFile {
  grade: Grade;
  notions: Notion[];
  exercises: Exercise[];
}

/** A choice, a tapped word or a typed word; or the tiles in order, or each word's bin. */
export type Given = string | string[];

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

export interface Notion {
  id: string;
  grade: Grade;
  subject: Subject;
  title: string;
  period: Period;
  /** Markdown. */
  ruleText: string;
  /** The teacher's check, in markdown. */
  check: string;
  examples: string[];
}

interface Shown {
  id: string;
  prompt: string;
  /** What the child reads, with `___` for a blank. May be empty. */
  text: string;
  /** Emoji drawn above the text. */
  picture?: string;
  /** A cue shown in brackets after the text, such as the verb to conjugate. */
  hint?: string;
  /** Start and end, in `text`, of the words that the prompt asks about. */
  target?: [number, number];
  /** Set when the question waits for a later period than its notion's. */
  period?: Period;
  /** A word heard and written whole. Once missed, it comes back until it is right. */
  dictation?: true;
  explanation: string;
  solution: string;
}

/** What to say about one foreseen wrong answer, before the explanation. */
type Remarks = Record<string, string>;

export type QuestionBody = Shown &
  (
    | { type: 'mcq'; choices: string[]; answer: string; remarks: Remarks }
    | { type: 'type'; answer: string[]; remarks: Remarks; exactCase?: true }
    | { type: 'findError'; choices: string[]; answer: string; repair: string }
    | {
        type: 'order';
        choices: string[];
        answer: string[];
        otherOrders: string[][];
        separator: string;
      }
    | { type: 'sort'; choices: string[]; answer: WordClass[]; reasons: string[] }
  );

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

import type { Subject, WordClass } from '@/types/content';
import type { Mode } from '@/types/play';
import type { ColorName } from './theme';

export const MODE_BADGES = {
  daily: { icon: 'flame', color: 'orange' },
  road: { icon: 'map', color: 'hero' },
  timed: { icon: 'stopwatch', color: 'orange' },
  puzzle: { icon: 'extension-puzzle', color: 'blue' },
  sort: { icon: 'file-tray-stacked', color: 'purple' },
  hunt: { icon: 'search', color: 'teal' },
  quiz: { icon: 'bulb', color: 'pink' },
  practice: { icon: 'barbell', color: 'hero' },
  duel: { icon: 'people', color: 'indigo' },
} as const satisfies Record<Mode, { icon: string; color: ColorName }>;

export const SUBJECT_BADGES = {
  spelling: { icon: 'pencil', color: 'hero' },
  grammar: { icon: 'shapes', color: 'blue' },
  conjugation: { icon: 'time', color: 'orange' },
  homophones: { icon: 'ear', color: 'purple' },
  agreement: { icon: 'link', color: 'teal' },
  vocabulary: { icon: 'bulb', color: 'pink' },
} as const satisfies Record<Subject, { icon: string; color: ColorName }>;

interface BinLook {
  picture: string;
  tone: 'info' | 'warm' | 'plum';
  /** What the voice calls it. */
  name: string;
  question: string;
  model: string;
}

/** The three bins of a word sort. For a beginner, a question and a model stand in for the grammar term. */
export const BINS: Record<WordClass, BinLook> = {
  nom: {
    picture: '🐱',
    tone: 'info',
    name: 'Boîte bleue',
    question: 'C’est qui\u00a0? C’est quoi\u00a0?',
    model: 'un chat',
  },
  verbe: {
    picture: '🏃',
    tone: 'warm',
    name: 'Boîte jaune',
    question: 'On fait quoi\u00a0?',
    model: 'sauter',
  },
  adjectif: {
    picture: '🎨',
    tone: 'plum',
    name: 'Boîte rose',
    question: 'C’est comment\u00a0?',
    model: 'petit',
  },
};

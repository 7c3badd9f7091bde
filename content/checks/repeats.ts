import { wordsOf } from '@/domain/common/text';
import type { Notion, Question } from '@/types/content';
import { rightText } from './texts';

const LONG_SENTENCE = 5;

/** The words of a sentence in lower case, with every first name made the same. */
function fingerprint(text: string, isName: (word: string) => boolean): string[] {
  return wordsOf(text.replace(/\*/g, '')).map((word) => (isName(word) ? '§' : word.toLowerCase()));
}

function taskOf(question: Question, words: string[]): string {
  const showsOnlyChoices =
    question.type === 'sort' || (question.type === 'mcq' && words.length === 0);
  const shown = showsOnlyChoices ? [...question.choices].sort() : [question.picture, question.hint];
  const asked =
    question.type === 'mcq' || question.type === 'type'
      ? [
          question.prompt,
          question.solution === rightText(question) ? question.answer : question.solution,
        ]
      : [];
  return JSON.stringify([question.type, words, shown, asked, question.glimpse]);
}

export interface Repeats {
  /** Each repeated question's id, with the id of the question or lesson that it repeats. */
  twins: [string, string][];
  /** Long sentences that differ from another by a single word, out of all long sentences. */
  nearTwins: string[];
  longSentences: number;
}

export function findRepeats(
  notions: Notion[],
  questions: Question[],
  isName: (word: string) => boolean,
): Repeats {
  const firstUse = new Map<string, string>();
  for (const { id, examples } of notions)
    for (const example of examples) firstUse.set(fingerprint(example, isName).join(' '), id);
  const examples = new Set(firstUse.keys());
  const twins: [string, string][] = [];
  const byGap = new Map<string, string[]>();
  let longSentences = 0;

  for (const question of questions) {
    const words = fingerprint(rightText(question), isName);
    const sentence = words.join(' ');
    const isLong = words.length >= LONG_SENTENCE;
    const keys = [
      taskOf(question, words),
      ...(isLong || (words.length > 2 && examples.has(sentence)) ? [sentence] : []),
    ];
    const earlier = keys.map((key) => firstUse.get(key)).find(Boolean);
    if (earlier) twins.push([question.id, earlier]);
    else for (const key of keys) firstUse.set(key, question.id);
    if (!isLong) continue;
    longSentences++;
    for (let gap = 0; gap < words.length; gap++) {
      const key = words.map((word, i) => (i === gap ? '_' : word)).join(' ');
      byGap.set(key, [...(byGap.get(key) ?? []), question.id]);
    }
  }
  return {
    twins,
    nearTwins: [...new Set([...byGap.values()].filter((ids) => ids.length > 1).flat())],
    longSentences,
  };
}

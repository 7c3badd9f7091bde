import { readFileSync } from 'node:fs';
import path from 'node:path';
import { loadModule } from 'hunspell-asm';
import { BLANK, wordsOf } from '@/domain/common/text';
import type { Question } from '@/types/content';
import { rightText } from './texts';

export type IsWord = (word: string) => boolean;

const LONGEST_SYLLABLE = 3;

export async function loadDictionary(): Promise<IsWord> {
  const hunspell = await loadModule();
  const folder = path.dirname(require.resolve('dictionary-fr'));
  const mount = (name: string): string =>
    hunspell.mountBuffer(readFileSync(path.join(folder, name)), name);
  const speller = hunspell.create(mount('index.aff'), mount('index.dic'));

  const known = new Map<string, boolean>();
  return (word) => {
    if (!known.has(word)) known.set(word, speller.spell(word));
    return known.get(word)!;
  };
}

export function unknownWords(text: string, isWord: IsWord): string[] {
  const isCompound = (word: string): boolean =>
    word.split(/[-’]/).every((part) => part.length < 2 || isWord(part));
  return wordsOf(text).filter((word) => !isWord(word) && !isCompound(word));
}

/** Every word that a question shows as correct. Its prose is checked as the voice says it. */
export function* checkShownWords(question: Question, isWord: IsWord): Generator<string> {
  const shown = question.text.includes(BLANK)
    ? rightText(question)
    : rightText(question).replace(/«[^«»]*»|(?<!\p{L})-\p{L}+|\p{L}+-(?!\p{L})/gu, ' ');
  const isSyllable = question.grade === 'CP' && shown.length <= LONGEST_SYLLABLE;
  const cards = question.type === 'sort' ? question.choices : [];

  for (const word of unknownWords([isSyllable ? '' : shown, ...cards].join(' '), isWord))
    yield `"${word}" is not in the dictionary (a right word can go on an "allow:" line)`;
}

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { loadModule } from 'hunspell-asm';
import { BLANK, wordsOf } from '@/domain/common/text';
import type { Question } from '@/types/content';
import { explanationsOf, rightText } from './texts';

export type IsWord = (word: string) => boolean;

export async function loadDictionary(): Promise<IsWord> {
  const hunspell = await loadModule();
  const folder = path.dirname(require.resolve('dictionary-fr'));
  const mount = (name: string): string =>
    hunspell.mountBuffer(readFileSync(path.join(folder, name)), name);
  const speller = hunspell.create(mount('index.aff'), mount('index.dic'));
  return (word) => speller.spell(word);
}

/** Quotations and emphasis hold letters, endings and wrong forms; so do endings written after a hyphen. */
export const withoutMentions = (text: string): string =>
  text
    .replace(
      /«[^«»]*»|\*\*(?=[^*]{1,7}\*\*)[^*]*\*\*(?!\p{L})(?<!\p{L}\*\*[^*]*\*\*)|(?<!\p{L})-\p{L}+-?|\p{L}+-(?!\p{L})/gu,
      ' ',
    )
    .replace(/\*/g, '');

export function* checkWords(text: string, isWord: IsWord): Generator<string> {
  for (const word of wordsOf(text)) {
    if (!isWord(word) && !word.split(/[-’]/).every((part) => part.length < 2 || isWord(part)))
      yield `"${word}" is not in the dictionary (a right word can go on an "allow:" line)`;
  }
}

/** Every word that a question presents as correct. */
export function correctTexts(question: Question): string[] {
  const detachedAnswer =
    (question.type === 'mcq' || question.type === 'type') && !question.text.includes(BLANK)
      ? question.solution
      : '';
  const prose = [
    question.prompt,
    question.hint ?? '',
    detachedAnswer,
    ...explanationsOf(question),
  ].map(withoutMentions);
  return [
    question.text.includes(BLANK) ? rightText(question) : withoutMentions(rightText(question)),
    ...(question.type === 'sort' ? question.choices : []),
    ...prose,
  ];
}

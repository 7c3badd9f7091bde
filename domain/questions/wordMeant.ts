import { diffChars } from 'diff';
import { wordAround } from '../common/text';

/** The word that a child meant in a blank: they may have typed the missing letters, or the whole word. */
export function wordMeant(text: string, typed: string, filling: string): string {
  const right = wordAround(text, filling).toLowerCase();
  const lettersApart = (word: string): number =>
    diffChars(word.toLowerCase(), right).reduce(
      (sum, { added, removed, count }) => sum + (added || removed ? count : 0),
      0,
    );
  const inPlace = wordAround(text, typed);
  return typed.length > filling.length && lettersApart(typed) < lettersApart(inPlace)
    ? typed
    : inPlace;
}

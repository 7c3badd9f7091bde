import { foldTyping, stripAccents } from '../common/text';
import type { Child } from '../saves';

interface Named {
  nickname: string;
}

const folded = ({ nickname }: Named): string => stripAccents(foldTyping(nickname)).toLowerCase();

/** Those who would be read as the same name, in the order given. */
const namesakesOf = <T extends Named>(one: Named, all: T[]): T[] =>
  all.filter((other) => folded(other) === folded(one));

/** The nickname, with its place among namesakes if it has any: « Léa (2) ». `one` is in `all`. */
export function numberedName<T extends Named>(one: T, all: T[]): string {
  const namesakes = namesakesOf(one, all);
  return namesakes.length > 1 ? `${one.nickname} (${namesakes.indexOf(one) + 1})` : one.nickname;
}

/** A name that no sibling shares: the nickname, with the grade or a number if need be. */
export function nameAmong(child: Child, children: Child[]): string {
  const family = children.map((other) => (other.id === child.id ? child : other));
  const namesakes = namesakesOf(child, family);
  const gradesDiffer = new Set(namesakes.map(({ grade }) => grade)).size === namesakes.length;
  return namesakes.length > 1 && gradesDiffer
    ? `${child.nickname} (${child.grade})`
    : numberedName(child, family);
}

import { hashText } from '@/domain/common/random';
import type { Fault } from './fault';
import { readSource } from './source';

const ID_LENGTH = 5;

/** Every id in these texts. */
export const idsIn = (texts: string[]): Set<string> =>
  new Set(
    texts.flatMap((text) => Array.from(text.matchAll(/@([a-z0-9]{5})\b/g), (match) => match[1])),
  );

/** Gives a new id to each exercise and question that has none, and adds it to `taken`. Ids say nothing of the grade, since duels upload them. */
export function stampIds(
  file: string,
  text: string,
  taken: Set<string>,
  faults: Fault[] = [],
): string {
  const lineBreak = text.match(/\r\n|\r|\n/)?.[0];
  const lines = text.split(/\r\n|\r|\n/);
  const faultsBefore = faults.length;
  const source = readSource(file, text, faults);
  // A file that could not be read whole is never rewritten.
  if (faults.length > faultsBefore) return text;

  const unnamed = source.exercises
    .flatMap((exercise) => [exercise, ...exercise.questions])
    .filter((line) => !line.id);
  for (const { line, body } of unnamed) {
    let id = `${file}${line}${body}`;
    do id = (hashText(id) % 36 ** ID_LENGTH).toString(36).padStart(ID_LENGTH, '0');
    while (taken.has(id));
    taken.add(id);
    lines[line - 1] = `${lines[line - 1].trimEnd()} @${id}`;
  }
  return unnamed.length ? lines.join(lineBreak) : text;
}

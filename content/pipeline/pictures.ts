import { readFileSync } from 'node:fs';
import path from 'node:path';
import { splitPicture } from '@/domain/questions/pictures';
import { cleanLine } from './typography';

/** Editors add or drop the selector that asks for an emoji's coloured form. */
export const bareEmoji = (picture: string): string => picture.replace(/\ufe0f/g, '');

const NAMES = new Map(
  readFileSync(path.join(__dirname, '../pictures.txt'), 'utf8')
    .split('\n')
    .map((line) => splitPicture(cleanLine(line)))
    .flatMap(({ picture, words }) => (picture ? [[bareEmoji(picture), words] as const] : [])),
);

/** The name that `content/pictures.txt` gives to one picture. */
export const pictureName = (picture = ''): string | undefined => NAMES.get(bareEmoji(picture));

/** A choice's words, or its picture's name if it has none. */
export function nameOf(choice: string): string {
  const { picture, words } = splitPicture(choice);
  return words || (pictureName(picture) ?? choice);
}

import { curlApostrophes, NBSP } from '@/domain/common/text';

/** Makes a source line the same whatever editor saved it. */
export const cleanLine = (line: string): string =>
  curlApostrophes(line.normalize('NFC')).replace(/\s+/g, ' ').trim();

/** Sets French spacing, so that writers type plain spaces. */
export function typeset(text: string): string {
  return text
    .replace(/\.\.\./g, '…')
    .replace(/\s+/g, ' ')
    .replace(/(?<=[^\s?!(]) ?([?!:;»])/g, `${NBSP}$1`)
    .replace(/([?!]) ?»/g, `$1${NBSP}»`)
    .replace(/« ?/g, `«${NBSP}`)
    .trim();
}

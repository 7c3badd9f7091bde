export const NICKNAME_LIMIT = 20;
/** Marks and joiners take no place of their own, so the stored length is bounded apart. */
const STORED_LIMIT = 120;

export type NicknameFault = 'blank' | 'tooLong';

/** Removes stray spaces, control characters and direction overrides. */
export const cleanNickname = (typed: string): string =>
  typed
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\u200b\u202a-\u202e\u2066-\u2069]/gu, '')
    .replace(/ +/g, ' ')
    .trim();

/** Some of these count as letters, such as the Hangul filler U+3164. */
export const withoutInvisibles = (text: string): string =>
  text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');

export function nicknameFault(typed: string): NicknameFault | null {
  const nickname = cleanNickname(typed);
  if (!/\p{L}/u.test(withoutInvisibles(nickname))) return 'blank';
  const { length } = [...nickname.replace(/[\p{M}\p{Cf}]/gu, '').trim()];
  return length > NICKNAME_LIMIT || nickname.length > STORED_LIMIT ? 'tooLong' : null;
}

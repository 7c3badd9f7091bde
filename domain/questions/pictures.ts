const PICTURE_PART = String.raw`\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|[\d#]\ufe0f?\u20e3|[\u200d\ufe0f]`;
const ANY_PICTURE = new RegExp(PICTURE_PART, 'gu');
const LEADING_PICTURE = new RegExp(`^(?:(?:${PICTURE_PART}) ?)+`, 'u');

export const withoutPictures = (text: string): string => text.replace(ANY_PICTURE, '');

/** Separates the emoji that open a text from the words that follow. */
export function splitPicture(text: string): { picture?: string; words: string } {
  const picture = text.match(LEADING_PICTURE)?.[0];
  return { picture: picture?.trim(), words: text.slice(picture?.length ?? 0) };
}

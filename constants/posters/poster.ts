import type { ColorName } from '../theme';

/**
 * An ad that ships in the app. Children read it, so its facts are true, and it has no price or link,
 * and never urges buying or asking a parent. Type plain spaces: no-break ones are set on display.
 */
export interface Poster {
  id: string;
  color: ColorName;
  /** The emoji at its heart: Emoji 3.0 or older, which Android 7 can draw. */
  picture: string;
  /** Three short words on the cards that fan out under it. */
  cards: [string, string, string];
  headline: string;
  body: string;
}

import { stripAccents } from '../common/text';
import { withoutInvisibles } from './nickname';

/** Enough for a year or a class's name. */
const MOST_DIGITS = 4;

const NUMBER_WORD = '(zero|un|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|onze|douze|vingt)';

/** Read in lower case, without accents. */
const PATTERNS = [
  // Handles, mail and web addresses.
  /[@#_:/\\]/,
  /\.(fr|com|net|org|be|ch|ca|io|gg|tv)\b/,
  /\b(snap|insta|www|tel)\b/,
  /snapchat|instagram|tiktok|whatsapp|discord|telegram|facebook|youtube|roblox|gmail|hotmail/,
  // Streets. « Rue » alone, or with an initial, is a first name.
  /\d.*\b(rue|av|bd|allee|place|route|chemin|quai)\b/,
  /\b(rue|avenue|boulevard|impasse) \p{L}{2}/u,
  // A phone number in words.
  new RegExp(`(${NUMBER_WORD}[ -]*){3}`),
];

/** Whether a nickname could tell classmates how to reach someone outside the app. */
export function hasContactDetails(nickname: string): boolean {
  const plain = withoutInvisibles(stripAccents(nickname.normalize('NFKC'))).toLowerCase();
  const digits = plain.match(/\p{N}/gu) ?? [];
  return digits.length > MOST_DIGITS || PATTERNS.some((pattern) => pattern.test(plain));
}

import { I18n } from 'i18n-js';
import { wordingIn, type Language, type WordingKey } from '@/constants/wording';
import { NBSP } from '@/domain/common/text';

export type Translate = (key: WordingKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ fr: wordingIn('fr'), en: wordingIn('en') });
i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);
// One pass, so that a nickname is never read as a placeholder.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (__, name: string) => String(values[name]));

/** Keeps French punctuation on the line of its word. */
export const withNoBreaks = (text: string): string => text.replace(/ (?=[?!:;»])|(?<=«) /g, NBSP);

const translator =
  (locale: Language): Translate =>
  (key, values) =>
    withNoBreaks(i18n.t(key, { ...values, locale }));

export const TRANSLATORS: Record<Language, Translate> = {
  fr: translator('fr'),
  en: translator('en'),
};

/** A date in words. French writes the first of the month as « 1er ». */
export const spellDate = (
  date: Date,
  language: Language,
  options: Intl.DateTimeFormatOptions,
): string =>
  date
    .toLocaleDateString(language, { day: 'numeric', month: 'long', ...options })
    .replace(/^1(?=\s)/, '1er');

/** A time of day. French writes « 9 h 05 ». */
export function spellTime(date: Date, language: Language): string {
  const time = date.toLocaleTimeString(language, { hour: 'numeric', minute: '2-digit' });
  return time.replace(':', language === 'fr' ? `${NBSP}h${NBSP}` : ':');
}

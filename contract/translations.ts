import { type Language, languages } from './languages';
import { inScript, type Locale, localeInfo } from './locales';

/** An operator's text: one for everybody, or one for each language. */
export type Translated = string | Partial<Record<Language, string>>;

/** A text for everybody is shown as it was written, since its language is not known. */
export function inLanguage(text: Translated, locale: Locale): string {
  if (typeof text === 'string') return text;
  const written = [localeInfo[locale].language, ...languages].find((language) => text[language]);
  return written ? inScript(text[written] ?? '', written, locale) : '';
}

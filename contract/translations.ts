import { type Language, languages } from './languages';

/** An operator's text: one for everybody, or one for each language. */
export type Translated = string | Partial<Record<Language, string>>;

export function inLanguage(text: Translated, language: Language): string {
  return typeof text === 'string' ? text : text[[language, ...languages].find((each) => text[each]) ?? language] || '';
}

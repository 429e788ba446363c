interface LanguageFacts {
  /** In the language itself, so that it can be found from any other. */
  name: string;
  /** For tight places. */
  shortName: string;
  /** As a page's `lang`. */
  tag: string;
  /** What `Intl` is asked for. */
  formats: string;
  /** The device and browser languages that map to this one. */
  serves: readonly string[];
  /** What else a spreadsheet may call it. */
  alsoCalled: readonly string[];
}

/** Every language that the texts are written in. The first is the fallback. */
export const languageInfo = {
  en: {
    name: 'English',
    shortName: 'English',
    tag: 'en',
    formats: 'en-GB',
    serves: ['en'],
    alsoCalled: ['engleski', 'en-US'],
  },
  sr: {
    name: 'Srpski / bosanski / hrvatski',
    shortName: 'Srpski',
    tag: 'sr-Latn',
    formats: 'sr-Latn-BA',
    serves: ['sr', 'bs', 'hr'],
    alsoCalled: ['sr-Cyrl', 'bosanski', 'hrvatski', 'Serbian', 'Bosnian', 'Croatian'],
  },
} as const satisfies Record<string, LanguageFacts>;

export type Language = keyof typeof languageInfo;
export const languages = Object.keys(languageInfo) as [Language, ...Language[]];

/** A record with one value for each language. */
export const byLanguage = <Value>(valueOf: (language: Language) => Value): Record<Language, Value> =>
  Object.fromEntries(languages.map((language) => [language, valueOf(language)])) as Record<Language, Value>;

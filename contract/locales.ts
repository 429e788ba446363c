import { toCyrillic, withoutMarks } from './cyrillic';
import { byLanguage, type Language, languageInfo, languages } from './languages';

/** What a reader is shown, and what `Accept-Language` names: each language, and the local one in Cyrillic too. */
export const localeInfo = {
  ...byLanguage((language) => ({ ...languageInfo[language], language })),
  'sr-Cyrl': {
    name: 'Српски (ћирилица)',
    shortName: 'Ћирилица',
    tag: 'sr-Cyrl',
    formats: 'sr-Cyrl-BA',
    language: 'sr',
  },
} as const;

export type Locale = keyof typeof localeInfo;
export const locales = Object.keys(localeInfo) as [Locale, ...Locale[]];

/** The locale for the first of a device's or a browser's tags, such as `sr-Cyrl-BA`, whose language is served. */
export function matchLocale(...tags: string[]): Locale {
  for (const tag of tags) {
    const [spoken, script] = tag.toLowerCase().split(/[-_]/);
    const language = languages.find((each) => languageInfo[each].serves.some((served) => served === spoken));
    if (language) return language === 'sr' && script === 'cyrl' ? 'sr-Cyrl' : language;
  }
  return languages[0];
}

/** A text of the given language, as it is shown in `locale`. Another language keeps its own letters. */
export function inScript(text: string, language: Language, locale: Locale): string {
  return locale === 'sr-Cyrl' && language === 'sr' ? toCyrillic(text) : withoutMarks(text);
}

/** One language's texts, however deeply nested, as they are shown in `locale`. Fill in placeholders afterwards. */
export function textsIn<Texts>(textsByLanguage: Record<Language, Texts>, locale: Locale): Texts {
  const { language } = localeInfo[locale];
  return JSON.parse(JSON.stringify(textsByLanguage[language]), (_key, value: unknown) =>
    typeof value === 'string' ? inScript(value, language, locale) : value,
  ) as Texts;
}

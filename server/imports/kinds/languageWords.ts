import { byLanguage, languageInfo } from '@recycling/contract';

/** What a spreadsheet may call each language. */
export const languageWords = byLanguage((language) => {
  const { shortName, tag, formats, serves, alsoCalled } = languageInfo[language];
  return [shortName, tag, formats, ...serves, ...alsoCalled];
});

import { getLocales } from 'expo-localization';

/** The user's languages as tags, the preferred one first. */
export const preferredLanguages = (): readonly string[] =>
  // A phone may leave its language's usual script out of the tag, as in `sr-BA`.
  getLocales().map(({ languageTag, languageCode, languageScriptCode }) =>
    languageScriptCode ? `${languageCode}-${languageScriptCode}` : languageTag,
  );

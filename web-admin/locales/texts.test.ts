import { languageInfo, languages } from '@recycling/contract';
import { expect, test } from 'vitest';

const flatten = (texts: object, path = ''): [string, string][] =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string' ? [[path + name, text]] : flatten(text, `${path}${name}.`),
  );
const loadTexts = async (language: string) => flatten(await import(`./${language}/index.ts`));
const listPlaceholders = (text: string) =>
  [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort();

test.each(languages)('%s has every text, with its blanks and each plural form', async (language) => {
  const { pluralCategories } = new Intl.PluralRules(languageInfo[language].tag).resolvedOptions();
  const wanted = (await loadTexts(languages[0])).flatMap(([key, text]) => {
    if (key.endsWith('_one')) return [];
    const keys = key.endsWith('_other') ? pluralCategories.map((form) => key.replace(/other$/, form)) : [key];
    return keys.map((each) => [each, listPlaceholders(text)]);
  });
  const given = (await loadTexts(language)).map(([key, text]) => [key, listPlaceholders(text)]);
  expect(Object.fromEntries(given)).toEqual(Object.fromEntries(wanted));
});

test.each(languages)("no text in %s speaks of a setting's name or a command's option", async (language) => {
  expect((await loadTexts(language)).filter(([, text]) => /[A-Z]_[A-Z]|--[a-z]/.test(text))).toEqual([]);
});

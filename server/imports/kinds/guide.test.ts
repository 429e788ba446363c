import { expect, test } from 'vitest';

import { read, tryFile } from '../testing/files';

test('reads local headers and words, and an empty category as not for these bins', async () => {
  const file =
    'Предмет;Синоними;Категорија;Напомена;Језик\nTegla;staklenka, teglica|;Стакло;Poklopac? Skinite ga.;srpski\nBattery;;;;EN';
  expect((await tryFile('guide', file)).items).toEqual([
    {
      item: 'Tegla',
      aliases: ['staklenka', 'teglica'],
      category: 'glass',
      note: 'Poklopac? Skinite ga.',
      language: 'sr',
    },
    { item: 'Battery', aliases: [], category: null, note: '', language: 'en' },
  ]);
});

test('guesses neither a language nor a missing category column', async () => {
  await expect(read('guide', 'item,language\nJar,en')).rejects.toThrow('no category column');
  await expect(read('guide', 'item,category\nJar,glass')).rejects.toThrow('--language');
  expect((await tryFile('guide', 'item,category\nJar,glass', { language: 'en' })).items).toMatchObject([
    { language: 'en' },
  ]);
});

test('names the rows that cannot be used', async () => {
  const file =
    'item;category;language\nJar;glass;en\nJAR;metal;en\nLid;metal, glass;en\nBox;wood;en\nGlas;glass;de\n;glass;en';
  expect((await tryFile('guide', file)).badRows).toEqual([
    { line: 3, message: 'item "JAR" is already on line 2' },
    { line: 4, message: 'category "metal, glass" must be one category, or empty' },
    { line: 5, message: 'category "wood" is none of plastic, paper, glass, metal' },
    { line: 6, message: 'language "de" is none of en, sr' },
    { line: 7, message: 'item must have 1 to 100 characters' },
  ]);
});

import { calls } from '@recycling/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { openCityDatabase } from '../cityDatabase';
import { guideEntries } from '../models/guide';
import { prepareGrounds, TestCity } from '../testing/testCity';

async function entriesAfterStart(url) {
  const database = await openCityDatabase(url, () => undefined);
  return guideEntries(database.read).finally(() => database.close());
}

test('a new city serves the starter guide, each item in both languages and with a tip', async () => {
  const resident = await (await TestCity.start()).owner();
  const { items } = await resident.call(calls.listGuide);
  const categoriesIn = (wanted) => items.filter(({ language }) => language === wanted).map(({ category }) => category);
  const entry = (name) => items.find(({ item }) => item === name);
  expect(categoriesIn('en').length).toBeGreaterThanOrEqual(100);
  expect(categoriesIn('sr')).toEqual(categoriesIn('en'));
  expect(items.filter(({ note, aliases }) => !note || aliases.length === 0)).toEqual([]);
  expect(entry('Jar')).toMatchObject({ category: 'glass', note: expect.stringContaining('Lid off') });
  expect(entry('Tegla')).toMatchObject({ category: 'glass', language: 'sr' });
  expect(entry('Battery')).toMatchObject({ category: null, note: expect.stringContaining('fire') });
});

test('a new city has an episode for each category, in both languages, with pictures that it serves', async () => {
  const city = await TestCity.start();
  const { items } = await (await city.owner()).call(calls.listEpisodes);
  expect(items.map(({ title }) => title.split(':')[0])).toEqual(['Plastic', 'Paper', 'Glass', 'Metal']);
  for (const { imageUrl } of items.flatMap(({ slides }) => slides)) {
    const { format, width, height } = await sharp(await (await fetch(city.url + imageUrl)).arrayBuffer()).metadata();
    expect([format, width / height]).toEqual(['png', 4 / 3]);
  }
  for (const row of await city.grounds.database.read.selectFrom('episodes').selectAll().execute()) {
    const [title, slides, questions] = [row.title, row.slides, row.questions].map((text) => JSON.parse(text));
    const texts = [
      title,
      ...slides.map(({ text }) => text),
      ...questions.flatMap((one) => [one.prompt, ...one.options]),
    ];
    expect(texts.filter(({ en, sr }) => !en || !sr || en === sr)).toEqual([]);
    expect(questions).toHaveLength(5);
    expect(new Set(questions.map(({ correctIndex }) => correctIndex)).size).toBe(3);
  }
});

test('what the operator deleted stays deleted at the next start', async () => {
  const { database, storage } = await prepareGrounds();
  await database.write((tx) => tx.deleteFrom('guide_entries').execute());
  expect(await entriesAfterStart(storage.url)).toEqual([]);
});

test('after a crash that left only the schema, two servers starting together load it once', async () => {
  const { database, storage } = await prepareGrounds();
  const whole = await guideEntries(database.read);
  for (const table of ['guide_entries', 'imported_records', 'imports']) {
    await database.write((tx) => tx.deleteFrom(table).execute());
  }
  expect(await Promise.all([entriesAfterStart(storage.url), entriesAfterStart(storage.url)])).toEqual([whole, whole]);
});

import { readFile } from 'node:fs/promises';

import { calls } from '@recycling/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { openCityDatabase } from '../service/cityDatabase';
import { guideEntries } from '../models/guide';
import { claimImport } from '../models/imports';
import { prepareEnvironment, TestCity } from '../testing/testCity';
import { read } from './testing/files';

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
  expect(new Set(items.map(({ key }) => key)).size).toBe(items.length / 2);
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
  for (const row of await city.environment.database.read.selectFrom('episodes').selectAll().execute()) {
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
  const { database, storage } = await prepareEnvironment();
  await database.write((tx) => tx.deleteFrom('guide_entries').execute());
  expect(await entriesAfterStart(storage.url)).toEqual([]);
});

test('after a crash that left only the schema, two servers starting together load it once', async () => {
  const { database, storage } = await prepareEnvironment();
  const whole = await guideEntries(database.read);
  for (const table of ['guide_entries', 'imported_records', 'imports']) {
    await database.write((tx) => tx.deleteFrom(table).execute());
  }
  expect(await Promise.all([entriesAfterStart(storage.url), entriesAfterStart(storage.url)])).toEqual([whole, whole]);
});

/** A database with the starter guide of that release. */
async function withEarlierGuide(release = '0.1.0') {
  const { database, storage } = await prepareEnvironment();
  const fresh = await guideEntries(database.read);
  await database.write(async (tx) => {
    await tx.deleteFrom('guide_entries').execute();
    await tx.deleteFrom('imported_records').where('kind', '=', 'guide').execute();
    await tx.deleteFrom('imports').where('kind', 'like', '%guide%').execute();
    if (release !== '0.1.0') await claimImport(tx, `starter guide ${release}`, undefined);
  });
  const importGuide = async (file) => (await (await read('guide', file)).apply(database, 1)).report;
  await importGuide(await readFile(`content/earlier/guide-${release}.csv`));
  const edit = (item, change) =>
    database.write((tx) => tx.updateTable('guide_entries').set(change).where('item', '=', item).execute());
  const erase = (...items) =>
    database.write((tx) => tx.deleteFrom('guide_entries').where('item', 'in', items).execute());
  return { database, url: storage.url, fresh, importGuide, edit, erase };
}

test.each(['0.1.0', '0.2.0'])(
  'the unedited guide of %s becomes the new one, also under two servers',
  async (release) => {
    const { url, fresh } = await withEarlierGuide(release);
    expect(await Promise.all([entriesAfterStart(url), entriesAfterStart(url)])).toEqual([fresh, fresh]);
  },
);

test("an upgrade undoes no edit, brings back nothing deleted, and leaves the city's own names to the city", async () => {
  const { url, importGuide, edit, erase } = await withEarlierGuide();
  await importGuide('item,aliases,category,language\nDrink carton,milk carton,paper,en\nCorks,wine cork|cork,paper,en');
  await edit('Jar', { note: 'Keep the lid on.', aliases: '["glass jar","twist-off"]' });
  await edit('Vape', { item: 'Vaping device' });
  await erase('Furniture', 'Tegla');

  const entries = await entriesAfterStart(url);
  const entry = (name) => entries.find(({ item }) => item === name);
  expect(entry('Drink carton')).toMatchObject({ category: 'paper', aliases: '["milk carton"]', key: 'drink-carton' });
  expect(entry('Jar')).toMatchObject({ note: 'Keep the lid on.', key: 'jar' });
  expect(JSON.parse(entry('Jar').aliases)).toEqual(expect.arrayContaining(['twist-off', 'mason jar']));
  expect(JSON.parse(entry('Jar').aliases)).not.toContain('jam jar');
  expect(entry('Vaping device').key).toBe('vape');
  expect(['Vape', 'Furniture', 'Tegla', 'Cork'].filter(entry)).toEqual([]);
  expect(entries.flatMap(({ aliases }) => JSON.parse(aliases))).not.toContain('mattress');
  expect(entry('Broken glass')).toMatchObject({ category: null });

  await erase('Broken glass');
  expect(await entriesAfterStart(url)).toEqual(entries.filter(({ item }) => item !== 'Broken glass'));
});

test("0.2.0's guide gains the new entries and loses its unsafe names, even where the city has changed a tip", async () => {
  const { url, importGuide, edit, erase } = await withEarlierGuide('0.2.0');
  await edit('Cleaner bottle', { note: 'Rinse it twice.' });
  await edit('Jar', { note: 'Keep the lid on.' });
  await importGuide('item,aliases,category,language\nLamp oil,kerosene,plastic,en');
  await erase('Ketchup bottle');

  const entries = await entriesAfterStart(url);
  const named = (name) => entries.filter(({ aliases }) => JSON.parse(aliases).includes(name)).map(({ item }) => item);
  expect(entries.find(({ item }) => item === 'Cleaner bottle').note).toBe('Rinse it twice.');
  expect(named('degreaser')).toEqual(['Household chemicals']);
  expect(named('jam').sort()).toEqual(['Jar', 'Leftover food']);
  expect(named('kerosene')).toEqual(['Lamp oil']);
  expect(named('mayonnaise')).toEqual([]);
});

test('a city that deleted all of the earlier guide gets none of the new one', async () => {
  const { database, url } = await withEarlierGuide();
  await database.write((tx) => tx.deleteFrom('guide_entries').execute());
  expect(await entriesAfterStart(url)).toEqual([]);
});

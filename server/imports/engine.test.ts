import { calls } from '@recycling/contract';
import { expect, test } from 'vitest';

import { versionOfBinList } from '../controllers/bins';
import { binsInService } from '../models/bins';
import { guideEntries } from '../models/guide';
import { prepareEnvironment, TestCity } from '../testing/testCity';
import { read } from './testing/files';

const withIds = (...rows) => ['id,name,lat,lon,categories,status', ...rows].join('\n');
const withoutIds = (...rows) => ['name,lat,lon,categories', ...rows].join('\n');
const numbered = (count, name = 'Bin') =>
  withIds(...Array.from({ length: count }, (_, i) => `b${i},${name} ${i},45,17,glass,`));

async function setUp() {
  const { database } = await prepareEnvironment();
  return {
    database,
    apply: async (file, options = {}, now = 1) =>
      (await (await read('bins', file, options)).apply(database, now)).report,
    bins: () => binsInService(database.read),
    edit: (id, change) => database.write((tx) => tx.updateTable('bins').set(change).where('id', '=', id).execute()),
  };
}

test('a preview writes nothing, and shows the ids and changes that applying then makes', async () => {
  const { database, bins } = await setUp();
  const file = await read('bins', withoutIds('Centar,44.98083,16.71333,glass'));
  const { report } = await file.preview(database);
  expect(await bins()).toEqual([]);
  expect((await file.apply(database, 5)).report).toEqual({ ...report, outcome: 'applied' });
  expect(await bins()).toMatchObject([{ id: report.changes[0].id, lat: 44.98083, lon: 16.71333, updatedAt: 5 }]);
});

test('a row with no latitude stops the import, and the other four can be imported', async () => {
  const { apply, bins } = await setUp();
  const file = `${numbered(4)}\nb9,Last,,17,glass,`;
  expect(await apply(file)).toMatchObject({
    outcome: 'stopped',
    badRows: [{ line: 6, message: 'latitude is missing' }],
  });
  expect(await bins()).toEqual([]);
  expect(await apply(file, { skipBadRows: true })).toMatchObject({ outcome: 'applied', counts: { added: 4, bad: 1 } });
  expect(await bins()).toHaveLength(4);
});

test('a failure in a late batch leaves no trace', async () => {
  const { database, apply, bins } = await setUp();
  await database.changeSchema((db) => db.schema.createIndex('one_name').unique().on('bins').column('name').execute());
  await expect(apply(`${numbered(600)}\nz,Bin 0,45,17,glass,`)).rejects.toThrow(/unique/i);
  expect(await bins()).toEqual([]);
  expect((await apply(numbered(600))).counts.added).toBe(600);
});

test('a later import writes only what differs from the last, and deletes nothing', async () => {
  const { apply, bins, edit } = await setUp();
  await apply(withIds('a,A,45,17,glass,online', 'b,B,45,17,glass,online', 'c,C,45,17,glass,online'));
  await edit('a', { status: 'full', name: 'Renamed', keyHash: 'key' });
  const report = await apply(withIds('a,A,44.923456789012,17,paper,online', 'b,B,45,17,glass,online'), {}, 2);
  expect(report.counts).toEqual({ added: 0, changed: 1, unchanged: 1, bad: 0 });
  expect(report.changes[0].fields.map(({ name }) => name)).toEqual(['lat', 'categories']);
  expect(await bins()).toMatchObject([
    { name: 'Renamed', status: 'full', keyHash: 'key', lat: 44.923456789012, categories: 'paper', updatedAt: 2 },
    { id: 'b', updatedAt: 1 },
    { id: 'c' },
  ]);
  await apply(withIds('a,Third,45,17,paper,offline'));
  expect((await bins())[0]).toMatchObject({ name: 'Third', status: 'offline' });
});

test('a column that a file lacks keeps its stored values', async () => {
  const { apply, bins } = await setUp();
  await apply('id,name,address,lat,lon,categories,status\na,A,Žitna 5,45,17,glass,full');
  await apply('id,lat,lon,categories\na,45,17,metal');
  expect(await bins()).toMatchObject([{ name: 'A', address: 'Žitna 5', status: 'full', categories: 'metal' }]);
});

test('without ids, bins at one place keep their records through changes, renames and retirement', async () => {
  const { apply, bins, edit } = await setUp();
  await apply(withoutIds('Trg,45,17,glass', 'Trg,45,17,paper', 'Trg,45,17,metal'));
  const [first, second, third] = (await bins()).map(({ id }) => id);
  await edit(first, { name: 'Renamed' });
  await edit(third, { retiredAt: 1 });
  await apply(withoutIds('Trg,45,17,plastic', 'Trg,45,17,paper', 'Trg,45,17,metal'));
  const expected = [
    { id: first, name: 'Renamed', categories: 'plastic' },
    { id: second, categories: 'paper' },
  ];
  expect(await bins()).toMatchObject(expected);
  await apply(withoutIds('Trg,45,17,paper', 'Trg,45,17,metal'));
  expect(await bins()).toMatchObject(expected);
});

test('a bin that no import made is matched by name and position, and phones hear of each change', async () => {
  const city = await TestCity.start();
  const { id } = await city.bin(['glass']);
  const resident = await city.owner();
  const versions = [await versionOfBinList(city.context)];
  for (const row of ['bin 1,44.98,16.71,paper', 'New,45,17,metal', 'New,45,17,metal']) {
    await (await read('bins', withoutIds(row))).apply(city.environment.database, city.now);
    versions.push(await versionOfBinList(city.context));
  }
  expect((await resident.call(calls.listBins)).items).toMatchObject([{ id, categories: ['paper'] }, { name: 'New' }]);
  expect(versions.map((version) => versions.indexOf(version))).toEqual([0, 1, 2, 2]);
});

test('a new id with the name and position of a bin that the file omits is pointed out', async () => {
  const { apply, bins } = await setUp();
  await apply(withoutIds('Trg,45,17,glass'));
  const [{ id }] = await bins();
  const { notes } = await apply(withIds('k1,Trg,45,17,glass,'));
  expect(notes.join()).toContain(`Line 2 adds "k1" beside "${id}"`);
});

test('the list follows the order of the file, and a partial file moves no others', async () => {
  const { apply, bins } = await setUp();
  const order = async (...ids) => {
    await apply(withIds(...ids.map((id) => `${id},${id},45,17,glass,`)));
    return (await bins()).map(({ id }) => id).join('');
  };
  expect(await order('z', 'a', 'm')).toBe('zam');
  expect(await order('m', 'k', 'z', 'a')).toBe('mkza');
  expect(await order('k', 'b')).toBe('mkzab');
});

test('two imports at once make each bin once, and a change reaches every batch', async () => {
  const { apply, bins } = await setUp();
  const reports = await Promise.all([apply(numbered(600)), apply(numbered(600))]);
  expect(reports.map(({ counts }) => counts.added).sort()).toEqual([0, 600]);
  await apply(numbered(600, 'Kanta'));
  expect((await bins()).map(({ name }) => name)).toEqual(Array.from({ length: 600 }, (_, i) => `Kanta ${i}`));
});

test('a guide entry is changed in place, and a deleted one returns only when its row changes', async () => {
  const { database } = await setUp();
  const apply = async (row) => (await read('guide', `item,aliases,category,language\n${row}`)).apply(database, 1);
  const jars = async () => (await guideEntries(database.read)).filter(({ item }) => item === 'Jar');
  await apply('Jar,pot,,en');
  expect(await jars()).toMatchObject([
    { aliases: '["pot"]', category: null, note: expect.stringContaining('Lid off') },
  ]);
  await database.write((tx) => tx.deleteFrom('guide_entries').execute());
  await apply('Jar,pot,,en');
  expect(await jars()).toEqual([]);
  await apply('Jar,pot,glass,en');
  expect(await jars()).toMatchObject([{ category: 'glass' }]);
});

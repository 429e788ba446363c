import { parseRange, writeXlsx } from 'hucre';
import { expect, test } from 'vitest';

import { binsInService } from '../../models/bins';
import { prepareEnvironment } from '../../testing/testCity';
import { read, tryFile } from '../testing/files';

/** `formats` has a number format for a cell of the second row, by its column. */
function writeSheet(rows, { merges = [], formats = {}, ...sheet }, ...otherSheets) {
  const cells = new Map(Object.entries(formats).map(([column, numFmt]) => [`1,${column}`, { style: { numFmt } }]));
  return writeXlsx({
    sheets: [{ name: 'List', rows, cells, merges: merges.map(parseRange), ...sheet }, ...otherSheets],
  });
}

const binHeader = ['id', 'name', 'lat', 'lon', 'categories', 'status'];

test("a merged cell's value holds for each of its rows", async () => {
  const rows = [['Vodič'], ['Kategorija', 'Predmet'], ['staklo', 'Tegla'], [null, 'Flaša'], [null, 'Baterija']];
  const file = await writeSheet(rows, { merges: ['A1:B1', 'A3:A4'] });
  expect((await tryFile('guide', file, { language: 'sr' })).items).toMatchObject([
    { item: 'Tegla', category: 'glass' },
    { item: 'Flaša', category: 'glass' },
    { item: 'Baterija', category: null },
  ]);
});

test('a header of two rows is one header, and a bin that spans two rows is one bin', async () => {
  const rows = [
    ['Naziv', 'Koordinate', null, 'Staklo', 'Opis'],
    [null, 'Širina', 'Dužina'],
    ['Pijaca', 44.98, 16.71, 'x', 'kod ulaza'],
    [null, null, null, null, 'lijevo'],
  ];
  const merges = ['A1:A2', 'B1:C1', 'D1:D2', 'E1:E2', 'A3:A4', 'B3:B4', 'C3:C4', 'D3:D4'];
  const file = await writeSheet(rows, { merges });
  expect(await tryFile('bins', file)).toMatchObject({ items: [{ name: 'Pijaca', lat: 44.98 }], badRows: [] });
});

test('hidden rows are passed over and counted, though a value merged from one shows, and so is a hidden sheet', async () => {
  const header = ['partner', 'title', 'cost', 'stock', 'validDays'];
  const file = await writeSheet(
    [header, ['Kino', 'Lani', 1, 1, 1], [null, 'Karta', 1, 1, 1]],
    { merges: ['A2:A3'], rowDefs: new Map([[1, { hidden: true }]]) },
    { name: 'Old', hidden: true, rows: [header, ['Žito', 'Hljeb', 1, 1, 1]] },
  );
  expect(await tryFile('rewards', file)).toMatchObject({
    items: [{ partner: 'Kino', title: 'Karta' }],
    notes: expect.arrayContaining(['Hidden rows, passed over: 1, from line 2 on.']),
  });
  expect((await tryFile('rewards', file, { sheet: 'Old' })).items).toMatchObject([{ title: 'Hljeb' }]);
});

test.each([
  [7, '000', '007'],
  [7, '"K-"00', 'K-07'],
  [123456789012, 'General', '123456789012'],
  [new Date('2027-05-01'), 'd. mmmm', '1. May'],
  [new Date('2027-05-01'), 'dd.mm.yyyy', '01.05.2027'],
  [new Date('2027-05-01'), 'm/d/yy', '1.5.2027.'],
])('%s formatted as %s is the text %s, while a rounded position keeps its digits', async (value, format, name) => {
  const file = await writeSheet([binHeader, ['b1', value, 44.98083, 16.71333, 'glass']], {
    formats: { 1: format, 2: '0.0' },
  });
  expect((await tryFile('bins', file)).items).toMatchObject([{ name, lat: 44.98083 }]);
});

test('a number keeps its value under any format, and a date is no number', async () => {
  const rows = [
    ['partner', 'title', 'cost', 'stock', 'validDays'],
    ['A', 'B', 20000, 1, 1],
    ['A', 'C', new Date('2027-05-01'), 1, 1],
  ];
  const file = await writeSheet(rows, { formats: { 2: '#,##0 "b."' } });
  expect(await tryFile('rewards', file)).toMatchObject({
    items: [{ cost: 20000 }],
    badRows: [{ line: 3, message: expect.stringContaining('cost "2027-05-01" is not a whole number') }],
  });
});

test('an id that was stored as 7 and now reads 007 is the same bin, unless the file has both', async () => {
  const { database } = await prepareEnvironment();
  const apply = async (file) => (await (await read('bins', file)).apply(database, 1)).report;
  const csv = (...ids) => [binHeader, ...ids.map((id) => [id, `Bin ${id}`, 45, 17, 'glass'])].join('\n');
  await apply(csv('7'));

  const file = await writeSheet([binHeader, [7, 'Pijaca', 45, 17, 'glass']], { formats: { 0: '"K"000' } });
  expect((await apply(file)).notes).toContain(
    'Records that keep the id they were stored with, such as "7" for "K007": 1.',
  );
  expect(await binsInService(database.read)).toMatchObject([{ id: '7', name: 'Pijaca' }]);
  expect((await apply(csv('007'))).counts).toMatchObject({ added: 0, changed: 1 });
  expect((await apply(csv('007', '7'))).counts).toMatchObject({ added: 1, changed: 1 });
});

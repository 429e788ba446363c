import { expect, test } from 'vitest';

import { read, tryFile, workbook } from '../testing/files';

const row = (cells) => tryFile('bins', `name;lat;lon;categories;status\nCentar;${cells}`);

test.each([
  ['44,98083;16,71333;glass', { lat: 44.98083, lon: 16.71333, status: 'online' }],
  ['44.98° N;16.71°E;glass', { lat: 44.98, lon: 16.71 }],
  [`44°58'48"N;16°42′36″E;glass`, { lat: expect.closeTo(44.98), lon: expect.closeTo(16.71) }],
  [`'44.98;="16.71";glass`, { lat: 44.98, lon: 16.71 }],
  ['4,498E+01;１６.７１;glass', { lat: 44.98, lon: 16.71 }],
  ['45;17;Metal / ПЛАСТИКА, metal', { categories: ['plastic', 'metal'] }],
  ['45;17;papir i karton + staklena ambalaža', { categories: ['paper', 'glass'] }],
  ['45;17;sve;Пун', { categories: ['plastic', 'paper', 'glass', 'metal'], status: 'full' }],
  ['45;17;glass;ne radi', { status: 'offline' }],
])('reads %s', async (cells, bin) => {
  expect((await row(cells)).items).toMatchObject([bin]);
});

test.each([
  ['16.71;44.98;glass', /Swapping latitude and longitude would mend it$/],
  ['45.9;16.71;glass', /is 103 km from CITY_CENTER, and the limit is 100 km$/],
  ['4498083;16.71;glass', /latitude must lie between -90 and 90/],
  ['44.980.830;16.71;glass', /"44.980.830" is not a number/],
  ['45;17;', /categories must name at least one/],
  ['45;17;staklo, tekstil', /"tekstil" is none of/],
  ['45;17;bez stakla', /"bez stakla" is none of/],
  ['45;17;glass;možda', /status "možda" is none of/],
])('refuses %s', async (cells, message) => {
  expect(await row(cells)).toMatchObject({
    outcome: 'stopped',
    badRows: [{ line: 2, message: expect.stringMatching(message) }],
  });
});

test('a column for each category takes any yes or no, and nothing else', async () => {
  const file = await workbook({
    Bins: [
      ['Šifra', 'Koordinate', 'Plastika (da/ne)', 'Papir', 'Staklo', 'Metal'],
      [7, '44.98, 16.71', 'DA', 'ne', null, 'x'],
      [8, '44,98 16,71', false, true, 1, 0],
      [9, '44.98,16.71', 'da', '?', null, null],
    ],
  });
  expect(await tryFile('bins', file)).toMatchObject({
    items: [
      { id: '7', lat: 44.98, lon: 16.71, categories: ['plastic', 'metal'] },
      { id: '8', lat: 44.98, lon: 16.71, categories: ['paper', 'glass'] },
    ],
    badRows: [{ line: 4, message: 'paper "?" is none of yes, no' }],
  });
});

test('options name foreign columns and supply categories, and a bin with no name gets its position', async () => {
  const file = 'X;Y;NORTE;ESTE\n635120,5;4982210,1;44,98;16,71';
  const columns = ['lat=NORTE', 'lon=este'];
  await expect(read('bins', file)).rejects.toThrow('no position');
  await expect(read('bins', file, { columns })).rejects.toThrow('--categories glass,paper');
  await expect(read('bins', file, { columns, categories: 'wood' })).rejects.toThrow('--categories "wood" is none of');
  expect((await tryFile('bins', file, { columns, categories: 'glass,paper' })).items).toMatchObject([
    { name: '44.98000, 16.71000', address: '', lat: 44.98, lon: 16.71, categories: ['paper', 'glass'] },
  ]);
});

test('a status column about something else is offered to be passed over, and then is', async () => {
  const file = 'naziv,status,lat,lon,glass\nPijaca,1. Izvedeno,44.98,16.71,x';
  expect((await tryFile('bins', file)).badRows[0].message).toContain('--column status= passes it over');
  expect(await tryFile('bins', file, { columns: ['status='] })).toMatchObject({
    items: [{ name: 'Pijaca', status: 'online' }],
    notes: expect.arrayContaining([expect.stringContaining('Columns not used: "status"')]),
  });
});

test('GeoJSON points are bins, with their properties as the columns', async () => {
  const feature = (id, geometry, properties) => ({ type: 'Feature', id, geometry, properties });
  const features = [
    feature(
      7,
      { type: 'Point', coordinates: [16.71, 44.98, 140] },
      { Naziv: 'Pijaca', categories: ['papir', 'glass'] },
    ),
    feature(8, { type: 'MultiPoint', coordinates: [[16.72, 44.99]] }, { categories: 'sve', Stanje: 'pun', lat: 1 }),
    feature(
      9,
      {
        type: 'LineString',
        coordinates: [
          [16.7, 45],
          [16.8, 45],
        ],
      },
      { Naziv: 'Put' },
    ),
    feature(10, null, null),
  ];
  const file = JSON.stringify({ type: 'FeatureCollection', features });
  expect(await tryFile('bins', `\ufeff${file}`)).toMatchObject({
    items: [
      { id: '7', name: 'Pijaca', lat: 44.98, lon: 16.71, categories: ['paper', 'glass'] },
      { id: '8', lat: 44.99, lon: 16.72, status: 'full' },
    ],
    badRows: [3, 4].map((line) => ({ line, message: 'its geometry is not a point' })),
  });
  await expect(read('bins', file.slice(0, -9))).rejects.toThrow('cannot be read from line 1 on: it is not JSON');
  await expect(read('bins', JSON.stringify(features[0]))).rejects.toThrow('is no FeatureCollection that can be read');
});

test('GeoJSON may have comments and trailing commas, and a text that looks like a comment stays', async () => {
  const file = `// Surveyed in May
    { /* [1] */ "features": [
      { "properties": { "name": "Trg // 2 /* a */", "glass": 1, }, // moved
        "geometry": { "type": "Point", "coordinates": [16.71, 44.98] } },
    ] }`;
  expect(await tryFile('bins', file)).toMatchObject({
    items: [{ name: 'Trg // 2 /* a */', lat: 44.98, lon: 16.71, categories: ['glass'] }],
    badRows: [],
  });
});

test.each([
  ['{\r\n"features": [\r\n{} {}]}', 'line 3 on: it is not JSON (comma expected at column 4)'],
  ["{'features': []}", 'line 1 on: it is not JSON (invalid symbol at column 2)'],
  ['{\n  features: []}', 'line 2 on: it is not JSON (invalid symbol at column 3)'],
  ['```json\n{"features": []}\n```', 'line 1 on: it is not JSON (invalid symbol at column 1)'],
  ['// Bins\n[{"name": "Trg"}]', 'The file is a JSON list'],
])('the refusal of %j names its cause', async (file, cause) => {
  await expect(read('bins', file)).rejects.toThrow(cause);
});

test('a repeated id names both lines', async () => {
  const { badRows } = await tryFile('bins', 'id,lat,lon,glass\nb1,45,17,x\nb1,45,16.9,x');
  expect(badRows).toEqual([{ line: 3, message: 'id "b1" is already on line 2' }]);
});

test("OpenStreetMap's `location` is no name, while a column of places under that header is", async () => {
  const features = ['underground', 'Market'].map((location, index) => ({
    id: `node/${index}`,
    properties: { amenity: 'recycling', location },
    geometry: { type: 'Point', coordinates: [16.71, 44.98] },
  }));
  const { items } = await tryFile('bins', JSON.stringify({ features }), { categories: 'glass' });
  expect(items.map(({ name }) => name)).toEqual(['node/0', 'Market']);
});

test.each([0, 2])('a JSON list of bins is refused as that, with an indent of %i', async (indent) => {
  const file = JSON.stringify([{ name: 'Pijaca', lat: 44.98, lon: 16.71, categories: ['glass'] }], null, indent);
  await expect(tryFile('bins', file)).rejects.toThrow('The file is a JSON list, not a table.');
});

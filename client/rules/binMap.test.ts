import { prijedor } from '@recycling/contract';

import { blockedAt, isOnePlace, openingArea } from './binMap';
import { createBinSearch } from './binSearch';

const at = (north, east) => ({ lat: prijedor.lat + north, lon: prijedor.lon + east });
const bins = [at(0.01, 0), at(0.011, 0), at(0.012, 0.001), at(-0.05, 0.08)];

test('the map opens around a user in town, and around the city for one who is away', () => {
  const near = openingArea(bins, prijedor, at(0.01, 0.001));
  expect(near).toMatchObject(at(0.01, 0.001));
  expect(near.latSpan).toBeCloseTo(0.005);

  const away = openingArea(bins, prijedor, { lat: 48.2, lon: 16.37 });
  expect(away).toEqual(openingArea(bins, prijedor, null));
  expect(away).toMatchObject({ ...prijedor, latSpan: expect.closeTo(0.125), lonSpan: expect.closeTo(0.2) });
});

test('bins a few steps apart are one place, and those a street apart are not', () => {
  expect([0, 0.0001, 0.001].map((north) => isOnePlace([at(0, 0), at(north, 0)]))).toEqual([true, true, false]);
});

test('a place has a sign for each category that none of its bins takes now', () => {
  const bin = (status, categories, fullCategories = []) => ({ status, categories, fullCategories });
  expect(blockedAt([bin('full', ['paper']), bin('online', ['glass'])])).toEqual(['paper']);
  expect(blockedAt([bin('online', ['paper', 'glass'], ['glass'])])).toEqual(['glass']);
  expect(blockedAt([bin('full', ['paper']), bin('online', ['paper'])])).toEqual([]);
});

test.each([
  ['Kozarska 7', [8, 62, 117]],
  ['Ulica Kozarska 117', [117, 62, 8]],
  ['kozarskoj 60a', [62, 8, 117]],
  ['Kozarska 62 Prijedor', [62, 8, 117]],
  ['Kozarska 62, 79101 Banja Luka', [62, 8, 117]],
  ['117', [117]],
  ['77', []],
  ['ulica', []],
])('"%s" finds the bins at %j', (query, numbers) => {
  const addresses = ['Kozarska 117', 'Kozarska 62', 'Kozarska 8', 'Svetosavska 7'];
  const found = createBinSearch(addresses.map((address) => ({ name: 'Park', address })))(query);
  expect(found.map(({ address }) => address)).toEqual(numbers.map((number) => `Kozarska ${number}`));
});

test.each([
  ['pecani', 'Pećani'],
  ['Пећани', 'Pećani'],
  ['djakovici', 'Ђаковићи'],
  ['Kozarška', 'Pećani'],
  ['Козарска', 'Pećani'],
  [' 12,  KOZAR', 'Pećani'],
  ['djordja', 'Ђаковићи'],
  ['Ulica Kozarska', 'Pećani'],
  ['ул. Козарска бр. 14 а', 'Pećani'],
  ['kozarska 3', 'Pećani'],
  ['u Pećanima', 'Pećani'],
])('"%s" finds %s alone', (query, name) => {
  const search = createBinSearch([
    { name: 'Pećani', address: 'Kozarska 12' },
    { name: 'Ђаковићи', address: 'Đorđa Petrovića 3' },
  ]);
  expect(search(query).map((bin) => bin.name)).toEqual([name]);
});

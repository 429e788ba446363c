import { expect, test } from 'vitest';

import { importers } from '../importers';
import { en } from './en';
import { sr } from './sr';

const readIn = (locale, file) =>
  importers.bins({ bytes: Buffer.from(file), options: {}, locale }, { cityCenter: { lat: 44.98, lon: 16.71 } });

test("a clerk's texts name no option or setting of the command line", () => {
  expect(JSON.stringify([en, sr])).not.toMatch(/--[a-z]|CITY_CENTER/);
});

test.each([
  ['en', 'Latitude "sjever" is not a number of degrees, such as 44.9808', 'Name must have 1 to 200 characters'],
  ['sr', 'Geografska širina: "sjever" nije broj stepeni, kao što je 44,9808', 'Naziv: najviše 200 znakova'],
  ['sr-Cyrl', 'Географска ширина: "sjever" није број степени, као што је 44,9808', 'Назив: највише 200 знакова'],
])('bad rows are worded in %s, with the cell as it was typed', async (locale, ...messages) => {
  const file = await readIn(locale, `name,lat,lon,glass\nA,sjever,17,x\n${'B'.repeat(201)},45,17,x`);
  expect((await file.preview(undefined)).report.badRows.map(({ message }) => message)).toEqual(messages);
});

test('so is a file that cannot be used', async () => {
  await expect(readIn('sr', 'naziv\nA')).rejects.toThrow(/^Nedostaje položaj.*zaglavlja "naziv"\.$/);
});

test.each(['{{line}}', '{{words}}', '$t(empty)', "$& $' $$", '<b>&'])(
  'a cell that holds %s is quoted as it is',
  async (cell) => {
    const file = await readIn('en', `id,name,lat,lon,glass\n${cell},A,45,17,x\n${cell},B,45,17,x\n,C,45,17,${cell}`);
    expect((await file.preview(undefined)).report.badRows.map(({ message }) => message)).toEqual([
      `Id "${cell}" is already on line 2`,
      `glass "${cell}" is none of yes, no`,
    ]);
  },
);

import { expect, test } from 'vitest';

import { readSettings } from './settings';

test('there is no tile server unless the city names one', () => {
  const url = 'https://gis.example:8443/tile/{z}/{y}/{x}?style=streets';
  expect(readSettings({}).mapTiles).toBeNull();
  expect(readSettings({ MAP_TILES_URL: url }).mapTiles).toEqual({ url, attribution: '' });
});

test.each([
  'tiles.example/{z}/{x}/{y}.png',
  'https://tiles.example/{z}/{x}.png',
  'https://tiles.example/{style}/{z}/{x}/{y}.png',
  'https://{s}.tiles.example/{z}/{x}/{y}.png',
  'https://user:password@tiles.example/{z}/{x}/{y}.png',
  'https://tiles.example:port/{z}/{x}/{y}.png',
])('%s is refused as a tile server', (url) => {
  expect(() => readSettings({ MAP_TILES_URL: url })).toThrow('MAP_TILES_URL: must look like');
});

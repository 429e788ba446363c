import {
  type BinFields,
  binFieldsSchema,
  categories,
  type Category,
  foldText,
  givenIdSchema,
  type ImportOptions,
  type Position,
} from '@recycling/contract';

import { addBinRecords, binRecordsAfter, changeBinRecords } from '../../models/admin/bins';
import type { ImportKind } from '../kind';
import { validate, readOption, enumParser, yesOrNo } from '../tables/cells';
import { type Cells, readTable, type TableSchema } from '../tables/table';
import { RowError, message, quoted } from '../message';
import { categoryHeaders, categoryWords, readCategories } from './categoryWords';
import { readPosition, requireNearCity } from './position';

const headerAliases = {
  id: ['bin id', 'šifra', 'oznaka', 'id kontejnera', 'šifra kontejnera', 'oznaka kontejnera', 'feature id'],
  name: ['bin name', 'naziv', 'ime', 'naziv kontejnera', 'naziv lokacije', 'location name', 'lokacija', 'location'],
  address: ['street address', 'adresa', 'ulica i broj', 'ulica', 'street'],
  lat: [
    'latitude',
    'geografska širina',
    'geo širina',
    'geog širina',
    'geogr širina',
    'zemljopisna širina',
    'latituda',
    'širina',
  ],
  lon: [
    'longitude',
    'lng',
    'long',
    'geografska dužina',
    'geo dužina',
    'geog dužina',
    'geogr dužina',
    'zemljopisna dužina',
    'longituda',
    'dužina',
  ],
  position: ['coordinates', 'koordinate', 'GPS', 'GPS koordinate', 'pozicija'],
  categories: categoryHeaders,
  status: ['stanje'],
  ...categoryWords,
};
type Column = keyof typeof headerAliases;

const status = enumParser({
  online: ['active', 'working', 'aktivan', 'aktivno', 'radi', 'u funkciji', 'ispravan', 'dostupan', 'na mreži'],
  full: ['pun', 'puno', 'puna', 'popunjen'],
  offline: [
    'inactive',
    'out of order',
    'neaktivan',
    'neaktivno',
    'ne radi',
    'van funkcije',
    'neispravan',
    'u kvaru',
    'nedostupan',
    'van mreže',
  ],
});

/** In an export from OpenStreetMap, the `location` column holds one of these, which is no name. */
const isPlacement = (text = ''): boolean => /^(underground|overground|surface|indoor|outdoor)$/.test(text);

function readStatus(text: string): BinFields['status'] {
  const found = status.find(text);
  if (found) return found;
  const words = binFieldsSchema.shape.status.options;
  throw new RowError('unknownStatus', { error: message('noneOf', { column: 'status', text: quoted(text), words }) });
}

function readBinCategories(cells: Cells<Column>, fallback: Category[] | undefined): Category[] {
  const ticked = categories.filter((category) => yesOrNo.read(category, cells[category] ?? '') === 'yes');
  const namesNone = !cells.categories && categories.every((category) => !cells[category]);
  return namesNone ? (fallback ?? []) : [...ticked, ...readCategories('categories', cells.categories ?? '')];
}

function binTable(options: ImportOptions, cityCenter: Position): TableSchema<Column, BinFields> {
  const fallback = readOption(options.categories, (text) => readCategories('categories', text));
  return {
    headerAliases,
    numbers: ['lat', 'lon', ...categories],
    checkColumns(has) {
      if (!(has('lat') && has('lon')) && !has('position')) return message('noPosition');
      return fallback || has('categories') || categories.some(has) ? undefined : message('noCategories');
    },
    readRow(row) {
      const cells = isPlacement(row.name) ? { ...row, name: '' } : row;
      const position = readPosition(cells);
      const fields = validate(binFieldsSchema, {
        name: cells.name || cells.address || cells.id || `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`,
        address: cells.address ?? '',
        ...position,
        categories: readBinCategories(cells, fallback),
        status: cells.status ? readStatus(cells.status) : 'online',
      });
      requireNearCity(position, cityCenter);
      const omitted = (['name', 'address', 'status'] as const).filter((column) =>
        column === 'address' ? cells.address === undefined : !cells[column],
      );
      return { id: cells.id ? validate(givenIdSchema, cells.id, 'id') : undefined, fields, omitted };
    },
  };
}

export function binsKind(options: ImportOptions, cityCenter: Position): ImportKind<BinFields> {
  return {
    name: 'bins',
    idPrefix: 'b',
    showsIds: true,
    isOrdered: true,
    read: async (bytes, onProgress) => readTable(bytes, options, binTable(options, cityCenter), onProgress),
    // To about a metre, since a spreadsheet drops the last digits of a long number.
    identity: ({ name, lat, lon }) => `${foldText(name)}@${lat.toFixed(5)},${lon.toFixed(5)}`,
    label: ({ name, address, lat, lon, categories }) =>
      message('binLabel', { place: [name, address, `${lat}, ${lon}`].filter(Boolean).join(' · '), words: categories }),
    listStored: binRecordsAfter,
    createWriter: async () => ({ add: addBinRecords, change: changeBinRecords }),
  };
}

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
import { positionFault } from '../../rules/binPosition';
import type { ImportKind } from '../kind';
import { BadRow, checked, readOption, wordReader, yesOrNo } from '../tables/cells';
import { type Cells, readTable, type TableShape } from '../tables/table';
import { categoryHeaders, categoryWords, readCategories } from './categoryWords';
import { readPosition } from './position';

const vocabulary = {
  id: ['bin id', 'šifra', 'oznaka', 'id kontejnera', 'šifra kontejnera', 'oznaka kontejnera'],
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
type Column = keyof typeof vocabulary;

const status = wordReader({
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

function categoriesOf(cells: Cells<Column>, fallback: Category[] | undefined): Category[] {
  const ticked = categories.filter((category) => yesOrNo.read(category, cells[category] ?? '') === 'yes');
  const isSilent = !cells.categories && categories.every((category) => !cells[category]);
  return isSilent ? (fallback ?? []) : [...ticked, ...readCategories('categories', cells.categories ?? '')];
}

function binTable(options: ImportOptions, cityCenter: Position): TableShape<Column, BinFields> {
  const fallback = readOption(options.categories, (text) => readCategories('categories', text));
  return {
    vocabulary,
    prose: [],
    lack(has) {
      if (!(has('lat') && has('lon')) && !has('position')) {
        return 'The file has no position: it needs a latitude and a longitude column, which --column lat=HEADER --column lon=HEADER can name.';
      }
      if (fallback || has('categories') || categories.some(has)) return undefined;
      return 'The file has no categories: add a column, name one with --column categories=HEADER, or give every bin the same with --categories glass,paper.';
    },
    readRow(cells) {
      const position = readPosition(cells);
      const fields = checked(binFieldsSchema, {
        name: cells.name || cells.address || cells.id || `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`,
        address: cells.address ?? '',
        ...position,
        categories: categoriesOf(cells, fallback),
        status: cells.status ? status.read('status', cells.status) : 'online',
      });
      const fault = positionFault(position, cityCenter);
      if (fault) throw new BadRow(fault);
      const unstated = (['name', 'address', 'status'] as const).filter((column) =>
        column === 'address' ? cells.address === undefined : !cells[column],
      );
      return { id: cells.id ? checked(givenIdSchema, cells.id, 'id') : undefined, fields, unstated };
    },
  };
}

export function binsKind(options: ImportOptions, cityCenter: Position): ImportKind<BinFields> {
  return {
    name: 'bins',
    idPrefix: 'b',
    showsIds: true,
    isOrdered: true,
    read: (bytes, onProgress) => readTable(bytes, options, binTable(options, cityCenter), onProgress),
    // To about a metre, since a spreadsheet drops the last digits of a long number.
    identity: ({ name, lat, lon }) => `${foldText(name)}@${lat.toFixed(5)},${lon.toFixed(5)}`,
    label: ({ name, address, lat, lon, categories }) =>
      [name, address, `${lat}, ${lon}`, categories.join(', ')].filter(Boolean).join(' · '),
    storedAfter: binRecordsAfter,
    writerFor: async () => ({ add: addBinRecords, change: changeBinRecords }),
  };
}

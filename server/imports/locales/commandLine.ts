import { languages } from '@recycling/contract';

import { en, type Texts } from './en';

const encodings = 'windows-1250 for local Latin, windows-1251 for Cyrillic, cp852 for MS-DOS, windows-1252 for Western';

/** The English texts, with the option that fixes each error, and with the columns' own names. */
export const commandLine: Texts = {
  ...en,
  labels: { lat: 'latitude', lon: 'longitude' },
  notUnicode:
    'The file is neither XLSX nor UTF-8, and nothing in it says which encoding it has. ' +
    `Name it with --encoding (${encodings}), or save the file as "CSV UTF-8" or XLSX.`,
  notText: 'The file holds NUL characters, so it is no plain text. If it is UTF-16, name it with --encoding utf-16le.',
  wrongEncoding: `The file cannot be read as {{encoding}}. Name another --encoding (${encodings}).`,
  unknownEncoding: `--encoding {{encoding}} is unknown. Try ${encodings}.`,
  badColumnOption: '--column takes FIELD=HEADER, such as lat=LATITUD, not {{text}}.',
  unknownField: '--column cannot name {{text}}. It takes {{known}}.',
  badOption: '--{{error}}.',
  severalSheets: 'Several sheets hold such a table: {{sheets}}. Choose one with --sheet.',
  twoColumns: 'Columns {{first}} and {{last}} both mean {{column}}. Rename one, or choose with --column.',
  noColumn: 'The file has no {{column}} column: add one, or name it with --column {{column}}=HEADER.',
  noPosition:
    'The file has no position: it needs a latitude and a longitude column, which --column lat=HEADER --column lon=HEADER can name.',
  noCategories:
    'The file has no categories: add a column, name one with --column categories=HEADER, or give every bin the same with --categories glass,paper.',
  noLanguage: `The file has no language column: add one, or give --language ${languages.join(' or --language ')}.`,
  unknownStatus: '{{error}}. If that column is about something else, --column status= passes it over',
  farAway: 'position {{lat}}, {{lon}} is {{km}} km from CITY_CENTER, and the limit is {{limit, number}} km',
  unusedColumns: 'Columns not used: {{headers}}. --column can name one.',
};

import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { read, tryFile, workbook } from '../testing/files';

const rows = [
  ['Naziv', 'Adresa', 'Geografska širina', 'Geografska dužina', 'Kategorije'],
  ['Raškovac', 'Đure Jakšića 2', '44,98083', '16,71333', 'staklo'],
  ['Čirkin Polje', 'Žitna 5', '44,99', '16,73', 'papir i metal'],
];
const bins = [
  { name: 'Raškovac', address: 'Đure Jakšića 2', lat: 44.98083, lon: 16.71333, categories: ['glass'] },
  { name: 'Čirkin Polje', address: 'Žitna 5', lat: 44.99, lon: 16.73, categories: ['paper', 'metal'] },
];
const joined = (delimiter = ';', lineEnd = '\r\n') => rows.map((row) => row.join(delimiter)).join(lineEnd);
const named = (name) => `name;lat;lon;categories\n${name};44.98;16.71;glass\n`;

async function withSheetXml(change) {
  const parts = unzipSync(await workbook({ Bins: rows }));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: Buffer.from(change(Buffer.from(parts[path]).toString())) }, { level: 1 });
}

describe('the same bins come from', () => {
  test.each([
    ['semicolons', joined()],
    ['a BOM', `\ufeff${joined()}`],
    ['quoted commas', rows.map((row) => row.map((cell) => `"${cell}"`).join(', ')).join('\n')],
    ['lone carriage returns', joined(';', '\r')],
    ['Unicode text', iconv.encode(`\ufeff${joined('\t')}`, 'utf-16le')],
    ['big-endian Unicode text', iconv.encode(`\ufeff${joined()}`, 'utf-16be')],
    ['a sep line', `sep=|\n${joined('|')}`],
    ['a title, empty rows and padding', `Kontejneri, 2027, spisak\n\n${joined(' ;\u00a0', '\n;;;;\n')}\n\n`],
    [
      'numbered rows that were never filled in',
      `Br;${rows[0].join(';')}\n1;${rows[1].join(';')}\n2;${rows[2].join(';')}\n3;;;;;`,
    ],
    ['decomposed letters', joined().normalize('NFD')],
    ['a header repeated on each page', [rows[0], rows[1], rows[0], rows[2]].map((row) => row.join(';')).join('\n')],
  ])('%s', async (_, file) => {
    expect(await tryFile('bins', file)).toMatchObject({ outcome: 'previewed', items: bins });
  });

  test('a workbook with a cover sheet, a title and real numbers', async () => {
    const numeric = [...rows[1].slice(0, 2), 44.98083, 16.71333, 'staklo'];
    const file = await workbook({ Cover: [['Grad']], Bins: [['Spisak'], [null], rows[0], numeric, [null], rows[2]] });
    const { items, changes } = await tryFile('bins', file);
    expect(items).toMatchObject(bins);
    expect(changes.map(({ line }) => line)).toEqual([4, 6]);
  });
});

describe('encodings', () => {
  test.each([
    ['Pećani', 'windows-1250'],
    ['Ђаковићи', 'windows-1251'],
    ['Peñón š', 'windows-1252'],
    ['Raškovac', 'iso-8859-2'],
    ['Školska', 'cp852'],
    ['Pećani', 'utf-16le'],
  ])('%s in %s asks for --encoding, and is right with it', async (name, encoding) => {
    const file = iconv.encode(named(name), encoding);
    await expect(read('bins', file)).rejects.toThrow(/name it with --encoding/i);
    expect((await tryFile('bins', file, { encoding })).items).toMatchObject([{ name }]);
  });

  test('bytes that the named encoding lacks are refused, however late they come', async () => {
    const late = iconv.encode(named('A').padEnd(100_000, '\n') + named('Pećani'), 'windows-1250');
    await expect(read('bins', late, { encoding: 'utf-8' })).rejects.toThrow('cannot be read as utf-8');
    const dos = iconv.encode(named('Müller'), 'cp852');
    await expect(read('bins', dos, { encoding: 'windows-1250' })).rejects.toThrow('cannot be read as windows-1250');
  });

  test('a byte order mark outranks a named encoding', async () => {
    const { items } = await tryFile('bins', `\ufeff${joined()}`, { encoding: 'windows-1250' });
    expect(items).toMatchObject(bins);
  });

  test.each(['Caffè Centar', 'Ærø', 'Kuda? Tuda'])('%s is a name like any other', async (name) => {
    expect((await tryFile('bins', named(name))).items).toMatchObject([{ name }]);
  });

  test('a letter is whole wherever a long file is cut into slices', async () => {
    const file = `name;lat;lon;glass\n${'Đč🗑ž;45;17;x\n'.repeat(4000)}`;
    expect(new Set((await tryFile('bins', file)).items.map(({ name }) => name))).toEqual(new Set(['Đč🗑ž']));
  });
});

describe('faults name their line', () => {
  const head = 'name,address,lat,lon,categories\r\n';

  test('after a wrapped cell and empty lines', async () => {
    const { items, badRows } = await tryFile(
      'bins',
      `${head}A "1","Dva\r\nreda",44.9,16.7,glass\r\n\r\n,,\r\nB,,,16.7,glass`,
    );
    expect(items).toMatchObject([{ name: 'A "1"', address: 'Dva reda' }]);
    expect(badRows).toEqual([{ line: 6, message: 'latitude is missing' }]);
  });

  test('a row typed with another delimiter, which lands in an unused column', async () => {
    const { badRows } = await tryFile('bins', 'Br;name;lat;lon;categories\n1,A,44.9,16.7,glass');
    expect(badRows).toEqual([{ line: 2, message: 'latitude is missing' }]);
  });

  test('an unquoted list, which would lose a category', async () => {
    const { badRows } = await tryFile('bins', `${head}A,,44.9,16.7,glass,paper`);
    expect(badRows).toEqual([{ line: 2, message: expect.stringContaining('more cells') }]);
  });

  test('an open quote, which would swallow rows', async () => {
    const open = `${head}"A,,44.9,16.7,glass\r\n`;
    await expect(read('bins', open)).rejects.toThrow('line 2 on: a quotation mark is not closed');
    const { badRows } = await tryFile('bins', `${open}"B",,44.9,16.7,glass`);
    expect(badRows).toEqual([{ line: 2, message: 'a quotation mark is not closed' }]);
  });

  test('a failed formula in a workbook', async () => {
    const file = await withSheetXml((xml) => xml.replace(/<c r="B3".*?<\/c>/, '<c r="B3" t="e"><v>#DIV/0!</v></c>'));
    expect((await tryFile('bins', file)).badRows).toEqual([
      { line: 3, message: 'address holds the spreadsheet error #DIV/0!' },
    ]);
  });
});

describe('a whole file is refused', () => {
  test.each([
    ['', {}, 'is empty'],
    [rows[0].join(';'), {}, 'no records'],
    [joined(), { columns: ['lat=Y'] }, 'No column is headed "Y"'],
    [joined(), { columns: ['height=Naziv'] }, 'cannot name "height"'],
    [joined(), { encoding: 'klingon' }, 'is unknown'],
    ['lat,lon,lat,categories\n1,2,3,glass', {}, 'Columns 1 and 3 both mean lat'],
    [
      iconv.encode('ULICA;MJESNA ČETVRT\nŽitna 5;Pećani', 'windows-1250'),
      { encoding: 'windows-1250' },
      /no position.*"ULICA", "MJESNA ČETVRT"/,
    ],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), {}, 'old XLS'],
    [zipSync({ 'note.txt': Buffer.from('hello') }), {}, 'no XLSX workbook'],
  ])('%#: with its cause', async (file, options, message) => {
    await expect(read('bins', file, options)).rejects.toThrow(message);
  });

  test('when two sheets would do, until one is chosen', async () => {
    const file = await workbook({ Old: rows.slice(0, 2), New: rows });
    await expect(read('bins', file)).rejects.toThrow('"Old", "New". Choose one with --sheet');
    expect((await tryFile('bins', file, { sheet: 'new' })).items).toMatchObject(bins);
  });

  test.each([
    ['20 MB', () => Buffer.alloc(20 * 2 ** 20 + 1, 'a')],
    ['100,000 rows', () => `lat,lon,glass\n${'45,17,x\n'.repeat(100_001)}`],
    [
      '100,000 rows',
      () => withSheetXml((xml) => xml.replace('</sheetData>', `${'<row><c><v>1</v></c></row>'.repeat(100_100)}$&`)),
    ],
    ['unpacks to more', () => withSheetXml((xml) => xml + ' '.repeat(80 * 2 ** 20))],
  ])('past a limit: %s', async (message, make) => {
    await expect(read('bins', await make())).rejects.toMatchObject({
      code: 'too_large',
      message: expect.stringContaining(message),
    });
  });
});

import { foldText, type ImportOptions } from '@recycling/contract';

import { Refusal } from '../../refusal';
import { quoted } from '../limits';
import type { Grid, GridRow } from './grid';

/** For each column, the headers that mean it, best first. Case, diacritics, script and spaces do not count. */
export type Vocabulary<Column extends string> = Record<Column, string[]>;

export interface Header<Column extends string> {
  grid: Grid;
  row: GridRow;
  positions: Map<Column, number>;
  /** Two columns that mean the same, if there are any. */
  clash?: string;
}

export const wordKey = (text: string): string => foldText(text).replaceAll(' ', '');

/** A remark in brackets, such as a unit, does not change what a header means. */
const headerKey = (text: string): string => wordKey(text.slice(0, 200).replace(/\([^()]*\)|\[[^[\]]*\]/g, ''));

export const listHeaders = (row: GridRow): string => row.cells.filter(Boolean).slice(0, 40).map(quoted).join(', ');

function readHeader<Column extends string>(
  grid: Grid,
  row: GridRow,
  vocabulary: Vocabulary<Column>,
  named: Record<string, string>,
): Header<Column> {
  const header: Header<Column> = { grid, row, positions: new Map() };
  const literalKey = (text: string): string => wordKey(text) || text;
  const namedKeys = Object.values(named).map(literalKey);
  const literalKeys = namedKeys.length > 0 ? row.cells.map(literalKey) : [];
  const keys = row.cells.map((cell, index) => (namedKeys.includes(literalKeys[index] ?? '') ? '' : headerKey(cell)));

  for (const column of Object.keys(vocabulary) as Column[]) {
    const name = named[column];
    const [offered, wanted] = name === undefined ? [keys, vocabulary[column]] : [literalKeys, [literalKey(name)]];
    const key = wanted.find((word) => offered.includes(word));
    if (key === undefined) continue;
    const [first, last] = [offered.indexOf(key), offered.lastIndexOf(key)];
    header.positions.set(column, first);
    if (first !== last) header.clash = `Columns ${first + 1} and ${last + 1} both mean ${column}`;
  }
  return header;
}

/** The row, of all sheets or delimiters, that names the most columns. Titles above it are passed over. */
export function findHeader<Column extends string>(
  allGrids: Grid[],
  vocabulary: Vocabulary<Column>,
  { columns = {}, sheet }: ImportOptions,
  lack: (has: (column: Column) => boolean) => string | undefined,
): Header<Column> {
  const refuse = (message: string): Refusal => new Refusal('bad_request', message);
  const sheetNames = (grids: Grid[]): string => grids.map((grid) => quoted(grid.sheet ?? '')).join(', ');
  const columnCalled = (name: string): string =>
    Object.keys(vocabulary).find((column) => wordKey(column) === wordKey(name)) ?? name;
  const named = Object.fromEntries(Object.entries(columns).map(([name, header]) => [columnCalled(name), header]));
  const stranger = Object.keys(named).find((column) => !Object.hasOwn(vocabulary, column));
  if (stranger !== undefined) {
    throw refuse(`--column cannot name ${quoted(stranger)}. It takes ${Object.keys(vocabulary).join(', ')}.`);
  }
  const grids = allGrids.filter((grid) => !sheet || !grid.sheet || grid.sheet.toLowerCase() === sheet.toLowerCase());
  if (grids.length === 0) throw refuse(`There is no such sheet. The workbook has ${sheetNames(allGrids)}.`);

  const keys = Object.entries<string[]>(vocabulary).map(([column, words]) => [column, [column, ...words].map(wordKey)]);
  const folded = Object.fromEntries(keys) as Vocabulary<Column>;
  const lackOf = ({ positions }: Header<Column>): string | undefined => lack((column) => positions.has(column));
  const filled = ({ row }: Header<Column>): number => row.cells.filter(Boolean).length;
  const ranked = grids
    .flatMap((grid) => grid.top.map((row) => readHeader(grid, row, folded, named)))
    .map((header) => ({ header, fit: lackOf(header) ? 0 : 1, known: header.positions.size }))
    .sort((a, b) => b.fit - a.fit || b.known - a.known || (a.known ? 0 : filled(b.header) - filled(a.header)));
  const header = ranked[0]?.header;
  if (!header) throw refuse('The file is empty.');

  const found = `The headers found, on line ${header.row.line}, are ${listHeaders(header.row)}.`;
  const absent = Object.entries(named).find(([column]) => !header.positions.has(column as Column));
  if (absent) throw refuse(`No column is headed ${quoted(absent[1])}. ${found}`);
  if (lackOf(header)) throw refuse(`${lackOf(header)} ${found}`);
  if (header.clash) throw refuse(`${header.clash}. Rename one, or choose with --column. ${found}`);
  const usableSheets = new Set(ranked.flatMap(({ header: { grid }, fit }) => (fit && grid.sheet ? grid : [])));
  if (usableSheets.size > 1) {
    throw refuse(`Several sheets hold such a table: ${sheetNames([...usableSheets])}. Choose one with --sheet.`);
  }
  return header;
}

import { foldText, type ImportOptions } from '@recycling/contract';

import { FileError, type Message, message, quoted } from '../message';
import type { Grid, GridRow } from './grid';

/** For each column, the headers that mean it, best first. Case, diacritics, script and spaces do not count. */
type HeaderAliases<Column extends string> = Record<Column, string[]>;

export interface HeaderSchema<Column extends string> {
  headerAliases: HeaderAliases<Column>;
  /** Returns a message if a required column is missing. */
  checkColumns(has: (column: Column) => boolean): Message | undefined;
}

export interface Header<Column extends string> {
  grid: Grid;
  row: GridRow;
  positions: Map<Column, number>;
  /** Two columns that mean the same, if there are any. */
  conflict?: Message;
}

export const wordKey = (text: string): string => foldText(text).replaceAll(' ', '');

/** A remark in brackets, such as a unit, does not change what a header means, unless it is known with it. */
function headerKey(header: string, known: Set<string>): string {
  const text = header.slice(0, 200);
  const bare = text.replace(/\([^()]*\)|\[[^[\]]*\]/g, '');
  return wordKey(bare !== text && known.has(wordKey(text)) ? text : bare);
}

export const listHeaders = (row: GridRow): string => row.cells.filter(Boolean).slice(0, 40).map(quoted).join(', ');

function readHeader<Column extends string>(
  grid: Grid,
  row: GridRow,
  headerAliases: HeaderAliases<Column>,
  known: Set<string>,
  named: Record<string, string>,
): Header<Column> {
  const header: Header<Column> = { grid, row, positions: new Map() };
  const literalKey = (text: string): string => wordKey(text) || text;
  const namedKeys = Object.values(named).filter(Boolean).map(literalKey);
  const literalKeys = namedKeys.length > 0 ? row.cells.map(literalKey) : [];
  const keys = row.cells.map((cell, index) =>
    namedKeys.includes(literalKeys[index] ?? '') ? '' : headerKey(cell, known),
  );

  for (const column of Object.keys(headerAliases) as Column[]) {
    const name = named[column];
    if (name === '') continue;
    const [offered, wanted] = name === undefined ? [keys, headerAliases[column]] : [literalKeys, [literalKey(name)]];
    const key = wanted.find((word) => offered.includes(word));
    if (key === undefined) continue;
    const [first, last] = [offered.indexOf(key), offered.lastIndexOf(key)];
    header.positions.set(column, first);
    if (first !== last) header.conflict = message('twoColumns', { first: first + 1, last: last + 1, column });
  }
  return header;
}

/** Parses FIELD=HEADER pairs. With an empty header, the field's column is ignored. */
function namedColumns(pairs: string[], columns: string[]): Record<string, string> {
  const named = pairs.map((pair) => {
    const [, field, header = ''] = /^([^=]+)=(.*)$/.exec(pair.trim()) ?? [];
    if (!field) throw new FileError('badColumnOption', { text: quoted(pair) });
    const column = columns.find((each) => wordKey(each) === wordKey(field));
    if (!column) throw new FileError('unknownField', { text: quoted(field.trim()), known: columns });
    return [column, header.trim()];
  });
  return Object.fromEntries(named);
}

/** Finds the row that names the most columns, across all sheets or delimiters. Title rows above it are skipped. */
export function findHeader<Column extends string>(
  allGrids: Grid[],
  { headerAliases, checkColumns }: HeaderSchema<Column>,
  { columns = [], sheet }: ImportOptions,
): Header<Column> {
  const sheetNames = (grids: Grid[]): string[] => grids.map((grid) => quoted(grid.sheet ?? ''));
  const named = namedColumns(columns, Object.keys(headerAliases));
  const grids = allGrids.filter((grid) =>
    sheet && grid.sheet ? grid.sheet.toLowerCase() === sheet.toLowerCase() : !grid.isHidden,
  );
  if (grids.length === 0) throw new FileError('noSuchSheet', { sheets: sheetNames(allGrids) });

  const keys = Object.entries<string[]>(headerAliases).map(([column, words]) => [
    column,
    [column, ...words].map(wordKey),
  ]);
  const folded = Object.fromEntries(keys) as HeaderAliases<Column>;
  const known = new Set(Object.values<string[]>(folded).flat());
  const findMissing = ({ positions }: Header<Column>): Message | undefined =>
    checkColumns((column) => positions.has(column));
  const filled = ({ row }: Header<Column>): number => row.cells.filter(Boolean).length;
  const ranked = grids
    .flatMap((grid) => grid.top.map((row) => readHeader(grid, row, folded, known, named)))
    .map((header) => ({ header, fit: findMissing(header) ? 0 : 1, known: header.positions.size }))
    .sort((a, b) => b.fit - a.fit || b.known - a.known || (a.known ? 0 : filled(b.header) - filled(a.header)));
  const header = ranked[0]?.header;
  if (!header) throw new FileError('empty');

  const absent = Object.entries(named).find(([column, name]) => name && !header.positions.has(column as Column));
  const error = absent
    ? message('noSuchHeader', { text: quoted(absent[1]) })
    : (findMissing(header) ?? header.conflict);
  if (error)
    throw new FileError('withHeaders', { error, line: header.row.line || 1, headers: listHeaders(header.row) });
  const usableSheets = new Set(ranked.flatMap(({ header: { grid }, fit }) => (fit && grid.sheet ? grid : [])));
  if (usableSheets.size > 1) throw new FileError('severalSheets', { sheets: sheetNames([...usableSheets]) });
  return header;
}

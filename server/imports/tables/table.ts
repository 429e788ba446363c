import { importLimits, type ImportOptions } from '@recycling/contract';
import { stripComments } from 'jsonc-parser';

import type { Entry, OnProgress, ParsedFile } from '../kind';
import { tooManyRows } from '../limits';
import { decode } from '../text';
import { forEachYielding } from '../batches';
import { FileError, RowError, message } from '../message';
import { collectRowError } from './cells';
import { delimitedGrids } from './delimited';
import type { Grid, GridRow } from './grid';
import { findHeader, type Header, type HeaderSchema, listHeaders } from './header';
import { sheetGrids } from './sheets';

/** A column that the file lacks is undefined, and an empty cell is "". */
export type Cells<Column extends string> = Partial<Record<Column, string>>;

export interface TableSchema<Column extends string, Fields> extends HeaderSchema<Column> {
  /** The columns that take a cell's value in place of what it shows, which may be rounded. */
  numbers: readonly Column[];
  /** Throws a `RowError`. */
  readRow(cells: Cells<Column>, line: number): Omit<Entry<Fields>, 'line'>;
}

interface TableRow<Column extends string> {
  line: number;
  cells: Cells<Column>;
  /** The value behind an id that shows as something else. */
  idValue: string | undefined;
}

const sniffedLength = 16 * 1024;
/** Also with wrongly quoted keys or in a Markdown fence, so that the error is about JSON and not about a table. */
const jsonObjectStart = /^(```\w*)?\{(["']|\w+:)/;
const failedFormula = /^#(N\/A|[A-Z/0]{3,12}[!?]|#+)$/;

function readGrids(bytes: Uint8Array, options: ImportOptions): Promise<Grid[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === 'd0cf11e0') throw new FileError('oldWorkbook');
  if (signature === '504b0304') return sheetGrids(bytes);
  const { text, encoding } = decode(bytes, options.encoding);
  const start = stripComments(text.slice(0, sniffedLength)).replace(/\s/g, '');
  if (/^\[[[{\]]/.test(start)) throw new FileError('jsonList');
  return jsonObjectStart.test(start) ? sheetGrids(text) : delimitedGrids(text, encoding);
}

function tableRow<Column extends string>(
  { line, cells: shown, values, error }: GridRow,
  { row, positions }: Header<Column>,
  numbers: readonly Column[],
): TableRow<Column> {
  if (error) throw new RowError(error);
  if (shown.findLastIndex(Boolean) >= row.cells.length) throw new RowError('extraCells');
  const cells: Cells<Column> = {};
  for (const [column, position] of positions) {
    const text = (cells[column] = (numbers.includes(column) && values?.[position]) || (shown[position] ?? ''));
    if (failedFormula.test(text)) throw new RowError('failedFormula', { column, text });
  }
  return { line, cells, idValue: values?.[positions.get('id' as Column) ?? -1] };
}

/** Whether a row holds only a running number or a remark in an unused column. Two used columns are too few to tell. */
function isBlankRow({ cells }: GridRow, used: number[]): boolean {
  if (used.length < 3 || used.some((index) => cells[index])) return false;
  const [text = '', another] = cells.filter(Boolean);
  return another === undefined && !/[,;|]/.test(text);
}

/** One record may span several rows, with all its cells merged. */
const continuesMergedRow = ({ cells, merged }: GridRow, above: GridRow | undefined, used: number[]): boolean =>
  merged !== undefined &&
  used.every((index) => !cells[index] || (merged.includes(index) && cells[index] === above?.cells[index]));

/** Reads CSV, XLSX or GeoJSON. */
export async function readTable<Column extends string, Fields>(
  bytes: Uint8Array,
  options: ImportOptions,
  shape: TableSchema<Column, Fields>,
  onProgress: OnProgress,
): Promise<ParsedFile<Fields>> {
  onProgress('Reading', 0, 1);
  const header = findHeader(await readGrids(bytes, options), shape, options);
  const used = [...header.positions.values()];
  const unused = listHeaders({ ...header.row, cells: header.row.cells.filter((_, index) => !used.includes(index)) });
  const notes = [header.grid.describe(header.row.line)];
  if (unused) notes.push(message('unusedColumns', { headers: unused }));

  // Only the used cells are kept, and none is checked until the file is known to be within the limit.
  const repeatsHeader = ({ cells }: GridRow): boolean =>
    used.every((index) => cells[index] === header.row.cells[index]);
  const parsed: ParsedFile<Fields> = { entries: [], badRows: [], notes };
  const rows: TableRow<Column>[] = [];
  const skipped = { hiddenRows: [] as number[], blankRows: [] as number[] };
  let above: GridRow | undefined;

  for await (const batch of header.grid.batches()) {
    await forEachYielding(batch.rows, (row) => {
      if (row.line <= header.row.line || repeatsHeader(row)) return;
      if (row.isHidden) return void skipped.hiddenRows.push(row.line);
      if (!row.error && isBlankRow(row, used)) return void skipped.blankRows.push(row.line);
      if (continuesMergedRow(row, above, used)) return;
      above = row;
      if (rows.length + parsed.badRows.length === importLimits.rows) throw tooManyRows();
      collectRowError(parsed, row.line, () => rows.push(tableRow(row, header, shape.numbers)));
    });
    onProgress('Reading', batch.progress, 1);
  }
  for (const key of ['hiddenRows', 'blankRows'] as const) {
    const [line] = skipped[key];
    if (line) notes.push(message(key, { count: skipped[key].length, line }));
  }
  await forEachYielding(rows, ({ line, cells, idValue }, index) => {
    collectRowError(parsed, line, () => parsed.entries.push({ line, idValue, ...shape.readRow(cells, line) }));
    onProgress('Checking', index + 1, rows.length);
  });
  return parsed;
}

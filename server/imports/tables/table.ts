import { importLimits, type ImportOptions } from '@recycling/contract';

import type { Entry, OnProgress, Reading } from '../kind';
import { tooManyRows } from '../limits';
import { decode } from '../text';
import { forEachYielding } from '../batches';
import { BadFile, BadRow, message } from '../wording/message';
import { attempt } from './cells';
import { delimitedGrids } from './delimited';
import type { Grid, GridRow } from './grid';
import { findHeader, type Header, type HeaderShape, listHeaders } from './header';
import { sheetGrids } from './sheets';

/** A column that the file lacks is undefined, and an empty cell is "". */
export type Cells<Column extends string> = Partial<Record<Column, string>>;

export interface TableShape<Column extends string, Fields> extends HeaderShape<Column> {
  /** The columns that take a cell's value in place of what it shows, which may be rounded. */
  numbers: readonly Column[];
  /** Throws a `BadRow`. */
  readRow(cells: Cells<Column>, line: number): Omit<Entry<Fields>, 'line'>;
}

interface TableRow<Column extends string> {
  line: number;
  cells: Cells<Column>;
  /** The value behind an id that shows as something else. */
  idValue: string | undefined;
}

const failedFormula = /^#(N\/A|[A-Z/0]{3,12}[!?]|#+)$/;

function gridsOf(bytes: Uint8Array, options: ImportOptions): Promise<Grid[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === 'd0cf11e0') throw new BadFile('oldWorkbook');
  if (signature === '504b0304') return sheetGrids(bytes);
  const { text, encoding } = decode(bytes, options.encoding);
  return /^\s*\{\s*"/.test(text) ? sheetGrids(text) : delimitedGrids(text, encoding);
}

function tableRow<Column extends string>(
  { line, cells: shown, values, fault }: GridRow,
  { row, positions }: Header<Column>,
  numbers: readonly Column[],
): TableRow<Column> {
  if (fault) throw new BadRow(fault);
  if (shown.findLastIndex(Boolean) >= row.cells.length) throw new BadRow('extraCells');
  const cells: Cells<Column> = {};
  for (const [column, position] of positions) {
    const text = (cells[column] = (numbers.includes(column) && values?.[position]) || (shown[position] ?? ''));
    if (failedFormula.test(text)) throw new BadRow('failedFormula', { column, text });
  }
  return { line, cells, idValue: values?.[positions.get('id' as Column) ?? -1] };
}

/** An empty row but for a running number or a remark in an unused column. Two used columns are too few to tell. */
function isOnlyMargin({ cells }: GridRow, used: number[]): boolean {
  if (used.length < 3 || used.some((index) => cells[index])) return false;
  const [text = '', another] = cells.filter(Boolean);
  return another === undefined && !/[,;|]/.test(text);
}

/** One record may span several rows, with all its cells merged. */
const continues = ({ cells, merged }: GridRow, above: GridRow | undefined, used: number[]): boolean =>
  merged !== undefined &&
  used.every((index) => !cells[index] || (merged.includes(index) && cells[index] === above?.cells[index]));

/** Reads CSV, XLSX or GeoJSON. */
export async function readTable<Column extends string, Fields>(
  bytes: Uint8Array,
  options: ImportOptions,
  shape: TableShape<Column, Fields>,
  onProgress: OnProgress,
): Promise<Reading<Fields>> {
  onProgress('Reading', 0, 1);
  const header = findHeader(await gridsOf(bytes, options), shape, options);
  const used = [...header.positions.values()];
  const unused = listHeaders({ ...header.row, cells: header.row.cells.filter((_, index) => !used.includes(index)) });
  const notes = [header.grid.describe(header.row.line)];
  if (unused) notes.push(message('unusedColumns', { headers: unused }));

  // Only the used cells are kept, and none is checked until the file is known to be within the limit.
  const repeatsHeader = ({ cells }: GridRow): boolean =>
    used.every((index) => cells[index] === header.row.cells[index]);
  const reading: Reading<Fields> = { entries: [], badRows: [], notes };
  const rows: TableRow<Column>[] = [];
  const passedOver = { hiddenRows: [] as number[], marginRows: [] as number[] };
  let above: GridRow | undefined;

  for await (const batch of header.grid.batches()) {
    await forEachYielding(batch.rows, (row) => {
      if (row.line <= header.row.line || repeatsHeader(row)) return;
      if (row.isHidden) return void passedOver.hiddenRows.push(row.line);
      if (!row.fault && isOnlyMargin(row, used)) return void passedOver.marginRows.push(row.line);
      if (continues(row, above, used)) return;
      above = row;
      if (rows.length + reading.badRows.length === importLimits.rows) throw tooManyRows();
      attempt(reading, row.line, () => rows.push(tableRow(row, header, shape.numbers)));
    });
    onProgress('Reading', batch.share, 1);
  }
  for (const key of ['hiddenRows', 'marginRows'] as const) {
    const [line] = passedOver[key];
    if (line) notes.push(message(key, { count: passedOver[key].length, line }));
  }
  await forEachYielding(rows, ({ line, cells, idValue }, index) => {
    attempt(reading, line, () => reading.entries.push({ line, idValue, ...shape.readRow(cells, line) }));
    onProgress('Checking', index + 1, rows.length);
  });
  return reading;
}

import { importLimits, type ImportOptions } from '@recycling/contract';

import { Refusal } from '../../refusal';
import type { Entry, OnProgress, Reading } from '../kind';
import { tooManyRows } from '../limits';
import { eachInTurns } from '../turns';
import { attempt, BadRow } from './cells';
import { delimitedGrids } from './delimited';
import type { Grid, GridRow } from './grid';
import { findHeader, type Header, listHeaders, type Vocabulary } from './header';
import { requireLegible } from './spelling';
import { workbookGrids } from './workbook';

/** A column that the file lacks is undefined, and an empty cell is "". */
export type Cells<Column extends string> = Partial<Record<Column, string>>;

export interface TableShape<Column extends string, Fields> {
  vocabulary: Vocabulary<Column>;
  /** The columns that hold sentences. */
  prose: Column[];
  /** A message, if these columns are not enough. */
  lack(has: (column: Column) => boolean): string | undefined;
  /** Throws a `BadRow`. */
  readRow(cells: Cells<Column>, line: number): Omit<Entry<Fields>, 'line'>;
}

const failedFormula = /^#(N\/A|[A-Z/0]{3,12}[!?]|#+)$/;

function gridsOf(bytes: Uint8Array, options: ImportOptions): Promise<Grid[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === 'd0cf11e0') {
    throw new Refusal('bad_request', 'This is an old XLS workbook, or one with a password. Save it as plain XLSX.');
  }
  return signature === '504b0304' ? workbookGrids(bytes) : delimitedGrids(bytes, options.encoding);
}

function cellsOf<Column extends string>(
  row: GridRow,
  header: Header<Column>,
  prose: Column[],
  encoding: string | undefined,
): Cells<Column> {
  if (row.fault) throw new BadRow(row.fault);
  if (row.cells.findLastIndex(Boolean) >= header.row.cells.length) {
    throw new BadRow('it has more cells than the header. Put quotation marks around a value that holds the delimiter');
  }
  const cells: Cells<Column> = {};
  for (const [column, position] of header.positions) {
    const text = (cells[column] = row.cells[position] ?? '');
    if (failedFormula.test(text)) throw new BadRow(`${column} holds the spreadsheet error ${text}`);
    requireLegible(column, text, prose.includes(column), encoding);
  }
  return cells;
}

/** An empty row but for a running number or a remark in an unused column. Two used columns are too few to tell. */
function isOnlyMargin({ cells }: GridRow, used: number[]): boolean {
  if (used.length < 3 || used.some((index) => cells[index])) return false;
  const [text = '', another] = cells.filter(Boolean);
  return another === undefined && !/[,;|]/.test(text);
}

/** Reads CSV or XLSX. */
export async function readTable<Column extends string, Fields>(
  bytes: Uint8Array,
  options: ImportOptions,
  shape: TableShape<Column, Fields>,
  onProgress: OnProgress,
): Promise<Reading<Fields>> {
  onProgress('Reading', 0, 1);
  const header = findHeader(await gridsOf(bytes, options), shape.vocabulary, options, shape.lack);
  const used = [...header.positions.values()];
  const unused = listHeaders({ ...header.row, cells: header.row.cells.filter((_, index) => !used.includes(index)) });
  const notes = [`Read ${header.grid.description}, with the header on line ${header.row.line}.`];
  if (unused) notes.push(`Columns not used: ${unused}. --column can name one.`);

  // Only the used cells are kept, and none is checked until the file is known to be within the limit.
  const repeatsHeader = ({ cells }: GridRow): boolean =>
    used.every((index) => cells[index] === header.row.cells[index]);
  const reading: Reading<Fields> = { entries: [], badRows: [], notes };
  const rows: { line: number; cells: Cells<Column> }[] = [];
  const marginLines: number[] = [];

  for await (const batch of header.grid.batches()) {
    await eachInTurns(batch.rows, (row) => {
      if (row.line <= header.row.line || repeatsHeader(row)) return;
      if (isOnlyMargin(row, used)) return void marginLines.push(row.line);
      if (rows.length + reading.badRows.length === importLimits.rows) throw tooManyRows();
      attempt(reading, row.line, () =>
        rows.push({ line: row.line, cells: cellsOf(row, header, shape.prose, options.encoding) }),
      );
    });
    onProgress('Reading', batch.share, 1);
  }
  if (marginLines.length > 0) {
    notes.push(
      `Rows empty in every used column, and passed over: ${marginLines.length}, from line ${marginLines[0]} on.`,
    );
  }
  await eachInTurns(rows, ({ line, cells }, index) => {
    attempt(reading, line, () => reading.entries.push({ line, ...shape.readRow(cells, line) }));
    onProgress('Checking', index + 1, rows.length);
  });
  return reading;
}

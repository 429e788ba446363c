import { setImmediate as nextTurn } from 'node:timers/promises';

import { CsvError, type Options, parse, type Parser } from 'csv-parse';

import { tooManyRows } from '../limits';
import { FileError, message } from '../message';
import { type Grid, type GridBatch, type GridRow, cleanCell, maxHeaderRow, maxColumns } from './grid';

const delimiters = { ',': 'commas', ';': 'semicolons', '\t': 'tabs', '|': 'bars' } as const;
const sliceBytes = 32 * 1024;
const maxRowLength = 64 * 1024;
/** A spreadsheet may save every row that it has, used or not. */
const maxLines = 2 ** 20 + 1;
const lineBreaks = /\r\n|\r|\n/g;

const lenient: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
  max_record_size: maxRowLength,
  ignore_last_delimiters: maxColumns,
};

async function* readRows(utf8: Buffer, delimiter: string): AsyncGenerator<GridBatch> {
  let rows: GridRow[] = [];
  let linesInRecords = 0;
  const currentLine = (): number => 1 + linesInRecords + parser.info.empty_lines;
  const parser: Parser = parse({
    ...lenient,
    delimiter,
    on_record(record: string[]) {
      const line = currentLine();
      const cells = record.map(cleanCell);
      const wrapped = record.filter((cell) => /[\r\n]/.test(cell));
      // An unclosed quote runs on to the next one, and swallows the rows in between.
      const hasSwallowedRows = wrapped.some((cell) => cell.startsWith('"') && cell.includes(delimiter));
      if (cells.some(Boolean)) rows.push({ line, cells, error: hasSwallowedRows ? 'openQuote' : undefined });
      linesInRecords += 1 + (wrapped.join().match(lineBreaks)?.length ?? 0);
      return null;
    },
  });
  parser.on('error', () => undefined).resume();

  try {
    for (let start = 0; start < utf8.length; start += sliceBytes, await nextTurn()) {
      const slice = utf8.subarray(start, start + sliceBytes);
      const progress = (start + slice.length) / utf8.length;
      await new Promise<void>((resolve, reject) => {
        const done = (error?: Error | null): void => (error ? reject(error) : resolve());
        if (progress < 1) parser.write(slice, done);
        else parser.end(slice, done);
      });
      if (currentLine() > maxLines + 1) throw tooManyRows();
      if (rows.length > 0) yield { rows, progress };
      rows = [];
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (rows.length > 0) yield { rows, progress: 1 };
    const cause = message(error.code === 'CSV_MAX_RECORD_SIZE' ? 'longRow' : 'openQuote');
    throw new FileError('unreadableFrom', { line: currentLine(), cause });
  }
}

/** One grid for each delimiter. The right one is that whose header makes sense. */
export async function delimitedGrids(text: string, encoding: string): Promise<Grid[]> {
  await nextTurn();
  const utf8 = Buffer.from(text);
  const grids: Grid[] = [];
  const errors: unknown[] = [];
  for (const [delimiter, name] of Object.entries(delimiters)) {
    await nextTurn();
    const batches = (): AsyncGenerator<GridBatch> => readRows(utf8, delimiter);
    try {
      const first = await batches().next();
      const top = first.done ? [] : first.value.rows.slice(0, maxHeaderRow);
      grids.push({
        describe: (line) => message('readText', { encoding, delimiter: message(name), line }),
        top,
        batches,
      });
    } catch (error) {
      errors.push(error);
    }
  }
  if (grids.length === 0) throw errors[0];
  return grids;
}

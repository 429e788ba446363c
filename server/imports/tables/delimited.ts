import { CsvError, type Options, parse } from 'csv-parse';

import { Refusal } from '../../refusal';
import { type Grid, type GridBatch, type GridRow, tidyCell, topRows, widestRow } from './grid';
import { decodeSlices, encodingOf } from './text';

const delimiters = { ',': 'commas', ';': 'semicolons', '\t': 'tabs', '|': 'bars' };
const longestRow = 64 * 1024;
const lineBreaks = /\r\n|\r|\n/g;
const unclosedQuote = 'a quotation mark is not closed';

const lenient: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: longestRow,
  ignore_last_delimiters: widestRow,
};

async function* rowsOf(bytes: Uint8Array, encoding: string, delimiter: string): AsyncGenerator<GridBatch> {
  let rows: GridRow[] = [];
  let line = 1;
  const parser = parse({
    ...lenient,
    delimiter,
    on_record(record: string[]) {
      const cells = record.map(tidyCell);
      const wrapped = record.filter((cell) => /[\r\n]/.test(cell));
      // A lone quote reaches to the next one, and takes the rows between for its text.
      const hasSwallowedRows = wrapped.some((cell) => cell.startsWith('"') && cell.includes(delimiter));
      if (cells.some(Boolean)) rows.push({ line, cells, fault: hasSwallowedRows ? unclosedQuote : undefined });
      line += 1 + (wrapped.join().match(lineBreaks)?.length ?? 0);
      return null;
    },
  });
  parser.on('error', () => undefined).resume();

  try {
    for await (const { text, share } of decodeSlices(bytes, encoding)) {
      await new Promise<void>((resolve, reject) => {
        const done = (error?: Error | null): void => (error ? reject(error) : resolve());
        if (share < 1) parser.write(text, done);
        else parser.end(text, done);
      });
      yield { rows, share };
      rows = [];
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    yield { rows, share: 1 };
    const cause = error.code === 'CSV_MAX_RECORD_SIZE' ? `it is over 64 KB long, or ${unclosedQuote}` : unclosedQuote;
    throw new Refusal('bad_request', `The file cannot be read from line ${line} on: ${cause}.`);
  }
}

/** One grid for each delimiter. The right one is that whose header makes sense. */
export async function delimitedGrids(bytes: Uint8Array, namedEncoding: string | undefined): Promise<Grid[]> {
  const encoding = await encodingOf(bytes, namedEncoding);
  const grids: Grid[] = [];
  for (const [delimiter, name] of Object.entries(delimiters)) {
    const batches: Grid['batches'] = () => rowsOf(bytes, encoding, delimiter);
    const first = await rowsOf(bytes, encoding, delimiter).next();
    const top = first.done ? [] : first.value.rows.slice(0, topRows);
    grids.push({ description: `${encoding} text with ${name}`, top, batches });
  }
  return grids;
}

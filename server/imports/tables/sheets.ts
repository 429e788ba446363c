import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import { importLimits } from '@recycling/contract';
import type { ParseError } from 'jsonc-parser';

import { batchSize } from '../../models/batches';
import { jsonSyntaxError } from '../jsonList';
import { tooManyRows } from '../limits';
import { FileError, FileTooLargeError, message, quoted } from '../message';
import { type Grid, type GridRow, cleanCell, maxHeaderRow, maxColumns } from './grid';

const maxUnpackedMb = 80;
const maxHeapMb = 256;
const maxReadMs = 30_000;
const limits = {
  maxUnpackedBytes: maxUnpackedMb * 2 ** 20,
  maxRows: importLimits.rows + maxHeaderRow,
  maxColumns,
  batchSize,
};

export interface SheetJob {
  /** A workbook's bytes, or GeoJSON's text. */
  file: Uint8Array | string;
  limits: typeof limits;
}

export type ExceededLimit = 'size' | 'rows';

export interface Sheet {
  sheet?: string;
  isHidden?: boolean;
  rows: Iterable<GridRow>;
}

/** With its rows as JSON. */
type SerializedSheet = Omit<Sheet, 'rows'> & { batches: string[] };

/** A thread of its own keeps the event loop free, and bounds the memory and time that any file can take. */
async function readSheets(file: SheetJob['file']): Promise<SerializedSheet[]> {
  const thread = new Worker(new URL('./sheetThread.js', import.meta.url), {
    workerData: { file, limits } satisfies SheetJob,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
  });
  let sheets: SerializedSheet[] | ExceededLimit;
  try {
    [sheets] = await once(thread, 'message', { signal: AbortSignal.timeout(maxReadMs) });
  } catch (error) {
    const { code, cause } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY') throw new FileTooLargeError('tooManyCells');
    if (code === 'ABORT_ERR') throw new FileTooLargeError('tooSlow', { limit: maxReadMs / 1000 });
    if (typeof file !== 'string') throw new FileError('damagedWorkbook');
    throw cause ? jsonSyntaxError(file, cause as ParseError) : new FileError('damagedGeoJson');
  } finally {
    await thread.terminate();
  }
  if (sheets === 'rows') throw tooManyRows();
  if (sheets === 'size') throw new FileTooLargeError('unpacksTooLarge', { limit: maxUnpackedMb });
  return sheets;
}

const readRows = (batch = '[]'): GridRow[] =>
  (JSON.parse(batch) as GridRow[])
    .map((row) => ({ ...row, cells: row.cells.map(cleanCell) }))
    .filter(({ cells, error }) => error || cells.some(Boolean));

export async function sheetGrids(file: SheetJob['file']): Promise<Grid[]> {
  return (await readSheets(file)).map(({ sheet, isHidden, batches }) => ({
    sheet,
    isHidden,
    describe: (line) => (sheet ? message('readSheet', { sheet: quoted(sheet), line }) : message('readFeatures')),
    top: readRows(batches[0]).slice(0, sheet ? maxHeaderRow : 1),
    async *batches() {
      for (const [index, batch] of batches.entries()) {
        yield { rows: readRows(batch), progress: (index + 1) / batches.length };
        await nextTurn();
      }
    },
  }));
}

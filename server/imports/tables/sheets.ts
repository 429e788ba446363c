import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import { importLimits } from '@recycling/contract';

import { batchSize } from '../../models/batches';
import { tooManyRows } from '../limits';
import { BadFile, FileTooLarge, message, quoted } from '../wording/message';
import { type Grid, type GridRow, tidyCell, topRows, widestRow } from './grid';

const maxUnpackedMb = 80;
const maxHeapMb = 256;
const maxReadMs = 30_000;
const limits = {
  largestUnpacked: maxUnpackedMb * 2 ** 20,
  mostRows: importLimits.rows + topRows,
  widestRow,
  batchSize,
};

export interface SheetJob {
  /** A workbook's bytes, or GeoJSON's text. */
  file: Uint8Array | string;
  limits: typeof limits;
}

export type PassedLimit = 'size' | 'rows';

export interface ReadSheet {
  sheet?: string;
  isHidden?: boolean;
  rows: Iterable<GridRow>;
}

/** With its rows as JSON. */
type SentSheet = Omit<ReadSheet, 'rows'> & { batches: string[] };

/** A thread of its own keeps the event loop free, and bounds the memory and time that any file can take. */
async function readSheets(file: SheetJob['file']): Promise<SentSheet[]> {
  const thread = new Worker(new URL('./sheetThread.js', import.meta.url), {
    workerData: { file, limits } satisfies SheetJob,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
  });
  let sheets: SentSheet[] | PassedLimit;
  try {
    [sheets] = await once(thread, 'message', { signal: AbortSignal.timeout(maxReadMs) });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY') throw new FileTooLarge('tooManyCells');
    if (code === 'ABORT_ERR') throw new FileTooLarge('tooSlow', { limit: maxReadMs / 1000 });
    throw new BadFile(typeof file === 'string' ? 'damagedGeoJson' : 'damagedWorkbook');
  } finally {
    await thread.terminate();
  }
  if (sheets === 'rows') throw tooManyRows();
  if (sheets === 'size') throw new FileTooLarge('unpacksTooLarge', { limit: maxUnpackedMb });
  return sheets;
}

const rowsOf = (batch = '[]'): GridRow[] =>
  (JSON.parse(batch) as GridRow[])
    .map((row) => ({ ...row, cells: row.cells.map(tidyCell) }))
    .filter(({ cells, fault }) => fault || cells.some(Boolean));

export async function sheetGrids(file: SheetJob['file']): Promise<Grid[]> {
  return (await readSheets(file)).map(({ sheet, isHidden, batches }) => ({
    sheet,
    isHidden,
    describe: (line) => (sheet ? message('readSheet', { sheet: quoted(sheet), line }) : message('readFeatures')),
    top: rowsOf(batches[0]).slice(0, sheet ? topRows : 1),
    async *batches() {
      for (const [index, batch] of batches.entries()) {
        yield { rows: rowsOf(batch), share: (index + 1) / batches.length };
        await nextTurn();
      }
    },
  }));
}

import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import { batchSize } from '../../models/batches';
import { Refusal } from '../../refusal';
import { quoted } from '../limits';
import { type Grid, type GridRow, tidyCell, topRows, widestRow } from './grid';

const largestUnpackedMb = 80;
const largestHeapMb = 256;
const longestReadMs = 30_000;

interface Sheet {
  sheet: string;
  /** Rows as JSON. */
  batches: string[];
}

const tooLarge = (why: string): Refusal =>
  new Refusal('too_large', `The workbook ${why}. Copy the table alone to a new one, or save it as "CSV UTF-8".`);

/** A thread of its own keeps the event loop free, and bounds the memory and time that any workbook can take. */
async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const thread = new Worker(new URL('./workbookThread.js', import.meta.url), {
    workerData: { bytes, largestUnpacked: largestUnpackedMb * 2 ** 20, widestRow, batchSize },
    resourceLimits: { maxOldGenerationSizeMb: largestHeapMb },
  });
  let sheets: Sheet[] | undefined;
  try {
    [sheets] = await once(thread, 'message', { signal: AbortSignal.timeout(longestReadMs) });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY') throw tooLarge('has more cells than can be read');
    if (code === 'ABORT_ERR') throw tooLarge(`takes more than ${longestReadMs / 1000} seconds to read`);
    throw new Refusal('bad_request', 'The file is damaged, or is no XLSX workbook. Save it again as XLSX or CSV.');
  } finally {
    await thread.terminate();
  }
  if (!sheets) throw tooLarge(`unpacks to more than the limit of ${largestUnpackedMb} MB`);
  return sheets;
}

const rowsOf = (batch = '[]'): GridRow[] =>
  (JSON.parse(batch) as GridRow[])
    .map(({ line, cells }) => ({ line, cells: cells.map(tidyCell) }))
    .filter(({ cells }) => cells.some(Boolean));

export async function workbookGrids(bytes: Uint8Array): Promise<Grid[]> {
  return (await readSheets(bytes)).map(({ sheet, batches }) => ({
    sheet,
    description: `the sheet ${quoted(sheet)}`,
    top: rowsOf(batches[0]).slice(0, topRows),
    async *batches() {
      for (const [index, batch] of batches.entries()) {
        yield { rows: rowsOf(batch), share: (index + 1) / batches.length };
        await nextTurn();
      }
    },
  }));
}

// Plain JavaScript, because Node loads a worker thread's file without compiling it, in the tests too.
import { parentPort, workerData } from 'node:worker_threads';

/**
 * @import { SheetJob } from './sheets'
 * @import { GridRow } from './grid'
 */

/** @type {SheetJob} */
const { file, limits } = workerData;

/** Strings reach the main thread at once, while cloning this many objects would block it. */
function serializeBatches(/** @type {Iterable<GridRow>} */ rows) {
  const batches = [];
  let batch = [];
  for (const row of rows) {
    if (batch.push(row) < limits.batchSize) continue;
    batches.push(JSON.stringify(batch));
    batch = [];
  }
  return [...batches, JSON.stringify(batch)];
}

const sheets =
  typeof file === 'string'
    ? (await import('./features.js')).readGeoJson(file, limits)
    : (await import('./workbook.js')).readWorkbook(file, limits);
parentPort?.postMessage(
  typeof sheets === 'string'
    ? sheets
    : sheets.map(({ rows, ...sheet }) => ({ ...sheet, batches: serializeBatches(rows) })),
);

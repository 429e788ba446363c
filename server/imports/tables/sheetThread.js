// JavaScript, because Node starts a thread from a file as it stands, in the tests too.
import { parentPort, workerData } from 'node:worker_threads';

/**
 * @import { SheetJob } from './sheets'
 * @import { GridRow } from './grid'
 */

/** @type {SheetJob} */
const { file, limits } = workerData;

/** Text crosses to the other thread at once, where objects would hold it up. */
function batchesOf(/** @type {Iterable<GridRow>} */ rows) {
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
    ? (await import('./features.js')).sheetsOfGeoJson(file, limits)
    : (await import('./workbook.js')).sheetsOfWorkbook(file, limits);
parentPort?.postMessage(
  typeof sheets === 'string' ? sheets : sheets.map(({ rows, ...sheet }) => ({ ...sheet, batches: batchesOf(rows) })),
);

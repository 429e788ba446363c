// JavaScript, because Node starts a thread from a file as it stands, in the tests too.
import { parentPort, workerData } from 'node:worker_threads';

import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

/** @type {{ bytes: Uint8Array, largestUnpacked: number, widestRow: number, batchSize: number }} */
const { bytes, largestUnpacked, widestRow, batchSize } = workerData;

/** No part is unpacked beyond the size that the archive declares for it. */
function unpackedSize() {
  let total = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      total += Math.max(size, originalSize);
      return false;
    },
  });
  return total;
}

/** @param {unknown} cell */
const cellText = (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

/** @param {unknown[][]} data */
function batchesOf(data) {
  const rows = data.flatMap((cells, index) =>
    cells.some((cell) => cell !== null) ? { line: index + 1, cells: cells.slice(0, widestRow) } : [],
  );
  const batches = [];
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize).map(({ line, cells }) => ({ line, cells: cells.map(cellText) }));
    // Text crosses to the other thread at once, where objects would hold it up.
    batches.push(JSON.stringify(batch));
  }
  return batches;
}

if (unpackedSize() > largestUnpacked) {
  parentPort?.postMessage(null);
} else {
  const sheets = await readWorkbook(bytes);
  parentPort?.postMessage(sheets.map(({ sheet, data }) => ({ sheet, batches: batchesOf(data) })));
}

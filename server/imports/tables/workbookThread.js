// JavaScript, because Node starts a thread from a file as it stands, in the tests too.
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';

import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

/** @type {{ bytes: Uint8Array, largestUnpacked: number, widestRow: number, batchSize: number }} */
const { bytes, largestUnpacked, widestRow, batchSize } = workerData;

/** The reader would take a failed formula for an empty cell. As text, its "#N/A" is refused by name. */
function withErrorsAsText(/** @type {Uint8Array} */ part) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  return xml.includes(' t="e"') ? Buffer.from(xml.toString().replace(/(<c [^<>]*t=)"e"/g, '$1"str"')) : part;
}

/** The workbook's XML alone and uncompressed, or undefined if that is too large. No part outgrows its declared size. */
function plainWorkbook() {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) =>
      /\.(xml|rels)$/.test(name) && (total += Math.max(size, originalSize)) <= largestUnpacked,
  });
  if (total > largestUnpacked) return undefined;
  const mended = Object.entries(parts).map(([name, part]) => [name, withErrorsAsText(part)]);
  return zipSync(Object.fromEntries(mended), { level: 0 });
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

const workbook = plainWorkbook();
const sheets = workbook && (await readWorkbook(workbook));
parentPort?.postMessage(sheets?.map(({ sheet, data }) => ({ sheet, batches: batchesOf(data) })));

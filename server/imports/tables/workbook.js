import { Buffer } from 'node:buffer';

import { read, utils } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { format, isDateFormat } from 'numfmt';

/**
 * @import { CellObject, WorkSheet } from '@e965/xlsx'
 * @import { GridRow } from './grid'
 * @import { ExceededLimit, Sheet, SheetJob } from './sheets'
 */

/** Excel shows its plain date format as the reader's country does. */
const shortDate = { stored: 'm/d/yy', shown: 'd.m.yyyy.' };
const daysFrom1900To1904 = 1462;

/** A lower bound on the number of non-empty rows in a part. */
function countFilledRows(/** @type {Uint8Array} */ part) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  let count = 0;
  for (let at = xml.indexOf('</c></row>'); at >= 0; at = xml.indexOf('</c></row>', at + 1)) count += 1;
  return count;
}

/**
 * The workbook's XML alone and uncompressed, or the limit that it passes. No part outgrows its declared size.
 * @param {Uint8Array} bytes
 * @param {SheetJob['limits']} limits
 * @returns {Uint8Array | ExceededLimit}
 */
function unzipXml(bytes, { maxUnpackedBytes, maxRows }) {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) =>
      /\.(xml|rels)$/.test(name) && (total += Math.max(size, originalSize)) <= maxUnpackedBytes,
  });
  if (total > maxUnpackedBytes) return 'size';
  if (!parts['[Content_Types].xml']) throw new Error('It is some other archive.');
  // Counted first, since parsing them takes ten times as long.
  if (Object.values(parts).some((part) => countFilledRows(part) > maxRows)) return 'rows';
  return zipSync(parts, { level: 0 });
}

/**
 * What a cell shows, and its value if that is something else.
 * @param {CellObject | undefined} cell
 * @param {number} dayShift
 * @returns {[string, string?]}
 */
function formatCell(cell, dayShift) {
  if (cell?.t === 'e') return [utils.format_cell(cell)];
  const pattern = cell?.z === shortDate.stored ? shortDate.shown : String(cell?.z ?? 'General');
  // In full: a narrow column shows a long id as 1.23457E+11.
  if (typeof cell?.v !== 'number' || pattern === 'General') return [String(cell?.v ?? '')];
  const options = { throws: false, nbsp: false };
  if (!isDateFormat(pattern)) return [format(pattern, cell.v, options), String(cell.v)];
  return [format(pattern, cell.v + dayShift, options), format('yyyy-mm-dd', cell.v + dayShift, options)];
}

/**
 * @param {WorkSheet} sheet
 * @param {number} maxColumns
 * @param {number} dayShift
 * @returns {Generator<GridRow>}
 */
function* readRows(sheet, maxColumns, dayShift) {
  /** @type {(CellObject[] | undefined)[]} */
  const data = sheet['!data'] ?? [];
  const waiting = (sheet['!merges'] ?? []).filter(({ s, e }) => e.r > s.r).sort((a, b) => b.s.r - a.s.r);
  /** @type {typeof waiting} */
  let merges = [];

  for (const [index, own] of data.entries()) {
    if (!own?.some(({ v }) => v !== undefined)) continue;
    while ((waiting.at(-1)?.s.r ?? index) < index) merges.push(...waiting.splice(-1));
    merges = merges.filter(({ s, e }) => e.r >= index && s.c < maxColumns);

    const cells = own.slice(0, maxColumns);
    for (const { s } of merges) cells[s.c] = data[s.r]?.[s.c] ?? { t: 'z' };
    const texts = Array.from(cells, (cell) => formatCell(cell, dayShift));
    const values = texts.flatMap(([shown, value = shown], column) => (value === shown ? [] : [[column, value]]));
    const rowInfo = sheet['!rows']?.[index];
    yield {
      line: index + 1,
      cells: texts.map(([shown]) => shown).slice(0, texts.findLastIndex(([shown, value]) => shown || value) + 1),
      values: values.length > 0 ? Object.fromEntries(values) : undefined,
      merged: merges.length > 0 ? merges.map(({ s }) => s.c) : undefined,
      isHidden: rowInfo?.hidden || rowInfo?.hpt === 0 || undefined,
    };
  }
}

/**
 * @param {Uint8Array} bytes
 * @param {SheetJob['limits']} limits
 * @returns {Sheet[] | ExceededLimit}
 */
export function readWorkbook(bytes, limits) {
  const archive = unzipXml(bytes, limits);
  if (typeof archive === 'string') return archive;
  // `cellStyles` brings the hidden rows. numfmt writes the texts, since this library fails on formats such as "d. mmmm".
  const wanted = { cellStyles: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
  const { SheetNames, Sheets, Workbook } = read(archive, { type: 'array', dense: true, ...wanted });
  const dayShift = Workbook?.WBProps?.date1904 ? daysFrom1900To1904 : 0;
  return SheetNames.map((sheet, index) => ({
    sheet,
    isHidden: Boolean(Workbook?.Sheets?.[index]?.Hidden),
    rows: readRows(Sheets[sheet] ?? {}, limits.maxColumns, dayShift),
  }));
}

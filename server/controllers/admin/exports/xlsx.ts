import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { tzOffset } from '@date-fns/tz';
import { type Locale, textsIn } from '@recycling/contract';
import type { Worksheet } from 'exceljs';

import { minuteMs } from '../../../rules/time';
import type { Cell, ExportTable } from './table';
import { exportLabels } from './labels';

/** A sheet holds 1,048,576 rows. */
const rowsPerSheet = 1_000_000;
const drainPollMs = 20;
const isTime = (column: string): boolean => column.endsWith('At');
const widthOf = (column: string): number => (['bin', 'partner', 'title'].includes(column) ? 32 : 19);

async function write(stream: PassThrough, table: ExportTable, timeZone: string, locale: Locale): Promise<void> {
  const { name, columns, pages } = table;
  const { default: ExcelJS } = await import('exceljs');
  const book = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  const words = textsIn(exportLabels, locale);

  function addSheet(title: string): Worksheet {
    const sheet = book.addWorksheet(title, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = columns.map((column) => ({
      header: words.columns[column] ?? column,
      width: widthOf(column),
      style: isTime(column) ? { numFmt: 'd\\.m\\.yyyy\\. hh:mm' } : {},
    }));
    sheet.getRow(1).font = { bold: true };
    return sheet;
  }
  function shown(cell: Cell, index: number): Cell {
    // A workbook's times have no zone, so the city's clock time is written.
    if (cell instanceof Date) return new Date(cell.getTime() + tzOffset(timeZone, cell) * minuteMs);
    return (['category', 'status'].includes(columns[index] ?? '') && words.values[String(cell)]) || cell;
  }

  let sheet = addSheet(words[name]);
  let count = 0;
  for await (const page of pages) {
    for (const cells of page) {
      if (count > 0 && count % rowsPerSheet === 0) {
        sheet.commit();
        sheet = addSheet(`${words[name]} ${count / rowsPerSheet + 1}`);
      }
      sheet.addRow(cells.map(shown)).commit();
      count += 1;
    }
    // The library heeds no back pressure, and would hold all that a slow caller has not taken.
    while (stream.writableNeedDrain && !stream.destroyed) await sleep(drainPollMs);
    if (stream.destroyed) return;
  }
  await book.commit();
}

/** For people: headings in their language, and times on the city's clock. */
export async function* writeXlsx(table: ExportTable, timeZone: string, locale: Locale): AsyncGenerator<Uint8Array> {
  const stream = new PassThrough();
  write(stream, table, timeZone, locale).catch((error: Error) => stream.destroy(error));
  yield* stream;
}

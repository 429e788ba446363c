import { tzOffset } from '@date-fns/tz';
import { type Locale, textsIn } from '@recycling/contract';

import { minuteMs } from '../../../rules/time';
import type { Cell, ExportTable } from './table';
import { exportLabels } from './labels';

const wideColumns = ['bin', 'partner', 'title'];

/** For people: headings in their language, and times on the city's clock. Rows are read only as the caller takes them. */
export async function* writeXlsx(table: ExportTable, timeZone: string, locale: Locale): AsyncGenerator<Uint8Array> {
  const { name, columns, pages } = table;
  const labels = textsIn(exportLabels, locale);

  function localize(cell: Cell, index: number): Cell {
    // A workbook's times have no zone, so the city's clock time is written.
    if (cell instanceof Date) return new Date(cell.getTime() + tzOffset(timeZone, cell) * minuteMs);
    return (['category', 'status'].includes(columns[index] ?? '') && labels.values[String(cell)]) || cell;
  }
  async function* rows(): AsyncGenerator<Cell[]> {
    for await (const page of pages) yield* page.map((cells) => cells.map(localize));
  }

  // Loaded on first use, to keep the service's start quick.
  const { writeXlsxStream } = await import('hucre/xlsx');
  yield* writeXlsxStream(rows(), {
    name: labels[name],
    columns: columns.map((column) => ({
      header: labels.columns[column] ?? column,
      width: wideColumns.includes(column) ? 32 : 19,
      numFmt: column.endsWith('At') ? 'd\\.m\\.yyyy\\. hh:mm' : undefined,
    })),
    freezePane: { rows: 1 },
    // A million rows and the header. Excel opens no more than 1,048,576.
    maxRowsPerSheet: 1_000_001,
  });
}

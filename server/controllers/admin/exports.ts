import { setImmediate as nextTurn } from 'node:timers/promises';

import { inLanguage, type Locale, voucherStatusAt } from '@recycling/contract';
import { type ExportQuery, exportTypes } from '@recycling/contract/admin';

import type { Context } from '../../lib/context';
import type { Database } from '../../database/database';
import { disposalsAfter, type Place, type RowsAfter, vouchersAfter } from '../../models/admin/exportRows';
import { toCityDay, type Period, parsePeriod } from '../../rules/periods';
import { readTitle } from '../../rules/titles';
import type { AdminController, Download } from '../shared/controller';
import { writeCsv } from './exports/csv';
import type { Cell, Columns, ExportTable } from './exports/table';
import { writeXlsx } from './exports/xlsx';

const rowsPerPage = 500;
const pagesPerSnapshot = 40;

/** No snapshot is held while the caller takes the rows, so a slow download cannot make the database's log grow. */
async function* readPages<Row>(
  database: Database,
  rowsAfter: RowsAfter<Row>,
  { start, end }: Period,
): AsyncGenerator<(Row & Place)[]> {
  let after: Place | undefined = { at: start, id: '' };
  while (after) {
    yield* await database.report(async (db) => {
      const pages = [];
      while (after && pages.length < pagesPerSnapshot) {
        const page: (Row & Place)[] = await rowsAfter(db, after, end, rowsPerPage);
        pages.push(page);
        after = page[rowsPerPage - 1];
      }
      return pages;
    });
  }
}

function download<Row>(
  { database, clock, settings: { cityTimeZone } }: Context,
  { query: { from, to, format, by }, language }: { query: ExportQuery & { by?: string }; language: Locale },
  name: ExportTable['name'],
  rowsAfter: RowsAfter<Row>,
  columns: Columns<Row & Place>,
): Download {
  const period = { ...parsePeriod({ from, to }, cityTimeZone), ...(!to && { end: clock() + 1 }) };
  const cells = Object.values(columns);

  async function* pages(): AsyncGenerator<Cell[][]> {
    for await (const page of readPages(database, rowsAfter, period)) {
      yield page.map((row) => cells.map((cell) => cell(row)));
      await nextTurn();
    }
  }
  const table = { name, columns: Object.keys(columns), pages: pages() };
  return {
    type: exportTypes[format],
    fileName: `${[name, by === 'used' && by, from, 'to', to ?? toCityDay(clock(), cityTimeZone)].filter(Boolean).join('-')}.${format}`,
    content: format === 'csv' ? writeCsv(table) : writeXlsx(table, cityTimeZone, language),
  };
}

export const exportDisposals: AdminController<'exportDisposals'> = async (context, request) =>
  download(context, request, 'disposals', disposalsAfter, {
    verifiedAt: (row) => new Date(row.at),
    week: (row) => row.week,
    binId: (row) => row.binId,
    bin: (row) => row.bin,
    category: (row) => row.category,
    weightGrams: (row) => row.weightGrams,
    points: (row) => row.pointsAwarded,
    streakBonus: (row) => row.streakBonus,
  });

export const exportVouchers: AdminController<'exportVouchers'> = async (context, request) =>
  download(context, request, 'vouchers', vouchersAfter(`${request.query.by}At`), {
    issuedAt: (row) => new Date(row.issuedAt),
    partner: (row) => row.partner,
    title: (row) => inLanguage(readTitle(row), request.language),
    cost: (row) => row.cost,
    status: (row) => voucherStatusAt(row.usedAt !== null, row.expiresAt, context.clock()),
    expiresAt: (row) => new Date(row.expiresAt),
    usedAt: (row) => (row.usedAt === null ? null : new Date(row.usedAt)),
  });

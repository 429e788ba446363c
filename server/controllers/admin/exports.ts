import { setImmediate as nextTurn } from 'node:timers/promises';

import { voucherStatusAt } from '@recycling/contract';
import { stringify } from 'csv-stringify/sync';

import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { disposalsAfter, type Place, type RowsAfter, vouchersAfter } from '../../models/admin/exportRows';
import { Refusal } from '../../refusal';
import { type Period, periodOfDay } from '../../rules/periods';
import { isoTime, isoTimeOrNull } from '../../rules/time';
import type { AdminController, Download } from '../shared/controller';

const rowsPerPage = 500;
const pagesPerSnapshot = 40;

/** No snapshot is held while the caller takes the rows, so a slow download cannot make the database's log grow. */
async function* pagesOf<Row>(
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

/** Where the list separator is a semicolon, as in Bosnia, Excel begins a cell after one, even inside quotes. */
const defuseAfterSemicolon = (text: string): string => text.replace(/;(?=[\s"]*[=+\-@])/g, ";'");

function csvDownload<Row>(
  { database, clock, settings }: Context,
  { from, to }: { from?: string; to?: string },
  rowsAfter: RowsAfter<Row>,
  columns: Record<string, (row: Row & Place) => string | number | null>,
): Download {
  if (from && to && to < from) throw new Refusal('bad_request', 'to: must not be before the first day');
  const period = {
    start: from ? periodOfDay(from, settings.cityTimeZone).start : 0,
    end: to ? periodOfDay(to, settings.cityTimeZone).end : clock() + 1,
  };
  const cells = Object.values(columns);

  async function* content(): AsyncGenerator<string> {
    // Without the byte order mark, Excel garbles č and ć.
    yield stringify([Object.keys(columns)], { bom: true });
    for await (const page of pagesOf(database, rowsAfter, period)) {
      const records = page.map((row) => cells.map((cell) => cell(row)));
      yield stringify(records, { escape_formulas: true, cast: { string: defuseAfterSemicolon } });
      await nextTurn();
    }
  }
  return { type: 'text/csv', content: content() };
}

export const exportDisposals: AdminController<'exportDisposals'> = async (context, { query }) =>
  csvDownload(context, query, disposalsAfter, {
    verifiedAt: (row) => isoTime(row.at),
    week: (row) => row.week,
    binId: (row) => row.binId,
    bin: (row) => row.bin,
    category: (row) => row.category,
    weightGrams: (row) => row.weightGrams,
    points: (row) => row.pointsAwarded,
    streakBonus: (row) => row.streakBonus,
  });

export const exportVouchers: AdminController<'exportVouchers'> = async (context, { query }) =>
  csvDownload(context, query, vouchersAfter, {
    issuedAt: (row) => isoTime(row.at),
    partner: (row) => row.partner,
    title: (row) => row.title,
    cost: (row) => row.cost,
    status: (row) => voucherStatusAt(row.usedAt !== null, row.expiresAt, context.clock()),
    expiresAt: (row) => isoTime(row.expiresAt),
    usedAt: (row) => isoTimeOrNull(row.usedAt),
  });

import { codeStatusAt, limits } from '@recycling/contract';
import { binHistoryDays } from '@recycling/contract/admin';

import { bagsOnDay, refusalsIn } from '../../models/admin/binDays';
import { codesBeginningWith, pageOfScans } from '../../models/admin/scanLog';
import { countProblems } from '../../models/binProblems';
import { findBin } from '../../models/bins';
import { orNotFound } from '../../lib/apiError';
import { toCityDay, periodOfDay } from '../../rules/periods';
import { isoTime, isoTimeOrNull } from '../../rules/time';
import type { AdminController } from '../shared/controller';
import { pageView, wholeList } from '../shared/views';
import { managedBinView } from './views';

export const searchScans: AdminController<'searchScans'> = ({ database, clock, settings }, { body }) =>
  database.report(async (db) => {
    const codes = body.digits === null ? undefined : await codesBeginningWith(db, body.digits);
    if (codes?.length === 0) return { ...wholeList([]), codes: [] };

    const period = body.day === undefined ? undefined : periodOfDay(body.day, settings.cityTimeZone);
    const filter = { binId: body.binId, result: body.result, period, codeIds: codes?.map(({ id }) => id) };
    const scans = await pageOfScans(db, filter, { cursor: body.cursor, limit: limits.defaultPageSize });
    return {
      ...pageView(scans, (row) => {
        const { id, binId, binName, kind, result, outcome, category, household, householdId, weightGrams } = row;
        const times = { at: isoTime(row.at), bagAt: isoTimeOrNull(row.bagAt) };
        return { id, ...times, binId, binName, kind, result, outcome, category, household, householdId, weightGrams };
      }),
      codes: (codes ?? []).map(({ id, householdId, household, category, status, createdAt, expiresAt }) => ({
        id,
        householdId,
        household,
        category,
        status: codeStatusAt(status, expiresAt, clock()),
        createdAt: isoTime(createdAt),
        expiresAt: isoTime(expiresAt),
      })),
    };
  });

export const readBin: AdminController<'readBin'> = async ({ database, clock, settings }, { params }) => {
  const db = database.read;
  const bin = orNotFound(await findBin(db, params.id), 'bin');
  const days = [];
  for (let time = clock(); days.length < binHistoryDays;) {
    const day = toCityDay(time, settings.cityTimeZone);
    const period = periodOfDay(day, settings.cityTimeZone);
    days.unshift({ day, bags: await bagsOnDay(db, bin.id, day), refused: await refusalsIn(db, bin.id, period) });
    time = period.start - 1;
  }
  return { ...managedBinView(bin, await countProblems(db, bin.id), clock()), days };
};

import { codeStatusAt, limits } from '@recycling/contract';

import { codesBeginningWith, pageOfScans } from '../../models/admin/scanLog';
import { isoTime } from '../../rules/time';
import type { AdminController } from '../shared/controller';
import { pageView, wholeList } from '../shared/views';

export const searchScans: AdminController<'searchScans'> = ({ database, clock }, { body }) =>
  database.report(async (db) => {
    const codes = body.digits === null ? undefined : await codesBeginningWith(db, body.digits);
    if (codes?.length === 0) return { ...wholeList([]), codes: [] };

    const filter = { binId: body.binId, result: body.result, codeIds: codes?.map(({ id }) => id) };
    const scans = await pageOfScans(db, filter, { cursor: body.cursor, limit: limits.defaultPageSize });
    return {
      ...pageView(scans, ({ id, at, binId, binName, kind, result, category, household }) => {
        return { id, at: isoTime(at), binId, binName, kind, result, category, household };
      }),
      codes: (codes ?? []).map(({ id, household, category, status, createdAt, expiresAt }) => ({
        id,
        household,
        category,
        status: codeStatusAt(status, expiresAt, clock()),
        createdAt: isoTime(createdAt),
        expiresAt: isoTime(expiresAt),
      })),
    };
  });

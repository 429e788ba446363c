import { type SelectQueryBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { DisposalRow, Tables } from '../database/tables';
import type { Period } from '../rules/periods';

export const addDisposal = prepared((db, disposal: DisposalRow) => db.insertInto('disposals').values(disposal));

export const findDisposal = preparedOne((db, { codeId }: { codeId: string }) =>
  db.selectFrom('disposals').select(['binId', 'scanId', 'verifiedAt']).where('codeId', '=', codeId),
);

/** The bags that count in the report, the exports, the calendar and the city comparison: all but those taken back. */
export function countedBags(db: Queries): SelectQueryBuilder<Tables, 'disposals', object> {
  return db
    .selectFrom('disposals')
    .where(sql<boolean>`not exists (select 1 from take_backs where take_backs."codeId" = disposals."codeId")`);
}

export function bagsIn(db: Queries, { start, end }: Period): SelectQueryBuilder<Tables, 'disposals', object> {
  return countedBags(db).where('verifiedAt', '>=', start).where('verifiedAt', '<', end);
}

/**
 * Found through the point entries, which are stored by household. An index would cost each confirmation a page write.
 */
export const listBagTimes = prepared((db, { householdId, ...period }: { householdId: string } & Period) =>
  bagsIn(db, period)
    .select('verifiedAt as at')
    .where(
      'codeId',
      'in',
      db
        .selectFrom('point_entries')
        .select('refId')
        .where('householdId', '=', householdId)
        .where('at', '>=', period.start),
    ),
);

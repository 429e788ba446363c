import type { SelectQueryBuilder } from 'kysely';

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { DisposalRow, Tables } from '../database/tables';

export const addDisposal = prepared((db, disposal: DisposalRow) => db.insertInto('disposals').values(disposal));

export const findDisposal = preparedOne((db, { codeId }: { codeId: string }) =>
  db.selectFrom('disposals').select(['binId', 'scanId', 'verifiedAt']).where('codeId', '=', codeId),
);

/** The bags that count after a time, for a household's band and calendar as for the city's percentiles. */
export function bagsAfter(db: Queries, after: number): SelectQueryBuilder<Tables, 'disposals', object> {
  return db.selectFrom('disposals').where('verifiedAt', '>', after);
}

/** Reached through the entries, which lie together by household. An index would cost each confirmation a page. */
export const bagTimesOf = prepared((db, { householdId, after }: { householdId: string; after: number }) =>
  bagsAfter(db, after)
    .select('verifiedAt as at')
    .where(
      'codeId',
      'in',
      db.selectFrom('point_entries').select('refId').where('householdId', '=', householdId).where('at', '>', after),
    ),
);

export async function bagWeeksOf(db: Queries, householdId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('codes')
    .innerJoin('disposals', 'disposals.codeId', 'codes.id')
    .select('week')
    .distinct()
    .where('codes.householdId', '=', householdId)
    .execute();
  return rows.map(({ week }) => week);
}

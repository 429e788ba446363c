import { sql } from 'kysely';

import type { Queries } from '../../database/database';
import { prepared, preparedOne } from '../../database/prepared';
import type { HouseholdRow, Tables } from '../../database/tables';
import type { Period } from '../../rules/periods';
import { bagsIn, countedBags } from '../disposals';

export interface BagOwner {
  codeId: string;
  householdId: string;
}

export function findBagOwner(db: Queries, codeId: string): Promise<BagOwner | undefined> {
  return db.selectFrom('disposals').select(['codeId', 'householdId']).where('codeId', '=', codeId).executeTakeFirst();
}

/**
 * The bags that went into the bin in the period, and were credited by `asOf`. Also those that were only reported in the
 * period, since whoever holds a stolen key can claim any age for a bag.
 */
export function listBagsOfBin(
  db: Queries,
  binId: string,
  { start, end }: Period,
  asOf: number,
): Promise<(BagOwner & Pick<HouseholdRow, 'name' | 'createdAt' | 'codesPausedAt'>)[]> {
  const wentIn = bagsIn(db, { start, end }).select('codeId').where('binId', '=', binId);
  const reported = sql<{ codeId: string }>`
    select "codeId" from scans
    where at >= ${start} and at < ${end} and "binId" = ${binId} and kind = 'disposal' and result <> 'already_used'`;
  const isCreditedLater = sql<boolean>`
    exists (select 1 from scans s
      where s."codeId" = disposals."codeId" and kind = 'disposal' and result = 'ok' and s.at > ${asOf})
    or exists (select 1 from point_entries e
      where "refId" = disposals."codeId" and reason <> 'streak' and delta > 0 and reason = 'correction' and e.at > ${asOf})`;
  return countedBags(db)
    .innerJoin('households', 'households.id', 'householdId')
    .select(['codeId', 'householdId', 'name', 'createdAt', 'codesPausedAt'])
    .where('codeId', 'in', wentIn.union(reported))
    .where('binId', '=', binId)
    .where(sql<boolean>`not (${isCreditedLater})`)
    .execute();
}

export const findCountedBag = preparedOne((db, { codeId }: { codeId: string }) =>
  countedBags(db)
    .select(['binId', 'category', 'weightGrams', 'pointsAwarded', 'week', 'verifiedAt'])
    .where('codeId', '=', codeId),
);

export const addTakeBack = prepared((db, takeBack: Tables['take_backs']) =>
  db.insertInto('take_backs').values(takeBack),
);

import { type SelectQueryBuilder, sql } from 'kysely';

import type { Queries } from '../../database/database';
import { prepared, preparedOne } from '../../database/prepared';
import type { Tables } from '../../database/tables';
import type { Period } from '../../rules/periods';
import { bagsIn, countedBags } from '../disposals';

export interface BagOwner {
  codeId: string;
  householdId: string;
}

export function findBagOwner(db: Queries, codeId: string): Promise<BagOwner | undefined> {
  return db.selectFrom('disposals').select(['codeId', 'householdId']).where('codeId', '=', codeId).executeTakeFirst();
}

/** Also those that were only reported in the period, since whoever holds a stolen key can claim any age for a bag. */
export function bagsOfBin(db: Queries, binId: string, { start, end }: Period): Promise<BagOwner[]> {
  const ofBin = (bags: ReturnType<typeof countedBags>): SelectQueryBuilder<Tables, 'disposals', BagOwner> =>
    bags.select(['codeId', 'householdId']).where('binId', '=', binId);
  const reported = sql<string>`(
    select "codeId" from scans
    where at >= ${start} and at < ${end} and "binId" = ${binId} and kind = 'disposal' and result <> 'already_used')`;
  return ofBin(bagsIn(db, { start, end }))
    .union(ofBin(countedBags(db)).where('codeId', 'in', reported))
    .execute();
}

export const findCountedBag = preparedOne((db, { codeId }: { codeId: string }) =>
  countedBags(db)
    .select(['binId', 'category', 'weightGrams', 'pointsAwarded', 'verifiedAt'])
    .where('codeId', '=', codeId),
);

export const addTakeBack = prepared((db, takeBack: Tables['take_backs']) =>
  db.insertInto('take_backs').values(takeBack),
);

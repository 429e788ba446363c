import { type RawBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import { sumOf } from '../rules/collections';
import { type Period, toCityDay } from '../rules/periods';
import { addToTotals, zoneOfTotals } from './bagTotals';
import { countedBags } from './disposals';

const addBags = prepared((db, row: Tables['deleted_bags']) =>
  db
    .insertInto('deleted_bags')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['day', 'binId', 'category']).doUpdateSet((eb) => ({
        bags: eb('deleted_bags.bags', '+', eb.ref('excluded.bags')),
        grams: eb('deleted_bags.grams', '+', eb.ref('excluded.grams')),
      })),
    ),
);

const addVouchers = prepared((db, row: Tables['deleted_vouchers']) =>
  db
    .insertInto('deleted_vouchers')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['day', 'partnerId']).doUpdateSet((eb) => ({
        issued: eb('deleted_vouchers.issued', '+', eb.ref('excluded.issued')),
        used: eb('deleted_vouchers.used', '+', eb.ref('excluded.used')),
      })),
    ),
);

/** Before a household is erased, so that the city's past figures stay. `tx` must hold its lock. */
export async function foldIntoDeletedTotals(tx: Queries, householdId: string): Promise<void> {
  const timeZone = await zoneOfTotals(tx);
  const bags = await countedBags(tx)
    .select(['verifiedAt', 'binId', 'category', 'weightGrams'])
    .where('codeId', 'in', tx.selectFrom('codes').select('id').where('householdId', '=', householdId))
    .execute();
  for (const { verifiedAt, binId, category, weightGrams } of bags) {
    await addBags(tx, { day: toCityDay(verifiedAt, timeZone), binId, category, bags: 1, grams: weightGrams ?? 0 });
  }

  const vouchers = tx.selectFrom('vouchers').select(['partnerId', 'issuedAt', 'usedAt']);
  for (const { partnerId, issuedAt, usedAt } of await vouchers.where('householdId', '=', householdId).execute()) {
    await addVouchers(tx, { day: toCityDay(issuedAt, timeZone), partnerId, issued: 1, used: 0 });
    if (usedAt !== null) await addVouchers(tx, { day: toCityDay(usedAt, timeZone), partnerId, issued: 0, used: 1 });
  }
}

/** Later days would have five digits in their year, and no longer sort as text. */
const latestSortableTime = Date.UTC(9999, 0);

/** These totals have no times, so only the days that lie wholly in a period belong to it. */
const isOfBinIn = (binId: string, { start, end }: Period, timeZone: string): RawBuilder<boolean> =>
  sql`"binId" = ${binId} and day > ${toCityDay(start - 1, timeZone)}
    and day < ${toCityDay(Math.min(end, latestSortableTime), timeZone)}`;

export async function countDeletedBags(db: Queries, binId: string, period: Period, timeZone: string): Promise<number> {
  const totals = db.selectFrom('deleted_bags').select('bags');
  return sumOf(await totals.where(isOfBinIn(binId, period, timeZone)).execute(), 'bags');
}

/** Takes deleted households' bags out of the report, and returns how many they were. */
export async function takeBackDeletedBags(
  tx: Queries,
  binId: string,
  period: Period,
  timeZone: string,
): Promise<number> {
  const totals = await tx
    .deleteFrom('deleted_bags')
    .where(isOfBinIn(binId, period, timeZone))
    .returningAll()
    .execute();
  for (const { bags, grams, ...total } of totals) await addToTotals(tx, { ...total, weightGrams: grams }, -bags);
  return sumOf(totals, 'bags');
}

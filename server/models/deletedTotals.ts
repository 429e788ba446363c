import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import { toCityDay } from '../rules/periods';
import { zoneOfTotals } from './bagTotals';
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

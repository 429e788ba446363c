import { type RawBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';
import { periodOfMonth } from '../rules/months';
import { bagsIn, listBagTimes } from './disposals';

// Each household's row lists its months with a counted bag. A confirmation writes that row anyway, and it saves the
// report a scan of all bags: 0.8 s for a year with a million.

/** `months` must hold, in order, every month that has a bag. */
export async function recountActiveMonths(tx: Queries, months: Iterable<string>, timeZone: string): Promise<void> {
  await tx.updateTable('households').set({ activeMonths: '' }).where('activeMonths', '<>', '').execute();
  for (const month of months) {
    await tx
      .updateTable('households')
      .set({ activeMonths: sql`"activeMonths" || ${`${month},`}` })
      .where('id', 'in', bagsIn(tx, periodOfMonth(month, timeZone)).select('householdId'))
      .execute();
  }
}

/** Selects the `id` of each household whose list does not match its bags. `months` must hold every month with a bag. */
export function wrongActiveMonths(db: Queries, months: Iterable<string>, timeZone: string): RawBuilder<unknown> {
  const activeInMonth = [...months].map((month) => {
    const active = bagsIn(db, periodOfMonth(month, timeZone)).select('householdId').distinct();
    return sql`select "householdId", ${sql.lit(`${month},`)} from ${active} active`;
  });
  return sql`
    select id from (
      select id, "activeMonths" from households
      except select id, string_agg(item, '' order by item)
      from (${sql.join([sql`select id, '' as item from households`, ...activeInMonth], sql` union all `)}) items
      group by id
    ) wrong`;
}

/** After a take-back: removes those of `months` in which the household has no bag left. */
export async function dropEmptyMonths(
  tx: Queries,
  householdId: string,
  months: Iterable<string>,
  timeZone: string,
): Promise<void> {
  for (const month of new Set(months)) {
    if ((await listBagTimes(tx, { householdId, ...periodOfMonth(month, timeZone) })).length > 0) continue;
    await tx
      .updateTable('households')
      .set({ activeMonths: sql`replace("activeMonths", ${`${month},`}, '')` })
      .where('id', '=', householdId)
      .execute();
  }
}

/** Each month's households as `active 2027-03` and `new 2027-03`, counted in one pass. */
export async function countHouseholdsByMonth(db: Queries, months: string[]): Promise<Record<string, number>> {
  if (months.length === 0) return {};
  const countLike = (pattern: string, name: string) =>
    sql<number>`count(*) filter (where "activeMonths" like ${pattern})`.as(name);
  return db
    .selectFrom('households')
    .select(
      months.flatMap((month) => [countLike(`%${month},%`, `active ${month}`), countLike(`${month},%`, `new ${month}`)]),
    )
    .executeTakeFirstOrThrow();
}

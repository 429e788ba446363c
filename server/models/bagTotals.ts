import { categories, type Category } from '@recycling/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import type { BagTotalsRow } from '../database/tables';
import { toCityDay, periodOfDay } from '../rules/periods';
import { bagsIn } from './disposals';

// Reports read these totals, since a large city's month has near a million bags.

export const measures = categories.flatMap((category) => [`${category}Bags`, `${category}Grams`] as const);
const noBags = Object.fromEntries(measures.map((name) => [name, 0])) as Record<(typeof measures)[number], number>;

const addRow = prepared((db, row: BagTotalsRow) =>
  db
    .insertInto('bag_totals')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['day', 'binId'])
        .doUpdateSet((eb) =>
          Object.fromEntries(measures.map((name) => [name, eb(`bag_totals.${name}`, '+', eb.ref(`excluded.${name}`))])),
        ),
    ),
);

/** Adds bags to their bin's day, or with a negative count takes them off. `weightGrams` is that of them all. */
export async function addToTotals(
  tx: Queries,
  { day, binId, category, weightGrams }: { day: string; binId: string; category: Category; weightGrams: number | null },
  bags: number,
): Promise<void> {
  const grams = weightGrams ? Math.sign(bags) * weightGrams : 0;
  await addRow(tx, { day, binId, ...noBags, [`${category}Bags`]: bags, [`${category}Grams`]: grams });
}

const zoneRevision = 'time zone of totals';

/** The time zone of the daily totals. It is empty until a server has computed them. */
export async function zoneOfTotals(db: Queries): Promise<string> {
  const row = await db.selectFrom('revisions').select('value').where('name', '=', zoneRevision).executeTakeFirst();
  return row?.value ?? '';
}

/** Returns false if it is that zone already. A second server that asks at the same time waits here. */
export async function changeZoneOfTotals(tx: Queries, timeZone: string): Promise<boolean> {
  const changed = await tx
    .insertInto('revisions')
    .values({ name: zoneRevision, value: timeZone })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({ value: timeZone }).where('revisions.value', '<>', timeZone),
    )
    .returning('name')
    .execute();
  return changed.length > 0;
}

/** Every day that has a bag or a total, in order. It skips along the indexes, so a stray date costs only one step. */
export async function daysWithBags(db: Queries, timeZone: string): Promise<string[]> {
  const days: string[] = [];
  for (let day = '', end = 0; ; end = periodOfDay(day, timeZone).end) {
    const { rows } = await sql<{ at: number | null; deleted: string | null; total: string | null }>`
      select (select min("verifiedAt") from disposals where "verifiedAt" >= ${end}) as at,
        (select min(day) from deleted_bags where day > ${day}) as deleted,
        (select min(day) from bag_totals where day > ${day}) as total`.execute(db);
    const [next] = rows
      .flatMap(({ at, deleted, total }) => [at === null ? null : toCityDay(at, timeZone), deleted, total])
      .filter((found) => found !== null)
      .sort();
    if (next === undefined) return days;
    days.push((day = next));
  }
}

/** What a day's totals are made from: the bags themselves, and the totals of deleted households. */
function bagsOfDay(db: Queries, day: string, timeZone: string): RawBuilder<unknown> {
  const live = bagsIn(db, periodOfDay(day, timeZone));
  return sql`
    select * from ${live.select(['binId', 'category', sql`1`.as('bags'), 'weightGrams as grams'])} live
    union all
    select "binId", category, bags, grams from deleted_bags where day = ${day}`;
}

export async function recountDay(tx: Queries, day: string, timeZone: string): Promise<void> {
  const sums = categories.flatMap((category) =>
    ['bags', 'grams'].map(
      (name) => sql`coalesce(sum(${sql.ref(name)}) filter (where category = ${sql.lit(category)}), 0)`,
    ),
  );
  await tx.deleteFrom('bag_totals').where('day', '=', day).execute();
  await sql`
    insert into bag_totals (day, "binId", ${sql.join(measures.map((name) => sql.ref(name)))})
    select cast(${day} as text), "binId", ${sql.join(sums)} from (${bagsOfDay(tx, day, timeZone)}) bags
    group by "binId"`.execute(tx);
}

/** Selects, as `id`, the day and bin of each total that does not match its bags. */
export function wrongTotals(db: Queries, day: string, timeZone: string): RawBuilder<unknown> {
  const negatedTotals = categories.map((category) => {
    const [bags, grams] = [sql.ref(`${category}Bags`), sql.ref(`${category}Grams`)];
    return sql`select "binId", ${sql.lit(category)}, -${bags}, -${grams} from bag_totals where day = ${day}`;
  });
  return sql`
    select distinct ${`${day} `} || "binId" as id
    from (${sql.join([bagsOfDay(db, day, timeZone), ...negatedTotals], sql` union all `)}) both_sides
    group by "binId", category having sum(bags) <> 0 or sum(grams) <> 0`;
}

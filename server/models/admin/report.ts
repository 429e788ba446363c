import { categories, type Category } from '@recycling/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { Queries } from '../../database/database';
import type { BagTotalsRow, Tables } from '../../database/tables';
import type { Days, Period } from '../../rules/periods';
import { measures } from '../bagTotals';

const sumOf = (value: RawBuilder<unknown>): RawBuilder<number> => sql`coalesce(sum(${value}), 0)`;

/** A row of totals, summed over the categories. */
export const allCategories = (measure: 'Bags' | 'Grams'): RawBuilder<number> =>
  sql`(${sql.join(
    categories.map((category) => sql.ref(category + measure)),
    sql` + `,
  )})`;

function totalsOn(db: Queries, { from, to }: Days): SelectQueryBuilder<Tables, 'bag_totals', object> {
  return db.selectFrom('bag_totals').where('day', '>=', from).where('day', '<=', to);
}

export function bagsByCategory(db: Queries, days: Days): Promise<Record<Category, number>> {
  return totalsOn(db, days)
    .select(categories.map((category) => sumOf(sql.ref(`${category}Bags`)).as(category)))
    .executeTakeFirstOrThrow();
}

/** In the order of the city's list. The categories come in the same pass, which a second one would slow by a third. */
export function sumsByBin(db: Queries, days: Days): Promise<(Omit<BagTotalsRow, 'day'> & { name: string })[]> {
  const sums = totalsOn(db, days)
    .select(['binId', ...measures.map((name) => sumOf(sql.ref(name)).as(name))])
    .groupBy('binId');
  return db
    .selectFrom(sums.as('sums'))
    .innerJoin('bins', 'bins.id', 'binId')
    .select(['binId', 'name', ...measures])
    .orderBy('sortOrder')
    .execute();
}

export function sumsByDay(db: Queries, days: Days): Promise<{ day: string; bags: number; weightGrams: number }[]> {
  return totalsOn(db, days)
    .select(['day', sumOf(allCategories('Bags')).as('bags'), sumOf(allCategories('Grams')).as('weightGrams')])
    .groupBy('day')
    .orderBy('day')
    .execute();
}

export function deletedBagsOn(db: Queries, { from, to }: Days): Promise<{ bags: number; weightGrams: number }> {
  return db
    .selectFrom('deleted_bags')
    .select([sumOf(sql`bags`).as('bags'), sumOf(sql`grams`).as('weightGrams')])
    .where('day', '>=', from)
    .where('day', '<=', to)
    .executeTakeFirstOrThrow();
}

interface PartnerSums {
  partnerId: string;
  name: string;
  vouchersIssued: number;
  vouchersUsed: number;
  deletedIssued: number;
  deletedUsed: number;
}

/** A voucher counts as issued on the day of its purchase, and as used on the day of its use. */
export async function sumsByPartner(db: Queries, { from, to }: Days, { start, end }: Period): Promise<PartnerSums[]> {
  const { rows } = await sql<PartnerSums>`
    select "partnerId", name, sum(issued) as "vouchersIssued", sum(used) as "vouchersUsed",
      sum(issued * deleted) as "deletedIssued", sum(used * deleted) as "deletedUsed"
    from (
      select "partnerId", count(*) as issued, 0 as used, 0 as deleted from vouchers
      where "issuedAt" >= ${start} and "issuedAt" < ${end} group by "partnerId"
      union all
      select "partnerId", 0, count(*), 0 from vouchers
      where "usedAt" >= ${start} and "usedAt" < ${end} group by "partnerId"
      union all
      select "partnerId", issued, used, 1 from deleted_vouchers where day >= ${from} and day <= ${to}
    ) counts join partners on partners.id = "partnerId"
    group by "partnerId", name order by "vouchersIssued" desc, name, "partnerId"`.execute(db);
  return rows;
}

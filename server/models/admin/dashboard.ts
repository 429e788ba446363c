import { sql } from 'kysely';

import type { Queries } from '../../database/database';

export function sumHouseholds(
  db: Queries,
  activeSinceWeek: string,
): Promise<{ all: number; active: number; unspent: number }> {
  return db
    .selectFrom('households')
    .select((eb) => [
      eb.fn.countAll<number>().as('all'),
      eb.fn.countAll<number>().filterWhere('lastActiveWeek', '>=', activeSinceWeek).as('active'),
      sql<number>`coalesce(sum(points), 0)`.as('unspent'),
    ])
    .executeTakeFirstOrThrow();
}

export async function sumStockCost(db: Queries): Promise<number> {
  const { cost } = await db
    .selectFrom('rewards')
    .innerJoin('partners', 'partners.id', 'partnerId')
    .where('rewards.retiredAt', 'is', null)
    .where('partners.retiredAt', 'is', null)
    // As a float, since a stock that stands for "no limit" would overflow an integer.
    .select(sql<number>`coalesce(sum(cast(cost as double precision) * stock), 0)`.as('cost'))
    .executeTakeFirstOrThrow();
  return cost;
}

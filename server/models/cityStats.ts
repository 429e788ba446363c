import { sql } from 'kysely';

import type { Queries } from '../database/database';
import { preparedOne } from '../database/prepared';
import type { CityStatsRow } from '../database/tables';
import type { Histogram } from '../rules/band';
import type { Period } from '../rules/periods';
import { bagsIn } from './disposals';

export function disposalHistogram(db: Queries, period: Period): Promise<Histogram> {
  const perHousehold = bagsIn(db, period)
    .select((eb) => eb.fn.countAll<number>().as('disposals'))
    // As an expression, so that SQLite reads the recent rows by time rather than all rows by household.
    .groupBy(sql`"householdId" || ''`);
  return db
    .selectFrom(perHousehold.as('per_household'))
    .select((eb) => ['disposals', eb.fn.countAll<number>().as('households')])
    .groupBy('disposals')
    .orderBy('disposals')
    .execute();
}

export async function saveCityStats(tx: Queries, stats: CityStatsRow): Promise<void> {
  await tx
    .insertInto('city_stats')
    .values(stats)
    .onConflict((conflict) => conflict.column('week').doUpdateSet(stats))
    .execute();
}

export const latestCityStats = preparedOne((db, { week }: { week: string }) =>
  db.selectFrom('city_stats').selectAll().where('week', '<=', week).orderBy('week', 'desc').limit(1),
);

import { categories, type Category } from '@recycling/contract';
import { sql } from 'kysely';

import type { Queries } from '../../database/database';
import type { BinRow, HouseholdRow } from '../../database/tables';
import type { Period } from '../../rules/periods';

/** One pass over an index range, with no sorting. */
export function disposalsByCategory(db: Queries, { start, end }: Period): Promise<Record<Category, number>> {
  return db
    .selectFrom('disposals')
    .select((eb) => categories.map((name) => eb.fn.countAll<number>().filterWhere('category', '=', name).as(name)))
    .where('verifiedAt', '>=', start)
    .where('verifiedAt', '<', end)
    .executeTakeFirstOrThrow();
}

export function countHouseholds(db: Queries, activeSinceWeek: string): Promise<{ all: number; active: number }> {
  return db
    .selectFrom('households')
    .select((eb) => [
      eb.fn.countAll<number>().as('all'),
      eb.fn.countAll<number>().filterWhere('lastActiveWeek', '>=', activeSinceWeek).as('active'),
    ])
    .executeTakeFirstOrThrow();
}

export type WatchedHousehold = Pick<HouseholdRow, 'id' | 'name' | 'codesPausedAt'> & { disposals: number };

/** The households with more than `usual` disposals after a time, and every paused one. Busiest first. */
export async function householdsToWatch(
  db: Queries,
  { after, usual, most }: { after: number; usual: number; most: number },
): Promise<WatchedHousehold[]> {
  const recent = db.selectFrom('disposals').where('verifiedAt', '>', after);
  // As an expression, so that SQLite reads the recent rows by time rather than all rows by household.
  const household = sql<string>`"householdId" || ''`;
  const busiest = recent
    .select(household.as('id'))
    .groupBy(household)
    .having((eb) => eb.fn.countAll(), '>', usual)
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .limit(most);
  const paused = db.selectFrom('households').select('id').where('codesPausedAt', 'is not', null);
  const disposals = db
    .selectFrom('point_entries')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('householdId', '=', sql.ref<string>('households.id'))
    .where('at', '>', after)
    .where('reason', '=', 'disposal');

  return db
    .selectFrom('households')
    .select(['id', 'name', 'codesPausedAt', disposals.$asScalar().as('disposals')])
    .where('id', 'in', paused.unionAll(db.selectFrom(busiest.as('busiest')).select('id')))
    .orderBy('disposals', 'desc')
    .orderBy('id')
    .execute();
}

export async function countBinsInService(db: Queries): Promise<number> {
  const bins = db.selectFrom('bins').select((eb) => eb.fn.countAll<number>().as('count'));
  return (await bins.where('retiredAt', 'is', null).executeTakeFirstOrThrow()).count;
}

export function binsInTrouble(db: Queries, silentSince: number): Promise<BinRow[]> {
  return db
    .selectFrom('bins')
    .selectAll()
    .where('retiredAt', 'is', null)
    .where((eb) => eb('status', '<>', 'online').or('lastSeenAt', '<=', silentSince))
    .orderBy('sortOrder')
    .execute();
}

import { categories, rejectionSchema } from '@recycling/contract';
import { sql } from 'kysely';

import type { Queries } from '../../database/database';
import type { Period } from '../../rules/periods';

export async function bagsOnDay(db: Queries, binId: string, day: string): Promise<number> {
  const totals = db.selectFrom('bag_totals').selectAll().where('day', '=', day).where('binId', '=', binId);
  const row = await totals.executeTakeFirst();
  return categories.reduce((sum, category) => sum + (row?.[`${category}Bags`] ?? 0), 0);
}

export async function refusalsIn(db: Queries, binId: string, { start, end }: Period): Promise<number> {
  const { count } = await db
    .selectFrom('scans')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    // Both conditions, so that each result value is a range in the partial index of rejected scans.
    .where('result', '<>', sql.lit('ok'))
    .where('result', 'in', [...rejectionSchema.options, 'unknown_token'])
    .where('at', '>=', start)
    .where('at', '<', end)
    .where('binId', '=', binId)
    .executeTakeFirstOrThrow();
  return count;
}

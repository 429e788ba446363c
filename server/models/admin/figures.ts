import type { Queries } from '../../database/database';
import type { BinRow } from '../../database/tables';

export function countHouseholds(db: Queries, activeSinceWeek: string): Promise<{ all: number; active: number }> {
  return db
    .selectFrom('households')
    .select((eb) => [
      eb.fn.countAll<number>().as('all'),
      eb.fn.countAll<number>().filterWhere('lastActiveWeek', '>=', activeSinceWeek).as('active'),
    ])
    .executeTakeFirstOrThrow();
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

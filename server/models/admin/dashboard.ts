import type { Queries } from '../../database/database';

export function countHouseholds(db: Queries, activeSinceWeek: string): Promise<{ all: number; active: number }> {
  return db
    .selectFrom('households')
    .select((eb) => [
      eb.fn.countAll<number>().as('all'),
      eb.fn.countAll<number>().filterWhere('lastActiveWeek', '>=', activeSinceWeek).as('active'),
    ])
    .executeTakeFirstOrThrow();
}

import { sql } from 'kysely';

import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';

const listActiveWeeks = prepared((db, { householdId }: { householdId: string }) =>
  db.selectFrom('active_weeks').select(['week', 'bonus']).where('householdId', '=', householdId),
);

/** The ISO weeks in which a household has a bag, each with the bonus that it has been paid. */
export async function readActiveWeeks(db: Queries, householdId: string): Promise<Map<string, number>> {
  return new Map((await listActiveWeeks(db, { householdId })).map(({ week, bonus }) => [week, bonus]));
}

export const saveActiveWeek = prepared((db, row: Tables['active_weeks']) =>
  db
    .insertInto('active_weeks')
    .values(row)
    .onConflict((conflict) => conflict.columns(['householdId', 'week']).doUpdateSet({ bonus: row.bonus })),
);

export const deleteActiveWeek = prepared((db, { householdId, week }: { householdId: string; week: string }) =>
  db.deleteFrom('active_weeks').where('householdId', '=', householdId).where('week', '=', week),
);

/** Whether a bag counts for the streak. One that was taken back under release 0.2.0 still does. */
export const fillsWeek = sql<boolean>`not exists (
  select 1 from take_backs where take_backs."codeId" = disposals."codeId" and "fillsWeek" = 0)`;

/** Counts the bags in each week, among those credited from `since` on. They are found through the point entries. */
export const countBagsByWeek = prepared((db, { householdId, since }: { householdId: string; since: number }) =>
  db
    .selectFrom('disposals')
    .select((eb) => ['week', eb.fn.countAll<number>().as('bags')])
    .where(
      'codeId',
      'in',
      db.selectFrom('point_entries').select('refId').where('householdId', '=', householdId).where('at', '>=', since),
    )
    .where(fillsWeek)
    .groupBy('week'),
);

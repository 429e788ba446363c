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

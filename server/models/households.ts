import type { Expression, SelectQueryBuilder } from 'kysely';

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { HouseholdRow, Tables } from '../database/tables';
import { noteErasure } from './erasures';
import { wordRowsOf } from '../rules/nameSearch';
import { insertRows } from './batches';
import { isPostgres } from '../migrations/statements';

/**
 * Every write to a household's records takes this lock first, so they happen one after another on any number of
 * servers. On SQLite a write has the whole database to itself already.
 */
function lock(db: Queries, id: string | Expression<string>): SelectQueryBuilder<Tables, 'households', HouseholdRow> {
  const household = db.selectFrom('households').selectAll().where('id', '=', id);
  return isPostgres(db) ? household.forNoKeyUpdate() : household;
}

export const lockHousehold = preparedOne((db, { id }: { id: string }) => lock(db, id));

/** Locks in a fixed order, and before any other write, to avoid deadlocks. Deleted households are left out. */
export async function lockHouseholds(tx: Queries, ids: string[]): Promise<Map<string, HouseholdRow>> {
  const households = new Map<string, HouseholdRow>();
  for (const id of [...new Set(ids)].sort()) {
    const household = await lockHousehold(tx, { id });
    if (household) households.set(id, household);
  }
  return households;
}

export const lockHouseholdOfToken = preparedOne((db, { token }: { token: string }) =>
  lock(db, db.selectFrom('codes').select('householdId').where('token', '=', token).$asScalar()),
);

export const findHousehold = preparedOne((db, { id }: { id: string }) =>
  db.selectFrom('households').selectAll().where('id', '=', id),
);

export const findJoinCode = preparedOne((db, { joinCode }: { joinCode: string }) =>
  db.selectFrom('households').select('id').where('joinCode', '=', joinCode),
);

export async function addHousehold(tx: Queries, household: HouseholdRow): Promise<void> {
  await tx.insertInto('households').values(household).execute();
  await insertRows(tx, 'household_words', wordRowsOf(household));
}

export function changeHousehold(
  tx: Queries,
  id: string,
  change: Partial<
    Pick<
      HouseholdRow,
      'joinCode' | 'ownerId' | 'codesPausedAt' | 'startedPaused' | 'nearLimitAt' | 'lastActiveWeek' | 'takenBackAt'
    >
  >,
): Promise<HouseholdRow> {
  return tx.updateTable('households').set(change).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

type HouseholdTotals = Pick<
  HouseholdRow,
  'id' | 'bestStreakWeeks' | 'lastActiveWeek' | 'disposalCount' | 'categoriesSeen' | 'activeMonths'
>;

export const saveHouseholdTotals = prepared((db, { id, ...totals }: HouseholdTotals) =>
  db.updateTable('households').set(totals).where('id', '=', id),
);

/** Foreign keys delete its records and detach its members. */
export async function eraseHousehold(tx: Queries, id: string): Promise<void> {
  await tx.deleteFrom('households').where('id', '=', id).execute();
  await noteErasure(tx);
}

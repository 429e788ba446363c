import type { Page, PageQuery } from '@recycling/contract';

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { PointEntryRow } from '../database/tables';
import { found } from '../refusal';
import { newId } from '../secrets';
import { readPage } from './paging';

const addEntry = prepared((db, entry: PointEntryRow) => db.insertInto('point_entries').values(entry));

const moveBalance = preparedOne((db, { id, delta, earned }: { id: string; delta: number; earned: number }) =>
  db
    .updateTable('households')
    .set((eb) => ({ points: eb('points', '+', delta), lifetimePoints: eb('lifetimePoints', '+', earned) }))
    .where('id', '=', id)
    .returning('points'),
);

/** The only way in which a balance changes, so it always equals its entries. Returns the new balance. */
export async function postEntry(tx: Queries, entry: Omit<PointEntryRow, 'id'>): Promise<number> {
  await addEntry(tx, { id: newId(), ...entry });
  const { householdId: id, delta } = entry;
  return found(await moveBalance(tx, { id, delta, earned: Math.max(delta, 0) }), 'household').points;
}

/** Points by ISO week. */
export async function bonusesPaidTo(db: Queries, householdId: string): Promise<Map<string, number>> {
  const weeks = await db
    .selectFrom('point_entries')
    .select((eb) => ['refId', eb.fn.sum<number>('delta').as('points')])
    .where('householdId', '=', householdId)
    .where('reason', '=', 'streak')
    .groupBy('refId')
    .execute();
  return new Map(weeks.map(({ refId, points }) => [refId, points]));
}

export function pageOfEntries(db: Queries, householdId: string, page: PageQuery): Promise<Page<PointEntryRow>> {
  const entries = db.selectFrom('point_entries').selectAll().where('householdId', '=', householdId);
  return readPage(entries, 'point_entries', 'at', page);
}

import type { Page, PageQuery } from '@recycling/contract';

import type { Queries } from '../database/database';
import { prepared } from '../database/prepared';
import type { PointEntryRow } from '../database/tables';
import { readPage } from './paging';

const addEntry = prepared((db, entry: PointEntryRow) => db.insertInto('point_entries').values(entry));

const moveBalance = prepared((db, { id, delta, earned }: { id: string; delta: number; earned: number }) =>
  db
    .updateTable('households')
    .set((eb) => ({ points: eb('points', '+', delta), lifetimePoints: eb('lifetimePoints', '+', earned) }))
    .where('id', '=', id),
);

/** The only way in which a balance changes, so it always equals its entries. */
export async function postEntry(tx: Queries, entry: PointEntryRow): Promise<void> {
  await addEntry(tx, entry);
  await moveBalance(tx, { id: entry.householdId, delta: entry.delta, earned: Math.max(entry.delta, 0) });
}

/** From the entries, which lie together by household. An index of disposals would cost each confirmation a page. */
export const disposalTimes = prepared((db, { householdId, after }: { householdId: string; after: number }) =>
  db
    .selectFrom('point_entries')
    .select('at')
    .where('householdId', '=', householdId)
    .where('at', '>', after)
    .where('reason', '=', 'disposal'),
);

export function pageOfEntries(db: Queries, householdId: string, page: PageQuery): Promise<Page<PointEntryRow>> {
  const entries = db.selectFrom('point_entries').selectAll().where('householdId', '=', householdId);
  return readPage(entries, 'point_entries', 'at', page);
}

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { PointEntryRow } from '../database/tables';
import { orNotFound } from '../lib/apiError';
import { newId } from '../lib/secrets';

const addEntry = prepared((db, entry: PointEntryRow) => db.insertInto('point_entries').values(entry));

const moveBalance = preparedOne((db, move: { id: string; delta: number; earned: number; byBags: number }) =>
  db
    .updateTable('households')
    .set((eb) => ({
      points: eb('points', '+', move.delta),
      lifetimePoints: eb('lifetimePoints', '+', move.earned),
      bagPoints: eb('bagPoints', '+', move.byBags),
    }))
    .where('id', '=', move.id)
    .returning('points'),
);

/**
 * The only way in which a balance changes, so it always equals its entries. Returns the new balance. `forgone` is the
 * part of a take-back that the balance does not cover: it gets no entry, but no longer counts as earned by bags.
 */
export async function postEntry(tx: Queries, entry: Omit<PointEntryRow, 'id'>, forgone = 0): Promise<number> {
  const { householdId: id, delta, reason } = entry;
  if (delta !== 0) await addEntry(tx, { id: newId(), ...entry });
  const earned = reason === 'redeem' ? 0 : delta;
  const byBags = reason === 'quiz' ? 0 : earned - forgone;
  return orNotFound(await moveBalance(tx, { id, delta, earned, byBags }), 'household').points;
}

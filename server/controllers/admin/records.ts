import type { Context } from '../../context';
import type { Queries } from '../../database/database';
import { saveRetirement } from '../../models/admin/records';
import { found } from '../../refusal';

type Retiring = (context: Context, request: { params: { id: string }; body: { retired: boolean } }) => Promise<void>;

/** A retired record keeps its row, so that history and vouchers stay whole. */
export function retiring(
  table: Parameters<typeof saveRetirement>[1],
  after?: (tx: Queries) => Promise<void>,
): Retiring {
  return ({ database, clock }, { params, body }) =>
    database.write(async (tx) => {
      found(await saveRetirement(tx, table, params.id, body.retired ? clock() : null), 'record');
      await after?.(tx);
    });
}

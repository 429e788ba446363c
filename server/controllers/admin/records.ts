import type { Context } from '../../lib/context';
import type { Queries } from '../../database/database';
import { lockRecords, saveRetirement } from '../../models/admin/records';
import { orNotFound } from '../../lib/apiError';

/** Runs `work` in one transaction, under a lock that serialises the saving of forms. */
export function saveForm<Result>({ database }: Context, work: (tx: Queries) => Promise<Result>): Promise<Result> {
  return database.write(async (tx) => {
    await lockRecords(tx);
    return work(tx);
  });
}

type Retiring = (context: Context, request: { params: { id: string }; body: { retired: boolean } }) => Promise<void>;

/** A retired record keeps its row, so that history and vouchers stay whole. */
export function retiring(
  table: Parameters<typeof saveRetirement>[1],
  after?: (tx: Queries) => Promise<void>,
): Retiring {
  return ({ database, clock }, { params, body }) =>
    database.write(async (tx) => {
      orNotFound(await saveRetirement(tx, table, params.id, body.retired ? clock() : null), 'record');
      await after?.(tx);
    });
}

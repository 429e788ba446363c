import type { Context } from '../../lib/context';
import type { Queries } from '../../database/database';
import { lockRecords, saveRetirement } from '../../models/admin/records';
import { orNotFound } from '../../lib/apiError';
import type { AdminController } from '../shared/controller';

/** Runs `work` in one transaction, under a lock that serialises the saving of forms. */
export function withRecordsLock<T>({ database }: Context, work: (tx: Queries) => Promise<T>): Promise<T> {
  return database.write(async (tx) => {
    await lockRecords(tx);
    return work(tx);
  });
}

/** A retired record keeps its row, so that history and vouchers stay whole. */
export function createRetireController(
  table: Parameters<typeof saveRetirement>[1],
  after?: (tx: Queries) => Promise<void>,
): AdminController<'retireBin' | 'retirePartner' | 'retireReward' | 'retireEpisode'> {
  return ({ database, clock }, { params, body }) =>
    database.write(async (tx) => {
      orNotFound(await saveRetirement(tx, table, params.id, body.retired ? clock() : null), 'record');
      await after?.(tx);
    });
}

import type { Queries } from '../database/database';
import { preparedOne } from '../database/prepared';
import type { Tables } from '../database/tables';

export const findServiceCode = preparedOne((db, { tokenHash }: { tokenHash: string }) =>
  db.selectFrom('service_codes').selectAll().where('tokenHash', '=', tokenHash),
);

/** Replaced codes are kept, so that a bin tells the holder of an old card that it has expired. */
export async function replaceServiceCodes(tx: Queries, codes: Tables['service_codes'][], now: number): Promise<void> {
  await tx.updateTable('service_codes').set({ expiresAt: now }).where('expiresAt', '>', now).execute();
  await tx.insertInto('service_codes').values(codes).execute();
}

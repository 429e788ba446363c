import type { Queries } from '../../database/database';
import type { Tables } from '../../database/tables';

type StaffWrite = Tables['staff_writes'];

/** Takes the key, or returns the write that has it. If that one is still under way, this waits for it. */
export async function claimStaffWrite(tx: Queries, write: Omit<StaffWrite, 'reply'>): Promise<StaffWrite | undefined> {
  const claimed = await tx
    .insertInto('staff_writes')
    .values(write)
    .onConflict((conflict) => conflict.doNothing())
    .returning('keyHash')
    .executeTakeFirst();
  if (claimed) return undefined;
  return tx.selectFrom('staff_writes').selectAll().where('keyHash', '=', write.keyHash).executeTakeFirstOrThrow();
}

export async function saveStaffReply(tx: Queries, keyHash: string, reply: Uint8Array): Promise<void> {
  await tx.updateTable('staff_writes').set({ reply }).where('keyHash', '=', keyHash).execute();
}

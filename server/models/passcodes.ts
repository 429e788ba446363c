import type { Queries } from '../database/database';
import type { Tables } from '../database/tables';

/** Mail can be late, so the one before the newest still works. */
const validAtOnce = 2;

export async function addPasscode(tx: Queries, passcode: Tables['passcodes']): Promise<void> {
  await tx.insertInto('passcodes').values(passcode).execute();
}

/** If the passcode is good, ends all of the address's passcodes and returns true. */
export async function spendPasscode(
  tx: Queries,
  emailHash: string,
  passcodeHash: string,
  now: number,
): Promise<boolean> {
  const newest = await tx
    .selectFrom('passcodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .orderBy('id', 'desc')
    .limit(validAtOnce)
    .execute();
  if (!newest.some((passcode) => passcode.passcodeHash === passcodeHash && now <= passcode.expiresAt)) return false;
  await erasePasscodes(tx, emailHash);
  return true;
}

export async function erasePasscodes(tx: Queries, emailHash: string): Promise<void> {
  await tx.deleteFrom('passcodes').where('emailHash', '=', emailHash).execute();
}

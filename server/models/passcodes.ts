import type { Queries } from '../database/database';
import type { Tables } from '../database/tables';
import { maxValidPasscodes } from '../rules/rateLimits';
import { clockSlackMs, lifetimes } from '../rules/lifetimes';

export async function addPasscode(tx: Queries, passcode: Tables['passcodes']): Promise<void> {
  await tx.insertInto('passcodes').values(passcode).execute();
}

/** The newest few, since mail can be late. One dated in the future by a wrong clock is ignored. */
export function livePasscodes(db: Queries, emailHash: string, now: number): Promise<Tables['passcodes'][]> {
  return db
    .selectFrom('passcodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .where((eb) => eb.between('expiresAt', now, now + lifetimes.passcode + clockSlackMs))
    .orderBy('expiresAt', 'desc')
    .orderBy('id', 'desc')
    .limit(maxValidPasscodes)
    .execute();
}

/** Returns those that it has erased. Of two transactions, only one gets each. */
export function erasePasscodes(tx: Queries, by: 'id' | 'emailHash', value: string): Promise<Tables['passcodes'][]> {
  return tx.deleteFrom('passcodes').where(by, '=', value).returningAll().execute();
}

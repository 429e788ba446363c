import type { Queries } from '../../database/database';
import type { Tables } from '../../database/tables';

export interface StaffRoles {
  email: string;
  isOperator: boolean;
  /** Includes retired partners, since the vouchers that they have sold stay valid. */
  partners: { id: string; name: string }[];
}

/** Undefined for an address that has no role. */
export async function findRoles(db: Queries, email: string): Promise<StaffRoles | undefined> {
  const operator = await db.selectFrom('operators').select('email').where('email', '=', email).executeTakeFirst();
  const partners = await db
    .selectFrom('partner_addresses')
    .innerJoin('partners', 'partners.id', 'partnerId')
    .select(['id', 'name'])
    .where('email', '=', email)
    .orderBy('name')
    .execute();
  return operator || partners.length > 0 ? { email, isOperator: operator !== undefined, partners } : undefined;
}

export async function addStaffSignIn(tx: Queries, signIn: Tables['staff_sign_ins']): Promise<void> {
  await tx.insertInto('staff_sign_ins').values(signIn).execute();
}

export function findStaffSignIn(db: Queries, tokenHash: string): Promise<Tables['staff_sign_ins'] | undefined> {
  return db.selectFrom('staff_sign_ins').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();
}

export async function touchStaffSignIn(tx: Queries, tokenHash: string, now: number): Promise<void> {
  await tx.updateTable('staff_sign_ins').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute();
}

/** Returns how many it has ended. */
export async function endStaffSignIns(tx: Queries, by: 'tokenHash' | 'email', value: string): Promise<number> {
  return Number((await tx.deleteFrom('staff_sign_ins').where(by, '=', value).executeTakeFirst()).numDeletedRows);
}

export function allOperators(db: Queries): Promise<Tables['operators'][]> {
  return db.selectFrom('operators').selectAll().orderBy('email').execute();
}

export async function saveOperator(tx: Queries, email: string): Promise<void> {
  await tx
    .insertInto('operators')
    .values({ email })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns false if the address was no operator's. */
export async function eraseOperator(tx: Queries, email: string): Promise<boolean> {
  const erased = await tx.deleteFrom('operators').where('email', '=', email).returningAll().executeTakeFirst();
  if (erased) await endStaffSignIns(tx, 'email', email);
  return erased !== undefined;
}

export function allPartnerAddresses(db: Queries): Promise<Tables['partner_addresses'][]> {
  return db.selectFrom('partner_addresses').selectAll().orderBy('email').execute();
}

/** An address that is left out is signed out, unless it has another role. */
export async function savePartnerAddresses(tx: Queries, partnerId: string, emails: string[]): Promise<void> {
  const before = await tx.deleteFrom('partner_addresses').where('partnerId', '=', partnerId).returningAll().execute();
  for (const email of new Set(emails)) await tx.insertInto('partner_addresses').values({ email, partnerId }).execute();
  for (const { email } of before.filter((address) => !emails.includes(address.email))) {
    if (!(await findRoles(tx, email))) await endStaffSignIns(tx, 'email', email);
  }
}

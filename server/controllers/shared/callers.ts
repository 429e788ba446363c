import type { Context } from '../../context';
import type { BinRow, UserRow } from '../../database/tables';
import { findStaffSignIn, rolesOf, type StaffRoles } from '../../models/admin/staff';
import { findBinByKey } from '../../models/bins';
import { findSignIn, touchSignIn } from '../../models/signIns';
import { Refusal } from '../../refusal';
import { lifetimes } from '../../rules/lifetimes';
import { hourMs } from '../../rules/time';
import { digest } from '../../secrets';

export interface Callers {
  anyone: { networkAddress: string };
  user: { user: UserRow; tokenHash: string };
  member: { user: UserRow; householdId: string };
  bin: Pick<BinRow, 'id' | 'name' | 'categories' | 'status' | 'lastSeenAt'>;
  staff: StaffRoles & { tokenHash: string };
  operator: Callers['staff'];
}

export const signInRequired = (): Refusal => new Refusal('unauthorized', 'Sign in, and send the token as a bearer.');
export const householdRequired = (): Refusal => new Refusal('no_household', 'Create or join a household first.');

export async function identifyUser({ database, clock, log }: Context, token: string): Promise<Callers['user']> {
  const now = clock();
  const tokenHash = digest(token);
  const signIn = await findSignIn(database.read, { tokenHash, usedSince: now - lifetimes.signIn });
  if (!signIn) throw signInRequired();

  const { lastUsedAt, ...user } = signIn;
  // Hourly and unawaited, so that a read neither waits for the disk nor fails when it is full.
  if (now - lastUsedAt > hourMs) {
    database.write((tx) => touchSignIn(tx, tokenHash, now)).catch((error: unknown) => log.warn(error));
  }
  return { user, tokenHash };
}

export async function identifyMember(context: Context, token: string): Promise<Callers['member']> {
  const { user } = await identifyUser(context, token);
  if (user.householdId === null) throw householdRequired();
  return { user, householdId: user.householdId };
}

export async function identifyBin({ database }: Context, key: string): Promise<Callers['bin']> {
  const bin = await findBinByKey(database.read, { keyHash: digest(key) });
  if (!bin) throw new Refusal('unauthorized', "The bin's key is missing, wrong or has been replaced.");
  return bin;
}

export async function identifyStaff({ database, clock }: Context, token: string): Promise<Callers['staff']> {
  const tokenHash = digest(token);
  const signIn = await findStaffSignIn(database.read, tokenHash, clock() - lifetimes.staffSignIn);
  const roles = signIn && (await rolesOf(database.read, signIn.email));
  if (!roles) throw signInRequired();
  return { ...roles, tokenHash };
}

export async function identifyOperator(context: Context, token: string): Promise<Callers['operator']> {
  const staff = await identifyStaff(context, token);
  if (!staff.isOperator) throw new Refusal('forbidden', "Only the city's operators may do this.");
  return staff;
}

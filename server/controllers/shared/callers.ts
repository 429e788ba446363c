import type { Context } from '../../lib/context';
import type { Queries } from '../../database/database';
import type { BinRow, UserRow } from '../../database/tables';
import { findStaffSignIn, findRoles, type StaffRoles, touchStaffSignIn } from '../../models/admin/staff';
import { findBinByReplacedKey, markKeyUsed } from '../../models/binKeys';
import { findBinByKey, saveBinState } from '../../models/bins';
import { findSignIn, touchSignIn } from '../../models/signIns';
import { ApiError } from '../../lib/apiError';
import { lifetimes } from '../../rules/lifetimes';
import { hourMs, minuteMs } from '../../rules/time';
import { digest } from '../../lib/secrets';

export interface Callers {
  /** `release` frees the network's slot in the request queue. Call it before waiting for something slow. */
  anyone: { network: string; release(): void };
  user: { user: UserRow; tokenHash: string };
  member: { user: UserRow; householdId: string };
  bin: Pick<BinRow, 'id' | 'name' | 'categories' | 'status' | 'fill' | 'lastSeenAt' | 'silentAfterMs'> & {
    hasProblems?: boolean | number;
  };
  staff: StaffRoles & { tokenHash: string };
  operator: Callers['staff'];
}

export const signInRequired = (): ApiError => new ApiError('unauthorized', 'Sign in, and send the token as a bearer.');
export const householdRequired = (): ApiError => new ApiError('no_household', 'Create or join a household first.');

export async function identifyUser(context: Context, token: string): Promise<Callers['user']> {
  const { database, clock } = context;
  const now = clock();
  const tokenHash = digest(token);
  const signIn = await findSignIn(database.read, { tokenHash, usedSince: now - lifetimes.signIn });
  if (!signIn) throw signInRequired();

  const { lastUsedAt, ...user } = signIn;
  if (now - lastUsedAt > hourMs) writeInBackground(context, (tx) => touchSignIn(tx, tokenHash, now));
  return { user, tokenHash };
}

export async function identifyMember(context: Context, token: string): Promise<Callers['member']> {
  const { user } = await identifyUser(context, token);
  if (user.householdId === null) throw householdRequired();
  return { user, householdId: user.householdId };
}

/** Not awaited, so that no response waits for the disk or fails when it is full. */
function writeInBackground({ database, log }: Context, work: (tx: Queries) => Promise<unknown>): void {
  database.write(work).catch((error: unknown) => log.warn(error));
}

export async function identifyBin(context: Context, key: string): Promise<Callers['bin']> {
  const { database, clock } = context;
  const keyHash = digest(key);
  const bin = await findBinByKey(database.read, { keyHash });
  if (bin) {
    if (bin.isKeyUnused || bin.keyRefusedAt !== null) writeInBackground(context, (tx) => markKeyUsed(tx, keyHash));
    return bin;
  }
  // Only a former key of this bin is recorded, so that a stranger cannot make a bin look broken.
  const former = await findBinByReplacedKey(database.read, { keyHash });
  if (former) {
    // Once the bin uses its new key, the old one must come from someone else: that raises a flag, not a crew task.
    const column = former.isKeyUnused || former.keyHash === null ? 'keyRefusedAt' : 'oldKeyTriedAt';
    const now = clock();
    if (Math.abs(now - (former[column] ?? 0)) >= minuteMs)
      writeInBackground(context, (tx) => saveBinState(tx, former.id, { [column]: now }));
  }
  throw new ApiError('unauthorized', "The bin's key is missing, wrong or has been replaced.");
}

export async function identifyStaff(context: Context, token: string): Promise<Callers['staff']> {
  const { database, clock } = context;
  const now = clock();
  const tokenHash = digest(token);
  const signIn = await findStaffSignIn(database.read, tokenHash);
  const roles = signIn && (await findRoles(database.read, signIn.email));
  if (!roles) throw signInRequired();

  // An operator can do far more than a cashier, so activity does not extend an operator's session.
  const ageMs = now - (roles.isOperator ? signIn.createdAt : signIn.lastUsedAt);
  // A session dated in the future by a wrong clock would outlast its lifetime.
  if (ageMs > lifetimes.staffSignIn || ageMs < -hourMs) throw signInRequired();
  if (!roles.isOperator && ageMs > hourMs) writeInBackground(context, (tx) => touchStaffSignIn(tx, tokenHash, now));
  return { ...roles, tokenHash };
}

export async function identifyOperator(context: Context, token: string): Promise<Callers['operator']> {
  const staff = await identifyStaff(context, token);
  if (!staff.isOperator) throw new ApiError('forbidden', "Only the city's operators may do this.");
  return staff;
}

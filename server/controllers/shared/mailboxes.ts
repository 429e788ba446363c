import type { Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import { orNotFound } from '../../lib/apiError';
import type { Context } from '../../lib/context';
import { newId } from '../../lib/secrets';
import {
  hashMailbox,
  listMailboxRecords,
  listPausedOwners,
  lockMailbox,
  saveMailboxRecord,
} from '../../models/mailboxes';
import { findUser } from '../../models/users';
import { lifetimes } from '../../rules/lifetimes';
import { requireRoomForHousehold, toMailbox } from '../../rules/mailboxes';
import { lastPeriod, type Period } from '../../rules/periods';

const mailboxWindow = (now: number): Period => lastPeriod(lifetimes.mailboxRecord, now);

/**
 * Records that this address's mailbox issues a code for the household. Throws if it does so for too many households.
 */
export async function consumeHouseholdLimit(
  { clock, settings }: Context,
  tx: Queries,
  email: string,
  householdId: string,
): Promise<void> {
  const mailboxHash = await hashMailbox(tx, email);
  await lockMailbox(tx, mailboxHash);
  const now = clock();
  const records = await listMailboxRecords(tx, { mailboxHash, kind: 'codes', ...mailboxWindow(now) });
  if (!records.some((record) => record.householdId === householdId)) {
    requireRoomForHousehold(
      records.map(({ at }) => at),
      settings.rateLimitFactor,
      now,
    );
  }
  await saveMailboxRecord(tx, { id: newId(), mailboxHash, kind: 'codes', householdId, at: now });
}

/** Call it before a household loses its owner, or the owner's address changes, so that a pause follows the mailbox. */
export async function rememberPausedOwner(tx: Queries, household: HouseholdRow, now: number): Promise<void> {
  if (household.codesPausedAt === null) return;
  const { email } = orNotFound(await findUser(tx, { id: household.ownerId }), 'owner');
  const mailboxHash = await hashMailbox(tx, email);
  await saveMailboxRecord(tx, { id: newId(), mailboxHash, kind: 'paused', householdId: household.id, at: now });
}

/** Whether this address's mailbox owns a paused household, or lately owned one that no operator has resumed. */
export async function hasOwnedPausedHousehold(db: Queries, email: string, now: number): Promise<boolean> {
  // Current owners first, so that one who deletes the household meanwhile is still found in the records.
  const mailbox = toMailbox(email);
  if ((await listPausedOwners(db)).some((owner) => toMailbox(owner.email) === mailbox)) return true;
  const mailboxHash = await hashMailbox(db, email);
  return (await listMailboxRecords(db, { mailboxHash, kind: 'paused', ...mailboxWindow(now) })).length > 0;
}

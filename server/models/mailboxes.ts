import { sql } from 'kysely';

import type { Queries } from '../database/database';
import { prepared, preparedOne } from '../database/prepared';
import type { MailboxRecordRow } from '../database/tables';
import { digest } from '../lib/secrets';
import { isPostgres } from '../migrations/statements';
import { toMailbox } from '../rules/mailboxes';
import type { Period } from '../rules/periods';

const findRevision = preparedOne((db, { name }: { name: string }) =>
  db.selectFrom('revisions').select('value').where('name', '=', name),
);

/** The salt is this database's own, so the hash matches no other list of addresses. */
export async function hashMailbox(db: Queries, email: string): Promise<string> {
  const salt = await findRevision(db, { name: 'mailbox salt' });
  if (!salt) throw new Error('The database has lost its salt for mailboxes.');
  return digest(salt.value, toMailbox(email));
}

/** Locks the mailbox until the commit. On SQLite a write has the whole database to itself already. */
export async function lockMailbox(tx: Queries, mailboxHash: string): Promise<void> {
  if (isPostgres(tx)) await sql`select pg_advisory_xact_lock(hashtextextended(${mailboxHash}, 0))`.execute(tx);
}

export const listMailboxRecords = prepared(
  (db, { mailboxHash, kind, start, end }: Pick<MailboxRecordRow, 'mailboxHash' | 'kind'> & Period) =>
    db
      .selectFrom('mailbox_records')
      .select(['householdId', 'at'])
      .where('mailboxHash', '=', mailboxHash)
      .where('kind', '=', kind)
      .where('at', '>=', start)
      .where('at', '<', end)
      .orderBy('at', 'desc'),
);

export const saveMailboxRecord = prepared((db, row: MailboxRecordRow) =>
  db
    .insertInto('mailbox_records')
    .values(row)
    .onConflict((conflict) => conflict.columns(['householdId', 'kind', 'mailboxHash']).doUpdateSet({ at: row.at })),
);

/** When an operator resumes a household, the pause no longer follows its former owners. */
export async function deletePauseRecords(tx: Queries, householdId: string): Promise<void> {
  await tx.deleteFrom('mailbox_records').where('householdId', '=', householdId).where('kind', '=', 'paused').execute();
}

export function listPausedOwners(db: Queries): Promise<{ email: string }[]> {
  const paused = db.selectFrom('households').select('ownerId').where('codesPausedAt', 'is not', null);
  return db.selectFrom('users').select('email').where('id', 'in', paused).execute();
}

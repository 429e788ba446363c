import { sql } from 'kysely';

import type { Queries } from '../database/database';
import type { Tables } from '../database/tables';
import { lifetimes } from '../rules/lifetimes';
import { noteErasure } from './erasures';

export interface RetentionRule {
  table: keyof Tables;
  primaryKey: string[];
  timeColumn: string;
  keptMs: number;
}

export const retentionRules: RetentionRule[] = [
  { table: 'passcodes', primaryKey: ['id'], timeColumn: 'expiresAt', keptMs: 0 },
  { table: 'rate_windows', primaryKey: ['key'], timeColumn: 'endsAt', keptMs: 0 },
  { table: 'sign_ins', primaryKey: ['tokenHash'], timeColumn: 'lastUsedAt', keptMs: lifetimes.signIn },
  { table: 'staff_sign_ins', primaryKey: ['tokenHash'], timeColumn: 'lastUsedAt', keptMs: lifetimes.staffSignIn },
  { table: 'idempotency_keys', primaryKey: ['keyHash'], timeColumn: 'createdAt', keptMs: lifetimes.idempotencyKey },
  { table: 'mailbox_records', primaryKey: ['id'], timeColumn: 'at', keptMs: lifetimes.mailboxRecord },
  { table: 'scans', primaryKey: ['at', 'id'], timeColumn: 'at', keptMs: lifetimes.scanLogRow },
];

/** Small, so that bins never wait long behind it. */
const rowsPerBatch = 200;

/** Deletes one batch of old rows, and tells whether more may be left. */
export async function pruneBatch(tx: Queries, rule: RetentionRule, now: number): Promise<boolean> {
  const table = sql.table(rule.table);
  const key = sql.join(rule.primaryKey.map((column) => sql.ref(column)));
  const isOld = sql`${sql.ref(rule.timeColumn)} < ${now - rule.keptMs}`;
  // The condition is repeated, so that PostgreSQL keeps a row that was renewed while this waited for its lock.
  const { numAffectedRows } = await sql`
    delete from ${table} where (${key}) in (select ${key} from ${table} where ${isOld} limit ${rowsPerBatch}) and ${isOld}
  `.execute(tx);
  return Number(numAffectedRows) === rowsPerBatch;
}

export async function emptyOldNotes(tx: Queries, now: number): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('staff_actions')
    .set({ note: '' })
    .where('at', '<', now - lifetimes.staffNote)
    // A literal, or the planner would not take the index of notes.
    .where('note', '<>', sql.lit(''))
    .executeTakeFirst();
  if (numUpdatedRows > 0) await noteErasure(tx);
}

export async function readPruningClock(db: Queries): Promise<number | undefined> {
  return (await db.selectFrom('pruning_clock').select('at').orderBy('at').executeTakeFirst())?.at;
}

export async function setPruningClock(tx: Queries, at: number): Promise<void> {
  await tx.deleteFrom('pruning_clock').execute();
  await tx.insertInto('pruning_clock').values({ at }).execute();
}

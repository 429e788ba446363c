import { type Kysely, sql } from 'kysely';

import type { Database, Queries } from '../database/database';
import { createAccounts } from './accounts';
import { createAdmin } from './admin';
import { addBagTimes } from './bagTimes';
import { addBinHealth } from './binHealth';
import { createBins } from './bins';
import { addCodeMarks } from './codeMarks';
import { addCorrections } from './corrections';
import { addGuideGrowth } from './guideGrowth';
import { mergeIdempotencyKeys } from './idempotency';
import { createImports } from './imports';
import { createLearning } from './learning';
import { createLedger } from './ledger';
import { addMailboxes } from './mailboxes';
import { addActiveMonths } from './monitoring';
import { addOfferTexts } from './offerTexts';
import { addPrivacy } from './privacy';
import { createRewards } from './rewards';
import { reviseSigningIn } from './signingIn';
import { addStaffLog } from './staffLog';
import { addStaffWrites } from './staffWrites';
import { isPostgres, type Migration } from './statements';
import { addActiveWeeks } from './streaks';

/** A database's version is the number of these that it has had. A released one never changes: append another. */
const migrations: Migration[] = [
  createAccounts,
  createBins,
  createLedger,
  createImports,
  createLearning,
  createRewards,
  createAdmin,
  // 0.2.0
  addBagTimes,
  addCorrections,
  addStaffLog,
  addOfferTexts,
  addStaffWrites,
  reviseSigningIn,
  addGuideGrowth,
  // 0.3.0
  mergeIdempotencyKeys,
  addCodeMarks,
  addBinHealth,
  addActiveWeeks,
  addMailboxes,
  addPrivacy,
  addActiveMonths,
];

type Versioned = Kysely<{ schema_versions: { version: number } }>;

export async function schemaVersion(db: Queries): Promise<number> {
  const lookUp = isPostgres(db)
    ? sql`select 1 where to_regclass('schema_versions') is not null`
    : sql`select 1 from sqlite_master where name = 'schema_versions'`;
  if ((await lookUp.execute(db)).rows.length === 0) return 0;
  const { version } = await (db as unknown as Versioned)
    .selectFrom('schema_versions')
    .select((eb) => eb.fn.max('version').as('version'))
    .executeTakeFirstOrThrow();
  return version;
}

export function pendingMigrations(version: number): Migration[] {
  if (version > migrations.length) {
    throw new Error('it was written by a newer version of recycling-rewards. Upgrade this installation.');
  }
  return migrations.slice(version);
}

/** Applies all pending migrations in one transaction. `tell` hears of each step, since a large city's take minutes. */
export async function migrate(
  database: Database,
  tell: (message: string) => void,
): Promise<'created' | 'migrated' | 'unchanged'> {
  let before = await schemaVersion(database.read);
  if (pendingMigrations(before).length === 0) return 'unchanged';

  await database.changeSchema(async (db) => {
    // Another process may have done it while this one waited for the lock.
    before = await schemaVersion(db);
    const pending = pendingMigrations(before);
    if (pending.length === 0) return;
    await db.schema
      .createTable('schema_versions')
      .ifNotExists()
      .addColumn('version', 'integer', (column) => column.primaryKey())
      .execute();
    for (const [done, migration] of pending.entries()) {
      if (before > 0) tell(`Upgrading the database: step ${done + 1} of ${pending.length}`);
      await migration(db);
    }
    await (db as unknown as Versioned).insertInto('schema_versions').values({ version: migrations.length }).execute();
    if (before > 0) tell('Upgrading the database: checking and saving');
  });
  if (before === migrations.length) return 'unchanged';
  return before === 0 ? 'created' : 'migrated';
}

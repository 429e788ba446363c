import { existsSync } from 'node:fs';

import { type CheckName, checkNames } from '@recycling/contract';

import type { Settings } from '../config/settings';
import type { Database } from '../database/database';
import { isPostgresUrl } from '../database/open';
import type { Context } from '../lib/context';
import { requireRoom } from '../lib/disk';
import { probeDatabase } from '../models/health';
import { hourMs } from '../rules/time';
import { freshHours, listBackups } from './backups';
import type { Controller } from './shared/controller';

/** The running server knows these already. `doctor` has to find them out. */
interface Subject {
  settings: Settings;
  now: number;
  checkDatabase(): Promise<void>;
  mailFailure: string | null;
}

export async function requireHealthyDatabase(database: Database): Promise<void> {
  await probeDatabase(database.read);
  if (database.isCorrupt()) throw new Error('The database is damaged.');
}

/** Each throws what is wrong. */
const checks: Record<CheckName, (subject: Subject) => Promise<void>> = {
  database: (subject) => subject.checkDatabase(),
  async mail({ mailFailure }) {
    if (mailFailure) throw new Error(mailFailure);
  },
  async backup({ settings: { backupDir, cityTimeZone }, now }) {
    if (!backupDir) return;
    const [newest] = await listBackups(backupDir, now, cityTimeZone);
    if (newest && newest.ageMs < freshHours * hourMs) return;
    throw new Error(`${backupDir} holds no backup from the last ${freshHours} hours.`);
  },
  async disk({ settings: { databaseUrl, backupDir } }) {
    // The database check reports a missing database.
    if (isPostgresUrl(databaseUrl) || !existsSync(databaseUrl)) return;
    await requireRoom(databaseUrl, databaseUrl);
    // The backup check reports a missing or unreadable folder.
    if (backupDir) {
      await requireRoom(backupDir, databaseUrl).catch((error: NodeJS.ErrnoException) => {
        if (!error.code) throw error;
      });
    }
  },
};

export function runChecks(subject: Subject): Promise<{ name: CheckName; problem: string | null }[]> {
  return Promise.all(
    checkNames.map((name) =>
      checks[name](subject).then(
        () => ({ name, problem: null }),
        (error: Error) => ({ name, problem: error.message }),
      ),
    ),
  );
}

const underWay = new WeakMap<Database, Promise<CheckName[]>>();

/** Callers share one run, so a backup disk that hangs ties up one of Node's few file threads, and not all of them. */
export function listFailingChecks({ database, settings, clock, mailer }: Context): Promise<CheckName[]> {
  const checkDatabase = (): Promise<void> => requireHealthyDatabase(database);
  const failing =
    underWay.get(database) ??
    runChecks({ settings, now: clock(), checkDatabase, mailFailure: mailer.failure() })
      .then((results) => results.filter(({ problem }) => problem !== null).map(({ name }) => name))
      .finally(() => underWay.delete(database));
  underWay.set(database, failing);
  return failing;
}

export const readChecks: Controller<'readChecks'> = async (context) => ({ failing: await listFailingChecks(context) });

import { isAbsolute } from 'node:path';

import type { CheckName } from '@recycling/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import pino from 'pino';

import type { Settings } from '../config/settings';
import { loadSettings } from '../config/settingsFile';
import { requireHealthyDatabase, runChecks } from '../controllers/checks';
import { describeDatabase, isPostgresUrl, openExistingDatabase } from '../database/open';
import { passesIntegrityCheck } from '../database/sqliteCopies';
import { databaseBytes, formatSize } from '../lib/disk';
import { smtpMailer } from '../mail/mailer';
import { readMailFailure } from '../models/health';
import { listBackups } from '../controllers/backups';
import { usingDatabase } from './terminal';

const remedies: Record<CheckName, string> = {
  database:
    'Check DATABASE_URL, and that the service has been started. If the database is damaged, stop the service and ' +
    'run "recycling-rewards restore FILE --force" with the newest backup.',
  mail:
    'Nobody can sign in until mail works. Check the server, user and password in SMTP_URL, and that this account ' +
    'may send as MAIL_FROM. Then restart the service.',
  backup:
    'Check that the service is running and may write to that folder. Its log says why a backup failed. It tries ' +
    'again every 15 minutes, and at each start.',
  disk: 'Free some space or enlarge the disk. No backup is made until there is room for twice the database.',
};

async function checkMailLogin({ smtpUrl, mailFrom }: Settings): Promise<string | null> {
  if (!smtpUrl || !mailFrom) return 'SMTP_URL and MAIL_FROM are not both set.';
  const mailer = smtpMailer(smtpUrl, mailFrom, pino({ enabled: false }));
  await mailer.tryLogin();
  mailer.close();
  return mailer.failure();
}

/** An SMTP login does not reveal a rejected sender, so this reads the stored result of the server's latest attempt. */
async function checkServiceMail({ databaseUrl }: Settings): Promise<string | null> {
  const failure = await usingDatabase(openExistingDatabase(databaseUrl), ({ read }) => readMailFailure(read)).catch(
    () => null,
  );
  return failure && `The service's latest attempt failed. ${failure}`;
}

async function checkDatabase({ databaseUrl }: Settings): Promise<void> {
  await usingDatabase(openExistingDatabase(databaseUrl), requireHealthyDatabase);
  if (isPostgresUrl(databaseUrl) || (await passesIntegrityCheck(databaseUrl))) return;
  throw new Error('The database is damaged.');
}

async function describeBackup({ databaseUrl, backupDir, cityTimeZone }: Settings): Promise<string> {
  if (isPostgresUrl(databaseUrl))
    return "none is made here. On PostgreSQL, backups are the operator's job: use pg_dump.";
  if (!backupDir) return 'none is made, since BACKUP_DIR is off.';
  const [newest] = await listBackups(backupDir, Date.now(), cityTimeZone).catch(() => []);
  if (!newest) return `none in ${backupDir}`;
  const age = newest.ageMs === Infinity ? 'dated ahead of the clock' : `${formatDistanceStrict(newest.ageMs, 0)} old`;
  return `${newest.path}, ${age}`;
}

function listNotes({ databaseUrl, contact }: Settings): string[] {
  return [
    !isPostgresUrl(databaseUrl) &&
      !isAbsolute(databaseUrl) &&
      'DATABASE_URL is not an absolute path, so a command that is run from another folder misses the database.',
    !contact.email &&
      !contact.phone &&
      'No contact is set, so the app and the privacy page cannot say whom to ask. Set SUPPORT_EMAIL or SUPPORT_PHONE.',
  ].filter((note) => note !== false);
}

export async function doctor(): Promise<void> {
  const settings = loadSettings();
  const size = await databaseBytes(settings.databaseUrl).then(formatSize, () => null);
  console.log(`Settings     ${settings.file ?? 'the environment alone'}`);
  console.log(`Database     ${describeDatabase(settings.databaseUrl)}${size ? `, ${size}` : ''}`);
  console.log(`Last backup  ${await describeBackup(settings)}\n`);

  const results = await runChecks({
    settings,
    now: Date.now(),
    checkDatabase: () => checkDatabase(settings),
    mailFailure: (await checkMailLogin(settings)) ?? (await checkServiceMail(settings)),
  });
  for (const { name, problem } of results) {
    console.log(problem === null ? `ok    ${name}` : `FAIL  ${name}: ${problem}\n      ${remedies[name]}`);
  }
  for (const note of listNotes(settings)) console.log(`note  ${note}`);
  if (results.some(({ problem }) => problem !== null)) process.exitCode = 1;
}

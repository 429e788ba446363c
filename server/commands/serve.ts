import pino from 'pino';

import { openServedDatabase } from '../service/cityDatabase';
import { loadSettings } from '../config/settingsFile';
import type { Context } from '../lib/context';
import { smtpMailer } from '../mail/mailer';
import { saveMailFailure } from '../models/health';
import { createApp } from '../routes/app';
import { startService } from '../service/service';
import { stopSignal, usingDatabase } from './terminal';

export async function serve(): Promise<void> {
  const settings = loadSettings();
  const { smtpUrl, mailFrom } = settings;
  if (!smtpUrl || !mailFrom) throw new Error('Set SMTP_URL and MAIL_FROM: nobody can sign in without mail.');
  // Synchronous, or a migration, which blocks the event loop, would show its progress only at the end.
  const log = pino(pino.destination({ sync: true }));
  const stopped = stopSignal();
  const opening = openServedDatabase(settings.databaseUrl, (message) => log.info(message));

  await usingDatabase(opening, async (database) => {
    // Stored for `doctor`, which is another process.
    const mailer = smtpMailer(smtpUrl, mailFrom, log, (failure) => {
      database.write((tx) => saveMailFailure(tx, failure)).catch(() => log.warn('The state of mail was not stored'));
    });
    void mailer.tryLogin();
    const context: Context = { database, clock: () => Date.now(), settings, mailer, log };
    const service = await startService(context, createApp(context));
    log.info(`Listening at ${service.url}`);
    await stopped;
    await service.stop();
  });
}

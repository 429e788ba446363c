import { join } from 'node:path';

import pino from 'pino';

import { openServedDatabase } from '../server/service/cityDatabase';
import type { Settings } from '../server/config/settings';
import type { Context } from '../server/lib/context';
import { smtpMailer } from '../server/mail/mailer';
import { createApp } from '../server/routes/app';
import { type Service, startService } from '../server/service/service';
import { createDemoApp } from './demoApp';
import { openMailbox } from './mailbox';
import { movableClock } from './movableClock';
import { addSampleCity } from './sampleCity';
import { addSampleHouseholds } from './sampleHouseholds';
import { StandInBins } from './standInBins';

/** The real service on a database of its own in `folder`. It ignores DATABASE_URL and SMTP_URL, so it can harm no city. */
export async function startDemo(
  settings: Settings,
  folder: string,
  tell: (message: string) => void,
  { households = false } = {},
): Promise<Service> {
  const databaseUrl = join(folder, 'demo.sqlite');
  const database = await openServedDatabase(databaseUrl, tell);
  const mailbox = await openMailbox();
  const release = (): Promise<unknown> => Promise.all([mailbox.close(), database.close()]);

  try {
    const clock = movableClock(join(folder, 'clock-lead-ms'));
    const log = pino();
    const mailer = smtpMailer(mailbox.smtpUrl, 'Recycling Rewards <demo@example.org>', log);
    const context: Context = {
      database,
      clock: clock.now,
      settings: { ...settings, databaseUrl, backupDir: null },
      mailer,
      log,
    };
    await addSampleCity(context);
    if (households) await addSampleHouseholds(context);
    const standIns = new StandInBins(context, folder);
    const [app, demoApp] = [createApp(context), createDemoApp(context, mailbox, clock, standIns)];
    // They share an origin, so that the demo's page can read the QR code in the app's frame.
    const service = await startService(context, (request, response) =>
      (request.url?.startsWith('/demo') ? demoApp : app)(request, response),
    );
    await standIns.open(service.url);
    return { url: service.url, stop: () => standIns.close().then(service.stop).then(release).then() };
  } catch (error) {
    await release();
    throw error;
  }
}

import { categories, type Category } from '@recycling/contract';
import pino from 'pino';
import { onTestFinished } from 'vitest';

import { openCityDatabase } from '../service/cityDatabase';
import { readSettings } from '../config/settings';
import type { Context } from '../lib/context';
import { replaceBinKey } from '../controllers/binKeys';
import type { Database } from '../database/database';
import { type Mailbox, openMailbox } from '../../dev/mailbox';
import { smtpMailer } from '../mail/mailer';
import { addBins } from '../models/bins';
import { joinCategories } from '../rules/categoryList';
import { createApp } from '../routes/app';
import { startService } from '../service/service';
import { StandInBin, Town } from './people';
import { type TemporaryDatabase, temporaryDatabase } from './temporaryDatabase';

export interface TestEnvironment {
  storage: TemporaryDatabase;
  database: Database;
  mailbox: Mailbox;
  /** The settings with which a command or a server process reaches this database and mailbox. */
  env: NodeJS.ProcessEnv;
}

/** Puts an earlier release's data into the empty database. */
type Fill = (storage: TemporaryDatabase) => Promise<unknown>;

/** A migrated throw-away database and an SMTP server, which last until the test ends. */
export async function prepareEnvironment(env: NodeJS.ProcessEnv = {}, fill?: Fill): Promise<TestEnvironment> {
  const storage = await temporaryDatabase();
  await fill?.(storage);
  const database = await openCityDatabase(storage.url, () => undefined);
  const mailbox = await openMailbox();
  onTestFinished(async () => {
    await Promise.all([database.close(), mailbox.close()]);
    await storage.drop();
  });
  const settings = { PORT: '0', DATABASE_URL: storage.url, SMTP_URL: mailbox.smtpUrl, MAIL_FROM: 'city@example.org' };
  return { storage, database, mailbox, env: { ...settings, BACKUP_DIR: 'off', ...env } };
}

/** A town whose database the test can reach, to put up bins. */
export abstract class TownWithDatabase extends Town {
  private binCount = 0;

  constructor(readonly environment: TestEnvironment) {
    super();
  }

  async latestPasscode(email: string): Promise<string> {
    const letter = this.environment.mailbox.letters.find(({ to }) => to === email);
    if (!letter) throw new Error(`No mail for ${email}`);
    return letter.passcode;
  }

  /** Adds a bin, named "Bin 1" and so on, with a key. */
  async bin(accepted: readonly Category[] = categories): Promise<StandInBin> {
    const { database } = this.environment;
    const sortOrder = (this.binCount += 1);
    const id = `b${sortOrder}`;
    const place = { name: `Bin ${sortOrder}`, address: `Kozarska ${sortOrder}`, lat: 44.98, lon: 16.71 };
    const state = { status: 'online', updatedAt: 0 } as const;
    await database.write((tx) =>
      addBins(tx, [{ id, sortOrder, categories: joinCategories([...accepted]), ...place, ...state }]),
    );
    return new StandInBin(() => this.url, await replaceBinKey(database, id), id);
  }
}

/** The real service inside the test's process, on a clock that stands still until the test moves it. */
export class TestCity extends TownWithDatabase {
  now = Date.parse('2027-01-06T10:00:00Z');
  readonly logLines: string[] = [];
  readonly context: Context;
  private address = '';

  private constructor(environment: TestEnvironment) {
    super(environment);
    const settings = readSettings(environment.env);
    const log = pino({ level: 'trace' }, { write: (line) => this.logLines.push(line) });
    this.context = {
      database: environment.database,
      clock: () => this.now,
      settings,
      mailer: smtpMailer(settings.smtpUrl ?? '', settings.mailFrom ?? '', log),
      log,
    };
  }

  /** It runs until the test ends. */
  static async start(env: NodeJS.ProcessEnv = {}, past?: { fill: Fill; now: number }): Promise<TestCity> {
    const city = new TestCity(await prepareEnvironment(env, past?.fill));
    city.now = past?.now ?? city.now;
    const service = await startService(city.context, createApp(city.context));
    city.address = service.url;
    onTestFinished(() => service.stop());
    return city;
  }

  get url(): string {
    return this.address;
  }

  setTime(iso: string): void {
    this.now = Date.parse(iso);
  }
}

import type { Logger } from 'pino';

import type { Settings } from '../config/settings';
import type { Database } from '../database/database';
import type { Mailer } from '../mail/mailer';

/** Milliseconds since 1970. The server takes every time from one clock, so that tests can move it. */
export type Clock = () => number;

export interface Context {
  database: Database;
  clock: Clock;
  settings: Settings;
  mailer: Mailer;
  log: Logger;
}

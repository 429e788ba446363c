import type { RequestListener } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from '../lib/context';
import { alignBagTotals } from '../controllers/bagTotals';
import { isQuietHour, pruneOldRows, pruningTime, refreshCityStats, wipeErased } from '../controllers/maintenance';
import { backUpIfDue } from '../controllers/backups';
import { drain, listen, createHttpServer } from './httpServer';
import { attachHub } from '../hub/hub';
import { hourMs, minuteMs } from '../rules/time';

export interface Service {
  url: string;
  /** Finishes the calls and any backup under way. The database stays open. */
  stop(): Promise<void>;
}

async function runHourlyMaintenance(context: Context, stop: AbortSignal): Promise<void> {
  const logFailure = (error: unknown): void => context.log.error(error, 'Hourly maintenance failed');
  // The first round does not advance the pruning clock, since a restart does not prove that time has passed.
  for (let mayAdvance = false; !stop.aborted; mayAdvance = true) {
    await pruningTime(context, mayAdvance)
      .then((time) => pruneOldRows(context, stop, time))
      .catch(logFailure);
    await sleep(hourMs, undefined, { signal: stop }).catch(() => undefined);
    if (!stop.aborted) await refreshCityStats(context).catch(logFailure);
  }
}

async function runQuarterHourlyMaintenance(context: Context, stop: AbortSignal): Promise<void> {
  const logFailure = (error: unknown): void => context.log.error(error, "The database's files were not cleaned");
  const backUp = (): Promise<void> =>
    backUpIfDue(context).catch((error: unknown) => context.log.error(error, 'The backup failed'));
  await backUp();
  while (await sleep(15 * minuteMs, true, { signal: stop }).catch(() => false)) {
    if (isQuietHour(context)) await wipeErased(context).catch(logFailure);
    await backUp();
    await context.database.emptyLog().catch(logFailure);
    void context.mailer.tryLogin();
  }
}

/** Serves `app` and the hub, and runs the maintenance jobs. */
export async function startService(context: Context, app: RequestListener): Promise<Service> {
  await alignBagTotals(context);
  const server = createHttpServer(app);
  const closeHub = await attachHub(server, context);
  // On a full disk the server still starts, and serves reads.
  await refreshCityStats(context).catch((error: unknown) => context.log.error(error, 'City statistics are stale'));
  const url = await listen(server, context.settings.host, context.settings.port);
  const stopping = new AbortController();
  const maintenance = Promise.all([
    runHourlyMaintenance(context, stopping.signal),
    runQuarterHourlyMaintenance(context, stopping.signal),
  ]);

  return {
    url,
    async stop() {
      stopping.abort();
      closeHub();
      await Promise.all([drain(server), maintenance]);
      context.mailer.close();
      await wipeErased(context).catch((error: unknown) => context.log.error(error, 'Erased rows were not wiped'));
    },
  };
}

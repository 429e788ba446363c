import { TZDate } from '@date-fns/tz';

import type { Context } from '../lib/context';
import { disposalHistogram, saveCityStats } from '../models/cityStats';
import { latestErasure, personalTables, settleErasures } from '../models/erasures';
import { emptyOldNotes, retentionRules, pruneBatch, readPruningClock, setPruningClock } from '../models/retention';
import { bandWindowMs, summariseCity } from '../rules/band';
import { lastPeriod } from '../rules/periods';
import { hourMs } from '../rules/time';
import { toIsoWeek } from '../rules/weeks';

export async function refreshCityStats({ database, clock, settings }: Context): Promise<void> {
  const now = clock();
  const summary = summariseCity(await database.report((db) => disposalHistogram(db, lastPeriod(bandWindowMs, now))));
  await database.write((tx) =>
    saveCityStats(tx, { ...summary, week: toIsoWeek(now, settings.cityTimeZone), computedAt: now }),
  );
}

/** Longer than the hourly interval, so that pruning catches up after the server has been off. */
const maxStepMs = 6 * hourMs;

/** The time that pruning treats as now. It follows the clock in small steps, so a brief clock error deletes no data. */
export function pruningTime({ database, clock }: Context, mayAdvance: boolean): Promise<number> {
  return database.write(async (tx) => {
    const now = clock();
    const before = (await readPruningClock(tx)) ?? now;
    const stepMs = mayAdvance ? maxStepMs : 0;
    const pruningClock = Math.min(Math.max(now, before - stepMs), before + stepMs);
    await setPruningClock(tx, pruningClock);
    return Math.min(now, pruningClock);
  });
}

export async function pruneOldRows({ database, clock }: Context, stop: AbortSignal, now = clock()): Promise<void> {
  for (const rule of retentionRules) {
    let more = true;
    while (more && !stop.aborted) more = await database.write((tx) => pruneBatch(tx, rule, now));
  }
  await database.write((tx) => emptyOldNotes(tx, now));
}

/** Wiping holds up the writes, so a running server does it in the city's quietest hour. */
export const isQuietHour = ({ clock, settings }: Context): boolean =>
  new TZDate(clock(), settings.cityTimeZone).getHours() === 3;

/** Takes the last traces of deleted accounts and households out of the database's files. */
export async function wipeErased({ database }: Context): Promise<void> {
  const latest = await latestErasure(database.read);
  if (latest === undefined) return;
  await database.rewriteTables(personalTables);
  await database.write((tx) => settleErasures(tx, latest));
  await database.emptyLog();
}

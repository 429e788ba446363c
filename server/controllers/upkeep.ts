import type { Context } from '../context';
import { disposalHistogram, saveCityStats } from '../models/cityStats';
import { perishables, pruneBatch, readPruningClock, setPruningClock } from '../models/pruning';
import { bandWindowMs, summariseCity } from '../rules/band';
import { hourMs } from '../rules/time';
import { weekOf } from '../rules/weeks';

export async function refreshCityStats({ database, clock, settings }: Context): Promise<void> {
  const now = clock();
  const summary = summariseCity(await database.report((db) => disposalHistogram(db, now - bandWindowMs)));
  await database.write((tx) =>
    saveCityStats(tx, { ...summary, week: weekOf(now, settings.cityTimeZone), computedAt: now }),
  );
}

/** More than the hour between rounds, so that pruning catches up after the server has been off. */
const longestStepMs = 6 * hourMs;

/** The time to prune by. It follows the clock in small steps, so that one that is wrong for a while costs no data. */
export function pruningTime({ database, clock }: Context, mayAdvance: boolean): Promise<number> {
  return database.write(async (tx) => {
    const now = clock();
    const before = (await readPruningClock(tx)) ?? now;
    const stepMs = mayAdvance ? longestStepMs : 0;
    const believed = Math.min(Math.max(now, before - stepMs), before + stepMs);
    await setPruningClock(tx, believed);
    return Math.min(now, believed);
  });
}

export async function pruneOldRows({ database, clock }: Context, stop: AbortSignal, now = clock()): Promise<void> {
  for (const perishable of perishables) {
    let more = true;
    while (more && !stop.aborted) more = await database.write((tx) => pruneBatch(tx, perishable, now));
  }
}

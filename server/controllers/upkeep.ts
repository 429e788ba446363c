import type { Context } from '../context';
import { disposalHistogram, saveCityStats } from '../models/cityStats';
import { perishables, pruneBatch } from '../models/pruning';
import { bandWindowMs, summariseCity } from '../rules/band';
import { weekOf } from '../rules/weeks';

export async function refreshCityStats({ database, clock, settings }: Context): Promise<void> {
  const now = clock();
  const summary = summariseCity(await database.report((db) => disposalHistogram(db, now - bandWindowMs)));
  await database.write((tx) =>
    saveCityStats(tx, { ...summary, week: weekOf(now, settings.cityTimeZone), computedAt: now }),
  );
}

export async function pruneOldRows({ database, clock }: Context, stop: AbortSignal): Promise<void> {
  for (const perishable of perishables) {
    let more = true;
    while (more && !stop.aborted) more = await database.write((tx) => pruneBatch(tx, perishable, clock()));
  }
}

import type { Context } from '../lib/context';
import { recountActiveMonths } from '../models/activeMonths';
import { changeZoneOfTotals, daysWithBags, recountDay, zoneOfTotals } from '../models/bagTotals';
import { monthOfDay } from '../rules/months';

const daysPerNotice = 30;

/** Recomputes the daily totals if they are not in the city's time zone: after an upgrade, or a change of zone. */
export async function alignBagTotals({
  database,
  settings,
  log,
}: Pick<Context, 'database' | 'settings' | 'log'>): Promise<void> {
  const timeZone = settings.cityTimeZone;
  if ((await zoneOfTotals(database.read)) === timeZone) return;
  await database.write(async (tx) => {
    if (!(await changeZoneOfTotals(tx, timeZone))) return;
    const days = await daysWithBags(tx, timeZone);
    for (const [done, day] of days.entries()) {
      if (done > 0 && done % daysPerNotice === 0)
        log.info(`Counting bags for the reports: day ${done} of ${days.length}`);
      await recountDay(tx, day, timeZone);
    }
    await recountActiveMonths(tx, new Set(days.map(monthOfDay)), timeZone);
  });
}

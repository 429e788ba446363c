import { badgesOf } from '../models/badges';
import { latestCityStats } from '../models/cityStats';
import { disposalsByWeek } from '../models/disposals';
import { pageOfEntries } from '../models/pointEntries';
import { bandOf, bandWindowMs } from '../rules/band';
import { dayMs, isoTime, isoTimeOrNull } from '../rules/time';
import { weekOf, weeksUpTo } from '../rules/weeks';
import type { Controller } from './controller';
import { badgeView, pageView } from './views';

const calendarWeeks = 12;

export const listPoints: Controller<'listPoints'> = async ({ database }, { caller, query }) =>
  pageView(await pageOfEntries(database.read, caller.householdId, query), (row) => {
    const { id, householdId, delta, reason, refId, at } = row;
    return { id, householdId, delta, reason, refId, at: isoTime(at) };
  });

export const readBand: Controller<'readBand'> = async ({ database, clock, settings }, { caller: { householdId } }) => {
  const now = clock();
  const weeks = await disposalsByWeek(database.read, { householdId, after: now - bandWindowMs });
  const city = await latestCityStats(database.read, { week: weekOf(now, settings.cityTimeZone) });
  const disposals = weeks.reduce((sum, week) => sum + week.disposals, 0);
  return { band: bandOf(disposals, city) };
};

export const readAchievements: Controller<'readAchievements'> = async (context, { caller: { householdId } }) => {
  const { read } = context.database;
  const now = context.clock();
  // A week more than is shown, since a clock change makes one longer than 7 days.
  const counts = await disposalsByWeek(read, { householdId, after: now - (calendarWeeks + 1) * 7 * dayMs });
  const badges = await badgesOf(read, { householdId });
  return {
    weeks: weeksUpTo(weekOf(now, context.settings.cityTimeZone), calendarWeeks).map((week) => ({
      week,
      disposals: counts.find((count) => count.week === week)?.disposals ?? 0,
    })),
    badges: badges.map((badge) => ({ ...badgeView(badge), earnedAt: isoTimeOrNull(badge.earnedAt) })),
  };
};

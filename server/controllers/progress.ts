import { listBadges } from '../models/badges';
import { latestCityStats } from '../models/cityStats';
import { listBagTimes } from '../models/disposals';
import { pageOfEntries } from '../models/pointHistory';
import { pickBand, bandWindowMs } from '../rules/band';
import { lastPeriod, periodOfWeek } from '../rules/periods';
import { isoTimeOrNull } from '../rules/time';
import { toIsoWeek, weeksUpTo } from '../rules/weeks';
import type { Controller } from './shared/controller';
import { pointEntryView } from './shared/pointEntryView';
import { badgeView, pageView } from './shared/views';

const calendarWeeks = 12;

export const listPoints: Controller<'listPoints'> = async ({ database }, { caller, query, language }) =>
  pageView(await pageOfEntries(database.read, caller.householdId, query), (row) => pointEntryView(row, language));

export const readBand: Controller<'readBand'> = async ({ database, clock, settings }, { caller: { householdId } }) => {
  const now = clock();
  const disposals = await listBagTimes(database.read, { householdId, ...lastPeriod(bandWindowMs, now) });
  const city = await latestCityStats(database.read, { week: toIsoWeek(now, settings.cityTimeZone) });
  return { band: pickBand(disposals.length, city) };
};

export const readAchievements: Controller<'readAchievements'> = async (context, { caller: { householdId } }) => {
  const { read } = context.database;
  const { cityTimeZone } = context.settings;
  const weeks = weeksUpTo(toIsoWeek(context.clock(), cityTimeZone), calendarWeeks);
  const { start } = periodOfWeek(weeks.at(-1) ?? '', cityTimeZone);
  const { end } = periodOfWeek(weeks[0] ?? '', cityTimeZone);
  const times = await listBagTimes(read, { householdId, start, end });
  const badges = await listBadges(read, { householdId });
  return {
    weeks: weeks.map((week) => {
      const period = periodOfWeek(week, cityTimeZone);
      return { week, disposals: times.filter(({ at }) => at >= period.start && at < period.end).length };
    }),
    badges: badges.map((badge) => ({ ...badgeView(badge), earnedAt: isoTimeOrNull(badge.earnedAt) })),
  };
};

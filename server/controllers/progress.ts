import { badgesOf } from '../models/badges';
import { latestCityStats } from '../models/cityStats';
import { bagTimesOf } from '../models/disposals';
import { pageOfEntries } from '../models/ledgerPages';
import { bandOf, bandWindowMs } from '../rules/band';
import { lastPeriod, periodOfWeek } from '../rules/periods';
import { isoTimeOrNull } from '../rules/time';
import { weekOf, weeksUpTo } from '../rules/weeks';
import type { Controller } from './shared/controller';
import { pointEntryView } from './shared/pointEntryView';
import { badgeView, pageView } from './shared/views';

const calendarWeeks = 12;

export const listPoints: Controller<'listPoints'> = async ({ database }, { caller, query, language }) =>
  pageView(await pageOfEntries(database.read, caller.householdId, query), (row) => pointEntryView(row, language));

export const readBand: Controller<'readBand'> = async ({ database, clock, settings }, { caller: { householdId } }) => {
  const now = clock();
  const disposals = await bagTimesOf(database.read, { householdId, ...lastPeriod(bandWindowMs, now) });
  const city = await latestCityStats(database.read, { week: weekOf(now, settings.cityTimeZone) });
  return { band: bandOf(disposals.length, city) };
};

export const readAchievements: Controller<'readAchievements'> = async (context, { caller: { householdId } }) => {
  const { read } = context.database;
  const { cityTimeZone } = context.settings;
  const weeks = weeksUpTo(weekOf(context.clock(), cityTimeZone), calendarWeeks);
  const { start } = periodOfWeek(weeks.at(-1) ?? '', cityTimeZone);
  const { end } = periodOfWeek(weeks[0] ?? '', cityTimeZone);
  const times = await bagTimesOf(read, { householdId, start, end });
  const badges = await badgesOf(read, { householdId });
  return {
    weeks: weeks.map((week) => {
      const period = periodOfWeek(week, cityTimeZone);
      return { week, disposals: times.filter(({ at }) => at >= period.start && at < period.end).length };
    }),
    badges: badges.map((badge) => ({ ...badgeView(badge), earnedAt: isoTimeOrNull(badge.earnedAt) })),
  };
};

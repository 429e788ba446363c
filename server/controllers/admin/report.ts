import { categories } from '@recycling/contract';
import type { Report } from '@recycling/contract/admin';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import type { Queries } from '../../database/database';
import { countHouseholdsByMonth } from '../../models/activeMonths';
import { deletedBagsOn, sumsByBin, sumsByDay, sumsByPartner } from '../../models/admin/report';
import { groupBy, sumOf } from '../../rules/collections';
import { listMonths, monthOfDay } from '../../rules/months';
import { type Days, parsePeriod } from '../../rules/periods';
import type { AdminController } from '../shared/controller';

const longRangeMonths = 120;

async function sumMonths(db: Queries, days: Days): Promise<Report['months']> {
  const daysWithBags = (await sumsByDay(db, days)).filter(({ bags }) => bags > 0);
  const byMonth = groupBy(daysWithBags, ({ day }) => monthOfDay(day));
  const withBags = [...byMonth.keys()];
  const households = await countHouseholdsByMonth(db, withBags);
  const isLong = differenceInCalendarMonths(days.to, days.from) >= longRangeMonths;
  const [first, last] = isLong ? [withBags[0], withBags.at(-1)] : [monthOfDay(days.from), monthOfDay(days.to)];
  return (first && last ? listMonths(first, last) : []).map((month) => ({
    month,
    bags: sumOf(byMonth.get(month) ?? [], 'bags'),
    weightGrams: sumOf(byMonth.get(month) ?? [], 'weightGrams'),
    activeHouseholds: households[`active ${month}`] ?? 0,
    newHouseholds: households[`new ${month}`] ?? 0,
  }));
}

export const readReport: AdminController<'readReport'> = async ({ database, settings }, { query }) => {
  const period = parsePeriod(query, settings.cityTimeZone);
  const days = { from: query.from ?? '1970-01-02', to: query.to ?? '9999-01-01' };

  return database.report(async (db) => {
    const sums = await sumsByBin(db, days);
    const byCategory = categories.map((category) => ({
      category,
      bags: sumOf(sums, `${category}Bags`),
      weightGrams: sumOf(sums, `${category}Grams`),
    }));
    const byBin = sums.map((bin) => ({
      binId: bin.binId,
      name: bin.name,
      bags: categories.reduce((sum, category) => sum + bin[`${category}Bags`], 0),
      weightGrams: categories.reduce((sum, category) => sum + bin[`${category}Grams`], 0),
    }));
    const partners = await sumsByPartner(db, days, period);
    return {
      bags: sumOf(byCategory, 'bags'),
      weightGrams: sumOf(byCategory, 'weightGrams'),
      vouchersIssued: sumOf(partners, 'vouchersIssued'),
      vouchersUsed: sumOf(partners, 'vouchersUsed'),
      months: await sumMonths(db, days),
      byCategory,
      byBin: byBin.filter(({ bags }) => bags > 0).sort((first, second) => second.bags - first.bags),
      byPartner: partners.map(({ deletedIssued, deletedUsed, ...partner }) => partner),
      deleted: {
        ...(await deletedBagsOn(db, days)),
        vouchersIssued: sumOf(partners, 'deletedIssued'),
        vouchersUsed: sumOf(partners, 'deletedUsed'),
      },
    };
  });
};

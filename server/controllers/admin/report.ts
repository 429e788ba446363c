import { categories } from '@recycling/contract';

import { deletedBagsOn, sumsByBin, sumsByPartner } from '../../models/admin/report';
import { ApiError } from '../../lib/apiError';
import { sumOf } from '../../rules/collections';
import { periodOfDay } from '../../rules/periods';
import type { AdminController } from '../shared/controller';

export const readReport: AdminController<'readReport'> = async ({ database, settings }, { query }) => {
  const { from = '1970-01-02', to = '9999-01-01' } = query;
  if (query.from && query.to && to < from) throw new ApiError('bad_request', 'to: must not be before the first day');
  const days = { from, to };
  const period = {
    start: periodOfDay(from, settings.cityTimeZone).start,
    end: periodOfDay(to, settings.cityTimeZone).end,
  };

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

import { categories } from '@recycling/contract';

import { deletedBagsOn, sumsByBin, sumsByPartner } from '../../models/admin/report';
import { sumOf } from '../../rules/collections';
import { parsePeriod } from '../../rules/periods';
import type { AdminController } from '../shared/controller';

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

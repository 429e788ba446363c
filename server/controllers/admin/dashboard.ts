import { byCategory } from '@recycling/contract';
import { dashboardRules } from '@recycling/contract/admin';

import { pausedHouseholds } from '../../models/admin/evidence';
import { binsInTrouble, countBinsInService, countHouseholds } from '../../models/admin/figures';
import { sumsByCategory } from '../../models/admin/report';
import { countUncountedBags } from '../../models/admin/uncountedBags';
import { silenceCutoff } from '../../rules/binStatus';
import { daysOfWeek } from '../../rules/periods';
import { weekOf, weeksUpTo } from '../../rules/weeks';
import type { AdminController } from '../shared/controller';
import { findFlags, watchedView } from './flags';
import { managedBinView } from './views';

export const readDashboard: AdminController<'readDashboard'> = ({ database, clock, settings }) =>
  database.report(async (db) => {
    const now = clock();
    const newestFirst = weeksUpTo(weekOf(now, settings.cityTimeZone), dashboardRules.weeks);
    const weeks = [];
    for (const week of newestFirst) {
      const days = daysOfWeek(week);
      const sums = await sumsByCategory(db, days, 'Bags');
      weeks.unshift({ week, firstDay: days.from, ...byCategory((category) => sums[`${category}Bags`]) });
    }
    return {
      weeks,
      households: await countHouseholds(db, newestFirst[dashboardRules.activeWeeks - 1] ?? ''),
      binsInService: await countBinsInService(db),
      binsInTrouble: (await binsInTrouble(db, silenceCutoff(now))).map((bin) => managedBinView(bin, now)),
      uncountedBags: await countUncountedBags(db, now),
      flags: await findFlags(db, settings, now),
      paused: (await pausedHouseholds(db)).map(watchedView),
    };
  });

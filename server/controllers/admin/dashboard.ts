import { listCrewTasks, dashboardRules } from '@recycling/contract/admin';

import { pausedHouseholds } from '../../models/admin/flags';
import { sumHouseholds, sumStockCost } from '../../models/admin/dashboard';
import { bagsByCategory } from '../../models/admin/report';
import { countUncountedBags } from '../../models/admin/uncountedBags';
import { countProblems } from '../../models/binProblems';
import { binsInService } from '../../models/bins';
import { daysOfWeek } from '../../rules/periods';
import { toIsoWeek, weeksUpTo } from '../../rules/weeks';
import { listFailingChecks } from '../checks';
import type { AdminController } from '../shared/controller';
import { findFlags } from './flags';
import { binCondition, householdSummaryView, managedBinView } from './views';

export const readDashboard: AdminController<'readDashboard'> = async (context) => {
  const { database, clock, settings } = context;
  const failingChecks = await listFailingChecks(context);
  return database.report(async (db) => {
    const now = clock();
    const newestFirst = weeksUpTo(toIsoWeek(now, settings.cityTimeZone), dashboardRules.weeks);
    const weeks = [];
    for (const week of newestFirst) {
      const days = daysOfWeek(week);
      weeks.unshift({ week, firstDay: days.from, ...(await bagsByCategory(db, days)) });
    }
    const bins = await binsInService(db);
    const { unspent, ...households } = await sumHouseholds(db, newestFirst[dashboardRules.activeWeeks - 1] ?? '');
    const problems = await countProblems(db);
    return {
      weeks,
      households,
      points: { unspent, stockCost: await sumStockCost(db) },
      failingChecks,
      binsInService: bins.length,
      binsInTrouble: bins
        .filter((bin) => listCrewTasks(binCondition(bin, problems, now)).length > 0)
        .map((bin) => managedBinView(bin, problems, now)),
      uncountedBags: await countUncountedBags(db, now),
      flags: await findFlags(db, settings, now),
      paused: (await pausedHouseholds(db)).map(householdSummaryView),
    };
  });
};

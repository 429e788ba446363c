import { dashboardRules } from '@recycling/contract/admin';

import {
  binsInTrouble,
  countBinsInService,
  countHouseholds,
  disposalsByCategory,
  householdsToWatch,
} from '../../models/admin/figures';
import { changeHousehold, lockHousehold } from '../../models/households';
import { found } from '../../refusal';
import { silenceCutoff } from '../../rules/binStatus';
import { periodOfWeek } from '../../rules/periods';
import { dayMs, isoTimeOrNull } from '../../rules/time';
import { weekOf, weeksUpTo } from '../../rules/weeks';
import type { AdminController } from '../shared/controller';
import { managedBinView } from './views';

export const readDashboard: AdminController<'readDashboard'> = ({ database, clock, settings }) =>
  database.report(async (db) => {
    const now = clock();
    const newestFirst = weeksUpTo(weekOf(now, settings.cityTimeZone), dashboardRules.weeks);
    const weeks = [];
    for (const week of newestFirst) {
      weeks.unshift({ week, ...(await disposalsByCategory(db, periodOfWeek(week, settings.cityTimeZone))) });
    }
    const watched = await householdsToWatch(db, {
      after: now - dashboardRules.watchedDays * dayMs,
      usual: dashboardRules.usualDisposals,
      most: dashboardRules.mostWatched,
    });
    return {
      weeks,
      households: await countHouseholds(db, newestFirst[dashboardRules.activeWeeks - 1] ?? ''),
      binsInService: await countBinsInService(db),
      binsInTrouble: (await binsInTrouble(db, silenceCutoff(now))).map((bin) => managedBinView(bin, now)),
      watched: watched.map(({ id, name, disposals, codesPausedAt }) => ({
        id,
        name,
        disposals,
        pausedAt: isoTimeOrNull(codesPausedAt),
      })),
    };
  });

export const pauseHousehold: AdminController<'pauseHousehold'> = ({ database, clock }, { params, body }) =>
  database.write(async (tx) => {
    const { id, codesPausedAt } = found(await lockHousehold(tx, params), 'household');
    await changeHousehold(tx, id, { codesPausedAt: body.paused ? (codesPausedAt ?? clock()) : null });
  });

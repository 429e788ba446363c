import type { adminCalls, BinSpan } from '@recycling/contract/admin';

import type { Queries } from '../../database/database';
import { ApiError, orNotFound } from '../../lib/apiError';
import type { Context } from '../../lib/context';
import { findRecord } from '../../models/admin/records';
import { type BagOwner, findBagOwner, listBagsOfBin } from '../../models/admin/takeBacks';
import { countDeletedBags, takeBackDeletedBags } from '../../models/deletedTotals';
import { lockHouseholds } from '../../models/households';
import { groupBy } from '../../rules/collections';
import { parsePeriod } from '../../rules/periods';
import { isoTime } from '../../rules/time';
import type { AdminController, PlanningController } from '../shared/controller';
import { householdChanged, pointsChanged } from '../shared/membership';
import { takeBackBags } from '../shared/takeBack';
import { logAction } from './staffLog';
import { householdSummaryView } from './views';

async function findBagsInSpan(
  { settings }: Context,
  db: Queries,
  span: BinSpan,
  asOf: number,
): ReturnType<typeof listBagsOfBin> {
  const period = parsePeriod(span, settings.cityTimeZone);
  orNotFound(await findRecord(db, 'bins', span.binId), 'bin');
  return listBagsOfBin(db, span.binId, period, asOf);
}

export const previewTakeBack: AdminController<'previewTakeBack'> = (context, { body: span }) => {
  const timeZone = context.settings.cityTimeZone;
  const asOf = context.clock();
  return context.database.report(async (db) => {
    const bags = await findBagsInSpan(context, db, span, asOf);
    const items = [...groupBy(bags, ({ householdId }) => householdId).values()].map((own) => ({
      ...householdSummaryView({ ...own[0], id: own[0].householdId }),
      bags: own.length,
    }));
    return {
      asOf: isoTime(asOf),
      bags: bags.length,
      households: items.length,
      items: items.sort((first, second) => second.bags - first.bags || first.id.localeCompare(second.id)),
      deletedBags: await countDeletedBags(db, span.binId, parsePeriod(span, timeZone), timeZone),
    };
  });
};

type TakeBackBody = Parameters<AdminController<'takeBack'>>[1]['body'];

async function findChosenBags(context: Context, body: TakeBackBody): Promise<BagOwner[]> {
  const { codeId, householdIds, deletedBags, asOf } = body;
  if (codeId) return [orNotFound(await findBagOwner(context.database.read, codeId), 'bag')];
  const until = asOf === undefined ? Number.MAX_SAFE_INTEGER : Date.parse(asOf);
  const bags = await context.database.report((db) => findBagsInSpan(context, db, body as BinSpan, until));
  if (householdIds === undefined && deletedBags === undefined) return bags;
  const chosen = new Set(householdIds);
  return bags.filter(({ householdId }) => chosen.has(householdId));
}

export const takeBack: PlanningController<typeof adminCalls.takeBack> = {
  async plan(context, request) {
    const { body } = request;
    const { codeId, deletedBags = 0 } = body;
    const timeZone = context.settings.cityTimeZone;
    const bagsByHousehold = groupBy(await findChosenBags(context, body), ({ householdId }) => householdId);
    const action = codeId
      ? ({ action: 'bag_taken_back', subjectId: codeId } as const)
      : ({ action: 'bags_taken_back', subjectId: body.binId } as const);

    return ({ database }) =>
      database.write(async (tx, publish) => {
        const total = { bags: deletedBags, points: 0 };
        for (const household of (await lockHouseholds(tx, [...bagsByHousehold.keys()])).values()) {
          const codeIds = bagsByHousehold.get(household.id)?.map((bag) => bag.codeId) ?? [];
          const { bags, points } = await takeBackBags(context, tx, household, codeIds);
          if (bags === 0) continue;
          total.bags += bags;
          total.points += points;
          await logAction(context, tx, request, { ...action, householdId: household.id });
          publish(pointsChanged(household.id, household.points - points));
          publish(householdChanged(household.id));
        }

        if (deletedBags > 0) {
          const span = body as BinSpan;
          // These totals have no timestamps, so comparing counts is the only way to tell that they match the preview.
          const found = await takeBackDeletedBags(tx, span.binId, parsePeriod(span, timeZone), timeZone);
          if (found !== deletedBags) throw new ApiError('record_changed', "The deleted households' bags have changed.");
          await logAction(context, tx, request, { ...action, householdId: null });
        }
        return total;
      });
  },
};

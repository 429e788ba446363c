import type { adminCalls, BinSpan } from '@recycling/contract/admin';

import type { Context } from '../../lib/context';
import type { Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import { findRecord } from '../../models/admin/records';
import { logStaffAction } from '../../models/admin/staffLog';
import { addTakeBack, type BagOwner, bagsOfBin, findBagOwner, findCountedBag } from '../../models/admin/takeBacks';
import { addToTotals } from '../../models/bagTotals';
import { lockHouseholds } from '../../models/households';
import { postEntry } from '../../models/pointEntries';
import { orNotFound, ApiError } from '../../lib/apiError';
import { toCityDay, parsePeriod } from '../../rules/periods';
import type { AdminController, PlanningController } from '../shared/controller';
import { householdChanged, pointsChanged } from '../shared/membership';

function bagsIn({ database, settings }: Context, { binId, from, to }: BinSpan): Promise<BagOwner[]> {
  const period = parsePeriod({ from, to }, settings.cityTimeZone);
  return database.report(async (db) => {
    orNotFound(await findRecord(db, 'bins', binId), 'bin');
    return bagsOfBin(db, binId, period);
  });
}

export const previewTakeBack: AdminController<'previewTakeBack'> = async (context, { body }) => {
  const bags = await bagsIn(context, body);
  return { bags: bags.length, households: new Set(bags.map(({ householdId }) => householdId)).size };
};

/** Returns the new balance, or nothing if the bag was taken back before. `tx` must hold the household's lock. */
async function takeBag(
  { clock, settings }: Context,
  tx: Queries,
  { id: householdId, points: balance }: HouseholdRow,
  codeId: string,
): Promise<number | undefined> {
  const bag = await findCountedBag(tx, { codeId });
  if (!bag) return undefined;
  const at = clock();
  const points = Math.min(bag.pointsAwarded, balance);
  await addTakeBack(tx, { codeId, points, at });
  await addToTotals(tx, { ...bag, day: toCityDay(bag.verifiedAt, settings.cityTimeZone) }, -1);
  const entry = { householdId, delta: 0 - points, reason: 'correction', refId: codeId, at } as const;
  return postEntry(tx, entry, bag.pointsAwarded - points);
}

export const takeBack: PlanningController<typeof adminCalls.takeBack> = {
  async plan(context, { caller, body }) {
    const { clock } = context;
    const { codeId, note } = body;
    const bags = codeId
      ? [orNotFound(await findBagOwner(context.database.read, codeId), 'bag')]
      : await bagsIn(context, body as BinSpan);
    const logged = codeId
      ? ({ action: 'bag_taken_back', subjectId: codeId } as const)
      : ({ action: 'bags_taken_back', subjectId: body.binId } as const);

    return ({ database }) =>
      database.write(async (tx, publish) => {
        const households = await lockHouseholds(
          tx,
          bags.map(({ householdId }) => householdId),
        );
        const taken = { bags: 0, points: 0 };
        const touched = new Set<HouseholdRow>();
        for (const bag of bags) {
          const household = households.get(bag.householdId);
          const balance = household && (await takeBag(context, tx, household, bag.codeId));
          if (!household || balance === undefined) continue;
          taken.bags += 1;
          taken.points += household.points - balance;
          household.points = balance;
          touched.add(household);
        }

        for (const { id: householdId, points } of touched) {
          await logStaffAction(tx, { householdId, at: clock(), operator: caller.email, note, ...logged });
          publish(pointsChanged(householdId, points));
          publish(householdChanged(householdId));
        }
        return taken;
      });
  },
};

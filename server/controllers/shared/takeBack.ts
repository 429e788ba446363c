import type { Queries } from '../../database/database';
import type { HouseholdRow } from '../../database/tables';
import type { Context } from '../../lib/context';
import { dropEmptyMonths } from '../../models/activeMonths';
import { countBagsByWeek, deleteActiveWeek, readActiveWeeks, saveActiveWeek } from '../../models/activeWeeks';
import { addTakeBack, findCountedBag } from '../../models/admin/takeBacks';
import { addToTotals } from '../../models/bagTotals';
import { changeHousehold } from '../../models/households';
import { postEntry } from '../../models/pointEntries';
import { monthOfDay } from '../../rules/months';
import { toCityDay } from '../../rules/periods';
import { computeStreak } from '../../rules/streak';
import { dayMs } from '../../rules/time';

/** Removes `week` from the household's active weeks, and returns the streak bonus that is now overpaid. */
async function removeActiveWeek(tx: Queries, householdId: string, week: string): Promise<number> {
  const paid = await readActiveWeeks(tx, householdId);
  let excess = paid.get(week) ?? 0;
  paid.delete(week);
  await deleteActiveWeek(tx, { householdId, week });
  const { bonuses } = computeStreak(paid.keys(), [week, ...paid.keys()].sort().at(-1) as string);
  for (const [dueWeek, bonus] of bonuses) {
    const overpaid = (paid.get(dueWeek) ?? 0) - bonus;
    if (overpaid <= 0) continue;
    excess += overpaid;
    await saveActiveWeek(tx, { householdId, week: dueWeek, bonus });
  }
  return excess;
}

/**
 * Undoes what these bags of one household earned, as far as its balance goes, and returns how much that was. A bag that
 * was taken back before is left out. `tx` must hold the household's lock.
 */
export async function takeBackBags(
  { clock, settings }: Context,
  tx: Queries,
  household: HouseholdRow,
  codeIds: string[],
): Promise<{ bags: number; points: number }> {
  const householdId = household.id;
  const bags = [];
  for (const codeId of codeIds) {
    const bag = await findCountedBag(tx, { codeId });
    if (bag) bags.push({ codeId, ...bag });
  }
  // Newest first, so that each week's bonus goes with a bag of that week.
  const oldest = bags.sort((first, second) => second.verifiedAt - first.verifiedAt).at(-1);
  if (!oldest) return { bags: 0, points: 0 };

  // A day more than a week, in case the city's time zone has changed.
  const counts = await countBagsByWeek(tx, { householdId, since: oldest.verifiedAt - 8 * dayMs });
  const bagsLeft = new Map(counts.map((count) => [count.week, count.bags]));
  const at = clock();
  let balance = household.points;
  for (const { codeId, week, pointsAwarded, verifiedAt, ...bag } of bags) {
    bagsLeft.set(week, (bagsLeft.get(week) ?? 1) - 1);
    const bonus = bagsLeft.get(week) === 0 ? await removeActiveWeek(tx, householdId, week) : 0;
    const points = Math.min(pointsAwarded + bonus, balance);
    await addTakeBack(tx, { codeId, points, bonus, fillsWeek: 0, at });
    await addToTotals(tx, { ...bag, day: toCityDay(verifiedAt, settings.cityTimeZone) }, -1);
    const entry = { householdId, delta: 0 - points, reason: 'correction', refId: codeId, at } as const;
    balance = await postEntry(tx, entry, pointsAwarded + bonus - points);
  }

  const months = bags.map(({ verifiedAt }) => monthOfDay(toCityDay(verifiedAt, settings.cityTimeZone)));
  await dropEmptyMonths(tx, householdId, months, settings.cityTimeZone);
  // Weeks after the last active one were dated in the future, and stay unpaid until a later bag.
  const weeks = (await readActiveWeeks(tx, householdId)).keys();
  const lastActiveWeek = household.lastActiveWeek && computeStreak(weeks, household.lastActiveWeek).lastActiveWeek;
  await changeHousehold(tx, householdId, { lastActiveWeek, takenBackAt: at });
  return { bags: bags.length, points: household.points - balance };
}

import type { Database, Queries } from '../database/database';
import { daysWithBags, wrongTotals, zoneOfTotals } from '../models/bagTotals';
import { type BagGroup, bagGroupsIn, badgeRules, ledgersAfter, takeBackCounts } from '../models/histories';
import { allHouseholdIds } from '../models/households';
import { cityChecks, findOffenders, unfoundedBags } from '../models/ledgerChecks';
import { type Bags, householdChecks } from '../rules/householdChecks';
import { periodOfDay } from '../rules/periods';

export interface Finding {
  invariant: string;
  /** The ids of the first few records that break it. None means that it holds. */
  offenders: string[];
}

export type Progress = (stage: string, done: number, of: number) => void;

const mostOffenders = 5;
const householdsPerPage = 1000;

function gather(
  bagsOf: Map<string, Bags>,
  { householdIds, week, category, pointsAwarded, streakBonus }: BagGroup,
): void {
  for (const householdId of householdIds.split(',')) {
    const bags = bagsOf.get(householdId);
    // The check of its code finds a bag with no household.
    if (!bags) continue;
    bags.count += 1;
    bags.points += pointsAwarded;
    bags.bonus += streakBonus;
    if (bags.weeks.at(-1) !== week) bags.weeks.push(week);
    if (!bags.categories.includes(category)) bags.categories.push(category);
  }
}

/** Checks each day's bags, and adds them up in `bagsOf`. */
async function auditDays(db: Queries, bagsOf: Map<string, Bags>, progress: Progress): Promise<Finding[]> {
  const zone = await zoneOfTotals(db);
  const days = await daysWithBags(db, zone || 'UTC');
  const unfounded: string[] = [];
  const miscounted: string[] = [];
  for (const [done, day] of days.entries()) {
    progress('days', done, days.length);
    const period = periodOfDay(day, zone || 'UTC');
    unfounded.push(...(await findOffenders(db, unfoundedBags(period), mostOffenders - unfounded.length)));
    if (zone)
      miscounted.push(...(await findOffenders(db, wrongTotals(db, day, zone), mostOffenders - miscounted.length)));
    for (const group of await bagGroupsIn(db, period)) gather(bagsOf, group);
  }

  const founded =
    'Each disposal has its entry, and a code of its household and category that was used in time or counted';
  const totalled = "The report's totals equal the bags, with those of deleted households";
  // There are no totals until a server has started on this database.
  return [
    { invariant: founded, offenders: unfounded },
    ...(zone ? [{ invariant: totalled, offenders: miscounted }] : []),
  ];
}

async function auditHouseholds(db: Queries, bagsOf: Map<string, Bags>, progress: Progress): Promise<Finding[]> {
  const badges = await badgeRules(db);
  const takeBacks = await takeBackCounts(db);
  const checks = Object.entries(householdChecks).map(([invariant, holds]) => ({
    invariant,
    holds,
    offenders: [] as string[],
  }));
  let after = '';
  for (let done = 0; done < bagsOf.size; done += householdsPerPage) {
    progress('households', done, bagsOf.size);
    for (const household of await ledgersAfter(db, after, householdsPerPage)) {
      const id = (after = household.id);
      const history = { household, bags: bagsOf.get(id) as Bags, takenBack: takeBacks.get(id) ?? 0, badges };
      for (const { holds, offenders } of checks) {
        if (offenders.length < mostOffenders && !holds(history)) offenders.push(id);
      }
    }
  }
  return checks.map(({ invariant, offenders }) => ({ invariant, offenders }));
}

/** Checks one snapshot, so that it is exact beside a running server. */
export function auditLedger(database: Database, progress: Progress = () => undefined): Promise<Finding[]> {
  return database.report(async (db) => {
    const bagsOf = new Map<string, Bags>();
    for (const { id } of await allHouseholdIds(db))
      bagsOf.set(id, { count: 0, points: 0, bonus: 0, weeks: [], categories: [] });

    const ofDays = await auditDays(db, bagsOf, progress);
    const findings = [...(await auditHouseholds(db, bagsOf, progress)), ...ofDays];
    const checks = Object.entries(cityChecks);
    for (const [done, [invariant, offenders]] of checks.entries()) {
      progress('other checks', done, checks.length);
      findings.push({ invariant, offenders: await findOffenders(db, offenders, mostOffenders) });
    }
    return findings;
  });
}

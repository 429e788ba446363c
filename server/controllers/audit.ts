import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Database, Queries } from '../database/database';
import { daysWithBags, wrongTotals, zoneOfTotals } from '../models/bagTotals';
import { type BagGroup, bagGroupsIn, badgeRules, ledgersAfter, markLength, takeBackCounts } from '../models/histories';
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

const maxOffenders = 5;
const householdsPerPage = 1000;

function gather(
  bagsOf: Map<string, Bags>,
  { bags: listed, week, category, pointsAwarded, streakBonus }: BagGroup,
): void {
  for (const bag of listed.split(',')) {
    const bags = bagsOf.get(bag.slice(markLength));
    // The check of its code finds a bag with no household.
    if (!bags) continue;
    bags.count += 1;
    bags.marks += parseInt(bag.slice(0, markLength), 16);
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
    const groups = await bagGroupsIn(db, period);
    // The adding up runs while the database works on the next query.
    const [found] = await Promise.all([
      findOffenders(db, unfoundedBags(period), maxOffenders - unfounded.length),
      nextTurn().then(() => groups.forEach((group) => gather(bagsOf, group))),
    ]);
    unfounded.push(...found);
    if (zone)
      miscounted.push(...(await findOffenders(db, wrongTotals(db, day, zone), maxOffenders - miscounted.length)));
  }

  const founded = 'Each disposal has a code of its household and category that was used in time or counted';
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
        if (offenders.length < maxOffenders && !holds(history)) offenders.push(id);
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
      bagsOf.set(id, { count: 0, marks: 0, points: 0, bonus: 0, weeks: [], categories: [] });

    const ofDays = await auditDays(db, bagsOf, progress);
    const findings = [...(await auditHouseholds(db, bagsOf, progress)), ...ofDays];
    const checks = Object.entries(cityChecks);
    for (const [done, [invariant, offenders]] of checks.entries()) {
      progress('other checks', done, checks.length);
      findings.push({ invariant, offenders: await findOffenders(db, offenders, maxOffenders) });
    }
    return findings;
  });
}

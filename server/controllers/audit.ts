import type { Database, Queries } from '../database/database';
import { listBadgeRules } from '../models/badges';
import { daysWithBags, wrongTotals, zoneOfTotals } from '../models/bagTotals';
import { type Finding, ledgerChecks, maxOffenders, noneOf, runCheck } from '../models/ledgerChecks';

export type Progress = (done: number, of: number) => void;

async function checkBagTotals(db: Queries): Promise<Finding[]> {
  const timeZone = await zoneOfTotals(db);
  // There are no totals until a server has started on this database.
  if (!timeZone) return [];
  const invariant = "The report's totals equal the bags, with those of deleted households";
  const days: Finding[] = [];
  for (const day of await daysWithBags(db, timeZone)) {
    days.push(...(await runCheck(db, noneOf(invariant, wrongTotals(db, day, timeZone)))));
  }
  return [{ invariant, offenders: days.flatMap(({ offenders }) => offenders).slice(0, maxOffenders) }];
}

/**
 * Each check reads one snapshot, so it is exact beside a running server. Two run at a time, which halves a large
 * city's wait and leaves the server its cores.
 */
export async function auditLedger(database: Database, progress: Progress = () => undefined): Promise<Finding[]> {
  const checks = ledgerChecks(await database.report(listBadgeRules));
  const steps = [checkBagTotals, ...checks.map((check) => (db: Queries) => runCheck(db, check))];
  const queue = steps.entries();
  const findings: Finding[][] = [];
  let done = 0;
  async function work(db: Queries): Promise<void> {
    for (const [index, step] of queue) {
      findings[index] = await step(db);
      progress((done += 1), steps.length);
    }
  }
  await Promise.all([database.report(work), database.report(work)]);
  return findings.flat();
}

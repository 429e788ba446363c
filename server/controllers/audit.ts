import { availableParallelism } from 'node:os';

import type { Database, Queries } from '../database/database';
import { wrongActiveMonths } from '../models/activeMonths';
import { listBadgeRules } from '../models/badges';
import { daysWithBags, wrongTotals, zoneOfTotals } from '../models/bagTotals';
import { type Finding, ledgerChecks, maxOffenders, noneOf, runCheck } from '../models/ledgerChecks';
import { householdsPerMailbox } from '../rules/mailboxes';
import { monthOfDay } from '../rules/months';

export type Progress = (done: number, of: number) => void;

/** A third runs only where that leaves the server a core. With more, the longest check would set the time anyway. */
const checksAtOnce = availableParallelism() > 3 ? 3 : 2;

async function checkBagTotals(db: Queries): Promise<Finding[]> {
  const timeZone = await zoneOfTotals(db);
  // There are no totals until a server has started on this database.
  if (!timeZone) return [];
  const invariant = "The report's totals equal the bags, with those of deleted households";
  const days = await daysWithBags(db, timeZone);
  const daily: Finding[] = [];
  for (const day of days) daily.push(...(await runCheck(db, noneOf(invariant, wrongTotals(db, day, timeZone)))));
  const wrongMonths = wrongActiveMonths(db, new Set(days.map(monthOfDay)), timeZone);
  return [
    { invariant, offenders: daily.flatMap(({ offenders }) => offenders).slice(0, maxOffenders) },
    ...(await runCheck(db, noneOf("Each household's active months are those in which it has a bag", wrongMonths))),
  ];
}

/** Each check reads one snapshot, so it is exact beside a running server. */
export async function auditLedger(
  database: Database,
  rateLimitFactor = 1,
  progress: Progress = () => undefined,
): Promise<Finding[]> {
  const checks = ledgerChecks(await database.report(listBadgeRules), householdsPerMailbox(rateLimitFactor));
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
  await Promise.all(Array.from({ length: checksAtOnce }, () => database.report(work)));
  return findings.flat();
}

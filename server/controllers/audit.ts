import type { Database } from '../database/database';
import { listBadgeRules } from '../models/badges';
import { daysWithBags, wrongTotals, zoneOfTotals } from '../models/bagTotals';
import { type Finding, ledgerChecks, maxOffenders, noneOf, runCheck } from '../models/ledgerChecks';

export type Progress = (stage: string, done: number, of: number) => void;

/** Checks one snapshot, so that it is exact beside a running server. */
export function auditLedger(database: Database, progress: Progress = () => undefined): Promise<Finding[]> {
  return database.report(async (db) => {
    const findings: Finding[] = [];
    const checks = ledgerChecks(await listBadgeRules(db));
    for (const [done, check] of checks.entries()) {
      progress('groups of invariants', done, checks.length);
      findings.push(...(await runCheck(db, check)));
    }

    const timeZone = await zoneOfTotals(db);
    // There are no totals until a server has started on this database.
    if (!timeZone) return findings;
    const invariant = "The report's totals equal the bags, with those of deleted households";
    const wrongDays: Finding[] = [];
    const days = await daysWithBags(db, timeZone);
    for (const [done, day] of days.entries()) {
      progress('days', done, days.length);
      wrongDays.push(...(await runCheck(db, noneOf(invariant, wrongTotals(db, day, timeZone)))));
    }
    return [
      ...findings,
      { invariant, offenders: wrongDays.flatMap(({ offenders }) => offenders).slice(0, maxOffenders) },
    ];
  });
}

import type { Database } from '../database/database';
import { allHistories, badgeRules, type History } from '../models/histories';
import { findOffenders, ledgerChecks } from '../models/ledgerChecks';
import { meetsBadgeRule, tallyOf } from '../rules/badges';
import { extendStreak, noStreak, replayStreak } from '../rules/streak';

export interface Finding {
  invariant: string;
  /** The ids of the first few records that break it. None means that it holds. */
  offenders: string[];
}

const mostOffenders = 5;

const entriesFor = ({ entries }: History, reason: string): string[] =>
  entries.filter((entry) => entry.reason === reason).map(({ refId, delta }) => `${refId} ${delta}`);

const areSame = (first: string[], second: string[]): boolean => first.toSorted().join() === second.toSorted().join();

function entriesAgree(history: History): boolean {
  const due = history.disposals.map(({ codeId, pointsAwarded }) => `${codeId} ${pointsAwarded}`);
  return areSame(due, entriesFor(history, 'disposal'));
}

const sum = (points: number[]): number => points.reduce((total, more) => total + more, 0);

/** Weeks that lie past the streak's last one were ahead of the clock, and may be paid in part or not at all. */
function streakAgrees({ household, disposals, entries }: History): boolean {
  const weeks = disposals.map(({ week }) => week);
  const { streak, bonuses: due } = replayStreak(weeks, household.lastActiveWeek ?? '');
  const whole = streak.hasWeeksAhead ? extendStreak(noStreak, weeks) : { streak, bonuses: due };
  const paid = new Map<string, number>();
  for (const { reason, refId, delta } of entries) {
    if (reason === 'streak') paid.set(refId, (paid.get(refId) ?? 0) + delta);
  }
  return (
    [...due].every(([week, points]) => paid.get(week) === points) &&
    [...paid].every(([week, points]) => points <= (whole.bonuses.get(week) ?? 0)) &&
    sum([...paid.values()]) === sum(disposals.map(({ streakBonus }) => streakBonus)) &&
    streak.currentStreakWeeks === household.currentStreakWeeks &&
    streak.lastActiveWeek === household.lastActiveWeek &&
    streak.hasWeeksAhead === household.hasWeeksAhead &&
    streak.bestStreakWeeks <= household.bestStreakWeeks &&
    household.bestStreakWeeks <= whole.streak.bestStreakWeeks
  );
}

function badgesAgree({ household, disposals, badgeIds }: History, badges: { id: string; rule: string }[]): boolean {
  const tally = tallyOf(household);
  return (
    tally.disposals === disposals.length &&
    tally.categories === new Set(disposals.map(({ category }) => category)).size &&
    badges.every(({ id, rule }) => meetsBadgeRule(rule, tally) === badgeIds.includes(id))
  );
}

/** Checks one snapshot, so that it is exact beside a running server. */
export function auditLedger(database: Database): Promise<Finding[]> {
  return database.report(async (db) => {
    const findings: Finding[] = [];
    for (const check of ledgerChecks) {
      findings.push({ invariant: check.invariant, offenders: await findOffenders(db, check, mostOffenders) });
    }

    // Household by household, since sorting a whole city's entries would write gigabytes to the server's disk.
    const rules = await badgeRules(db);
    const historyChecks = Object.entries({
      'Disposals and disposal entries match one to one': entriesAgree,
      "Each household's streak and bonuses agree with its disposals": streakAgrees,
      "Each household's badges agree with its disposals": (history: History) => badgesAgree(history, rules),
    }).map(([invariant, holds]) => ({ invariant, holds, offenders: [] as string[] }));
    for await (const history of allHistories(db)) {
      for (const { holds, offenders } of historyChecks) {
        if (offenders.length < mostOffenders && !holds(history)) offenders.push(history.household.id);
      }
    }
    return [...findings, ...historyChecks];
  });
}

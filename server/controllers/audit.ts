import type { Database } from '../database/database';
import { allHistories, badgeRules, type History } from '../models/histories';
import { findOffenders, ledgerChecks } from '../models/ledgerChecks';
import { meetsBadgeRule, tallyOf } from '../rules/badges';
import { extendStreak, noStreak } from '../rules/streak';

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

function streakAgrees(history: History): boolean {
  const { household, disposals } = history;
  const due = [];
  let streak = noStreak;
  for (const { week } of disposals) {
    const next = extendStreak(streak, week);
    if (next.bonus > 0) due.push(`${week} ${next.bonus}`);
    streak = next.streak;
  }
  const onReceipts = disposals
    .filter(({ streakBonus }) => streakBonus > 0)
    .map(({ week, streakBonus }) => `${week} ${streakBonus}`);
  return (
    areSame(due, onReceipts) &&
    areSame(due, entriesFor(history, 'streak')) &&
    streak.currentStreakWeeks === household.currentStreakWeeks &&
    streak.bestStreakWeeks === household.bestStreakWeeks &&
    streak.lastActiveWeek === household.lastActiveWeek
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

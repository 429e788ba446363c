import type { Database } from '../database/database';
import { allHistories, badgeRules, type History } from '../models/histories';
import { findOffenders, ledgerChecks } from '../models/ledgerChecks';
import { meetsBadgeRule } from '../rules/badges';
import { splitCategories } from '../rules/categoryList';
import { extendStreak, noStreak } from '../rules/streak';

export interface Finding {
  invariant: string;
  /** The ids of the first few records that break it. None means that it holds. */
  offenders: string[];
}

const mostOffenders = 5;

function streakAgrees({ household, weeks, bonuses }: History): boolean {
  const unexplained = new Map(bonuses.map(({ week, delta }) => [week, delta]));
  let streak = noStreak;
  for (const { week, streakBonus } of weeks) {
    const next = extendStreak(streak, week);
    if (next.bonus !== streakBonus || next.bonus !== (unexplained.get(week) ?? 0)) return false;
    unexplained.delete(week);
    streak = next.streak;
  }
  return (
    unexplained.size === 0 &&
    streak.currentStreakWeeks === household.currentStreakWeeks &&
    streak.bestStreakWeeks === household.bestStreakWeeks &&
    streak.lastActiveWeek === household.lastActiveWeek
  );
}

function badgesAgree(
  { household, weeks, categories, badgeIds }: History,
  badges: { id: string; rule: string }[],
): boolean {
  const disposals = weeks.reduce((sum, week) => sum + week.disposals, 0);
  const tally = { disposals, categories, streak: household.bestStreakWeeks };
  return (
    disposals === household.disposalCount &&
    categories === splitCategories(household.categoriesSeen).length &&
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

    const streaks: Finding = {
      invariant: "Each household's streak and bonuses agree with its disposals",
      offenders: [],
    };
    const badges: Finding = { invariant: "Each household's badges agree with its disposals", offenders: [] };
    const rules = await badgeRules(db);
    for await (const history of allHistories(db)) {
      const { id } = history.household;
      if (streaks.offenders.length < mostOffenders && !streakAgrees(history)) streaks.offenders.push(id);
      if (badges.offenders.length < mostOffenders && !badgesAgree(history, rules)) badges.offenders.push(id);
    }
    return [...findings, streaks, badges];
  });
}

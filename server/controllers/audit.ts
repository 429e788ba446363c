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

function streakAgrees({ household, disposals, bonuses }: History): boolean {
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
  const inLedger = bonuses.map(({ week, delta }) => `${week} ${delta}`).sort();
  return (
    due.join() === onReceipts.join() &&
    due.join() === inLedger.join() &&
    streak.currentStreakWeeks === household.currentStreakWeeks &&
    streak.bestStreakWeeks === household.bestStreakWeeks &&
    streak.lastActiveWeek === household.lastActiveWeek
  );
}

function badgesAgree({ household, disposals, badgeIds }: History, badges: { id: string; rule: string }[]): boolean {
  const categories = new Set(disposals.map(({ category }) => category)).size;
  const tally = { disposals: disposals.length, categories, streak: household.bestStreakWeeks };
  return (
    disposals.length === household.disposalCount &&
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

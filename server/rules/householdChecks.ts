import { type Category, pointsPerDisposal } from '@recycling/contract';

import type { HouseholdRow } from '../database/tables';
import type { Ledger } from '../models/histories';
import { meetsBadgeRule, badgeProgress } from './badges';
import { extendStreak, noStreak, replayStreak } from './streak';

/** What a household's disposals come to. */
export interface Bags {
  count: number;
  /** The sum of their marks, which other bags would match once in four billion times. */
  marks: number;
  points: number;
  bonus: number;
  weeks: string[];
  categories: Category[];
}

export interface History {
  household: HouseholdRow & Ledger;
  bags: Bags;
  takenBack: number;
  badges: { id: string; rule: string }[];
}

/** Weeks that lie past the streak's last one were ahead of the clock, and may be paid in part or not at all. */
function streakAgrees({ household, bags }: History): boolean {
  const weeks = bags.weeks.toSorted();
  const { streak, bonuses: due } = replayStreak(weeks, household.lastActiveWeek ?? '');
  const whole = streak.hasWeeksAhead ? extendStreak(noStreak, weeks) : { streak, bonuses: due };
  const paid = new Map<string, number>();
  for (const bonus of household.bonuses.split(',').filter(Boolean)) {
    const [week = '', points] = bonus.split(' ');
    paid.set(week, (paid.get(week) ?? 0) + Number(points));
  }
  return (
    [...due].every(([week, points]) => paid.get(week) === points) &&
    [...paid].every(([week, points]) => points <= (whole.bonuses.get(week) ?? 0)) &&
    [...paid.values()].reduce((sum, points) => sum + points, 0) === bags.bonus &&
    streak.currentStreakWeeks === household.currentStreakWeeks &&
    streak.lastActiveWeek === household.lastActiveWeek &&
    streak.hasWeeksAhead === household.hasWeeksAhead &&
    streak.bestStreakWeeks <= household.bestStreakWeeks &&
    household.bestStreakWeeks <= whole.streak.bestStreakWeeks
  );
}

function creditsAgree({ household, bags }: History): boolean {
  const marks = household.credits ? household.credits.split(',') : [];
  return (
    marks.length === bags.count &&
    marks.reduce((sum, mark) => sum + parseInt(mark, 16), 0) === bags.marks &&
    household.soundCredits === bags.count &&
    bags.points === bags.count * pointsPerDisposal
  );
}

function badgesAgree({ household, bags, badges }: History): boolean {
  const tally = badgeProgress(household);
  const earned = household.badgeIds.split(',');
  return (
    tally.disposals === bags.count &&
    tally.categories === bags.categories.length &&
    badges.every(({ id, rule }) => meetsBadgeRule(rule, tally) === earned.includes(id))
  );
}

/** By invariant, whether it holds for one household. */
export const householdChecks: Record<string, (history: History) => boolean> = {
  "Each household's balance and lifetime points equal its entries, and neither is negative": ({ household }) =>
    household.points >= 0 && household.points === household.balance && household.lifetimePoints === household.earned,
  'Disposals, and disposal entries or the corrections that count a bag, match one to one': creditsAgree,
  'What each household may spend follows from its bags, less those taken back': ({ household, bags, takenBack }) =>
    household.bagPoints === bags.points + bags.bonus - takenBack * pointsPerDisposal,
  "Each household's streak and bonuses agree with its disposals": streakAgrees,
  "Each household's badges agree with its disposals": badgesAgree,
};
